import * as fc from "fast-check";

import { WORDS } from "@/data/catalog";
import { serializeBackup } from "@/storage/backup/serialize-backup";
import { insertBookmark, listBookmarks } from "@/storage/bookmark-storage";
import { getSettings, updateSettings } from "@/storage/settings-storage";
import { restoreBackup } from "@/tasks/restore-backup";
import { shiftDate } from "@/utils/date";

import {
    createPickedFile,
    createSeededServices,
    createServicesWithHistory,
    dumpTables,
    getWordIdsByDate,
    readFixture,
    REMOVED_WORD_ID,
    TODAY,
} from "../../support/stored-data";
import { createTestServices, type TestServices } from "../../support/test-services";

const FIXTURE_TEXT = readFixture("backup-v1.json");
const FIXTURE_FILE = createPickedFile(FIXTURE_TEXT);

function transferBackup(source: TestServices, target: TestServices) {
    return restoreBackup(target.database, createPickedFile(serializeBackup(source.database)));
}

async function mergeHistories(localHistory: Record<string, string>, backupHistory: Record<string, string>) {
    const target = await createServicesWithHistory(localHistory);
    const summary = await transferBackup(await createServicesWithHistory(backupHistory), target);
    return { history: getWordIdsByDate(target), summary };
}

describe("a round trip", () => {
    it("reproduces the version 1 fixture", async () => {
        const { database } = await createTestServices();

        await restoreBackup(database, FIXTURE_FILE);

        expect(JSON.parse(serializeBackup(database))).toEqual(JSON.parse(FIXTURE_TEXT));
    });

    it("keeps every word of the catalog", async () => {
        const [source, target] = [await createSeededServices(WORDS.length), await createTestServices()];

        await transferBackup(source, target);

        expect(getWordIdsByDate(target)).toEqual(getWordIdsByDate(source));
    });

    it("keeps a word that the catalog lacks", async () => {
        const { history } = await mergeHistories({}, { [TODAY]: REMOVED_WORD_ID });

        expect(history).toEqual({ [TODAY]: REMOVED_WORD_ID });
    });

    it("keeps the order of bookmarks with equal timestamps", async () => {
        const source = await createServicesWithHistory({ "2027-01-01": "a", "2027-01-02": "b" });
        const target = await createTestServices();
        insertBookmark(source.database, { wordId: "a", savedAt: 1 });
        insertBookmark(source.database, { wordId: "b", savedAt: 1 });

        await transferBackup(source, target);

        expect(listBookmarks(target.database)).toEqual(listBookmarks(source.database));
    });
});

