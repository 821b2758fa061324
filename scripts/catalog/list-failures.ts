import type { Word } from "@/models/word";

/**
 * Runs `checkWord` on `words` and returns the failure messages of those that `exceptions` does not list.
 * An exception that suppresses no failure is reported too, so the lists cannot become stale.
 */
export function listFailures(
    words: readonly Word[],
    checkWord: (word: Word) => string | null,
    exceptions: Readonly<Record<string, string>> = {},
): string[] {
    const unusedExceptionIds = new Set(Object.keys(exceptions));
    const failures: string[] = [];
    for (const word of words) {
        const message = checkWord(word);
        if (message === null) {
            continue;
        }
        const hasException = unusedExceptionIds.delete(word.id);
        if (!hasException) {
            failures.push(`${word.id}: ${message}`);
        }
    }
    return [...failures, ...[...unusedExceptionIds].map((wordId) => `${wordId}: unused exception`)];
}
