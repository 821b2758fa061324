import { expect } from "@playwright/test";

import { getHeadword, SMALL_PHONE_VIEWPORT } from "../../scripts/preview/preview-page";
import { getLongestWord } from "../../scripts/preview/sample-backup";
import { openScenario } from "../../scripts/preview/scenario";
import { test } from "./fixtures";

test.use({ viewport: SMALL_PHONE_VIEWPORT });

test("the longest headword is not cut on the smallest phone", async ({ page }) => {
    const word = getLongestWord("headword");
    await openScenario(page, { name: "today", history: { words: [word] }, expectedText: "Saturday" }, "ivory");

    const overflowWidth = await getHeadword(page)
        .getByText(word.headword)
        .evaluate((text) => text.scrollWidth - text.clientWidth);

    expect(overflowWidth).toBe(0);
});
