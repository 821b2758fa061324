import { WORDS } from "@/data/catalog";
import advancedWords from "@/data/words/advanced.json";
import expertWords from "@/data/words/expert.json";
import foundationWords from "@/data/words/foundation.json";
import intermediateWords from "@/data/words/intermediate.json";
import type { Word } from "@/models/word";
import { splitExample } from "@/utils/word/split-example";

const FIELD_NAMES = "id,headword,pronunciation,partOfSpeech,definition,example,origin,level,audioFile";
const PARTS_OF_SPEECH = ["noun", "verb", "adjective", "adverb"];

/** Returns the ids of the entries that fail `isValid`, so that a failed assertion names them. */
function listInvalidIds(isValid: (word: Word) => boolean): string[] {
    return WORDS.filter((word) => !isValid(word)).map((word) => word.id);
}

function listDuplicates(values: string[]): string[] {
    return values.filter((value, index) => values.indexOf(value) !== index);
}

describe.each([
    ["foundation", foundationWords],
    ["intermediate", intermediateWords],
    ["advanced", advancedWords],
    ["expert", expertWords],
])("%s.json", (level, words) => {
    it("has 110 entries", () => {
        expect(words).toHaveLength(110);
    });

    it("has only entries of its own level", () => {
        expect(words.filter((word) => word.level !== level)).toEqual([]);
    });

    it("is sorted by id", () => {
        const wordIds = words.map((word) => word.id);
        expect(wordIds).toEqual([...wordIds].sort());
    });

    it("covers the alphabet, with x optional", () => {
        const initials = new Set(words.map((word) => word.id[0]));
        expect([..."abcdefghijklmnopqrstuvwyz"].filter((letter) => !initials.has(letter))).toEqual([]);
    });

    it.each(["noun", "verb", "adjective"])("is at least one fifth %ss", (partOfSpeech) => {
        const matchCount = words.filter((word) => word.partOfSpeech === partOfSpeech).length;
        expect(matchCount).toBeGreaterThanOrEqual(words.length / 5);
    });
});

describe("the catalog", () => {
    it.each(["id", "definition", "example"] as const)("repeats no %s", (field) => {
        expect(listDuplicates(WORDS.map((word) => word[field]))).toEqual([]);
    });

    it("gives an origin for at least 60% of the entries", () => {
        const originCount = WORDS.filter((word) => word.origin !== null).length;
        expect(originCount / WORDS.length).toBeGreaterThanOrEqual(0.6);
    });
});

describe("every entry", () => {
    it("has exactly the fields of Word, in order", () => {
        expect(listInvalidIds((word) => Object.keys(word).join() === FIELD_NAMES)).toEqual([]);
    });

    it("has an id of lowercase letters, digits and underscores", () => {
        expect(listInvalidIds(({ id }) => /^[a-z0-9_]+$/.test(id))).toEqual([]);
    });

    it("has its unaccented headword as its id", () => {
        expect(listInvalidIds(({ id, headword }) => id === headword.normalize("NFD").replace(/\p{M}/gu, ""))).toEqual(
            [],
        );
    });

    it("has a known part of speech", () => {
        expect(listInvalidIds(({ partOfSpeech }) => PARTS_OF_SPEECH.includes(partOfSpeech))).toEqual([]);
    });

    it("names its audio file after its id", () => {
        expect(listInvalidIds(({ id, audioFile }) => audioFile === `${id}.m4a`)).toEqual([]);
    });

    it.each([
        ["headword", 16],
        ["definition", 90],
        ["example", 110],
        ["origin", 80],
    ] as const)("keeps its %s within %i characters", (field, maxLength) => {
        expect(listInvalidIds((word) => (word[field] ?? "").length <= maxLength)).toEqual([]);
    });

    it("has a definition of one sentence", () => {
        expect(listInvalidIds(({ definition }) => /^[A-Z][^.?!]+\.$/.test(definition))).toEqual([]);
    });

    it('starts its definition with "To" if and only if it is a verb', () => {
        expect(listInvalidIds((word) => word.definition.startsWith("To ") === (word.partOfSpeech === "verb"))).toEqual(
            [],
        );
    });

    it("does not use its headword in its definition", () => {
        expect(listInvalidIds(({ definition, headword }) => !definition.toLowerCase().includes(headword))).toEqual([]);
    });

    it("has an example that is a sentence without double quotes", () => {
        expect(listInvalidIds(({ example }) => /^[A-Z][^“”]+[.?!]$/.test(example))).toEqual([]);
    });

    it("uses its headword in its example", () => {
        expect(listInvalidIds((word) => splitExample(word).match !== "")).toEqual([]);
    });

    it("has an origin that is null or a sentence", () => {
        expect(listInvalidIds(({ origin }) => origin === null || /^[A-Z].+\.”?$/.test(origin))).toEqual([]);
    });

    it.each(["definition", "example", "origin"] as const)("has no straight quotes in its %s", (field) => {
        expect(listInvalidIds((word) => !/['"]/.test(word[field] ?? ""))).toEqual([]);
    });
});
