import type { Page } from "@playwright/test";

import { WORDS } from "@/data/catalog";

import type { LockScreenBehavior } from "../../dev/fakes/fake-lock-screen";
import { getButton, openTab, operatePanel, pickBackupFile } from "./preview-page";
import { createSampleBackup } from "./sample-backup";
import type { Scenario } from "./scenario";

const ADVANCED_WORDS = WORDS.filter(({ level }) => level === "advanced");

async function selectLockScreenBehavior(page: Page, behavior: LockScreenBehavior): Promise<void> {
    await operatePanel(page, (panel) => panel.getByRole("combobox").selectOption(behavior));
    await openTab(page, "Settings");
}

function createLockScreenScenario(behavior: LockScreenBehavior, expectedText: string): Scenario {
    return {
        name: `lock-screen-${behavior}`,
        async prepare(page) {
            await selectLockScreenBehavior(page, behavior);
            await page.getByRole("switch").click();
        },
        expectedText,
    };
}

const SCENARIOS: Scenario[] = [
    { name: "settings", expectedText: "A new level starts" },
    { name: "settings-end", expectedText: "About Dayleaf" },
    { name: "settings-level-exhausted", history: { words: ADVANCED_WORDS }, expectedText: "come from Expert" },
    createLockScreenScenario("working", "is on your lock screen"),
    createLockScreenScenario("unresponsive", "Setting your lock screen"),
    createLockScreenScenario("refused", "doesn’t allow Dayleaf"),
    createLockScreenScenario("incompatible", "didn’t change"),
    createLockScreenScenario("error", "Try again"),
    {
        name: "lock-screen-unsupported",
        prepare: (page) => selectLockScreenBehavior(page, "unsupported"),
        expectedText: "can’t change the lock screen",
    },
    {
        name: "restore-summary",
        prepare: (page) => pickBackupFile(page, createSampleBackup("ivory", { words: ADVANCED_WORDS })),
        expectedText: "Skipped",
    },
    {
        name: "restore-rejected",
        prepare: (page) => pickBackupFile(page, createSampleBackup("ivory").slice(0, 200)),
        expectedText: "cut short",
    },
    {
        name: "widget-guide",
        prepare: (page) => getButton(page, "About the widget").click(),
        expectedText: "Read each day’s word",
    },
    {
        name: "pronunciation-key",
        prepare: (page) => getButton(page, "Pronunciation key").click(),
        expectedText: "Vowels",
    },
    { name: "about", prepare: (page) => getButton(page, "About Dayleaf").click(), expectedText: /^Version/ },
];

/** The states of Settings and of its pages. */
export const SETTINGS_SCENARIOS = SCENARIOS.map((scenario) => ({ ...scenario, tabName: "Settings" }));
