import transcriptions from "./phonemes.json";

/** The stressed ARPAbet of each word id, with ` - ` between syllables. */
export const TRANSCRIPTIONS: Readonly<Record<string, string>> = transcriptions;

/** Returns the transcription of `wordId`, or throws if phonemes.json lacks it. */
export function getTranscription(wordId: string): string {
    const transcription = TRANSCRIPTIONS[wordId];
    if (transcription === undefined) {
        throw new Error(`Missing transcription for word id "${wordId}" in scripts/audio/phonemes.json`);
    }
    return transcription;
}

/** Returns the phonemes of each syllable of `transcription`, with their stress digits. */
export function parseSyllables(transcription: string): string[][] {
    return transcription.split(" - ").map((syllable) => syllable.split(" "));
}

/** Returns whether `phoneme` is a vowel. Only vowels carry a stress digit. */
export function isVowel(phoneme: string): boolean {
    return /[012]$/.test(phoneme);
}

/** Returns whether `phoneme` is a vowel with primary stress. */
export function hasPrimaryStress(phoneme: string): boolean {
    return phoneme.endsWith("1");
}

/** Returns `phoneme` without its stress digit. */
export function removeStress(phoneme: string): string {
    return phoneme.replace(/[012]$/, "");
}
