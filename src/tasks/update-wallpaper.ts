import type { Services } from "@/models/services";
import type { WallpaperFailure } from "@/models/settings";
import { getSettings, updateSettings } from "@/storage/settings-storage";
import { loadWidgetContent } from "@/tasks/load-widget-content";
import { getWallpaperFileName } from "@/utils/wallpaper-file-name";

/** Returns the URI of today's image if the setting is on, the image is cached and it is not yet set; else `null`. */
export function findPendingWallpaperUri(services: Services): string | null {
    const { lockScreenEnabled, lastWallpaperDate } = getSettings(services.getDatabase());
    if (!lockScreenEnabled || lastWallpaperDate === services.clock.getLocalDate()) {
        return null;
    }

    const { today, theme, schedule } = loadWidgetContent(services);
    const word = schedule.find(({ date }) => date === today)?.word;
    return word ? services.wallpaperCache.findImageUri(getWallpaperFileName(word.id, theme.id)) : null;
}

function disableWallpaper({ getDatabase, wallpaperCache }: Services, wallpaperFailure: WallpaperFailure): void {
    updateSettings(getDatabase(), { lockScreenEnabled: false, wallpaperFailure });
    wallpaperCache.deleteImagesExcept([]);
}

async function setWallpaper(services: Services, wallpaperUri: string): Promise<void> {
    const database = services.getDatabase();
    const date = services.clock.getLocalDate();
    const { themeId } = getSettings(database);

    const isApplied = await services.lockScreen.setLockScreenWallpaper(wallpaperUri);
    if (!isApplied) {
        disableWallpaper(services, "incompatible");
        return;
    }
    // A theme change during the call leaves the wallpaper pending, so that the new theme's image replaces this one.
    if (getSettings(database).themeId === themeId) {
        updateSettings(database, { lastWallpaperDate: date, wallpaperFailure: null });
    }
}

/** Sets today's cached image on the lock screen if it is pending, or empties the cache if the setting is off. */
export async function updateWallpaper(services: Services): Promise<void> {
    const database = services.getDatabase();
    if (!getSettings(database).lockScreenEnabled) {
        services.wallpaperCache.deleteImagesExcept([]);
        return;
    }
    if (!services.lockScreen.isSetWallpaperAllowed()) {
        disableWallpaper(services, "refused");
        return;
    }

    const wallpaperUri = findPendingWallpaperUri(services);
    if (!wallpaperUri) {
        return;
    }
    try {
        await setWallpaper(services, wallpaperUri);
    } catch (error) {
        updateSettings(database, { wallpaperFailure: "error" });
        throw error;
    }
}
