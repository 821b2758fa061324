import path from "node:path";

import { chromium } from "@playwright/test";
import sharp from "sharp";

import { findWord } from "@/data/catalog";
import { THEMES } from "@/data/themes";

import { findChromiumPath } from "../support/chromium";
import { renderWidgetPage } from "./widget-page";

const OUTPUT_PATH = path.join(__dirname, "../../assets/brand/widget-preview.png");
const SAMPLE_WORD_ID = "ephemeral";
const SAMPLE_DATE = "2027-01-09";
const PREVIEW_SIZE = { width: 350, height: 164 };

async function generateWidgetPreview(): Promise<void> {
    const word = findWord(SAMPLE_WORD_ID);
    if (!word) {
        throw new Error(`The catalog has no word with id "${SAMPLE_WORD_ID}"`);
    }
    const schedule = [{ date: SAMPLE_DATE, word, isCatalogExhausted: false }];
    const content = { today: SAMPLE_DATE, theme: THEMES[0], schedule };

    const browser = await chromium.launch({ executablePath: findChromiumPath() });
    try {
        const page = await browser.newPage({ deviceScaleFactor: 3 });
        await renderWidgetPage(page, [{ content, ...PREVIEW_SIZE }]);
        const screenshot = await page.getByTestId("widget-preview").screenshot({ omitBackground: true });
        await sharp(screenshot).png({ palette: true }).toFile(OUTPUT_PATH);
    } finally {
        await browser.close();
    }
}

void generateWidgetPreview();
