import type { Page } from "@playwright/test";

import { getButton, openTab, pickBackupFile } from "./preview-page";
import { createSampleBackup, SAMPLE_DATE, type SampleHistory } from "./sample-backup";

/** Longer than any fade or flip. */
const ANIMATION_DELAY_MS = 400;

/** The steps that bring the preview to one state of one screen. */
export type Scenario = {
    name: string;
    /** The data to start from; `null` for a new installation. */
    history?: SampleHistory | null;
    /** The tab to select before `prepare` runs. */
    tabName?: string;
    prepare?: (page: Page) => Promise<unknown>;
    /** Visible text that proves that the state was reached. */
    expectedText: string | RegExp;
};

/** Opens the preview on `SAMPLE_DATE` in the theme `themeId`, and runs `scenario`. */
export async function openScenario(page: Page, scenario: Scenario, themeId: string): Promise<void> {
    await page.clock.setSystemTime(`${SAMPLE_DATE}T09:41:00`);
    await page.goto("/");
    if (scenario.history !== null) {
        await pickBackupFile(page, createSampleBackup(themeId, scenario.history));
        await getButton(page, "OK").click();
    }
    if (scenario.tabName) {
        await openTab(page, scenario.tabName);
    }
    await scenario.prepare?.(page);
    const expectedElement = page.getByText(scenario.expectedText).filter({ visible: true }).first();
    await expectedElement.evaluate((element) => element.scrollIntoView({ block: "nearest" }));
    await page.waitForTimeout(ANIMATION_DELAY_MS);
}
