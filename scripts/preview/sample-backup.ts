import { WORDS } from "@/data/catalog";
import { BACKUP_APP_ID, BACKUP_FORMAT_VERSION } from "@/models/backup";
import type { Word } from "@/models/word";
import { shiftDate } from "@/utils/date";
import { shuffleItems } from "@/utils/shuffle";
import { listWords } from "@/utils/word/practice-cards";

export const SAMPLE_DATE = "2027-01-09";

export type SampleHistory = {
    /** One word a day, newest first. */
    words?: Pick<Word, "id" | "level">[];
    lastDate?: string;
    /** Bookmarks every third word. */
    hasBookmarks?: boolean;
};

const SAMPLE_WORDS = [
    ...new Set([
        ...listWords(["ephemeral", "quixotic"]),
        ...shuffleItems(
            WORDS.filter(({ level }) => level === "advanced"),
            1,
        ).slice(0, 22),
    ]),
];

/** A history whose only word is not in the catalog, so that every screen is in its empty state. */
export const REMOVED_WORD_HISTORY: SampleHistory = { words: [{ id: "removed_word", level: "advanced" }] };

/** Returns the catalog entry with the longest `field`. */
export function getLongestWord(field: "headword" | "definition" | "example"): Word {
    return WORDS.reduce((longestWord, word) => (word[field].length > longestWord[field].length ? word : longestWord));
}

/** Returns a backup file that gives the preview a known history and theme. */
export function createSampleBackup(
    themeId: string,
    { words = SAMPLE_WORDS, lastDate = SAMPLE_DATE, hasBookmarks = true }: SampleHistory = {},
): string {
    const bookmarkedWords = hasBookmarks ? words.filter((_, index) => index % 3 === 0) : [];
    return JSON.stringify({
        app: BACKUP_APP_ID,
        formatVersion: BACKUP_FORMAT_VERSION,
        level: "advanced",
        themeId,
        assignments: words.map(({ id, level }, index) => ({
            date: shiftDate(lastDate, -index),
            wordId: id,
            level,
            assignedAt: 0,
        })),
        bookmarks: bookmarkedWords.map(({ id }, index) => ({ wordId: id, savedAt: words.length - index })),
    });
}
