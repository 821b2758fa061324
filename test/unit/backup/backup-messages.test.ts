import type { BackupRejection } from "@/models/backup";
import { describeRejection, describeRestore } from "@/utils/text/backup-messages";

it.each<[BackupRejection, string]>([
    [{ reason: "tooLarge" }, "over 5 MB"],
    [{ reason: "empty" }, "is empty"],
    [{ reason: "truncated" }, "cut short"],
    [{ reason: "notJson" }, "another format or encoding"],
    [{ reason: "otherApp" }, "another app"],
    [{ reason: "newerVersion" }, "newer version"],
    [{ reason: "invalidDate", value: "2027-02-30" }, "impossible date: “2027-02-30”"],
    [{ reason: "duplicateEntry", value: "2027-01-01" }, "“2027-01-01” twice"],
    [{ reason: "unassignedBookmark", value: "candid" }, "bookmark for “candid”"],
    [{ reason: "invalidField", path: "assignments.3.level" }, "“assignments.3.level”"],
])("names the cause of the rejection %j", (rejection, expectedText) => {
    expect(describeRejection(rejection)).toContain(expectedText);
});

it("states what a restore added, moved and skipped", () => {
    const summary = { addedWordCount: 12, addedBookmarkCount: 1, movedWordCount: 1, skippedWordCount: 3 };

    expect(describeRestore(summary)).toEqual([
        "Added 12 words and 1 bookmark.",
        expect.stringContaining("Moved 1 word "),
        expect.stringContaining("Skipped 3 words "),
    ]);
});

it("omits the moved and skipped counts when they are 0", () => {
    const summary = { addedWordCount: 1, addedBookmarkCount: 2, movedWordCount: 0, skippedWordCount: 0 };

    expect(describeRestore(summary)).toEqual(["Added 1 word and 2 bookmarks."]);
});
