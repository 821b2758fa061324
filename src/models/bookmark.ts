/** A word that the user bookmarked. */
export type Bookmark = {
    wordId: string;
    /** Epoch milliseconds. */
    savedAt: number;
};
