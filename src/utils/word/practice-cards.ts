import { findWord } from "@/data/catalog";
import type { PracticeSession } from "@/models/practice-session";
import type { Word } from "@/models/word";

/** The card that a session is on. The index and the count leave out words that the catalog lacks. */
export type CurrentCard = {
    word: Word;
    cardIndex: number;
    cardCount: number;
};

/** Returns the catalog entries of `wordIds`, in order, without the ids that the catalog lacks. */
export function listWords(wordIds: readonly string[]): Word[] {
    return wordIds.flatMap((wordId) => findWord(wordId) ?? []);
}

/** Returns the first card at or after the session's position, or `null` if there is none. */
export function findCurrentCard({ wordIds, position }: PracticeSession): CurrentCard | null {
    const words = listWords(wordIds);
    const cardIndex = listWords(wordIds.slice(0, position)).length;
    const word = words[cardIndex];
    return word ? { word, cardIndex, cardCount: words.length } : null;
}

/** Returns `session` on its next card, or finished if it is on its last. */
export function advanceSession(session: PracticeSession): PracticeSession {
    const [, nextWord] = listWords(session.wordIds.slice(session.position));
    return nextWord
        ? { ...session, position: session.wordIds.indexOf(nextWord.id) }
        : { ...session, state: "finished" };
}
