import type { PropsWithChildren } from "react";
import type { ViewStyle } from "react-native";
import Animated from "react-native-reanimated";

import { useTheme } from "@/context/theme-context";
import { useTransitionStyle } from "@/hooks/use-transition-style";

type SurfaceProps = PropsWithChildren<{
    color: "background" | "card";
    style?: ViewStyle;
}>;

/** An opaque area whose color cross-fades when the theme changes. */
export function Surface({ color, style, children }: SurfaceProps) {
    const theme = useTheme();
    const transitionStyle = useTransitionStyle("backgroundColor");
    return (
        <Animated.View style={[style, transitionStyle, { backgroundColor: theme[color] }]}>{children}</Animated.View>
    );
}
