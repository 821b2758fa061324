import {
    array,
    enums,
    integer,
    is,
    literal,
    min,
    nullable,
    number,
    object,
    pattern,
    size,
    string,
    type,
    validate,
} from "superstruct";

import { BACKUP_APP_ID, BACKUP_FORMAT_VERSION, type Backup, type BackupRejection } from "@/models/backup";
import { LEVELS } from "@/models/level";
import { isValidDate } from "@/utils/date";

const WORD_ID_SCHEMA = pattern(string(), /^[a-z0-9_]{1,64}$/);
const TIMESTAMP_SCHEMA = size(integer(), Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER);

const HEADER_SCHEMA = type({ app: literal(BACKUP_APP_ID) });
const NEWER_VERSION_SCHEMA = type({ formatVersion: min(number(), BACKUP_FORMAT_VERSION, { exclusive: true }) });
const BACKUP_SCHEMA = object({
    formatVersion: literal(BACKUP_FORMAT_VERSION),
    level: nullable(enums(LEVELS)),
    themeId: size(string(), 0, 64),
    assignments: array(
        object({
            date: size(string(), 0, 64),
            wordId: WORD_ID_SCHEMA,
            level: enums(LEVELS),
            assignedAt: TIMESTAMP_SCHEMA,
        }),
    ),
    bookmarks: array(object({ wordId: WORD_ID_SCHEMA, savedAt: TIMESTAMP_SCHEMA })),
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

    if (!is(document, HEADER_SCHEMA)) {
        return { reason: "otherApp" };
    }
    if (is(document, NEWER_VERSION_SCHEMA)) {
        return { reason: "newerVersion" };
    }
    // `mask`, which requires `coerce`, drops unknown keys.
    const [error, backup] = validate(document, BACKUP_SCHEMA, { coerce: true, mask: true });
    if (error) {
        return { reason: "invalidField", path: error.path.join(".") };
    }
    return findInconsistency(backup) ?? backup;
}
