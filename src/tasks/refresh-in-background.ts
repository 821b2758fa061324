import type { RefreshServices } from "@/models/services";
import { refreshDailyWord } from "@/tasks/refresh-daily-word";
import { findPendingWallpaperUri } from "@/tasks/update-wallpaper";
import { logError } from "@/utils/log";

/**
 * Refreshes with no screen mounted, but only if a widget or the wallpaper will display the word, so that no word is
 * assigned unseen. It never rejects: a rejected headless task runs until its timeout.
 */
export async function refreshInBackground(services: RefreshServices): Promise<void> {
    try {
        const hasWidget = (await services.widget.getWidgetCount()) > 0;
        if (hasWidget || findPendingWallpaperUri(services)) {
            await refreshDailyWord(services);
        }
    } catch (error) {
        logError("refresh in the background", error);
    }
}
