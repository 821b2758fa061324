import { MAX_BACKUP_MEGABYTES, type BackupRejection, type RestoreSummary } from "@/models/backup";
import type { Database } from "@/models/database";
import type { PickedFile } from "@/models/services";
import { mergeBackup } from "@/storage/backup/merge-backup";
import { parseBackup } from "@/storage/backup/parse-backup";

const BYTES_PER_MEGABYTE = 1_000_000;

/** Validates `file` and merges it into `database`. A rejected file changes nothing; an oversized one is not read. */
export async function restoreBackup(database: Database, file: PickedFile): Promise<RestoreSummary | BackupRejection> {
    if (file.byteCount > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) {
        return { reason: "tooLarge" };
    }
    const result = parseBackup(await file.readText());
    return "reason" in result ? result : mergeBackup(database, result);
}
