import { findWord } from "@/data/catalog";
import type { RefreshServices } from "@/models/services";
import { insertAssignment } from "@/storage/assignment-storage";

/** Stores as assignments the timeline entries, up to today, that a placed widget displayed without the app running. */
export async function recordDisplayedWords({ getDatabase, clock, widget }: RefreshServices): Promise<void> {
    const entries = await widget.listTimelineEntries();
    if (entries.length === 0 || (await widget.getWidgetCount()) === 0) {
        return;
    }

    const database = getDatabase();
    const today = clock.getLocalDate();
    database.withTransactionSync(() => {
        for (const { date, wordId } of entries) {
            const word = findWord(wordId);
            if (word && date <= today) {
                const assignedAt = clock.getMidnightTimestamp(date);
                insertAssignment(database, { date, wordId, level: word.level, assignedAt });
            }
        }
    });
}
