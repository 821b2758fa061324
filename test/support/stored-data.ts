import { readFileSync } from "node:fs";
import path from "node:path";

import { addDays } from "date-fns/addDays";

import { findWord } from "@/data/catalog";
import type { Database } from "@/models/database";
import type { Level } from "@/models/level";
import type { PickedFile } from "@/models/services";
import type { Word } from "@/models/word";
import { insertAssignment, listAssignments } from "@/storage/assignment-storage";
import { updateSettings } from "@/storage/settings-storage";
import { shiftDate } from "@/utils/date";
import { listUnassignedWords } from "@/utils/word/word-selection";

import { createTestServices, type TestServices } from "./test-services";

/** The local date at the start of every test. */
export const TODAY = "2027-01-09";

/** A word id that the catalog lacks. */
export const REMOVED_WORD_ID = "removed_word";

const SHUFFLE_SEED = 1;
const TABLE_NAMES = ["daily_assignments", "bookmarks", "practice_sessions", "settings"];

/** Creates services with `level` selected, a fixed shuffle seed and the assignments of the last `dayCount` days. */
export async function createSeededServices(dayCount: number, level: Level = "advanced"): Promise<TestServices> {
    const services = await createTestServices();
    updateSettings(services.database, { level, shuffleSeed: SHUFFLE_SEED });
    for (const [index, word] of listUnassignedWords([], level, SHUFFLE_SEED).slice(0, dayCount).entries()) {
        const date = shiftDate(services.clock.getLocalDate(), index + 1 - dayCount);
        insertAssignment(services.database, { date, wordId: word.id, level: word.level, assignedAt: 0 });
    }
    return services;
}

/** Creates services with a level selected and exactly the assignments of `wordIdsByDate`. */
export async function createServicesWithHistory(wordIdsByDate: Record<string, string>): Promise<TestServices> {
    const services = await createSeededServices(0);
    for (const [date, wordId] of Object.entries(wordIdsByDate)) {
        const level = findWord(wordId)?.level ?? "advanced";
        insertAssignment(services.database, { date, wordId, level, assignedAt: 0 });
    }
    return services;
}

/** Returns the catalog entry of each assignment, newest date first. */
export function listStoredWords({ database }: TestServices): Word[] {
    return listAssignments(database).map(({ wordId }) => findWord(wordId));
}

/** Returns the assigned word id of each date. */
export function getWordIdsByDate({ database }: TestServices): Record<string, string> {
    return Object.fromEntries(listAssignments(database).map(({ date, wordId }) => [date, wordId]));
}

/** Returns every row of every table, to compare the database before and after an operation. */
export function dumpTables(database: Database): unknown[][] {
    return TABLE_NAMES.map((tableName) => database.getAllSync(`SELECT * FROM ${tableName}`, []));
}

/** Moves the system time by `dayCount` calendar days without running any timer. */
export function shiftSystemDate(dayCount: number): void {
    jest.setSystemTime(addDays(Date.now(), dayCount));
}

/** Returns the text of `fileName` in test/fixtures. */
export function readFixture(fileName: string): string {
    return readFileSync(path.join(__dirname, "../fixtures", fileName), "utf8");
}

/** Returns what the document picker gives for a file that contains `text`. */
export function createPickedFile(text: string): PickedFile {
    return { byteCount: Buffer.byteLength(text), readText: async () => text };
}
