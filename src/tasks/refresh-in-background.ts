import type { RefreshServices } from "@/models/services";
import { refreshDailyWord } from "@/tasks/refresh-daily-word";
import { isWallpaperCurrent, updateWallpaper } from "@/tasks/update-wallpaper";
import { logError } from "@/utils/log";

/**
 * Refreshes with no screen mounted, but only if a widget or the wallpaper displays the word, so that no word is
 * assigned unseen. It never rejects: a rejected headless task runs until its timeout.
 */
export async function refreshInBackground(services: RefreshServices): Promise<void> {
    try {
        if ((await services.widget.getWidgetCount()) === 0) {
            await updateWallpaper(services);
            if (!isWallpaperCurrent(services)) {
                return;
            }
        }
        await refreshDailyWord(services);
    } catch (error) {
        logError("refresh in the background", error);
    }
}
