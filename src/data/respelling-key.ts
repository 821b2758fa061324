/** A position in a word where a sound takes a symbol other than its default. */
export type SoundContext =
    | "wholeSyllable"
    | "beforeSingleConsonant"
    | "openSyllable"
    | "closedInnerSyllable"
    | "stressedSyllable"
    | "stressedClosedSyllable"
    | "ambiguousWithZ";

/** A row of the table that generates the respellings and that the pronunciation key shows. */
export type Sound = {
    /** The printed letters. In `i…e`, the ellipsis stands for the following consonant. */
    symbol: string;
    /** The space-separated ARPAbet phonemes that `symbol` spells, without stress digits. */
    arpabet: string;
    /** Restricts the row to one position. A row without it is the default for its `arpabet`. */
    context?: SoundContext;
    /** An everyday word, split around the letters that make the sound. */
    example: { prefix: string; match: string; suffix: string };
};

/** The vowel symbols, in alphabetical order. */
export const VOWEL_SOUNDS: readonly Sound[] = [
    { symbol: "a", arpabet: "AE", example: { prefix: "c", match: "a", suffix: "t" } },
    { symbol: "ah", arpabet: "AA", example: { prefix: "f", match: "a", suffix: "ther" } },
    { symbol: "air", arpabet: "EH R", example: { prefix: "h", match: "air", suffix: "" } },
    { symbol: "ar", arpabet: "AA R", example: { prefix: "c", match: "ar", suffix: "" } },
    { symbol: "aw", arpabet: "AO", example: { prefix: "l", match: "aw", suffix: "" } },
    { symbol: "ay", arpabet: "EY", example: { prefix: "d", match: "ay", suffix: "" } },
    { symbol: "e", arpabet: "EH", example: { prefix: "b", match: "e", suffix: "d" } },
    { symbol: "ee", arpabet: "IY", example: { prefix: "s", match: "ee", suffix: "" } },
    { symbol: "eer", arpabet: "IH R", example: { prefix: "d", match: "eer", suffix: "" } },
    { symbol: "er", arpabet: "ER", example: { prefix: "lett", match: "er", suffix: "" } },
    { symbol: "eye", arpabet: "AY", context: "wholeSyllable", example: { prefix: "", match: "i", suffix: "dea" } },
    { symbol: "i", arpabet: "IH", example: { prefix: "s", match: "i", suffix: "t" } },
    {
        symbol: "i…e",
        arpabet: "AY",
        context: "beforeSingleConsonant",
        example: { prefix: "k", match: "ite", suffix: "" },
    },
    { symbol: "ih", arpabet: "IH", context: "openSyllable", example: { prefix: "r", match: "e", suffix: "ply" } },
    {
        symbol: "o",
        arpabet: "AA",
        context: "closedInnerSyllable",
        example: { prefix: "b", match: "o", suffix: "ttle" },
    },
    { symbol: "oh", arpabet: "OW", example: { prefix: "g", match: "o", suffix: "" } },
    { symbol: "oo", arpabet: "UW", example: { prefix: "m", match: "oo", suffix: "n" } },
    { symbol: "oor", arpabet: "UH R", example: { prefix: "t", match: "our", suffix: "" } },
    { symbol: "or", arpabet: "AO R", example: { prefix: "f", match: "or", suffix: "k" } },
    { symbol: "ow", arpabet: "AW", example: { prefix: "c", match: "ow", suffix: "" } },
    { symbol: "oy", arpabet: "OY", example: { prefix: "b", match: "oy", suffix: "" } },
    {
        symbol: "u",
        arpabet: "AH",
        context: "stressedClosedSyllable",
        example: { prefix: "c", match: "u", suffix: "p" },
    },
    { symbol: "uh", arpabet: "AH", example: { prefix: "", match: "a", suffix: "bout" } },
    { symbol: "ur", arpabet: "ER", context: "stressedSyllable", example: { prefix: "t", match: "ur", suffix: "n" } },
    { symbol: "uu", arpabet: "UH", example: { prefix: "b", match: "oo", suffix: "k" } },
    { symbol: "y", arpabet: "AY", example: { prefix: "sk", match: "y", suffix: "" } },
];

/** The consonant symbols, in alphabetical order. */
export const CONSONANT_SOUNDS: readonly Sound[] = [
    { symbol: "b", arpabet: "B", example: { prefix: "", match: "b", suffix: "at" } },
    { symbol: "ch", arpabet: "CH", example: { prefix: "", match: "ch", suffix: "in" } },
    { symbol: "d", arpabet: "D", example: { prefix: "", match: "d", suffix: "og" } },
    { symbol: "dh", arpabet: "DH", example: { prefix: "", match: "th", suffix: "is" } },
    { symbol: "f", arpabet: "F", example: { prefix: "", match: "f", suffix: "an" } },
    { symbol: "g", arpabet: "G", example: { prefix: "", match: "g", suffix: "et" } },
    { symbol: "h", arpabet: "HH", example: { prefix: "", match: "h", suffix: "at" } },
    { symbol: "j", arpabet: "JH", example: { prefix: "", match: "j", suffix: "am" } },
    { symbol: "k", arpabet: "K", example: { prefix: "", match: "k", suffix: "ey" } },
    { symbol: "l", arpabet: "L", example: { prefix: "", match: "l", suffix: "eaf" } },
    { symbol: "m", arpabet: "M", example: { prefix: "", match: "m", suffix: "ap" } },
    { symbol: "n", arpabet: "N", example: { prefix: "", match: "n", suffix: "et" } },
    { symbol: "ng", arpabet: "NG", example: { prefix: "si", match: "ng", suffix: "" } },
    { symbol: "p", arpabet: "P", example: { prefix: "", match: "p", suffix: "en" } },
    { symbol: "r", arpabet: "R", example: { prefix: "", match: "r", suffix: "ed" } },
    { symbol: "s", arpabet: "S", example: { prefix: "", match: "s", suffix: "un" } },
    { symbol: "sh", arpabet: "SH", example: { prefix: "", match: "sh", suffix: "ip" } },
    { symbol: "ss", arpabet: "S", context: "ambiguousWithZ", example: { prefix: "fen", match: "ce", suffix: "" } },
    { symbol: "t", arpabet: "T", example: { prefix: "", match: "t", suffix: "op" } },
    { symbol: "th", arpabet: "TH", example: { prefix: "", match: "th", suffix: "in" } },
    { symbol: "v", arpabet: "V", example: { prefix: "", match: "v", suffix: "an" } },
    { symbol: "w", arpabet: "W", example: { prefix: "", match: "w", suffix: "et" } },
    { symbol: "y", arpabet: "Y", example: { prefix: "", match: "y", suffix: "es" } },
    { symbol: "z", arpabet: "Z", example: { prefix: "", match: "z", suffix: "oo" } },
    { symbol: "zh", arpabet: "ZH", example: { prefix: "mea", match: "s", suffix: "ure" } },
];
