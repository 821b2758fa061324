import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import {
    getButton,
    getHeading,
    launchSeededApp,
    openTab,
    pressButton,
    relaunchApp,
    selectRadio,
} from "../support/app-driver";
import { completeCards, findCardWord, startPractice } from "../support/practice-driver";

it("defaults to all words, word first", async () => {
    await launchSeededApp();

    await openTab("Practice");

    expect(screen.getByRole("radio", { name: "All words" })).toBeChecked();
    expect(screen.getByRole("radio", { name: "Word first" })).toBeChecked();
});

describe("“Saved only”", () => {
    async function startWithOneBookmark() {
        const { word } = await launchSeededApp(5);
        await pressButton(`Save ${word.headword}`);
        await openTab("Practice");
        await selectRadio("Saved only");
        await pressButton("Start");
        return word;
    }

    it("draws only bookmarked words", async () => {
        const word = await startWithOneBookmark();

        expect(await completeCards()).toEqual([word]);
    });

    it("says that nothing is saved and disables Start", async () => {
        await launchSeededApp();
        await openTab("Practice");

        await selectRadio("Saved only");

        expect(getHeading("Nothing saved yet")).toBeVisible();
        expect(getButton("Start")).toBeDisabled();
    });

    it("says that nothing is saved and disables “Start new” beside a paused session", async () => {
        await startPractice(1);
        await pressButton("Close the cards");

        await selectRadio("Saved only");

        expect(screen.getByText(/^Nothing saved yet/)).toBeVisible();
        expect(getButton("Start new")).toBeDisabled();
    });

    it("says that nothing is saved on “Practice again” after the last bookmark is removed", async () => {
        const word = await startWithOneBookmark();
        await completeCards();
        await pressButton(`Remove ${word.headword} from saved`);

        await pressButton("Practice again");

        expect(getHeading("Nothing saved yet")).toBeVisible();
    });
});

describe("“Meaning first”", () => {
    async function startMeaningFirst() {
        const app = await launchSeededApp();
        await openTab("Practice");
        await selectRadio("Meaning first");
        await pressButton("Start");
        return app;
    }

    it("has the word in no text, label, hint or announcement before the flip", async () => {
        const { word } = await startMeaningFirst();
        const answerPattern = new RegExp(`${word.headword}|${word.pronunciation}`, "i");

        expect(screen.getByText(word.definition)).toBeVisible();
        expect(screen.queryByText(answerPattern)).not.toBeOnTheScreen();
        expect(screen.queryByLabelText(answerPattern)).not.toBeOnTheScreen();
        expect(screen.queryByHintText(answerPattern)).not.toBeOnTheScreen();
        expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
            expect.stringMatching(answerPattern),
        );
    });

    it("shows the word with its play and bookmark buttons after the flip", async () => {
        const { word } = await startMeaningFirst();

        await pressButton("Tap to see the word");

        expect(findCardWord()).toBe(word);
        expect(getButton("Play pronunciation")).toBeVisible();
        expect(getButton(`Save ${word.headword}`)).toBeVisible();
    });

    it("announces the word on the flip", async () => {
        const { word } = await startMeaningFirst();

        await pressButton("Tap to see the word");

        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(word.headword);
    });

    it("is kept by Resume after a relaunch, even if the chip has changed", async () => {
        const { services } = await startMeaningFirst();
        await relaunchApp(services);
        await openTab("Practice");
        await selectRadio("Word first");

        await pressButton("Resume");

        expect(getButton("Tap to see the word")).toBeVisible();
    });
});
