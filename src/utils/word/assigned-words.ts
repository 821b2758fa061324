import { findWord } from "@/data/catalog";
import type { DailyAssignment } from "@/models/daily-assignment";
import type { DatedWord } from "@/models/word";

/** Joins `assignments` with the catalog, in their order, and omits those whose word the catalog lacks. */
export function listAssignedWords(assignments: readonly DailyAssignment[]): DatedWord[] {
    return assignments.flatMap(({ date, wordId }) => {
        const word = findWord(wordId);
        return word ? [{ date, word }] : [];
    });
}
