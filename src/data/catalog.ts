import advancedWords from "@/data/words/advanced.json";
import expertWords from "@/data/words/expert.json";
import foundationWords from "@/data/words/foundation.json";
import intermediateWords from "@/data/words/intermediate.json";
import type { Word } from "@/models/word";

/** Every catalog entry. JSON imports widen `level` to `string`; the catalog tests verify the shape. */
export const WORDS = [...foundationWords, ...intermediateWords, ...advancedWords, ...expertWords] as readonly Word[];

const WORDS_BY_ID = new Map(WORDS.map((word) => [word.id, word]));

/** Returns the entry for `wordId`, or `undefined` if the catalog lacks it. */
export function findWord(wordId: string): Word | undefined {
    return WORDS_BY_ID.get(wordId);
}
