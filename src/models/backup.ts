import type { Bookmark } from "@/models/bookmark";
import type { DailyAssignment } from "@/models/daily-assignment";
import type { Level } from "@/models/level";

export const BACKUP_APP_ID = "dayleaf";
export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 5;

/** The user's data in a backup file. docs/data-and-privacy.md specifies the format. */
export type Backup = {
    level: Level | null;
    themeId: string;
    assignments: DailyAssignment[];
    bookmarks: Bookmark[];
};

/** Why a file cannot be restored. */
export type BackupRejection =
    | { reason: "tooLarge" | "empty" | "notJson" | "truncated" | "otherApp" | "newerVersion" }
    | { reason: "invalidDate" | "duplicateEntry" | "unassignedBookmark"; value: string }
    | { reason: "invalidField"; path: string };

/** What a restore changed. */
export type RestoreSummary = {
    /** Includes the moved words. */
    addedWordCount: number;
    movedWordCount: number;
    skippedWordCount: number;
    addedBookmarkCount: number;
};
