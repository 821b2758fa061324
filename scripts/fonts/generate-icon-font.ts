import { readFileSync, writeFileSync } from "node:fs";
import allGlyphs from "@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json";
import subsetFont from "subset-font";

/** The Ionicons that the app uses. The whole font would be a twentieth of the app's export. */
const ICON_NAMES: (keyof typeof allGlyphs)[] = [
    "albums",
    "albums-outline",
    "alert-circle-outline",
    "bookmark",
    "bookmark-outline",
    "checkmark",
    "checkmark-circle",
    "checkmark-circle-outline",
    "chevron-back",
    "chevron-forward",
    "close",
    "close-circle",
    "download-outline",
    "ellipse-outline",
    "grid-outline",
    "hourglass-outline",
    "information-circle-outline",
    "pulse",
    "refresh",
    "search",
    "settings",
    "settings-outline",
    "share-outline",
    "sunny",
    "sunny-outline",
    "time",
    "time-outline",
    "volume-high",
    "volume-high-outline",
    "volume-mute",
];

async function generateIconFont(): Promise<void> {
    const glyphs = Object.fromEntries(ICON_NAMES.map((name) => [name, allGlyphs[name]]));
    const fullFont = readFileSync(require.resolve("@react-native-vector-icons/ionicons/fonts/Ionicons.ttf"));

    writeFileSync("assets/fonts/icons.ttf", await subsetFont(fullFont, String.fromCodePoint(...Object.values(glyphs))));
    writeFileSync("src/data/icon-glyphs.json", `${JSON.stringify(glyphs, null, 2)}\n`);
}

generateIconFont();
