import type { Bookmark } from "@/models/bookmark";
import type { Database } from "@/models/database";

/** Returns every bookmark, most recently saved first. */
export function listBookmarks(database: Database): Bookmark[] {
    return database.getAllSync<Bookmark>(
        "SELECT word_id AS wordId, saved_at AS savedAt FROM bookmarks ORDER BY saved_at DESC, rowid DESC",
        [],
    );
}

/** Inserts `bookmark`, unless its word is already bookmarked. */
export function insertBookmark(database: Database, { wordId, savedAt }: Bookmark): void {
    database.runSync("INSERT INTO bookmarks (word_id, saved_at) VALUES (?, ?) ON CONFLICT DO NOTHING", [
        wordId,
        savedAt,
    ]);
}

/** Deletes the bookmark of `wordId`, if there is one. */
export function deleteBookmark(database: Database, wordId: string): void {
    database.runSync("DELETE FROM bookmarks WHERE word_id = ?", [wordId]);
}
