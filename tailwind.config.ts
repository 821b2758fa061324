import type { Config } from "tailwindcss";

import { FONT_FAMILIES } from "./src/models/font";

/** Returns the color whose channels `ThemeScope` sets from the theme's `token`. */
function getThemeColor(token: string): string {
    return `rgb(var(--color-${token}) / <alpha-value>)`;
}

export default {
    content: { relative: true, files: ["./src/**/*.tsx"] },
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's declaration file is not a module
    presets: [require("nativewind/preset")],
    darkMode: "class",
    // Tailwind's browser reset has no counterpart on the phone.
    corePlugins: { preflight: false },
    theme: {
        colors: {
            transparent: "transparent",
            background: getThemeColor("background"),
            card: getThemeColor("card"),
            border: getThemeColor("border"),
            primary: getThemeColor("text"),
            secondary: getThemeColor("secondaryText"),
            accent: getThemeColor("accent"),
            "on-accent": getThemeColor("onAccent"),
            bookmark: getThemeColor("bookmarkColor"),
        },
        fontSize: {
            numeral: ["46px", "52px"],
            display: ["36px", "42px"],
            title: ["26px", "32px"],
            definition: ["23px", "31px"],
            "row-title": ["20px", "26px"],
            example: ["19px", "27px"],
            body: ["18px", "25px"],
            control: ["16px", "22px"],
            // On iOS, a line height misplaces the typed text of a single-line input.
            input: "16px",
            header: ["15px", "20px"],
            caption: ["13px", "18px"],
            label: ["12px", "16px"],
        },
        extend: {
            // Outside `extend`, NativeWind's native preset would replace `sans` and `serif` with system fonts.
            fontFamily: {
                display: FONT_FAMILIES.display,
                serif: FONT_FAMILIES.serif,
                "serif-italic": FONT_FAMILIES.serifItalic,
                sans: FONT_FAMILIES.sans,
                "sans-semibold": FONT_FAMILIES.sansSemibold,
            },
            borderRadius: { card: "16px", "word-card": "28px" },
            maxWidth: { content: "560px" },
        },
    },
} satisfies Config;
