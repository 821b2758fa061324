import { readFile } from "node:fs/promises";

import { expect } from "@playwright/test";
import sharp from "sharp";

import { clickPanelControl, getButton, getHeadword, openTab, pickBackupFile } from "../../scripts/preview/preview-page";
import { test } from "./fixtures";

async function downloadFile(page, buttonName) {
    const download = page.waitForEvent("download");
    await getButton(page, buttonName).click();
    return readFile(await (await download).path());
}

test("a saved backup restores its words on a new installation", async ({ page }) => {
    await page.goto("/?seedDayCount=12");
    const headword = await getHeadword(page).textContent();
    await openTab(page, "Settings");
    const backupFile = await downloadFile(page, "Save a backup");
    await clickPanelControl(page, "Reset");
    await getButton(page, "Show my first word").waitFor();

    await pickBackupFile(page, backupFile.toString());

    await expect(page.getByRole("dialog")).toContainText("Added 12 words");
    await getButton(page, "OK").click();
    await expect(getHeadword(page)).toHaveText(headword);
});

test("the share button produces a 1080×1350 PNG image", async ({ page }) => {
    await page.goto("/?seedDayCount=1");

    const imageFile = await downloadFile(page, /^Share /);

    expect(await sharp(imageFile).metadata()).toMatchObject({ format: "png", width: 1080, height: 1350 });
});
