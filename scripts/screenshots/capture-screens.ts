import { test } from "@playwright/test";

import { ALL_SCENARIOS } from "../preview/all-scenarios";
import { DESKTOP_VIEWPORT, getButton, openTab, PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from "../preview/preview-page";
import { getLongestWord } from "../preview/sample-backup";
import { openScenario, type Scenario } from "../preview/scenario";

const OUTPUT_DIRECTORY = "screenshots";
const THEME_IDS = ["ivory", "midnight"];
const README_THEME_IDS: Record<string, string> = {
    "first-run-selected": "ivory",
    today: "ivory",
    history: "sage",
    "practice-back": "emerald",
    settings: "plum",
};

// The wallpaper takes its size from the screen.
test.use({ contextOptions: { screen: PHONE_VIEWPORT } });

function registerScreenshot(directoryName: string, scenario: Scenario, themeId: string, viewport = PHONE_VIEWPORT) {
    const path = `${OUTPUT_DIRECTORY}/${directoryName}/${scenario.name}.png`;
    test(path, async ({ page }) => {
        await page.setViewportSize(viewport);
        await openScenario(page, scenario, themeId);
        await page.screenshot({ path });
    });
}

for (const scenario of ALL_SCENARIOS) {
    const themeId = README_THEME_IDS[scenario.name];
    if (themeId) {
        registerScreenshot("readme", scenario, themeId);
    }
}

for (const themeId of THEME_IDS) {
    for (const viewport of [PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT]) {
        for (const scenario of ALL_SCENARIOS) {
            registerScreenshot(`${themeId}-${viewport.width}`, scenario, themeId, viewport);
        }
    }

    for (const field of ["headword", "definition", "example"] as const) {
        const path = `${OUTPUT_DIRECTORY}/${themeId}-share-card-longest-${field}.png`;
        test(path, async ({ page }) => {
            await openScenario(
                page,
                { name: path, history: { words: [getLongestWord(field)] }, expectedText: "Saturday" },
                themeId,
            );
            const download = page.waitForEvent("download");
            await getButton(page, /^Share /).click();
            await (await download).saveAs(path);
        });
    }

    test.describe(() => {
        const path = `${OUTPUT_DIRECTORY}/${themeId}-widgets-and-lock-screen.png`;
        test.use({ viewport: DESKTOP_VIEWPORT });
        test(path, async ({ page }) => {
            await openScenario(page, { name: path, tabName: "Settings", expectedText: "Paper" }, themeId);
            await page.getByRole("switch").click();
            await page.getByAltText("Lock screen wallpaper").waitFor();
            await openTab(page, "Today");
            await page.screenshot({ path });
        });
    });
}
