import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { findActivePracticeSession } from "@/storage/practice-session-storage";

import {
    advanceTime,
    doubleTapButton,
    getButton,
    getHeading,
    launchSeededApp,
    listRowHeadwords,
    openTab,
    pressButton,
    pressElement,
    pressWordRow,
    relaunchApp,
} from "../support/app-driver";
import { completeCards, findCardWord, startPractice } from "../support/practice-driver";
import type { TestServices } from "../support/test-services";

function listSessionStates({ database }: TestServices): string[] {
    return database
        .getAllSync<{ state: string }>("SELECT state FROM practice_sessions ORDER BY rowid", [])
        .map(({ state }) => state);
}

it.each([
    [1, "1 card"],
    [12, "10 cards"],
])("with %i assigned, the start screen offers %s", async (wordCount, expectedText) => {
    await launchSeededApp(wordCount);

    await openTab("Practice");

    expect(getHeading(new RegExp(`^${expectedText} `))).toBeVisible();
});

describe("a card", () => {
    it("exposes only the word before the flip, and the definition and example after it", async () => {
        const { word } = await startPractice(1);
        const countAnswerTexts = () =>
            [word.definition, `“${word.example}”`].flatMap((text) => screen.queryAllByText(text)).length;
        expect(countAnswerTexts()).toBe(0);

        await pressElement(getHeading(word.headword));

        expect(countAnswerTexts()).toBe(2);
    });

    it("announces the definition to a screen reader on the flip", async () => {
        const { word } = await startPractice(1);

        await pressButton("Tap to see the meaning");

        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(word.definition);
    });

    it("turns back on a second tap", async () => {
        const { word } = await startPractice(1);
        await pressButton("Tap to see the meaning");

        await pressElement(screen.getByText(word.definition));

        expect(screen.queryByText(word.definition)).not.toBeOnTheScreen();
    });

    it.each([
        ["during", 100],
        ["after", 400],
    ])("never shows its answer when Next is pressed %s the previous flip", async (_description, delayMs) => {
        await startPractice(2);
        fireEvent.press(getButton("Tap to see the meaning"));
        await advanceTime(delayMs);

        fireEvent.press(getButton("Next"));

        expect(getHeading("Card 2 of 2")).toBeVisible();
        const { definition } = findCardWord();
        for (let elapsedMs = 0; elapsedMs <= 400; elapsedMs += 50) {
            expect(screen.queryByText(definition)).not.toBeOnTheScreen();
            await advanceTime(50);
        }
    });

    it("plays its clip without flipping", async () => {
        const { services, word } = await startPractice(1);

        await pressButton("Play pronunciation");

        expect(services.audioPlayer.playedAudioFiles).toEqual([word.audioFile]);
        expect(screen.queryByText(word.definition)).not.toBeOnTheScreen();
    });

    it("bookmarks its word", async () => {
        const { word } = await startPractice(1);

        await pressButton(`Save ${word.headword}`);

        await openTab("Saved");
        expect(listRowHeadwords()).toEqual([word.headword]);
    });
});

describe("the summary", () => {
    it("lists the words in card order under “Done”, with no score", async () => {
        await startPractice(3);

        const words = await completeCards();

        expect(getHeading("Done")).toBeVisible();
        expect(listRowHeadwords()).toEqual(words.map(({ headword }) => headword));
        expect(screen.queryByText(/\d/)).not.toBeOnTheScreen();
    });

    it("opens Word Detail from a row", async () => {
        const { word } = await startPractice(1);
        await completeCards();

        await pressWordRow(word);

        expect(getHeading(word.headword)).toBeVisible();
    });

    it("is still displayed after Word Detail closes", async () => {
        const { word } = await startPractice(1);
        await completeCards();
        await pressWordRow(word);

        await pressButton("Back");

        expect(getHeading("Done")).toBeVisible();
    });

    it("starts a new session with “Practice again”", async () => {
        await startPractice(2);
        await completeCards();

        await pressButton("Practice again");

        expect(getHeading("Card 1 of 2")).toBeVisible();
    });

    it("closes to a start screen with nothing to resume", async () => {
        const { services } = await startPractice(1);
        await completeCards();

        await pressButton("Close the summary");

        expect(getButton("Start")).toBeEnabled();
        expect(listSessionStates(services)).toEqual(["finished"]);
    });
});

describe("an abandoned session", () => {
    it.each([
        ["leaving the tab", () => openTab("Today")],
        ["closing the cards", () => pressButton("Close the cards")],
        ["a relaunch", relaunchApp],
    ])("resumes the same ten words at card four after %s", async (_description, abandonSession) => {
        const { services } = await startPractice(12);
        const { wordIds } = findActivePracticeSession(services.database);
        for (let pressCount = 0; pressCount < 3; pressCount++) {
            await pressButton("Next");
        }

        await abandonSession(services);
        await openTab("Practice");
        await pressButton("Resume");

        expect(getHeading("Card 4 of 10")).toBeVisible();
        expect((await completeCards()).map(({ id }) => id)).toEqual(wordIds.slice(3));
    });

    it("is finished by “Start new”", async () => {
        const { services } = await startPractice(2);
        await pressButton("Next");
        await pressButton("Close the cards");

        await pressButton("Start new");

        expect(getHeading("Card 1 of 2")).toBeVisible();
        expect(listSessionStates(services)).toEqual(["finished", "active"]);
    });
});

describe("a double tap", () => {
    it("on Start begins one session and skips no card", async () => {
        const { services } = await launchSeededApp(3);
        await openTab("Practice");

        await doubleTapButton("Start", "Next");

        expect(getHeading("Card 1 of 3")).toBeVisible();
        expect(listSessionStates(services)).toEqual(["active"]);
    });

    it("on Next advances one card", async () => {
        await startPractice(3);

        await doubleTapButton("Next");

        expect(getHeading("Card 2 of 3")).toBeVisible();
    });

    it("on the last Next stays on the summary", async () => {
        await startPractice(1);

        await doubleTapButton("Next", "Practice again");

        expect(getHeading("Done")).toBeVisible();
    });
});
