import { CONSONANT_SOUNDS, type Sound, VOWEL_SOUNDS } from "@/data/respelling-key";

import { hasPrimaryStress, parseSyllables, removeStress } from "../audio/transcription";
import { CONTEXT_PREDICATES, type SoundPosition } from "./sound-contexts";

const SOUNDS = [...VOWEL_SOUNDS, ...CONSONANT_SOUNDS];

/** Returns the most specific row for `phoneme`: a two-phoneme row, else a row for its context, else its default. */
function findSound(phoneme: string, position: SoundPosition): Sound {
    const candidates = SOUNDS.filter(({ arpabet }) => arpabet === phoneme);
    const sound =
        SOUNDS.find(({ arpabet }) => arpabet === `${phoneme} ${position.following[0]}`) ??
        candidates.find(({ context }) => context !== undefined && CONTEXT_PREDICATES[context](position)) ??
        candidates.find(({ context }) => context === undefined);
    if (sound === undefined) {
        throw new Error(`Unknown ARPAbet phoneme "${phoneme}"`);
    }
    return sound;
}

function respellSyllable(syllable: string[], isLastSyllable: boolean): string {
    const isStressed = syllable.some((phoneme) => /[12]$/.test(phoneme));
    const phonemes = syllable.map(removeStress);
    let symbols = "";
    let nextIndex = 0;
    for (const [index, phoneme] of phonemes.entries()) {
        if (index < nextIndex) {
            continue;
        }
        const preceding = phonemes.slice(0, index);
        const following = phonemes.slice(index + 1);
        const sound = findSound(phoneme, { preceding, following, isStressed, isLastSyllable });
        symbols += sound.symbol;
        nextIndex += sound.arpabet.split(" ").length;
    }
    // The consonant after a split symbol replaces the ellipsis: "si…et" becomes "site".
    const spelling = symbols.replace(/…e(.)$/, "$1e");
    return syllable.some(hasPrimaryStress) ? spelling.toUpperCase() : spelling;
}

/** Converts a transcription such as `K AE1 N - D IH0 D` to its respelling, `KAN-did`. */
export function createRespelling(transcription: string): string {
    const syllables = parseSyllables(transcription);
    return syllables.map((syllable, index) => respellSyllable(syllable, index === syllables.length - 1)).join("-");
}
