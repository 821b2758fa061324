import { hasPrimaryStress, isVowel } from "../audio/transcription";

function describeStress(transcription: string): string {
    const vowels = transcription.split(" ").filter(isVowel);
    const syllableNumbers = vowels.flatMap((vowel, index) => (hasPrimaryStress(vowel) ? [index + 1] : []));
    return `syllable ${syllableNumbers.join(" and ")} of ${vowels.length}`;
}

/** Returns every CMUdict transcription of `wordId`. Variants have the keys `wordId(2)`, `wordId(3)` and so on. */
export function listCmuVariants(wordId: string, dictionary: Readonly<Record<string, string>>): string[] {
    const variants: string[] = [];
    let variant = dictionary[wordId];
    while (variant !== undefined) {
        variants.push(variant);
        variant = dictionary[`${wordId}(${variants.length + 1})`];
    }
    return variants;
}

/** Returns a failure message if `transcription` differs from all `cmuVariants` in primary stress or syllable count. */
export function checkStress(transcription: string, cmuVariants: string[]): string | null {
    const actualStress = describeStress(transcription);
    const expectedStresses = new Set(cmuVariants.map(describeStress));
    if (expectedStresses.size === 0 || expectedStresses.has(actualStress)) {
        return null;
    }
    return `primary stress is on ${actualStress}; CMUdict has ${[...expectedStresses].join(" or ")}`;
}
