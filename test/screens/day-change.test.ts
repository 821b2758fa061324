import { screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { refreshInBackground } from "@/tasks/refresh-in-background";

import {
    advanceTime,
    emitSystemEvent,
    getButton,
    getHeading,
    launchApp,
    launchSeededApp,
    listRowHeadwords,
    openTab,
    pressButton,
    pressWordRow,
} from "../support/app-driver";
import { captureErrorLogs } from "../support/error-logs";
import { createSeededServices, listStoredWords, shiftSystemDate, TODAY } from "../support/stored-data";
import type { TestServices } from "../support/test-services";

const MS_PER_MINUTE = 60_000;

function expectNewestWordShown(services: TestServices, expectedWordCount: number): void {
    const words = listStoredWords(services);
    expect(words).toHaveLength(expectedWordCount);
    expect(getHeading(words[0].headword)).toBeVisible();
}

it("shows three dated words, each from local midnight, over the daylight saving weekend in New York", async () => {
    jest.setSystemTime(new Date("2027-03-13T00:00:00-05:00"));
    const { services } = await launchSeededApp();
    expect(screen.root).toHaveTextContent(/13SaturdayMarch/);

    for (const { midnight, datePattern, wordCount } of [
        { midnight: "2027-03-14T00:00:00-05:00", datePattern: /14SundayMarch/, wordCount: 2 },
        { midnight: "2027-03-15T00:00:00-04:00", datePattern: /15MondayMarch/, wordCount: 3 },
    ]) {
        await advanceTime(Date.parse(midnight) - Date.now() - 1);
        expectNewestWordShown(services, wordCount - 1);

        await advanceTime(1);
        expectNewestWordShown(services, wordCount);
        expect(screen.root).toHaveTextContent(datePattern);
    }
});

describe("midnight with the app open", () => {
    beforeEach(() => {
        jest.setSystemTime(new Date(`${TODAY}T23:59:00`));
    });

    it("shows the new word without a bookmark, and keeps the bookmark made at 23:59", async () => {
        const { services, word } = await launchSeededApp();
        await pressButton(`Save ${word.headword}`);

        await advanceTime(MS_PER_MINUTE);

        expect(getButton(`Save ${listStoredWords(services)[0].headword}`)).toBeVisible();
        await openTab("Saved");
        expect(listRowHeadwords()).toEqual([word.headword]);
    });

    it("assigns no word while the app is in the background", async () => {
        const { services } = await launchSeededApp();
        AppState.currentState = "background";

        await advanceTime(MS_PER_MINUTE);

        expect(listStoredWords(services)).toHaveLength(1);
    });

    it("updates the widget", async () => {
        const { services } = await launchSeededApp();

        await advanceTime(MS_PER_MINUTE);

        expect(services.widget.content.schedule[0]).toMatchObject({
            date: "2027-01-10",
            word: listStoredWords(services)[0],
        });
    });

    it("leaves an open Word Detail on its word", async () => {
        const { word } = await launchSeededApp();
        await openTab("History");
        await pressWordRow(word);

        await advanceTime(MS_PER_MINUTE);

        expect(getHeading(word.headword)).toBeVisible();
    });

    it.each([2, 3, 4, 5, 6])(
        "shows the new word when midnight follows clock read %i of a launch",
        async (readCount) => {
            const services = await createSeededServices(1);
            let remainingReadCount = readCount;
            services.clock.getLocalDate = () => (remainingReadCount-- > 0 ? TODAY : "2027-01-10");

            await launchApp(services);
            await advanceTime(MS_PER_MINUTE + 100);

            expectNewestWordShown(services, 2);
        },
    );

    it("shows the new word within a minute after a database read fails", async () => {
        captureErrorLogs();
        const { services } = await launchSeededApp();
        const readSpy = jest.spyOn(services.database, "getAllSync").mockImplementation(() => {
            throw new Error("Simulated read failure");
        });
        await advanceTime(MS_PER_MINUTE);

        readSpy.mockRestore();
        await advanceTime(MS_PER_MINUTE);

        expectNewestWordShown(services, 2);
    });
});

describe("a return to the foreground", () => {
    it("keeps the word on the same date", async () => {
        const { services } = await launchSeededApp();

        await emitSystemEvent("change", "active");

        expectNewestWordShown(services, 1);
    });

    it("shows one new word after several days", async () => {
        const { services } = await launchSeededApp();

        shiftSystemDate(3);
        await emitSystemEvent("change", "active");

        expectNewestWordShown(services, 2);
    });

    it("shows the word that the background task assigned", async () => {
        const { services } = await launchSeededApp();
        shiftSystemDate(1);
        await refreshInBackground(services);

        await emitSystemEvent("change", "active");

        expectNewestWordShown(services, 2);
    });
});

it("shows an earlier date's word within a minute after the clock moves back", async () => {
    const { words } = await launchSeededApp(3);

    shiftSystemDate(-2);
    await advanceTime(MS_PER_MINUTE);

    expect(getHeading(words[2].headword)).toBeVisible();
});
