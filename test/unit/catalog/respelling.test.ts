import { WORDS } from "@/data/catalog";
import { CONSONANT_SOUNDS, VOWEL_SOUNDS } from "@/data/respelling-key";

import {
    getTranscription,
    hasPrimaryStress,
    isVowel,
    parseSyllables,
    TRANSCRIPTIONS,
} from "../../../scripts/audio/transcription";
import { createRespelling } from "../../../scripts/catalog/respelling";

const SOUNDS = [...VOWEL_SOUNDS, ...CONSONANT_SOUNDS];
const ARPABET_PHONEME_COUNT = 39;

function listInvalidIds(isValid: (syllables: string[][]) => boolean): string[] {
    return Object.keys(TRANSCRIPTIONS).filter((wordId) => !isValid(parseSyllables(getTranscription(wordId))));
}

describe("createRespelling", () => {
    it.each([
        ["capitalizes the primary stress", "IH0 - F EH1 M - ER0 - AH0 L", "ih-FEM-er-uhl"],
        ["leaves a secondary stress in lowercase", "P AE2 N - AH0 - S IY1 - AH0", "pan-uh-SEE-uh"],
        ["spells a vowel and R with one symbol", "W EH1 R - IY0", "WAIR-ee"],
        ["keeps a vowel apart from the R of the next syllable", "IH0 - R AH1 P T", "ih-RUPT"],
        ["spells AA as o in a closed inner syllable", "K W IH0 K - S AA1 T - IH0 K", "kwik-SOT-ik"],
        ["spells AA as ah in an open syllable", "B R AH0 - V AA1 - D OW0", "bruh-VAH-doh"],
        ["spells AA as ah in a last syllable", "AH0 - P L AA1 M", "uh-PLAHM"],
        ["spells AA as ah after W", "S K W AA1 N - D ER0", "SKWAHN-der"],
        ["spells AA as ah before NG", "S AA0 NG - F R W AA1", "sahng-FRWAH"],
        ["spells AH as u only under stress", "HH AH1 M - B AH0 L", "HUM-buhl"],
        ["spells ER as ur only under stress", "N ER1 - CH ER0", "NUR-cher"],
        ["spells AY as eye when it is a whole syllable", "AY1 - D AH0 L", "EYE-duhl"],
        ["spells AY as y at the end of a syllable", "R AY1 - V AH0 L", "RY-vuhl"],
        ["spells AY with a silent e before one consonant", "IH1 N - S AY2 T", "IN-site"],
        ["doubles a final s after a voiced sound", "W IH1 N S", "WINSS"],
        ["doubles a syllable-final s after EH", "P R EH1 S - IH0 - D AH0 N T", "PRESS-ih-duhnt"],
        ["keeps a final s single after a voiceless sound", "K OW1 K S", "KOHKS"],
    ])("%s", (_title, transcription, expected) => {
        expect(createRespelling(transcription)).toBe(expected);
    });

    it("rejects an unknown phoneme", () => {
        expect(() => createRespelling("G OH1")).toThrow('Unknown ARPAbet phoneme "OH"');
    });

    it("reproduces the pronunciation of every entry", () => {
        const expected = WORDS.map((word) => createRespelling(getTranscription(word.id)));
        expect(WORDS.map((word) => word.pronunciation)).toEqual(expected);
    });
});

describe("phonemes.json", () => {
    it("has exactly the ids of the catalog, sorted", () => {
        expect(Object.keys(TRANSCRIPTIONS)).toEqual(WORDS.map((word) => word.id).sort());
    });

    it("has one vowel in each syllable", () => {
        expect(
            listInvalidIds((syllables) => syllables.every((syllable) => syllable.filter(isVowel).length === 1)),
        ).toEqual([]);
    });

    it("has one primary stress in each word", () => {
        expect(listInvalidIds((syllables) => syllables.flat().filter(hasPrimaryStress).length === 1)).toEqual([]);
    });
});

describe("the respelling key", () => {
    it("has a default row for every ARPAbet phoneme", () => {
        const defaultSounds = SOUNDS.filter(({ arpabet, context }) => context === undefined && !arpabet.includes(" "));
        expect(new Set(defaultSounds.map(({ arpabet }) => arpabet)).size).toBe(ARPABET_PHONEME_COUNT);
    });

    it.each([
        ["vowel", VOWEL_SOUNDS],
        ["consonant", CONSONANT_SOUNDS],
    ])("repeats no %s symbol", (_kind, sounds) => {
        expect(new Set(sounds.map(({ symbol }) => symbol)).size).toBe(sounds.length);
    });

    it("marks letters in every example", () => {
        expect(SOUNDS.filter(({ example }) => example.match === "")).toEqual([]);
    });
});
