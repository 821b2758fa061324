/** The semantic colors that every theme defines. */
export const COLOR_TOKENS = [
    "background",
    "card",
    "border",
    "text",
    "secondaryText",
    "accent",
    "onAccent",
    "bookmarkColor",
] as const;

export type ColorToken = (typeof COLOR_TOKENS)[number];

/** Each color as `#RRGGBB`. */
export type ThemeColors = Record<ColorToken, string>;

/** A bundled color theme. */
export type Theme = ThemeColors & {
    id: string;
    name: string;
    mode: "light" | "dark";
};
