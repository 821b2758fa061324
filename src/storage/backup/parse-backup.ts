import * as v from "valibot";

import { BACKUP_APP_ID, BACKUP_FORMAT_VERSION, type Backup, type BackupRejection } from "@/models/backup";
import { LEVELS } from "@/models/level";
import { isValidDate } from "@/utils/date";

const WORD_ID_SCHEMA = v.pipe(v.string(), v.regex(/^[a-z0-9_]{1,64}$/));
const TIMESTAMP_SCHEMA = v.pipe(v.number(), v.safeInteger());

const HEADER_SCHEMA = v.object({ app: v.literal(BACKUP_APP_ID) });
const NEWER_VERSION_SCHEMA = v.object({ formatVersion: v.pipe(v.number(), v.gtValue(BACKUP_FORMAT_VERSION)) });
const BACKUP_SCHEMA = v.object({
    formatVersion: v.literal(BACKUP_FORMAT_VERSION),
    level: v.nullable(v.picklist(LEVELS)),
    themeId: v.string(),
    assignments: v.array(
        v.object({
            date: v.pipe(v.string(), v.maxLength(64)),
            wordId: WORD_ID_SCHEMA,
            level: v.picklist(LEVELS),
            assignedAt: TIMESTAMP_SCHEMA,
        }),
    ),
    bookmarks: v.array(v.object({ wordId: WORD_ID_SCHEMA, savedAt: TIMESTAMP_SCHEMA })),
});

function findDuplicate(values: string[]): string | undefined {
    return [...values].sort().find((value, index, sortedValues) => value === sortedValues[index + 1]);
}

/** Checks the rules that the database also enforces, and that each bookmarked word is assigned. */
function findInconsistency({ assignments, bookmarks }: Backup): BackupRejection | null {
    const dates = assignments.map(({ date }) => date);
    const wordIds = assignments.map(({ wordId }) => wordId);

    const invalidDate = dates.find((date) => !isValidDate(date));
    if (invalidDate !== undefined) {
        return { reason: "invalidDate", value: invalidDate };
    }

    const bookmarkedWordIds = bookmarks.map(({ wordId }) => wordId);
    const duplicateValue = findDuplicate(dates) ?? findDuplicate(wordIds) ?? findDuplicate(bookmarkedWordIds);
    if (duplicateValue) {
        return { reason: "duplicateEntry", value: duplicateValue };
    }

    const assignedWordIds = new Set(wordIds);
    const unassignedWordId = bookmarkedWordIds.find((wordId) => !assignedWordIds.has(wordId));
    return unassignedWordId ? { reason: "unassignedBookmark", value: unassignedWordId } : null;
}

/** Validates the whole `text` of a backup file. Unknown keys are ignored. */
export function parseBackup(text: string): Backup | BackupRejection {
    // `trim` also removes a byte order mark, which `JSON.parse` rejects.
    const json = text.trim();
    if (json === "") {
        return { reason: "empty" };
    }

    let document: unknown;
    try {
        document = JSON.parse(json);
    } catch {
        return { reason: json.includes(`"${BACKUP_APP_ID}"`) ? "truncated" : "notJson" };
    }

    if (!v.is(HEADER_SCHEMA, document)) {
        return { reason: "otherApp" };
    }
    if (v.is(NEWER_VERSION_SCHEMA, document)) {
        return { reason: "newerVersion" };
    }
    const result = v.safeParse(BACKUP_SCHEMA, document, { abortEarly: true });
    if (!result.success) {
        return { reason: "invalidField", path: v.getDotPath(result.issues[0]) ?? "" };
    }
    return findInconsistency(result.output) ?? result.output;
}
