import type { DailyAssignment } from "@/models/daily-assignment";
import type { Database } from "@/models/database";

/** Returns every assignment, newest date first. */
export function listAssignments(database: Database): DailyAssignment[] {
    return database.getAllSync<DailyAssignment>(
        "SELECT date, word_id AS wordId, level, assigned_at AS assignedAt FROM daily_assignments ORDER BY date DESC",
        [],
    );
}

/** Returns the number of assignments. */
export function countAssignments(database: Database): number {
    return database.getFirstSync<{ count: number }>("SELECT count(*) AS count FROM daily_assignments", [])?.count ?? 0;
}

/** Returns whether `date` has an assignment. */
export function hasAssignment(database: Database, date: string): boolean {
    return database.getFirstSync("SELECT 1 FROM daily_assignments WHERE date = ?", [date]) !== null;
}

/** Inserts `assignment`, unless its date or its word is already assigned: the existing row always wins. */
export function insertAssignment(database: Database, { date, wordId, level, assignedAt }: DailyAssignment): void {
    database.runSync(
        "INSERT INTO daily_assignments (date, word_id, level, assigned_at) VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING",
        [date, wordId, level, assignedAt],
    );
}
