import type { Level } from "@/models/level";

/** The stored, immutable choice of one word for one local date. */
export type DailyAssignment = {
    /** Local date as `YYYY-MM-DD`. */
    date: string;
    wordId: string;
    /** The word's own level, which differs from the selected level once that is exhausted. */
    level: Level;
    /** Epoch milliseconds. */
    assignedAt: number;
};
