import { findWord } from "@/data/catalog";
import type { RefreshServices, TimelineEntry } from "@/models/services";
import { insertAssignment } from "@/storage/assignment-storage";

function insertEntries({ getDatabase, clock }: RefreshServices, entries: TimelineEntry[]): void {
    const database = getDatabase();
    database.withTransactionSync(() => {
        for (const { date, wordId } of entries) {
            const word = findWord(wordId);
            if (word) {
                const assignedAt = clock.getMidnightTimestamp(date);
                insertAssignment(database, { date, wordId, level: word.level, assignedAt });
            }
        }
    });
}

/** Stores as assignments the timeline entries, up to today, that a placed widget displayed without the app running. */
export async function recordDisplayedWords(services: RefreshServices): Promise<void> {
    const entries = await services.widget.listTimelineEntries();
    if (entries.length === 0) {
        return;
    }

    const widgetCount = await services.widget.getWidgetCount().catch((error) => {
        // A widget may be displaying today's entry. The earlier entries wait for a refresh that can read the count.
        const today = services.clock.getLocalDate();
        insertEntries(
            services,
            entries.filter(({ date }) => date === today),
        );
        throw error;
    });
    if (widgetCount > 0) {
        const today = services.clock.getLocalDate();
        insertEntries(
            services,
            entries.filter(({ date }) => date <= today),
        );
    }
}
