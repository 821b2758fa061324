import { getThemeById } from "@/data/themes";
import type { WidgetContent } from "@/models/schedule";
import type { RefreshServices } from "@/models/services";
import { listAssignments } from "@/storage/assignment-storage";
import { getSettings } from "@/storage/settings-storage";
import { listScheduledWords } from "@/utils/word/schedule";

/** Reads the current theme and the schedule that starts today. */
export function loadWidgetContent({ getDatabase, clock }: RefreshServices): WidgetContent {
    const database = getDatabase();
    const settings = getSettings(database);
    const today = clock.getLocalDate();
    return {
        today,
        theme: getThemeById(settings.themeId),
        schedule: listScheduledWords(listAssignments(database), settings, today),
    };
}
