import { parseArgs } from "node:util";

import { findWord, WORDS } from "@/data/catalog";
import type { Word } from "@/models/word";

const DEFAULT_JOB_COUNT = 2;

function getWord(wordId: string): Word {
    const word = findWord(wordId);
    if (word === undefined) {
        throw new Error(`Unknown word id "${wordId}"`);
    }
    return word;
}

/** Parses `[--jobs <count>] [<word id>...]`. Without word ids, `words` is the whole catalog. */
export function parseOptions(commandArguments: string[]): { words: readonly Word[]; jobCount: number } {
    const { values, positionals } = parseArgs({
        args: commandArguments,
        options: { jobs: { type: "string" } },
        allowPositionals: true,
    });
    const jobCount = Number(values.jobs ?? DEFAULT_JOB_COUNT);
    if (!Number.isInteger(jobCount) || jobCount < 1) {
        throw new Error(`Invalid --jobs value "${values.jobs}"; expected a positive integer`);
    }
    return { words: positionals.length > 0 ? [...new Set(positionals)].map(getWord) : WORDS, jobCount };
}
