import type { DatedWord } from "@/models/word";

const COMBINING_MARKS = /[\u0300-\u036f]/g;

function normalizeText(text: string): string {
    return text.trim().normalize("NFD").replace(COMBINING_MARKS, "").toLowerCase();
}

/**
 * Returns the entries whose headword contains `query` literally, ignoring case, accents and surrounding spaces.
 * Those that start with it come first.
 */
export function searchWords(entries: readonly DatedWord[], query: string): readonly DatedWord[] {
    const normalizedQuery = normalizeText(query);
    if (normalizedQuery === "") {
        return entries;
    }

    const prefixMatches: DatedWord[] = [];
    const otherMatches: DatedWord[] = [];
    for (const entry of entries) {
        const matchIndex = normalizeText(entry.word.headword).indexOf(normalizedQuery);
        if (matchIndex === 0) {
            prefixMatches.push(entry);
        } else if (matchIndex > 0) {
            otherMatches.push(entry);
        }
    }
    return [...prefixMatches, ...otherMatches];
}
