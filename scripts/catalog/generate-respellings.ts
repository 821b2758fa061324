// Rewrites the `pronunciation` field of every entry from scripts/audio/phonemes.json, and sorts each level by id.

import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { LEVELS } from "@/models/level";
import type { Word } from "@/models/word";

import { getTranscription } from "../audio/transcription";
import { createRespelling } from "./respelling";

const WORDS_DIRECTORY = path.resolve(__dirname, "../../src/data/words");

for (const level of LEVELS) {
    const levelPath = path.join(WORDS_DIRECTORY, `${level}.json`);
    const words: Word[] = JSON.parse(readFileSync(levelPath, "utf8"));
    const updatedWords = words
        .map((word) => ({ ...word, pronunciation: createRespelling(getTranscription(word.id)) }))
        .sort((first, second) => (first.id < second.id ? -1 : 1));
    writeFileSync(levelPath, `${JSON.stringify(updatedWords, null, 2)}\n`);
    console.log(`Wrote ${updatedWords.length} entries to ${level}.json`);
}
