import themeDefinitions from "@/data/theme-definitions.json";
import type { Theme } from "@/models/theme";

/** The ten themes. JSON imports widen `mode` to `string`; the theme tests verify the shape. */
export const THEMES = themeDefinitions as [Theme, ...Theme[]];

export const DEFAULT_THEME = THEMES[0];

/** Returns the theme for `themeId`, or the default theme if the id is unknown. */
export function getThemeById(themeId: string): Theme {
    return THEMES.find((theme) => theme.id === themeId) ?? DEFAULT_THEME;
}
