import { BACKUP_APP_ID, BACKUP_FORMAT_VERSION, type Backup } from "@/models/backup";
import type { Database } from "@/models/database";
import { listAssignments } from "@/storage/assignment-storage";
import { listBookmarks } from "@/storage/bookmark-storage";
import { getSettings } from "@/storage/settings-storage";

/** Returns the contents of a backup file of `database`. */
export function serializeBackup(database: Database): string {
    const { level, themeId } = getSettings(database);
    const backup: Backup = {
        level,
        themeId,
        assignments: listAssignments(database),
        bookmarks: listBookmarks(database),
    };
    return `${JSON.stringify({ app: BACKUP_APP_ID, formatVersion: BACKUP_FORMAT_VERSION, ...backup }, null, 2)}\n`;
}
