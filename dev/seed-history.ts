import type { Level } from "@/models/level";
import type { Services } from "@/models/services";
import { updateSettings } from "@/storage/settings-storage";
import { assignWord } from "@/tasks/assign-word";
import { shiftDate } from "@/utils/date";

/** Bounds the time that seeding takes; the catalog is exhausted long before it. */
export const MAX_SEED_DAY_COUNT = 1000;

/** Selects `level` and assigns words to the `dayCount` consecutive days that end today. */
export function seedHistory(
    { getDatabase, clock }: Pick<Services, "getDatabase" | "clock">,
    dayCount: number,
    level: Level = "advanced",
): void {
    const database = getDatabase();
    const today = clock.getLocalDate();
    database.withTransactionSync(() => {
        updateSettings(database, { level });
        for (let dayOffset = 1 - dayCount; dayOffset <= 0; dayOffset++) {
            const date = shiftDate(today, dayOffset);
            assignWord(database, date, clock.getMidnightTimestamp(date));
        }
    });
}
