import createIconSet from "@expo/vector-icons/createIconSet";

import iconGlyphs from "@/data/icon-glyphs.json";

/** The subset of Ionicons that `npm run generate:icon-font` writes. */
export const IconSet = createIconSet(iconGlyphs, "DayleafIcons", require("@/assets/fonts/icons.ttf"));
