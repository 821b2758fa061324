import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 700;

/** Returns whether the window is as short as a small phone's, where screens use smaller text and omit illustrations. */
export function useIsShortWindow(): boolean {
    return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