describe("merging", () => {
    it("keeps the local date of a word that is in both histories", async () => {
        const { history, summary } = await mergeHistories({ [TODAY]: "a" }, { "2026-05-01": "a" });

        expect(history).toEqual({ [TODAY]: "a" });
        expect(summary).toMatchObject({ addedWordCount: 0, movedWordCount: 0, skippedWordCount: 1 });
    });

    it("keeps today's word and moves the backup's word of the same day before its history", async () => {
        const { history, summary } = await mergeHistories({ [TODAY]: "a" }, { [TODAY]: "b", "2027-01-08": "c" });

        expect(history).toEqual({ [TODAY]: "a", "2027-01-08": "c", "2027-01-07": "b" });
        expect(summary).toMatchObject({ addedWordCount: 2, movedWordCount: 1, skippedWordCount: 0 });
    });

    it("moves a word to the nearest earlier date that is free in both histories", async () => {
        const localHistory = { "2027-01-09": "a", "2027-01-08": "b" };

        const { history } = await mergeHistories(localHistory, { "2027-01-09": "c", "2027-01-07": "a" });

        expect(history).toEqual({ ...localHistory, "2027-01-06": "c" });
    });

    it("keeps the order of several moved words", async () => {
        const localHistory = { "2027-01-02": "a", "2027-01-01": "b" };

        const { history } = await mergeHistories(localHistory, { "2027-01-02": "c", "2027-01-01": "d" });

        expect(history).toEqual({ ...localHistory, "2026-12-31": "c", "2026-12-30": "d" });
    });

    it("loses no word and changes no local assignment, for any two histories", async () => {
        const dateArbitrary = fc.integer({ min: -15, max: 0 }).map((dayCount) => shiftDate(TODAY, dayCount));
        const historyArbitrary = fc
            .uniqueArray(fc.tuple(dateArbitrary, fc.nat(30).map(String)), { selector: ([, wordId]) => wordId })
            .map((entries) => Object.fromEntries(entries));

        const property = fc.asyncProperty(historyArbitrary, historyArbitrary, async (localHistory, backupHistory) => {
            const { history } = await mergeHistories(localHistory, backupHistory);

            const expectedWordIds = new Set([...Object.values(localHistory), ...Object.values(backupHistory)]);
            expect(Object.values(history).sort()).toEqual([...expectedWordIds].sort());
            expect(history).toMatchObject(localHistory);
        });

        await fc.assert(property, { seed: 20270109 });
    });

    it("adds the missing bookmarks and keeps the local ones", async () => {
        const { database } = await createServicesWithHistory({ [TODAY]: "candid" });
        insertBookmark(database, { wordId: "candid", savedAt: 1 });

        const summary = await restoreBackup(database, FIXTURE_FILE);

        expect(listBookmarks(database)).toMatchObject([{ wordId: "laconic" }, { wordId: "candid", savedAt: 1 }]);
        expect(summary).toMatchObject({ addedBookmarkCount: 1 });
    });

    it("changes nothing more the second time", async () => {
        const [source, target] = [await createSeededServices(9, "expert"), await createSeededServices(3)];
        await transferBackup(source, target);
        const expectedTables = dumpTables(target.database);

        const summary = await transferBackup(source, target);

        expect(dumpTables(target.database)).toEqual(expectedTables);
        expect(summary).toMatchObject({ addedWordCount: 0, movedWordCount: 0, skippedWordCount: 9 });
    });

    it("changes nothing when its last write fails", async () => {
        const { database } = await createTestServices();
        database.execSync("CREATE TRIGGER fail BEFORE UPDATE ON settings BEGIN SELECT RAISE(FAIL, 'disk full'); END");
        const expectedTables = dumpTables(database);

        await expect(restoreBackup(database, FIXTURE_FILE)).rejects.toThrow("disk full");

        expect(dumpTables(database)).toEqual(expectedTables);
    });
});

describe("settings", () => {
    it("are not restored after the first run", async () => {
        const { database } = await createSeededServices(1);
        const expectedSettings = getSettings(database);

        await restoreBackup(database, FIXTURE_FILE);

        expect(getSettings(database)).toEqual(expectedSettings);
    });

    it("are restored on the first run, except the lock screen", async () => {
        const [source, target] = [await createSeededServices(1, "expert"), await createTestServices()];
        updateSettings(source.database, { themeId: "plum", lockScreenEnabled: true });

        await transferBackup(source, target);

        expect(getSettings(target.database)).toMatchObject({
            level: "expert",
            themeId: "plum",
            lockScreenEnabled: false,
        });
    });
});

describe("the size limit", () => {
    it("accepts a file of exactly 5 MB", async () => {
        const { database } = await createTestServices();

        const result = await restoreBackup(database, createPickedFile(FIXTURE_TEXT.padEnd(5_000_000)));

        expect(result).toMatchObject({ addedWordCount: 3 });
    });

    it("rejects a larger file without reading it", async () => {
        const { database } = await createTestServices();
        const readText = jest.fn();

        expect(await restoreBackup(database, { byteCount: 5_000_001, readText })).toEqual({ reason: "tooLarge" });
        expect(readText).not.toHaveBeenCalled();
    });
});
