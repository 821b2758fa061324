import { screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";

import { TODAY_URL, URL_SCHEME } from "@/models/deep-link";

import {
    emitSystemEvent,
    getHeading,
    getTab,
    INCLUDE_HIDDEN,
    launchApp,
    launchSeededApp,
    openTab,
    pressButton,
    pressWordRow,
    selectRadio,
} from "../support/app-driver";
import { startPractice } from "../support/practice-driver";
import { createTestServices } from "../support/test-services";

/** Checks that Today is visible, with one tab navigator and no other screen in the stack. */
function expectOnlyToday(): void {
    expect(getHeading("Today")).toBeVisible();
    expect(screen.getAllByLabelText("History", INCLUDE_HIDDEN)).toHaveLength(1);
    expect(screen.queryByLabelText("Back", INCLUDE_HIDDEN)).not.toBeOnTheScreen();
}

async function completeFirstRun(): Promise<void> {
    await selectRadio("Expert");
    await pressButton("Show my first word");
}

it("opens each tab's screen and marks the tab as selected", async () => {
    await launchSeededApp();

    for (const tabName of ["History", "Saved", "Practice", "Settings", "Today"]) {
        await openTab(tabName);

        expect(getHeading(tabName)).toBeVisible();
        expect(getTab(tabName)).toBeSelected();
    }
});

if (Platform.OS === "android") {
    it("returns from Word Detail to its list with the back button", async () => {
        const { word } = await launchSeededApp();
        await openTab("History");
        await pressWordRow(word);

        await emitSystemEvent("hardwareBackPress");

        expect(getHeading("History")).toBeVisible();
    });
}

describe("the widget's link", () => {
    it("opens Today from a cold start", async () => {
        jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(TODAY_URL);

        const { word } = await launchSeededApp();

        expectOnlyToday();
        expect(getHeading(word.headword)).toBeVisible();
    });

    it("opens Today from another tab", async () => {
        await startPractice(2);

        await emitSystemEvent("url", { url: TODAY_URL });

        expectOnlyToday();
    });

    it("opens Today from a stack screen", async () => {
        const { word } = await launchSeededApp();
        await openTab("History");
        await pressWordRow(word);

        await emitSystemEvent("url", { url: TODAY_URL });

        expectOnlyToday();
    });

    it("opens Today each time it is used", async () => {
        jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(TODAY_URL);
        await launchSeededApp();

        for (const tabName of ["History", "Saved"]) {
            await openTab(tabName);
            await emitSystemEvent("url", { url: TODAY_URL });
            expectOnlyToday();
        }
    });

    it("opens the level picker from a cold start before a level is selected", async () => {
        jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(TODAY_URL);

        await launchApp(await createTestServices());

        await completeFirstRun();
        expectOnlyToday();
    });

    it("leaves an open level picker in place", async () => {
        await launchApp(await createTestServices());

        await emitSystemEvent("url", { url: TODAY_URL });

        await completeFirstRun();
        expectOnlyToday();
    });
});

it("ignores a link to Word Detail, which could reveal an unassigned word", async () => {
    await launchSeededApp();

    await emitSystemEvent("url", { url: `${URL_SCHEME}://WordDetail?wordId=naive` });

    expectOnlyToday();
});
