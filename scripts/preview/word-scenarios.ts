import { WORDS } from "@/data/catalog";

import { clickPanelControl, getButton, longPressHeadword } from "./preview-page";
import { getLongestWord, REMOVED_WORD_HISTORY } from "./sample-backup";
import type { Scenario } from "./scenario";

/** The states of the first run, Today, History, Saved and Word Detail. */
export const WORD_SCENARIOS: Scenario[] = [
    { name: "first-run", history: null, expectedText: "One good word" },
    {
        name: "first-run-selected",
        history: null,
        prepare: (page) => page.getByRole("radio", { name: "Advanced" }).click(),
        expectedText: "Show my first word",
    },
    {
        name: "database-error",
        history: null,
        prepare: (page) => clickPanelControl(page, "Database won’t open"),
        expectedText: "Something went wrong",
    },
    { name: "today", expectedText: "Saturday" },
    ...(["headword", "definition", "example"] as const).map((field) => ({
        name: `today-longest-${field}`,
        history: { words: [getLongestWord(field)], hasBookmarks: false },
        expectedText: getLongestWord(field).headword,
    })),
    {
        name: "today-no-origin",
        history: { words: WORDS.filter(({ origin }) => origin === null) },
        expectedText: "Saturday",
    },
    { name: "today-copied", prepare: longPressHeadword, expectedText: "Copied" },
    {
        name: "today-playing-muted",
        async prepare(page) {
            await clickPanelControl(page, "Mute");
            await getButton(page, "Play pronunciation").click();
        },
        expectedText: "Sound is off",
    },
    {
        name: "today-clip-missing",
        prepare: (page) => clickPanelControl(page, "Missing clip"),
        expectedText: "Saturday",
    },
    {
        name: "today-write-failed",
        async prepare(page) {
            await clickPanelControl(page, "Fail the next write");
            await getButton(page, /^Remove /).click();
        },
        expectedText: "Couldn’t save that",
    },
    {
        name: "today-catalog-exhausted",
        history: { words: [...WORDS], lastDate: "2027-01-08" },
        expectedText: "You have met every word",
    },
    { name: "today-unavailable", history: REMOVED_WORD_HISTORY, expectedText: "couldn’t be loaded" },
    { name: "history", tabName: "History", expectedText: "January 2027" },
    {
        name: "history-scrolled",
        tabName: "History",
        prepare: (page) => getButton(page, /29 December/).evaluate((row) => row.scrollIntoView()),
        expectedText: "December 2026",
    },
    { name: "history-empty", history: REMOVED_WORD_HISTORY, tabName: "History", expectedText: "will gather here" },
    {
        name: "history-search",
        tabName: "History",
        prepare: (page) => page.getByRole("searchbox").fill("ic"),
        expectedText: "quixotic",
    },
    {
        name: "history-no-match",
        tabName: "History",
        prepare: (page) => page.getByRole("searchbox").fill("xylophone"),
        expectedText: "No words match",
    },
    { name: "saved", tabName: "Saved", expectedText: /^Jan$/ },
    { name: "saved-empty", history: { hasBookmarks: false }, tabName: "Saved", expectedText: "Nothing saved yet" },
    {
        name: "word-detail",
        tabName: "History",
        prepare: (page) => getButton(page, /^quixotic/).click(),
        expectedText: "Friday",
    },
    {
        name: "word-detail-earlier-year",
        tabName: "History",
        prepare: (page) => getButton(page, /31 December/).click(),
        expectedText: "December 2026 ·",
    },
];
