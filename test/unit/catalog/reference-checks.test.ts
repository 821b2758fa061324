import { WORDS } from "@/data/catalog";
import type { Word } from "@/models/word";

import { calculateMedianFrequency, checkFrequencyOrder } from "../../../scripts/catalog/frequency-check";
import { listFailures } from "../../../scripts/catalog/list-failures";
import { checkStress, listCmuVariants } from "../../../scripts/catalog/stress-check";
import { parseSynset } from "../../../scripts/catalog/wordnet";
import { checkPartOfSpeech, checkWording } from "../../../scripts/catalog/wordnet-checks";

const SENSES = [{ partOfSpeech: "noun", gloss: "one two three four five six seven" }];

describe("parseSynset", () => {
    it("returns the gloss and the lemmas without syntactic markers", () => {
        expect(parseSynset("00000001 00 s 02 alpha 0 beta(p) 1 001 & 00000002 a 0000 | a gloss  ")).toEqual({
            lemmas: ["alpha", "beta"],
            gloss: "a gloss",
        });
    });
});

describe("checkPartOfSpeech", () => {
    it("accepts a part of speech that a sense has", () => {
        expect(checkPartOfSpeech("noun", SENSES)).toBeNull();
    });

    it("reports a part of speech that no sense has", () => {
        expect(checkPartOfSpeech("verb", SENSES)).toBe("partOfSpeech is verb; WordNet has noun");
    });

    it("reports a word without senses", () => {
        expect(checkPartOfSpeech("verb", [])).toContain("no entry");
    });
});

describe("checkWording", () => {
    it("accepts five consecutive shared words", () => {
        expect(checkWording({ definition: "One two three four five nine.", example: "" }, SENSES)).toBeNull();
    });

    it.each(["definition", "example"])("reports six shared words in the %s, ignoring case and punctuation", (field) => {
        const word = { definition: "", example: "", [field]: "Two, three, four; five six seven." };
        expect(checkWording(word, SENSES)).toContain('"two three four five six seven"');
    });
});

describe("listCmuVariants", () => {
    it("returns the numbered variants after the first", () => {
        expect(listCmuVariants("a", { a: "AH0", "a(2)": "EY1", at: "AE1 T" })).toEqual(["AH0", "EY1"]);
    });
});

describe("checkStress", () => {
    const transcription = "R IH0 - K AO1 R D";

    it("accepts agreement with any variant", () => {
        expect(checkStress(transcription, ["R EH1 K ER0 D", "R AH0 K AO1 R D"])).toBeNull();
    });

    it("accepts a word that CMUdict lacks", () => {
        expect(checkStress(transcription, [])).toBeNull();
    });

    it("reports a different stressed syllable", () => {
        expect(checkStress(transcription, ["R EH1 K ER0 D"])).toContain("CMUdict has syllable 1 of 2");
    });

    it("reports a different syllable count", () => {
        expect(checkStress(transcription, ["R IH0 K AO1 R D ER0"])).toContain("CMUdict has syllable 2 of 3");
    });
});

describe("calculateMedianFrequency", () => {
    const countsByWord = new Map(Object.entries({ common: 100, uncommon: 20, rare: 4 }));

    it("returns the middle count of an odd number of words", () => {
        expect(calculateMedianFrequency(["rare", "common", "uncommon"], countsByWord)).toBe(20);
    });

    it("averages the middle counts of an even number of words", () => {
        expect(calculateMedianFrequency(["common", "uncommon"], countsByWord)).toBe(60);
    });

    it("counts a missing word as 0", () => {
        expect(calculateMedianFrequency(["missing"], countsByWord)).toBe(0);
    });
});

describe("checkFrequencyOrder", () => {
    it("accepts decreasing medians", () => {
        expect(checkFrequencyOrder([58, 27, 7, 0])).toBeNull();
    });

    it("reports a level that is not rarer than the previous one", () => {
        expect(checkFrequencyOrder([58, 27, 27, 2])).toContain("58, 27, 27, 2");
    });
});

describe("listFailures", () => {
    const checkWord = (word: Word) => (word.id === "candid" ? "mismatch" : null);

    it("prefixes a failure with the word id", () => {
        expect(listFailures(WORDS, checkWord)).toEqual(["candid: mismatch"]);
    });

    it("suppresses a failure that has an exception", () => {
        expect(listFailures(WORDS, checkWord, { candid: "Reason." })).toEqual([]);
    });

    it("reports an exception that suppresses no failure", () => {
        expect(listFailures(WORDS, () => null, { candid: "Reason." })).toEqual(["candid: unused exception"]);
    });
});
