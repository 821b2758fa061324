import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { useTheme } from "@/context/theme-context";
import { getShadowStyle } from "@/styles/shadow";

/** The large raised card of Today, Word Detail and Practice. It fills the available height. */
export function WordCardFrame({ className = "", children }: PropsWithChildren<{ className?: string }>) {
    const theme = useTheme();
    return (
        <View
            className={`grow rounded-word-card border border-border bg-card px-6 ${className}`}
            style={getShadowStyle(theme)}
        >
            {children}
        </View>
    );
}
