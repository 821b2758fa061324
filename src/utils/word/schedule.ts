import { findWord } from "@/data/catalog";
import type { DailyAssignment } from "@/models/daily-assignment";
import { SCHEDULE_DAY_COUNT, type ScheduledWord } from "@/models/schedule";
import type { Settings } from "@/models/settings";
import { shiftDate } from "@/utils/date";
import { listAssignedWords } from "@/utils/word/assigned-words";
import { listUnassignedWords } from "@/utils/word/word-selection";

/**
 * Gives each of the `SCHEDULE_DAY_COUNT` dates from `startDate` its stored assignment, else the next unassigned word,
 * else the last word. A date whose assigned word has left the catalog is omitted.
 *
 * @param assignments - Every assignment, newest date first.
 */
export function listScheduledWords(
    assignments: readonly DailyAssignment[],
    { level, shuffleSeed }: Pick<Settings, "level" | "shuffleSeed">,
    startDate: string,
): ScheduledWord[] {
    if (!level) {
        return [];
    }

    const wordIdsByDate = new Map(assignments.map(({ date, wordId }) => [date, wordId]));
    const unassignedWords = listUnassignedWords(assignments, level, shuffleSeed);
    const schedule: ScheduledWord[] = [];
    let [lastEntry] = listAssignedWords(assignments);

    for (let dayIndex = 0; dayIndex < SCHEDULE_DAY_COUNT; dayIndex++) {
        const date = shiftDate(startDate, dayIndex);
        const assignedWordId = wordIdsByDate.get(date);
        const word = assignedWordId ? findWord(assignedWordId) : unassignedWords.shift();

        if (word) {
            schedule.push({ date, word, isCatalogExhausted: false });
            lastEntry = lastEntry && lastEntry.date > date ? lastEntry : { date, word };
        } else if (!assignedWordId && lastEntry) {
            schedule.push({ date, word: lastEntry.word, isCatalogExhausted: true });
        }
    }
    return schedule;
}
