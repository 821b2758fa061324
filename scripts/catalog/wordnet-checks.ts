import type { Word } from "@/models/word";

import type { WordNetSense } from "./wordnet";

/** The number of consecutive shared words that counts as copied wording. */
const NGRAM_LENGTH = 6;

function listNgrams(text: string): string[] {
    const tokens =
        text
            .toLowerCase()
            .replace(/['’]/g, "")
            .match(/[\p{L}\d]+/gu) ?? [];
    return tokens.slice(NGRAM_LENGTH - 1).map((_, index) => tokens.slice(index, index + NGRAM_LENGTH).join(" "));
}

/** Returns a failure message unless one of `senses` has `partOfSpeech`. */
export function checkPartOfSpeech(partOfSpeech: string, senses: WordNetSense[]): string | null {
    const partsOfSpeech = new Set(senses.map((sense) => sense.partOfSpeech));
    if (partsOfSpeech.has(partOfSpeech)) {
        return null;
    }
    return `partOfSpeech is ${partOfSpeech}; WordNet has ${[...partsOfSpeech].join(", ") || "no entry"}`;
}

/** Returns a failure message if the definition or the example shares six consecutive words with a gloss. */
export function checkWording(word: Pick<Word, "definition" | "example">, senses: WordNetSense[]): string | null {
    const glossNgrams = new Set(senses.flatMap(({ gloss }) => listNgrams(gloss)));
    const sharedNgram = [word.definition, word.example].flatMap(listNgrams).find((ngram) => glossNgrams.has(ngram));
    return sharedNgram === undefined ? null : `"${sharedNgram}" also occurs in a WordNet gloss`;
}
