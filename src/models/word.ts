import type { Level } from "@/models/level";

/** A read-only catalog entry. */
export type Word = {
    /** Permanent identifier; stored rows and backup files refer to it. */
    id: string;
    headword: string;
    /** Respelling with the primary stress in capitals, such as `ih-FEM-er-uhl`. */
    pronunciation: string;
    partOfSpeech: string;
    definition: string;
    example: string;
    origin: string | null;
    level: Level;
    /** File name of the bundled clip. */
    audioFile: string;
};

/** A word with the local date (`YYYY-MM-DD`) for which it is assigned or scheduled. */
export type DatedWord = {
    date: string;
    word: Word;
};
