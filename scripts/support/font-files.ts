import { FONT_FAMILIES, type FontRole } from "../../src/models/font";

export const FONT_ROLES = Object.keys(FONT_FAMILIES) as FontRole[];

/** Returns the path of the TrueType file for `font`, relative to the project root. */
export function getFontPath(font: FontRole): `./${string}` {
    const fontFamily = FONT_FAMILIES[font];
    const [typeface = "", ...styleParts] = fontFamily.split("_");
    return `./node_modules/@expo-google-fonts/${typeface.toLowerCase()}/${styleParts.join("_")}/${fontFamily}.ttf`;
}
