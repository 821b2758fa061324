import type { Backup, RestoreSummary } from "@/models/backup";
import type { DailyAssignment } from "@/models/daily-assignment";
import type { Database } from "@/models/database";
import { insertAssignment, listAssignments } from "@/storage/assignment-storage";
import { insertBookmark, listBookmarks } from "@/storage/bookmark-storage";
import { getSettings, updateSettings } from "@/storage/settings-storage";
import { shiftDate } from "@/utils/date";

/** Moves each of `assignments` to the nearest earlier date outside `occupiedDates`, and preserves their date order. */
function moveToFreeDates(assignments: DailyAssignment[], occupiedDates: ReadonlySet<string>): DailyAssignment[] {
    const newestFirst = [...assignments].sort((left, right) => (left.date < right.date ? 1 : -1));
    const movedAssignments: DailyAssignment[] = [];

    for (const assignment of newestFirst) {
        // No date between the previous result and its original date is free, so the search can resume below it.
        const previousDate = movedAssignments.at(-1)?.date;
        let date = previousDate && previousDate < assignment.date ? previousDate : assignment.date;
        do {
            date = shiftDate(date, -1);
        } while (occupiedDates.has(date));
        movedAssignments.push({ ...assignment, date });
    }
    return movedAssignments;
}

/**
 * Adds the words and bookmarks of `backup` that `database` lacks, in one transaction, and changes no existing row.
 * The level and the theme are restored only before the first run is complete.
 */
export function mergeBackup(database: Database, backup: Backup): RestoreSummary {
    const localAssignments = listAssignments(database);
    const localDates = new Set(localAssignments.map(({ date }) => date));
    const localWordIds = new Set(localAssignments.map(({ wordId }) => wordId));
    const localBookmarkedWordIds = new Set(listBookmarks(database).map(({ wordId }) => wordId));

    const newAssignments = backup.assignments.filter(({ wordId }) => !localWordIds.has(wordId));
    const unmovedAssignments = newAssignments.filter(({ date }) => !localDates.has(date));
    const movedAssignments = moveToFreeDates(
        newAssignments.filter(({ date }) => localDates.has(date)),
        new Set([...localDates, ...backup.assignments.map(({ date }) => date)]),
    );
    const newBookmarks = backup.bookmarks.filter(({ wordId }) => !localBookmarkedWordIds.has(wordId));

    database.withTransactionSync(() => {
        for (const assignment of [...unmovedAssignments, ...movedAssignments]) {
            insertAssignment(database, assignment);
        }
        // Oldest first: the insertion order breaks ties between equal `savedAt` values.
        for (const bookmark of [...newBookmarks].reverse()) {
            insertBookmark(database, bookmark);
        }
        if (getSettings(database).level === null) {
            updateSettings(database, { level: backup.level, themeId: backup.themeId });
        }
    });

    return {
        addedWordCount: newAssignments.length,
        movedWordCount: movedAssignments.length,
        skippedWordCount: backup.assignments.length - newAssignments.length,
        addedBookmarkCount: newBookmarks.length,
    };
}
