import { readFileSync } from "node:fs";
import path from "node:path";

import type { Page } from "@playwright/test";
import { build } from "esbuild";

import { FONT_FAMILIES, type FontRole } from "@/models/font";

import type { WidgetPreviewProps } from "../../dev/widget/WidgetPreview";
import { FONT_ROLES, getFontPath } from "../support/font-files";

function createFontFaceRule(font: FontRole): string {
    const fontUrl = `data:font/ttf;base64,${readFileSync(getFontPath(font), "base64")}`;
    return `@font-face { font-family: ${FONT_FAMILIES[font]}; src: url(${fontUrl}); }`;
}

/** Bundles the page's script. The widget library imports React Native, so Node cannot load the widget directly. */
async function bundlePageScript(): Promise<string> {
    const { outputFiles } = await build({
        entryPoints: [path.join(__dirname, "widget-page-entry.tsx")],
        alias: { "react-native": "react-native-web" },
        // The ES module build of the widget library imports a name that react-native-web does not export.
        mainFields: ["browser", "main"],
        define: { global: "globalThis" },
        jsx: "automatic",
        bundle: true,
        write: false,
    });
    return outputFiles.map((file) => file.text).join("");
}

/** Draws one Android widget for each element of `previews` in a blank `page`, with the app's fonts and no server. */
export async function renderWidgetPage(page: Page, previews: WidgetPreviewProps[]): Promise<void> {
    await page.setContent(`<!doctype html><style>${FONT_ROLES.map(createFontFaceRule).join("")}</style>`);
    await page.evaluate(() => Promise.all(Array.from(document.fonts, (fontFace) => fontFace.load())));
    await page.addScriptTag({ content: await bundlePageScript() });
    await page.evaluate((pagePreviews) => renderWidgetPreviews(pagePreviews), previews);
}
