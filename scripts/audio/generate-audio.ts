// Usage: npm run generate:audio -- [--jobs <count>] [<word id>...]

import { mkdir, readdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import { WORDS } from "@/data/catalog";
import type { Word } from "@/models/word";

import { formatAssetMap } from "./asset-map";
import { generateClip } from "./generate-clip";
import { parseOptions } from "./options";
import { assertProgramsInstalled } from "./programs";
import { getTranscription } from "./transcription";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../assets/audio");
const ASSET_MAP_PATH = path.resolve(__dirname, "../../src/data/audio-assets.ts");

async function generateClips(words: readonly Word[], jobCount: number): Promise<void> {
    // The workers share one iterator, so each word goes to exactly one of them.
    const pendingWords = words.values();
    async function runWorker(): Promise<void> {
        for (const word of pendingWords) {
            await generateClip(getTranscription(word.id), path.join(OUTPUT_DIRECTORY, word.audioFile));
        }
    }
    await Promise.all(Array.from({ length: jobCount }, runWorker));
}

async function listAudioFiles(): Promise<string[]> {
    const fileNames = await readdir(OUTPUT_DIRECTORY);
    return fileNames.filter((fileName) => fileName.endsWith(".m4a"));
}

async function deleteUnreferencedClips(): Promise<void> {
    const referencedFiles = new Set(WORDS.map((word) => word.audioFile));
    for (const audioFile of await listAudioFiles()) {
        if (!referencedFiles.has(audioFile)) {
            await rm(path.join(OUTPUT_DIRECTORY, audioFile));
            console.log(`Deleted unreferenced clip ${audioFile}`);
        }
    }
}

async function main(): Promise<void> {
    const { words, jobCount } = parseOptions(process.argv.slice(2));
    assertProgramsInstalled();
    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    await generateClips(words, jobCount);
    await deleteUnreferencedClips();
    const audioFiles = await listAudioFiles();
    await writeFile(ASSET_MAP_PATH, formatAssetMap(audioFiles));
    console.log(`Generated ${words.length} of the ${audioFiles.length} clips in the asset map`);
}

main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
});
