/** The bundled fonts by role. Each family name is also the base name of its font file. */
export const FONT_FAMILIES = {
    display: "Fraunces_600SemiBold",
    serif: "Newsreader_400Regular",
    serifItalic: "Newsreader_400Regular_Italic",
    sans: "Figtree_400Regular",
    sansSemibold: "Figtree_600SemiBold",
} as const;

export type FontRole = keyof typeof FONT_FAMILIES;
