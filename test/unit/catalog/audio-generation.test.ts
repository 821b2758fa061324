import { WORDS } from "@/data/catalog";

import { convertToFlitePhone, parseSegments, type Segment } from "../../../scripts/audio/flite";
import { parseOptions } from "../../../scripts/audio/options";
import { assertProgramsInstalled } from "../../../scripts/audio/programs";
import { calculateProsody } from "../../../scripts/audio/prosody";

function createSegments(phonemes: string, segmentSeconds: number): Segment[] {
    return phonemes.split(" ").map((phoneme, index) => ({
        phoneme,
        startTime: index * segmentSeconds,
        endTime: (index + 1) * segmentSeconds,
    }));
}

describe("parseOptions", () => {
    it("defaults to every word and two jobs", () => {
        expect(parseOptions([])).toEqual({ words: WORDS, jobCount: 2 });
    });

    it("selects each named word once", () => {
        const { words } = parseOptions(["candid", "naive", "candid"]);
        expect(words.map((word) => word.id)).toEqual(["candid", "naive"]);
    });

    it("reads the job count", () => {
        expect(parseOptions(["--jobs", "4"]).jobCount).toBe(4);
    });

    it("rejects an unknown word id", () => {
        expect(() => parseOptions(["candide"])).toThrow('Unknown word id "candide"');
    });

    it.each(["0", "1.5", "many"])("rejects the job count %s", (jobCount) => {
        expect(() => parseOptions(["--jobs", jobCount])).toThrow("expected a positive integer");
    });
});

describe("assertProgramsInstalled", () => {
    it("names each missing program", () => {
        expect(() => assertProgramsInstalled(__dirname)).toThrow(/flite.*praat_nogui.*ffmpeg/);
    });
});

describe("convertToFlitePhone", () => {
    it.each([
        ["AH0", "ax0"],
        ["AH1", "ah1"],
        ["EY2", "ey1"],
        ["SH", "sh"],
    ])("converts %s to %s", (phoneme, expected) => {
        expect(convertToFlitePhone(phoneme)).toBe(expected);
    });
});

describe("parseSegments", () => {
    it("starts each segment at the end of the previous phone", () => {
        expect(parseSegments("pau:0.2 g:0.3 ow:0.5 pau:0.7 \n", ["G", "OW1"])).toEqual([
            { phoneme: "G", startTime: 0.2, endTime: 0.3 },
            { phoneme: "OW1", startTime: 0.3, endTime: 0.5 },
        ]);
    });

    it("rejects phones that differ from the input", () => {
        expect(() => parseSegments("pau:0.2 g:0.3 uw:0.5 pau:0.7", ["G", "OW1"])).toThrow('expected "pau g ow pau"');
    });
});

describe("calculateProsody", () => {
    it("raises the pitch to a peak inside the stressed vowel and then lowers it", () => {
        expect(calculateProsody(createSegments("AH0 K AA1 N IH0", 1)).pitchPoints).toEqual([
            { time: 0.97, frequency: 100 },
            { time: 2, frequency: 116 },
            { time: 2.55, frequency: 127 },
            { time: 4.4, frequency: 94 },
            { time: 5.03, frequency: 80 },
        ]);
    });

    it("moves the peak earlier in a final syllable", () => {
        expect(calculateProsody(createSegments("G OW1", 1)).pitchPoints).toContainEqual({ time: 1.3, frequency: 127 });
    });

    it.each([
        ["an inner vowel to 110 ms", "AE1 D IH0", 0.055, 2],
        ["a final vowel to 180 ms", "G OW1", 0.09, 2],
        ["a long vowel by the minimum factor", "G OW1", 0.3, 1.25],
        ["a very short vowel by the maximum factor", "G OW1", 0.02, 2.5],
    ])("stretches %s", (_title, phonemes, segmentSeconds, expected) => {
        expect(calculateProsody(createSegments(phonemes, segmentSeconds)).stretchFactor).toBeCloseTo(expected);
    });

    it("rejects a word without primary stress", () => {
        expect(() => calculateProsody(createSegments("DH AH0", 1))).toThrow("No primary stress");
    });
});
