import { screen } from "@testing-library/react-native";

import { findWord } from "@/data/catalog";
import { DEFAULT_PRACTICE_OPTIONS } from "@/models/practice-session";
import { insertBookmark } from "@/storage/bookmark-storage";
import { createDatabaseGetter } from "@/storage/connection";
import { insertPracticeSession } from "@/storage/practice-session-storage";

import {
    getButton,
    getHeading,
    launchApp,
    launchSeededApp,
    listRowHeadwords,
    openTab,
    pressButton,
    pressElement,
    selectRadio,
} from "../support/app-driver";
import { captureErrorLogs } from "../support/error-logs";
import { completeCards, startPractice } from "../support/practice-driver";
import {
    createSeededServices,
    createServicesWithHistory,
    dumpTables,
    listStoredWords,
    REMOVED_WORD_ID,
    TODAY,
} from "../support/stored-data";
import { createTestServices, type TestServices } from "../support/test-services";

describe("a failed write shows the message and changes nothing when", () => {
    /** Presses the control with a failing database, and checks the message, the log and the stored rows. */
    async function expectFailedPress({ database }: TestServices, role: string, name?: string): Promise<void> {
        const errorLogs = captureErrorLogs();
        const expectedTables = dumpTables(database);
        database.shouldFailNextWrite = true;

        await pressElement(screen.getByRole(role, { name }));

        expect(screen.getByRole("alert", { name: "Couldn’t save that. Please try again." })).toBeOnTheScreen();
        expect(errorLogs).toHaveLength(1);
        expect(dumpTables(database)).toEqual(expectedTables);
    }

    it("confirming the first level", async () => {
        const services = await createTestServices();
        await launchApp(services);
        await selectRadio("Expert");

        await expectFailedPress(services, "button", "Show my first word");

        expect(screen.getByRole("radio", { name: "Expert" })).toBeChecked();
    });

    it("adding a bookmark", async () => {
        const { services, word } = await launchSeededApp();

        await expectFailedPress(services, "button", `Save ${word.headword}`);

        expect(getButton(`Save ${word.headword}`)).toBeVisible();
    });

    it("removing a bookmark", async () => {
        const { services, word } = await launchSeededApp();
        await pressButton(`Save ${word.headword}`);
        await openTab("Saved");

        await expectFailedPress(services, "button", `Remove ${word.headword} from saved`);

        expect(listRowHeadwords()).toEqual([word.headword]);
    });

    it.each([
        ["changing the level", "radio", "Expert"],
        ["changing the theme", "radio", "Plum"],
        ["turning the lock screen on", "switch", undefined],
    ])("%s", async (_description, role, name) => {
        const { services } = await launchSeededApp();
        await openTab("Settings");

        await expectFailedPress(services, role, name);

        expect(screen.getByRole(role, { name })).not.toBeChecked();
    });

    it("starting a practice session", async () => {
        const { services } = await startPractice(2);
        await pressButton("Close the cards");

        await expectFailedPress(services, "button", "Start new");

        expect(getButton("Resume")).toBeVisible();
    });

    it.each([
        ["advancing", 2],
        ["finishing", 1],
    ])("%s a practice session", async (_description, wordCount) => {
        const { services } = await startPractice(wordCount);

        await expectFailedPress(services, "button", "Next");

        expect(getHeading(`Card 1 of ${wordCount}`)).toBeVisible();
    });
});

describe("“Try again” shows today's word after", () => {
    it("storing the assignment fails", async () => {
        captureErrorLogs();
        const services = await createSeededServices(0);
        services.database.shouldFailNextWrite = true;
        await launchApp(services);
        expect(getHeading("Today’s word couldn’t be loaded")).toBeVisible();

        await pressButton("Try again");

        expect(getHeading(listStoredWords(services)[0].headword)).toBeVisible();
    });

    it("the database does not open", async () => {
        captureErrorLogs(/Simulated open failure/);
        const services = await createServicesWithHistory({ [TODAY]: "naive" });
        const openDatabase = jest.fn().mockImplementation(() => {
            throw new Error("Simulated open failure");
        });
        await launchApp({ ...services, getDatabase: createDatabaseGetter(openDatabase) });
        expect(getHeading("Something went wrong")).toBeVisible();

        openDatabase.mockReturnValue(services.database);
        await pressButton("Try again");

        expect(getHeading(findWord("naive").headword)).toBeVisible();
    });

    it("a screen throws", async () => {
        captureErrorLogs(/Simulated render failure/);
        const { services, word } = await launchSeededApp();
        const hasClipSpy = jest.spyOn(services.audioPlayer, "hasClip").mockImplementation(() => {
            throw new Error("Simulated render failure");
        });
        await openTab("Practice");
        await pressButton("Start");
        expect(getHeading("Something went wrong")).toBeVisible();

        hasClipSpy.mockRestore();
        await pressButton("Try again");

        expect(getHeading(word.headword)).toBeVisible();
    });
});

describe("a stored word that the catalog lacks", () => {
    const remainingWord = findWord("naive");
    let services: TestServices;
    let initialTables: unknown[][];

    beforeEach(async () => {
        services = await createServicesWithHistory({ [TODAY]: REMOVED_WORD_ID, "2027-01-08": remainingWord.id });
        const wordIds = [REMOVED_WORD_ID, remainingWord.id];
        insertBookmark(services.database, { wordId: REMOVED_WORD_ID, savedAt: 0 });
        insertPracticeSession(services.database, { ...DEFAULT_PRACTICE_OPTIONS, startedAt: 0, wordIds });
        initialTables = dumpTables(services.database);
        await launchApp(services);
    });

    it("makes Today report that its word could not be loaded", () => {
        expect(getHeading("Today’s word couldn’t be loaded")).toBeVisible();
    });

    it("is left out of History and Saved", async () => {
        await openTab("History");
        expect(listRowHeadwords()).toEqual([remainingWord.headword]);

        await openTab("Saved");
        expect(getHeading("Nothing saved yet")).toBeVisible();
    });

    it.each(["Resume", "Start new"])("is left out of the cards after “%s”", async (buttonName) => {
        await openTab("Practice");
        await pressButton(buttonName);

        expect(await completeCards()).toEqual([remainingWord]);
        expect(listRowHeadwords()).toEqual([remainingWord.headword]);
    });

    it("keeps its rows through a retry and a visit to every tab", async () => {
        await pressButton("Try again");
        for (const tabName of ["History", "Saved", "Practice", "Settings"]) {
            await openTab(tabName);
        }

        expect(dumpTables(services.database)).toEqual(initialTables);
    });
});
