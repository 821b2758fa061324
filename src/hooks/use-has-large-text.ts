import { useWindowDimensions } from "react-native";

const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

/** Returns whether the system font scale is too large for labels in two columns. */
export function useHasLargeText(): boolean {
    return useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
}
