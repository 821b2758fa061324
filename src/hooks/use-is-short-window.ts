import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 700;

/** Returns whether the window, at the current font scale, is too short for an illustration as well as controls. */
export function useIsShortWindow(): boolean {
    const { height, fontScale } = useWindowDimensions();
    return height / fontScale < MIN_REGULAR_HEIGHT;
}
