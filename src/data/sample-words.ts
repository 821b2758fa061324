import { findWord } from "@/data/catalog";
import type { Level } from "@/models/level";
import type { Word } from "@/models/word";

const SAMPLE_WORD_IDS: Record<Level, string> = {
    foundation: "candid",
    intermediate: "meticulous",
    advanced: "laconic",
    expert: "susurrus",
};

/** Returns the fixed word that illustrates `level`. Displaying it does not assign it. */
export function getSampleWord(level: Level): Word {
    const word = findWord(SAMPLE_WORD_IDS[level]);
    if (!word) {
        throw new Error(`Sample word ${SAMPLE_WORD_IDS[level]} of level ${level} is not in the catalog`);
    }
    return word;
}
