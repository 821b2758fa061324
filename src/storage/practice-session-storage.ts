import type { Database } from "@/models/database";
import type { PracticeSession } from "@/models/practice-session";

type PracticeSessionRow = Omit<PracticeSession, "wordIds"> & { wordIds: string };

/** Returns the active session, or `null` if there is none. */
export function findActivePracticeSession(database: Database): PracticeSession | null {
    const row = database.getFirstSync<PracticeSessionRow>(
        `SELECT id, started_at AS startedAt, word_ids AS wordIds, position, state,
            word_source AS wordSource, front_face AS frontFace
        FROM practice_sessions WHERE state = 'active'`,
        [],
    );
    return row && { ...row, wordIds: JSON.parse(row.wordIds) };
}

/** Finishes the active session, if any, and inserts an active session at position 0, in one transaction. */
export function insertPracticeSession(
    database: Database,
    { startedAt, wordIds, wordSource, frontFace }: Omit<PracticeSession, "id" | "position" | "state">,
): void {
    database.withTransactionSync(() => {
        database.runSync("UPDATE practice_sessions SET state = 'finished' WHERE state = 'active'", []);
        database.runSync(
            "INSERT INTO practice_sessions (started_at, word_ids, word_source, front_face) VALUES (?, ?, ?, ?)",
            [startedAt, JSON.stringify(wordIds), wordSource, frontFace],
        );
    });
}

/** Writes the `position` and `state` of the session with `id`. */
export function updatePracticeSession(database: Database, { id, position, state }: PracticeSession): void {
    database.runSync("UPDATE practice_sessions SET position = ?, state = ? WHERE id = ?", [position, state, id]);
}
