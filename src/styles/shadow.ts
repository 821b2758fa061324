import type { ViewStyle } from "react-native";

import type { Theme } from "@/models/theme";

/** Returns the shadow of a raised card. Dark themes have none: their cards are lighter than the background instead. */
export function getShadowStyle(theme: Theme): ViewStyle | undefined {
    return theme.mode === "light" ? { boxShadow: `0 8px 16px -6px ${theme.text}26` } : undefined;
}
