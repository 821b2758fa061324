import { WORDS } from "@/data/catalog";
import type { DailyAssignment } from "@/models/daily-assignment";
import { LEVELS, type Level } from "@/models/level";
import type { Word } from "@/models/word";
import { shuffleItems } from "@/utils/shuffle";

/** Returns every level by ascending distance from `level`; of two equally distant levels, the higher is first. */
function sortLevelsByDistance(level: Level): Level[] {
    const getDistance = (otherLevel: Level) => Math.abs(LEVELS.indexOf(otherLevel) - LEVELS.indexOf(level));
    return [...LEVELS].sort(
        (left, right) => getDistance(left) - getDistance(right) || LEVELS.indexOf(right) - LEVELS.indexOf(left),
    );
}

/** Returns the unassigned words in the order in which they will be assigned while `level` is selected. */
export function listUnassignedWords(
    assignments: readonly DailyAssignment[],
    level: Level,
    shuffleSeed: number,
): Word[] {
    const assignedWordIds = new Set(assignments.map((assignment) => assignment.wordId));
    const unassignedWords = shuffleItems(WORDS, shuffleSeed).filter((word) => !assignedWordIds.has(word.id));
    return sortLevelsByDistance(level).flatMap((nextLevel) =>
        unassignedWords.filter((word) => word.level === nextLevel),
    );
}
