// Checks the catalog against WordNet, CMUdict and SUBTLEX-US. Exits with code 1 on any failure.

import { dictionary } from "cmu-pronouncing-dictionary";

import { WORDS } from "@/data/catalog";
import { LEVELS } from "@/models/level";
import type { Word } from "@/models/word";

import { getTranscription } from "../audio/transcription";
import { PART_OF_SPEECH_EXCEPTIONS, STRESS_EXCEPTIONS } from "./exceptions";
import { calculateMedianFrequency, checkFrequencyOrder } from "./frequency-check";
import { listFailures } from "./list-failures";
import { checkStress, listCmuVariants } from "./stress-check";
import { loadWordCounts } from "./subtlex";
import { loadWordNetSenses } from "./wordnet";
import { checkPartOfSpeech, checkWording } from "./wordnet-checks";

const sensesByLemma = loadWordNetSenses();
const countsByWord = loadWordCounts();

// The references spell words without accents, as ids do.
const getSenses = (word: Word) => sensesByLemma.get(word.id) ?? [];
const getCmuVariants = (word: Word) => listCmuVariants(word.id, dictionary);

const medians = LEVELS.map((level) => {
    const wordIds = WORDS.filter((word) => word.level === level).map((word) => word.id);
    return calculateMedianFrequency(wordIds, countsByWord);
});

const failures = [
    ...listFailures(WORDS, (word) => checkPartOfSpeech(word.partOfSpeech, getSenses(word)), PART_OF_SPEECH_EXCEPTIONS),
    ...listFailures(WORDS, (word) => checkWording(word, getSenses(word))),
    ...listFailures(WORDS, (word) => checkStress(getTranscription(word.id), getCmuVariants(word)), STRESS_EXCEPTIONS),
    checkFrequencyOrder(medians),
].filter((failure) => failure !== null);

console.log(`Entries: ${WORDS.length}`);
console.log(`In WordNet: ${WORDS.filter((word) => getSenses(word).length > 0).length}`);
console.log(`In CMUdict: ${WORDS.filter((word) => getCmuVariants(word).length > 0).length}`);
console.log(`Median SUBTLEX-US count: ${LEVELS.map((level, index) => `${level} ${medians[index]}`).join(", ")}`);
console.log(`Failures: ${failures.length}`);

if (failures.length > 0) {
    console.error(failures.join("\n"));
    process.exitCode = 1;
}
