import type { Segment } from "./flite";
import { hasPrimaryStress, isVowel } from "./transcription";

/** A pitch target: `frequency` in hertz at `time` in seconds. */
type PitchPoint = { time: number; frequency: number };

/** The pitch and timing that make one vowel audibly stressed. Times refer to the audio before stretching. */
export type Prosody = {
    speechStartTime: number;
    speechEndTime: number;
    stressedVowel: Segment;
    /** The factor that lengthens `stressedVowel`. */
    stretchFactor: number;
    pitchPoints: PitchPoint[];
};

const MIN_STRETCH_FACTOR = 1.25;
const MAX_STRETCH_FACTOR = 2.5;
const TARGET_VOWEL_SECONDS = 0.11;
const TARGET_FINAL_VOWEL_SECONDS = 0.18;
const PITCH_MARGIN_SECONDS = 0.03;

function interpolateTime({ startTime, endTime }: Segment, fraction: number): number {
    return startTime + (endTime - startTime) * fraction;
}

/** Returns a contour that rises to a peak in the vowel with primary stress and falls to the end of the word. */
export function calculateProsody(segments: Segment[]): Prosody {
    const vowels = segments.filter(({ phoneme }) => isVowel(phoneme));
    const stressedIndex = vowels.findIndex(({ phoneme }) => hasPrimaryStress(phoneme));
    const stressedVowel = vowels[stressedIndex];
    if (stressedVowel === undefined) {
        throw new Error(`No primary stress in phonemes "${segments.map(({ phoneme }) => phoneme).join(" ")}"`);
    }
    const previousVowel = vowels[stressedIndex - 1];
    const nextVowel = vowels[stressedIndex + 1];
    const lastVowel = vowels.at(-1) ?? stressedVowel;

    const targetSeconds = nextVowel ? TARGET_VOWEL_SECONDS : TARGET_FINAL_VOWEL_SECONDS;
    const targetFactor = targetSeconds / (stressedVowel.endTime - stressedVowel.startTime);

    return {
        speechStartTime: Math.min(...segments.map(({ startTime }) => startTime)),
        speechEndTime: Math.max(...segments.map(({ endTime }) => endTime)),
        stressedVowel,
        stretchFactor: Math.min(Math.max(targetFactor, MIN_STRETCH_FACTOR), MAX_STRETCH_FACTOR),
        pitchPoints: [
            ...(previousVowel ? [{ time: previousVowel.endTime - PITCH_MARGIN_SECONDS, frequency: 100 }] : []),
            { time: stressedVowel.startTime, frequency: 116 },
            { time: interpolateTime(stressedVowel, nextVowel ? 0.55 : 0.3), frequency: 127 },
            ...(nextVowel ? [{ time: interpolateTime(nextVowel, 0.4), frequency: 94 }] : []),
            { time: lastVowel.endTime + PITCH_MARGIN_SECONDS, frequency: 80 },
        ],
    };
}
