export const MAX_PRACTICE_CARD_COUNT = 10;

/** The choices on the practice start screen. */
export type PracticeOptions = {
    wordSource: "all" | "bookmarked";
    frontFace: "word" | "meaning";
};

export const DEFAULT_PRACTICE_OPTIONS: PracticeOptions = { wordSource: "all", frontFace: "word" };

/** One run through a sample of assigned words. At most one session is active. */
export type PracticeSession = PracticeOptions & {
    id: string;
    /** Epoch milliseconds. */
    startedAt: number;
    wordIds: string[];
    /** Index into `wordIds` of the current card. */
    position: number;
    state: "active" | "finished";
};
