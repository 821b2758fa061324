import { vars } from "nativewind";
import { createContext } from "react";
import { View, type ViewProps } from "react-native";

import { useRequiredContext } from "@/context/required-context";
import { COLOR_TOKENS, type Theme } from "@/models/theme";

const ThemeContext = createContext<Theme | null>(null);

/** Converts `#RRGGBB` to `R G B`, the form that Tailwind's opacity modifiers need. */
function toColorChannels(hexColor: string): string {
    return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(" ");
}

/** A view inside which the color classes and `useTheme` resolve to `theme`. */
export function ThemeScope({ theme, ...viewProps }: Omit<ViewProps, "style"> & { theme: Theme }) {
    const variables = COLOR_TOKENS.map((token) => [`--color-${token}`, toColorChannels(theme[token])]);
    return (
        <ThemeContext value={theme}>
            <View {...viewProps} style={vars(Object.fromEntries(variables))} />
        </ThemeContext>
    );
}

/** Returns the theme of the nearest `ThemeScope`. */
export function useTheme(): Theme {
    return useRequiredContext(ThemeContext, "ThemeContext");
}
