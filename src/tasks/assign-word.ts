import type { Database } from "@/models/database";
import { hasAssignment, insertAssignment, listAssignments } from "@/storage/assignment-storage";
import { getSettings } from "@/storage/settings-storage";
import { listUnassignedWords } from "@/utils/word/word-selection";

/** Assigns the next word to `date`, unless it has one, no level is selected or the catalog is exhausted. */
export function assignWord(database: Database, date: string, assignedAt: number): void {
    const { level, shuffleSeed } = getSettings(database);
    if (!level || hasAssignment(database, date)) {
        return;
    }

    const [word] = listUnassignedWords(listAssignments(database), level, shuffleSeed);
    if (word) {
        insertAssignment(database, { date, wordId: word.id, level: word.level, assignedAt });
    }
}
