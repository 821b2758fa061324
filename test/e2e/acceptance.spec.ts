import { expect } from "@playwright/test";

import { WORDS } from "@/data/catalog";

import {
    clickPanelControl,
    getButton,
    getHeadword,
    longPressHeadword,
    openTab,
    pressThrottledButton,
} from "../../scripts/preview/preview-page";
import { test } from "./fixtures";

async function getDisplayedWord(page) {
    const displayedHeadword = await getHeadword(page).textContent();
    return WORDS.find(({ headword }) => headword === displayedHeadword);
}

test.beforeEach(async ({ page }) => {
    await page.goto("/");
    await page.getByRole("radio", { name: "Advanced" }).click();
    await getButton(page, "Show my first word").click();
});

test("First run: picking Advanced shows an Advanced word", async ({ page }) => {
    expect((await getDisplayedWord(page)).level).toBe("advanced");
});

test("Stable daily word: three reloads show the same word", async ({ page }) => {
    const { headword } = await getDisplayedWord(page);

    for (let reloadCount = 0; reloadCount < 3; reloadCount++) {
        await page.reload();
        await expect(getHeadword(page)).toHaveText(headword);
    }
});

test("New day: the next day has another word, and History lists both", async ({ page }) => {
    const { headword } = await getDisplayedWord(page);

    await clickPanelControl(page, "Next day");

    await expect(getHeadword(page)).not.toHaveText(headword);
    await openTab(page, "History");
    await expect(getButton(page, /^Save /)).toHaveCount(2);
});

test("Copy: a long press puts three lines on the real clipboard", async ({ page, context }) => {
    await context.grantPermissions(["clipboard-read", "clipboard-write"]);
    const { headword, pronunciation, partOfSpeech, definition } = await getDisplayedWord(page);

    await longPressHeadword(page);

    await expect
        .poll(async () => (await page.evaluate(() => navigator.clipboard.readText())).split(/\r?\n/))
        .toEqual([headword, `/${pronunciation}/`, `${partOfSpeech}: ${definition}`]);
});

test("Airplane-mode audio: the clip plays to its end with other hosts blocked", async ({ page }) => {
    const { audioFile } = await getDisplayedWord(page);
    const endedUrls = await page.evaluateHandle(() => {
        const urls = [];
        const originalPlay = HTMLMediaElement.prototype.play;
        HTMLMediaElement.prototype.play = function () {
            this.addEventListener("timeupdate", () => this.ended && urls.push(this.currentSrc));
            return originalPlay.call(this);
        };
        return urls;
    });

    await getButton(page, "Play pronunciation").click();

    await expect.poll(() => endedUrls.jsonValue()).toEqual([expect.stringContaining(audioFile)]);
});

test("No network: a day change and a tour of every screen request no other host", async ({ page, externalUrls }) => {
    await clickPanelControl(page, "Next day");
    await getButton(page, "Play pronunciation").click();
    await getButton(page, /^Save /).click();
    const { headword } = await getDisplayedWord(page);
    for (const tabName of ["History", "Saved"]) {
        await openTab(page, tabName);
        await getButton(page, new RegExp(`^${headword},`)).click();
        await getButton(page, "Back").click();
    }
    await openTab(page, "Practice");
    for (const buttonName of ["Start", "Tap to see the meaning", "Next", "Next", "Close the summary"]) {
        await pressThrottledButton(page, buttonName);
    }
    await openTab(page, "Settings");
    await page.getByRole("radio", { name: "Midnight" }).click();
    for (const pageName of ["About the widget", "Pronunciation key", "About Dayleaf"]) {
        await getButton(page, pageName).click();
        await getButton(page, "Back").click();
    }

    expect(externalUrls).toEqual([]);
});
