import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Fraunces_600SemiBold } from "@expo-google-fonts/fraunces/600SemiBold";
import { Newsreader_400Regular } from "@expo-google-fonts/newsreader/400Regular";
import { Newsreader_400Regular_Italic } from "@expo-google-fonts/newsreader/400Regular_Italic";

import { FONT_FAMILIES } from "@/models/font";
import { IconSet } from "@/styles/icon-set";

/** The bundled font files by family name, as `useFonts` takes them. */
export const FONT_ASSETS = {
    [FONT_FAMILIES.display]: Fraunces_600SemiBold,
    [FONT_FAMILIES.serif]: Newsreader_400Regular,
    [FONT_FAMILIES.serifItalic]: Newsreader_400Regular_Italic,
    [FONT_FAMILIES.sans]: Figtree_400Regular,
    [FONT_FAMILIES.sansSemibold]: Figtree_600SemiBold,
    ...IconSet.font,
};
