import type { Word } from "@/models/word";

/** Matches a run of ASCII or Latin-1 letters. The capture group makes `split` keep each run. */
const LETTER_RUN_PATTERN = /([A-Za-zÀ-ÖØ-öø-ÿ]+)/;

/** Returns the lowercase `headword` and its forms with a regular -s, -ed or -ing suffix. */
function listInflections(headword: string): string[] {
    const stem = headword.slice(0, -1);
    const lastLetter = headword.slice(-1);
    const plainForms = [headword, `${headword}s`, `${headword}es`, `${headword}ed`, `${headword}ing`];
    if (lastLetter === "e") {
        return [...plainForms, `${stem}ed`, `${stem}ing`];
    }
    if (lastLetter === "y") {
        return [...plainForms, `${stem}ies`, `${stem}ied`];
    }
    const doubledStem = headword + (lastLetter === "c" ? "k" : lastLetter);
    return [...plainForms, `${doubledStem}ed`, `${doubledStem}ing`];
}

/**
 * Splits `word.example` around the first occurrence of the headword, in any case and with or without a regular suffix.
 * If there is none, `prefix` is the whole example and the other parts are empty.
 */
export function splitExample(word: Pick<Word, "headword" | "example">): {
    prefix: string;
    match: string;
    suffix: string;
} {
    const inflections = listInflections(word.headword.toLowerCase());
    const tokens = word.example.split(LETTER_RUN_PATTERN);
    const match = tokens.find((token) => inflections.includes(token.toLowerCase()));
    if (match === undefined) {
        return { prefix: word.example, match: "", suffix: "" };
    }
    const matchIndex = tokens.indexOf(match);
    return { prefix: tokens.slice(0, matchIndex).join(""), match, suffix: tokens.slice(matchIndex + 1).join("") };
}
