import type { DailyAssignment } from "@/models/daily-assignment";
import type { Database } from "@/models/database";
import { DEFAULT_PRACTICE_OPTIONS } from "@/models/practice-session";
import { insertAssignment, listAssignments } from "@/storage/assignment-storage";
import { deleteBookmark, insertBookmark, listBookmarks } from "@/storage/bookmark-storage";
import {
    findActivePracticeSession,
    insertPracticeSession,
    updatePracticeSession,
} from "@/storage/practice-session-storage";
import { getSettings, updateSettings } from "@/storage/settings-storage";

import { createTestServices } from "../../support/test-services";

let database: Database;

beforeEach(async () => {
    ({ database } = await createTestServices());
});

describe("assignments", () => {
    const assignment: DailyAssignment = { date: "2027-01-09", wordId: "first", level: "expert", assignedAt: 1 };

    it("are listed by date, newest first, whatever the insertion order", () => {
        for (const date of ["2027-01-02", "2027-01-10", "2026-12-31"]) {
            insertAssignment(database, { ...assignment, date, wordId: date });
        }

        expect(listAssignments(database).map(({ date }) => date)).toEqual(["2027-01-10", "2027-01-02", "2026-12-31"]);
    });

    it.each([
        ["date", { wordId: "second" }],
        ["word", { date: "2027-01-10" }],
    ])("keep the existing row when its %s is inserted again", (_columnName, changes) => {
        insertAssignment(database, assignment);

        insertAssignment(database, { ...assignment, ...changes });

        expect(listAssignments(database)).toEqual([assignment]);
    });

    it.each(["2027-02-29", "2027-13-01", "2027-1-9", "2027-01-09T00:00", ""])("reject the date %j", (date) => {
        expect(() => insertAssignment(database, { ...assignment, date })).toThrow("CHECK constraint");
    });
});

describe("bookmarks", () => {
    const listWordIds = () => listBookmarks(database).map(({ wordId }) => wordId);

    beforeEach(() => {
        insertBookmark(database, { wordId: "newer", savedAt: 2 });
        insertBookmark(database, { wordId: "older", savedAt: 1 });
    });

    it("are listed most recently saved first", () => {
        expect(listWordIds()).toEqual(["newer", "older"]);
    });

    it("keep the existing row when its word is inserted again", () => {
        insertBookmark(database, { wordId: "older", savedAt: 3 });

        expect(listWordIds()).toEqual(["newer", "older"]);
    });

    it("are deleted by word id", () => {
        deleteBookmark(database, "newer");

        expect(listWordIds()).toEqual(["older"]);
    });
});

describe("practice sessions", () => {
    function startSession(wordIds: string[]) {
        insertPracticeSession(database, { ...DEFAULT_PRACTICE_OPTIONS, startedAt: 1, wordIds });
        return findActivePracticeSession(database);
    }

    it("start active at position 0 with their words in order", () => {
        expect(startSession(["b", "a"])).toMatchObject({ wordIds: ["b", "a"], position: 0, state: "active" });
    });

    it("store their position", () => {
        updatePracticeSession(database, { ...startSession(["a", "b"]), position: 1 });

        expect(findActivePracticeSession(database).position).toBe(1);
    });

    it("finish when a new session starts", () => {
        startSession(["a"]);
        startSession(["b"]);

        expect(database.getAllSync("SELECT state FROM practice_sessions ORDER BY rowid", [])).toEqual([
            { state: "finished" },
            { state: "active" },
        ]);
    });

    it.each([0, 11])("stay active when a new session of %i words is rejected", (wordCount) => {
        const activeSession = startSession(["a"]);

        expect(() => startSession(Array(wordCount).fill("b"))).toThrow("CHECK constraint");

        expect(findActivePracticeSession(database)).toEqual(activeSession);
    });

    it("reject a position after the last card", () => {
        const session = startSession(["a", "b"]);

        expect(() => updatePracticeSession(database, { ...session, position: 2 })).toThrow("CHECK constraint");
    });
});

describe("settings", () => {
    it("keep the values that an update omits", () => {
        const initialSettings = getSettings(database);

        updateSettings(database, { lockScreenEnabled: true });
        updateSettings(database, { themeId: "plum" });

        expect(getSettings(database)).toEqual({ ...initialSettings, lockScreenEnabled: true, themeId: "plum" });
    });

    it.each([
        ["a second row", "INSERT INTO settings (id, shuffle_seed) VALUES (2, 0)"],
        ["an unknown level", "UPDATE settings SET level = 'unknown'"],
    ])("reject %s", (_description, sql) => {
        expect(() => database.execSync(sql)).toThrow("CHECK constraint");
    });
});
