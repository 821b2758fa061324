import { screen } from "@testing-library/react-native";

import { findWord } from "@/data/catalog";
import { serializeBackup } from "@/storage/backup/serialize-backup";

import {
    doubleTapButton,
    getButton,
    getHeading,
    launchApp,
    listRowHeadwords,
    openTab,
    pressButton,
    selectRadio,
} from "../support/app-driver";
import { captureErrorLogs } from "../support/error-logs";
import {
    createPickedFile,
    createSeededServices,
    dumpTables,
    listStoredWords,
    readFixture,
    TODAY,
} from "../support/stored-data";
import { createTestServices, type TestServices } from "../support/test-services";

const FIXTURE_TEXT = readFixture("backup-v1.json");

let services: TestServices;

async function restoreText(text: string): Promise<void> {
    services.fileSharing.pickFile.mockResolvedValue(createPickedFile(text));
    await pressButton("Restore a backup");
}

describe("on a new phone", () => {
    beforeEach(async () => {
        services = await createTestServices();
        await launchApp(services);
    });

    it("the first-run link opens Today with the backup's level and theme", async () => {
        await restoreText(FIXTURE_TEXT);
        await pressButton("OK");

        const [word] = listStoredWords(services);
        expect(getHeading(word.headword)).toBeVisible();
        expect(word.level).toBe("expert");
        expect(services.widget.content.theme.id).toBe("midnight");
    });

    it("the first-run link keeps today's word of a backup made the same day", async () => {
        const oldPhone = await createSeededServices(3);

        await restoreText(serializeBackup(oldPhone.database));
        await pressButton("OK");

        expect(getHeading(listStoredWords(oldPhone)[0].headword)).toBeVisible();
    });

    it("a rejected file leaves the level picker open", async () => {
        await restoreText("{}");
        await pressButton("OK");

        expect(getButton("Show my first word")).toBeVisible();
    });

    it("picking a level and then restoring a backup of the same day keeps today's word and loses none", async () => {
        const oldPhone = await createSeededServices(3, "expert");
        const [movedWord, ...unmovedWords] = listStoredWords(oldPhone);
        await selectRadio("Foundation");
        await pressButton("Show my first word");
        const [todayWord] = listStoredWords(services);
        await openTab("Settings");

        await restoreText(serializeBackup(oldPhone.database));

        expect(screen.getByText(/^Moved 1 word /)).toBeVisible();
        await pressButton("OK");
        await openTab("History");
        expect(listRowHeadwords()).toEqual([todayWord, ...unmovedWords, movedWord].map(({ headword }) => headword));
    });
});

describe("in Settings", () => {
    let initialTables: unknown[][];

    beforeEach(async () => {
        services = await createSeededServices(1, "intermediate");
        await launchApp(services);
        await openTab("Settings");
        initialTables = dumpTables(services.database);
    });

    it("“Save a backup” gives the share sheet a dated JSON file", async () => {
        await pressButton("Save a backup");

        expect(services.fileSharing.shareJsonFile.mock.calls).toEqual([
            [`dayleaf-backup-${TODAY}.json`, serializeBackup(services.database)],
        ]);
    });

    it("a double tap on “Save a backup” opens one share sheet", async () => {
        await doubleTapButton("Save a backup");

        expect(services.fileSharing.shareJsonFile).toHaveBeenCalledTimes(1);
    });

    it("a failed save shows a message", async () => {
        captureErrorLogs();
        services.fileSharing.shareJsonFile.mockRejectedValue(new Error("Simulated share failure"));

        await pressButton("Save a backup");

        expect(screen.getByRole("alert")).toHaveTextContent(/Couldn’t save a backup/);
    });

    it("a restore says what it added", async () => {
        await restoreText(FIXTURE_TEXT);

        expect(screen.getByText("Added 3 words and 2 bookmarks.")).toBeVisible();
    });

    it("a second restore says what it skipped", async () => {
        await restoreText(FIXTURE_TEXT);
        await pressButton("OK");

        await restoreText(FIXTURE_TEXT);

        expect(screen.getByText(/^Skipped 3 words /)).toBeVisible();
    });

    it("restored bookmarks appear in Saved at once", async () => {
        await restoreText(FIXTURE_TEXT);
        await pressButton("OK");

        await openTab("Saved");

        expect(listRowHeadwords()).toEqual([findWord("candid").headword, findWord("laconic").headword]);
    });

    it("cancelling the picker shows no message", async () => {
        await pressButton("Restore a backup");

        expect(services.fileSharing.pickFile).toHaveBeenCalled();
        expect(screen.queryByRole("button", { name: "OK" })).not.toBeOnTheScreen();
        expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
    });

    it.each([
        ["a truncated file", FIXTURE_TEXT.slice(0, -40), /cut short/],
        ["another app's file", '{"words":[]}', /another app/],
        ["a newer format", FIXTURE_TEXT.replace('"formatVersion": 1', '"formatVersion": 99'), /newer version/],
        ["an impossible date", FIXTURE_TEXT.replace("2026-12-30", "2026-02-30"), /impossible date: “2026-02-30”/],
        ["a file over 5 MB", FIXTURE_TEXT.padEnd(6_000_000), /over 5 MB/],
    ])("%s gets a message that names the cause, and changes nothing", async (_description, text, expectedPattern) => {
        await restoreText(text);

        expect(screen.getByText(expectedPattern)).toBeVisible();
        expect(dumpTables(services.database)).toEqual(initialTables);
    });

    it("an unreadable file gets a message", async () => {
        captureErrorLogs();
        const readText = () => Promise.reject(new Error("Simulated read failure"));
        services.fileSharing.pickFile.mockResolvedValue({ byteCount: 1, readText });

        await pressButton("Restore a backup");

        expect(getHeading("Couldn’t restore")).toBeVisible();
    });

    it("a failed write gets a message and changes nothing", async () => {
        captureErrorLogs();
        services.database.shouldFailNextWrite = true;

        await restoreText(FIXTURE_TEXT);

        expect(getHeading("Couldn’t restore")).toBeVisible();
        expect(dumpTables(services.database)).toEqual(initialTables);
    });
});
