import { FONT_FAMILIES, type FontRole } from "@/models/font";

const FONT_DIRECTORIES: Record<FontRole, string> = {
    display: "fraunces/600SemiBold",
    serif: "newsreader/400Regular",
    serifItalic: "newsreader/400Regular_Italic",
    sans: "figtree/400Regular",
    sansSemibold: "figtree/600SemiBold",
};

export const FONT_ROLES = Object.keys(FONT_FAMILIES) as FontRole[];

/** Returns the absolute path of the TrueType file for `font`. */
export function getFontPath(font: FontRole): string {
    return require.resolve(`@expo-google-fonts/${FONT_DIRECTORIES[font]}/${FONT_FAMILIES[font]}.ttf`);
}
