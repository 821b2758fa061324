import type { SoundContext } from "@/data/respelling-key";

/** The position of a phoneme in its word. Phonemes have no stress digits. */
export type SoundPosition = {
    /** The earlier phonemes of the same syllable. */
    preceding: string[];
    /** The later phonemes of the same syllable. */
    following: string[];
    /** Whether the syllable has primary or secondary stress. */
    isStressed: boolean;
    isLastSyllable: boolean;
};

/** Consonants that keep their sound before a silent e. S and G do not: "rise", "oblige". */
const SILENT_E_CONSONANTS = new Set(["B", "D", "F", "K", "L", "M", "N", "P", "T", "V", "Z"]);

/** Phonemes after which a single final s reads as z: "wins", "days". */
const VOICED_SOUNDS = new Set(["L", "M", "N", "NG", "R", "AA", "AO", "AW", "AY", "ER", "EY", "IY", "OW", "OY", "UW"]);

/** Returns whether a single s at this position would read as z, as in "pres-ident" and "wins". */
function isAmbiguousWithZ({ preceding, following, isLastSyllable }: SoundPosition): boolean {
    if (following.length > 0) {
        return false;
    }
    const previousPhoneme = preceding.at(-1) ?? "";
    return previousPhoneme === "EH" || (isLastSyllable && VOICED_SOUNDS.has(previousPhoneme));
}

/** The predicate of each context that the respelling key names. */
export const CONTEXT_PREDICATES: Record<SoundContext, (position: SoundPosition) => boolean> = {
    wholeSyllable: ({ preceding, following }) => preceding.length === 0 && following.length === 0,
    beforeSingleConsonant: ({ following }) => SILENT_E_CONSONANTS.has(following.join(" ")),
    openSyllable: ({ following }) => following.length === 0,
    // After w and in a last syllable, o reads as "uh": "won", "carton". Before ng, it reads as "aw": "song".
    closedInnerSyllable: ({ preceding, following, isLastSyllable }) =>
        following.length > 0 && !isLastSyllable && preceding.at(-1) !== "W" && following[0] !== "NG",
    stressedSyllable: ({ isStressed }) => isStressed,
    stressedClosedSyllable: ({ following, isStressed }) => isStressed && following.length > 0,
    ambiguousWithZ: isAmbiguousWithZ,
};
