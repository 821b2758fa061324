import { expect } from "@playwright/test";

import {
    clickPanelControl,
    DESKTOP_VIEWPORT,
    getButton,
    getHeadword,
    openTab,
} from "../../scripts/preview/preview-page";
import { test } from "./fixtures";

test("at phone width the preview hides the control panel", async ({ page }) => {
    await page.goto("/");

    await expect(getButton(page, "Show my first word")).toBeVisible();
    await expect(page.getByRole("complementary")).toBeHidden();
});

test("seedDayCount replaces the data with that many days", async ({ page }) => {
    await page.goto("/?seedDayCount=8");
    await getHeadword(page).waitFor();

    await page.goto("/?seedDayCount=5");

    await openTab(page, "History");
    await expect(getButton(page, /^Save /)).toHaveCount(5);
});

test("the clock offset persists across a reload", async ({ page }) => {
    await page.goto("/?seedDayCount=1");
    await clickPanelControl(page, "Next day");

    await page.reload();

    await expect(page.getByRole("main")).toContainText("Sunday");
});

test.describe("in a wide window", () => {
    test.use({ viewport: DESKTOP_VIEWPORT });

    test("a midnight with the app closed gives the widget the word that Today then shows", async ({ page }) => {
        await page.goto("/?seedDayCount=1");
        const previousHeadword = await getHeadword(page).textContent();
        const widgetHeadword = page.getByTestId("widget-preview").first().getByRole("paragraph").first();
        await expect(widgetHeadword).toHaveText(previousHeadword);

        await getButton(page, "Pass midnight with the app closed").click();

        await expect(widgetHeadword).not.toHaveText(previousHeadword);
        const nextHeadword = await widgetHeadword.textContent();
        await getButton(page, "Open Dayleaf").click();
        await expect(getHeadword(page)).toHaveText(nextHeadword);
    });

    test("the wallpaper is portrait on a landscape screen", async ({ page }) => {
        await page.goto("/?seedDayCount=1");
        await openTab(page, "Settings");

        await page.getByRole("switch").click();

        const wallpaper = page.getByAltText("Lock screen wallpaper");
        await expect(wallpaper).toHaveJSProperty("naturalWidth", DESKTOP_VIEWPORT.height);
        await expect(wallpaper).toHaveJSProperty("naturalHeight", DESKTOP_VIEWPORT.width);
    });
});
