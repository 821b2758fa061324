import { parseBackup } from "@/storage/backup/parse-backup";

import { readFixture } from "../../support/stored-data";

const FIXTURE_TEXT = readFixture("backup-v1.json");
const FIXTURE = JSON.parse(FIXTURE_TEXT);
const { level, themeId, assignments, bookmarks } = FIXTURE;

function parseWithChanges(changes: object) {
    return parseBackup(JSON.stringify({ ...FIXTURE, ...changes }));
}

function parseWithAddedAssignment(changes: object) {
    const assignment = { date: "2026-06-01", wordId: "naive", level: "foundation", assignedAt: 0, ...changes };
    return parseWithChanges({ assignments: [...assignments, assignment] });
}

describe("a valid file", () => {
    it("is read in format version 1", () => {
        expect(parseBackup(FIXTURE_TEXT)).toMatchObject({ level, themeId, assignments, bookmarks });
    });

    it.each([
        ["a byte order mark", `\ufeff${FIXTURE_TEXT}`],
        ["CRLF line endings", FIXTURE_TEXT.replaceAll("\n", "\r\n")],
        ["no whitespace", JSON.stringify(FIXTURE)],
        ["tabs and surrounding blank lines", `\n\n${JSON.stringify(FIXTURE, null, "\t")}\n\n`],
        ["reordered keys", JSON.stringify(Object.fromEntries(Object.entries(FIXTURE).reverse()))],
        ["an extra key in every object", FIXTURE_TEXT.replaceAll("{", '{ "reason": "empty",')],
        ["Unicode escapes", FIXTURE_TEXT.replaceAll("candid", "\\u0063andid")],
    ])("reads the same with %s", (_description, text) => {
        expect(parseBackup(text)).toEqual(parseBackup(FIXTURE_TEXT));
    });
});

describe("an invalid file", () => {
    it.each(["", " \r\n", "\ufeff"])("is rejected as empty when it is %j", (text) => {
        expect(parseBackup(text)).toEqual({ reason: "empty" });
    });

    it("is rejected as truncated wherever it is cut after the app id", () => {
        for (let length = FIXTURE_TEXT.indexOf(","); length < FIXTURE_TEXT.trim().length; length++) {
            expect(parseBackup(FIXTURE_TEXT.slice(0, length))).toEqual({ reason: "truncated" });
        }
    });

    it.each([
        ["CSV", "word,date\ncandid,2027-01-01"],
        ["UTF-16", Buffer.from(`\ufeff${FIXTURE_TEXT}`, "utf16le").toString("utf8")],
    ])("is rejected as not JSON when it is %s", (_format, text) => {
        expect(parseBackup(text)).toEqual({ reason: "notJson" });
    });

    it.each(['{"app":"other","formatVersion":9}', "{}", "[]", "null", '"dayleaf"'])(
        "is rejected as another app's when it is %s",
        (text) => {
            expect(parseBackup(text)).toEqual({ reason: "otherApp" });
        },
    );

    it("is rejected for a newer format version, whatever its other keys", () => {
        expect(parseBackup('{"app":"dayleaf","formatVersion":2}')).toEqual({ reason: "newerVersion" });
    });

    it.each(["2027-02-30", "01/02/2027", "2027-01-09T00:00:00Z", ""])("is rejected for the date %j", (date) => {
        expect(parseWithAddedAssignment({ date })).toEqual({ reason: "invalidDate", value: date });
    });

    it.each(["date", "wordId"])("is rejected when two assignments have the same %s", (key) => {
        const value = assignments[0][key];

        expect(parseWithAddedAssignment({ [key]: value })).toEqual({ reason: "duplicateEntry", value });
    });

    it("is rejected when a word is bookmarked twice", () => {
        expect(parseWithChanges({ bookmarks: [bookmarks[0], bookmarks[0]] })).toEqual({
            reason: "duplicateEntry",
            value: bookmarks[0].wordId,
        });
    });

    it("is rejected when a bookmarked word is not assigned", () => {
        expect(parseWithChanges({ bookmarks: [{ wordId: "naive", savedAt: 0 }] })).toEqual({
            reason: "unassignedBookmark",
            value: "naive",
        });
    });

    it.each([
        ["formatVersion", 0],
        ["formatVersion", "1"],
        ["level", "unknown"],
        ["themeId", null],
        ["assignments", undefined],
        ["bookmarks", {}],
    ])("is rejected with the path when %s is %j", (key, value) => {
        expect(parseWithChanges({ [key]: value })).toEqual({ reason: "invalidField", path: key });
    });

    it.each([
        ["date", 20270101],
        ["wordId", ""],
        ["level", undefined],
        ["assignedAt", 1.5],
        ["assignedAt", 1e300],
    ])("is rejected with the path when an assignment's %s is %j", (key, value) => {
        expect(parseWithAddedAssignment({ [key]: value })).toEqual({
            reason: "invalidField",
            path: `assignments.3.${key}`,
        });
    });
});
