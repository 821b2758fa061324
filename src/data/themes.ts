import themeDefinitions from "@/data/theme-definitions.json";
import type { Theme } from "@/models/theme";

/** The ten themes. The first is the default. */
export const THEMES = themeDefinitions as [Theme, ...Theme[]];

/** Returns the theme for `themeId`, or the default theme if the id is unknown. */
export function getTheme(themeId: string): Theme {
    return THEMES.find((theme) => theme.id === themeId) ?? THEMES[0];
}
