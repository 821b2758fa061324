import type { RefreshServices } from "@/models/services";
import type { WallpaperFailure } from "@/models/settings";
import { getSettings, updateSettings } from "@/storage/settings-storage";
import { listWallpaperImages } from "@/tasks/wallpaper-images";

/** Returns the URI of today's image if the setting is on, the image is cached and it is not yet set; else `null`. */
export function findPendingWallpaperUri(services: RefreshServices): string | null {
    const { lockScreenEnabled, lastWallpaperDate } = getSettings(services.getDatabase());
    if (!lockScreenEnabled || lastWallpaperDate === services.clock.getLocalDate()) {
        return null;
    }

    const image = listWallpaperImages(services).find(({ isToday }) => isToday);
    return image ? services.wallpaperCache.findImageUri(image.fileName) : null;
}

function disableWallpaper({ getDatabase, wallpaperCache }: RefreshServices, wallpaperFailure: WallpaperFailure): void {
    updateSettings(getDatabase(), { lockScreenEnabled: false, wallpaperFailure });
    wallpaperCache.deleteImagesExcept([]);
}

async function setWallpaper(services: RefreshServices, wallpaperUri: string): Promise<void> {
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

/** Deletes the cached images that are no longer needed, and sets today's on the lock screen if it is pending. */
export async function updateWallpaper(services: RefreshServices): Promise<void> {
    const database = services.getDatabase();
    if (!getSettings(database).lockScreenEnabled) {
        services.wallpaperCache.deleteImagesExcept([]);
        return;
    }
    if (!services.lockScreen.isSetWallpaperAllowed()) {
        disableWallpaper(services, "refused");
        return;
    }

    services.wallpaperCache.deleteImagesExcept(listWallpaperImages(services).map(({ fileName }) => fileName));
    const wallpaperUri = findPendingWallpaperUri(services);
    if (!wallpaperUri) {
        return;
    }
    try {
        await setWallpaper(services, wallpaperUri);
    } catch (error) {
        if (getSettings(database).lockScreenEnabled) {
            updateSettings(database, { wallpaperFailure: "error" });
        }
        throw error;
    }
}
