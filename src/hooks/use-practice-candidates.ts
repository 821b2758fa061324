import { useStoreState } from "@/context/store-context";
import type { PracticeOptions } from "@/models/practice-session";

/** Returns the ids of the assigned words from which a session with `wordSource` draws its cards. */
export function usePracticeCandidates(wordSource: PracticeOptions["wordSource"]): string[] {
    const assignedWords = useStoreState((state) => state.assignedWords);
    const bookmarkedWordIds = useStoreState((state) => state.bookmarkedWordIds);
    const assignedWordIds = assignedWords.map(({ word }) => word.id);
    return wordSource === "all" ? assignedWordIds : assignedWordIds.filter((wordId) => bookmarkedWordIds.has(wordId));
}
