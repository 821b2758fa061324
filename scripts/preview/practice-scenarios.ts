import type { Page } from "@playwright/test";

import { MAX_PRACTICE_CARD_COUNT } from "@/models/practice-session";

import { getButton, pressThrottledButton } from "./preview-page";
import { getLongestWord, REMOVED_WORD_HISTORY } from "./sample-backup";
import type { Scenario } from "./scenario";

async function startAndSkipCards(page: Page, skippedCardCount: number): Promise<void> {
    await pressThrottledButton(page, "Start");
    for (let cardIndex = 0; cardIndex < skippedCardCount; cardIndex++) {
        await pressThrottledButton(page, "Next");
    }
}

async function startAndFlipCard(page: Page, skippedCardCount: number): Promise<void> {
    await startAndSkipCards(page, skippedCardCount);
    await getButton(page, /^Tap to see/).click();
}

async function selectOption(page: Page, name: string): Promise<void> {
    await page.getByRole("radio", { name }).click();
}

const SCENARIOS: Scenario[] = [
    { name: "practice-ready", expectedText: "10 cards" },
    { name: "practice-no-words", history: REMOVED_WORD_HISTORY, expectedText: "Meet a word first." },
    {
        name: "practice-no-bookmarks",
        history: { hasBookmarks: false },
        prepare: (page) => selectOption(page, "Saved only"),
        expectedText: "Nothing saved yet",
    },
    { name: "practice-front", prepare: (page) => startAndSkipCards(page, 3), expectedText: "Card 4 of 10" },
    { name: "practice-back", prepare: (page) => startAndFlipCard(page, 3), expectedText: "Tap to turn back" },
    {
        name: "practice-longest-headword",
        history: { words: [getLongestWord("headword")] },
        prepare: (page) => startAndSkipCards(page, 0),
        expectedText: "Card 1 of 1",
    },
    {
        name: "practice-meaning-front",
        async prepare(page) {
            await selectOption(page, "Meaning first");
            await startAndSkipCards(page, 0);
        },
        expectedText: "Tap to see the word",
    },
    {
        name: "practice-meaning-back",
        history: { words: [getLongestWord("definition")] },
        async prepare(page) {
            await selectOption(page, "Meaning first");
            await startAndFlipCard(page, 0);
        },
        expectedText: getLongestWord("definition").pronunciation,
    },
    {
        name: "practice-paused",
        async prepare(page) {
            await startAndSkipCards(page, 3);
            await getButton(page, "Close the cards").click();
        },
        expectedText: "You were on card 4 of 10.",
    },
    {
        name: "practice-done",
        prepare: (page) => startAndSkipCards(page, MAX_PRACTICE_CARD_COUNT),
        expectedText: "you just revisited",
    },
];

/** The states of Practice. */
export const PRACTICE_SCENARIOS = SCENARIOS.map((scenario) => ({ ...scenario, tabName: "Practice" }));
