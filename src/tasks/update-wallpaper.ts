import type { RefreshServices } from "@/models/services";
import type { WallpaperFailure } from "@/models/settings";
import { getSettings, updateSettings } from "@/storage/settings-storage";
import { listWallpaperImages } from "@/tasks/wallpaper-images";

/** Returns whether today's word is on the lock screen in the current theme. */
export function isWallpaperCurrent({ getDatabase, clock }: RefreshServices): boolean {
    return getSettings(getDatabase()).lastWallpaperDate === clock.getLocalDate();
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

    try {
        const images = listWallpaperImages(services);
        services.wallpaperCache.deleteImagesExcept(images.map(({ fileName }) => fileName));
        const todayImage = images.find(({ isToday }) => isToday);
        const wallpaperUri = todayImage && services.wallpaperCache.findImageUri(todayImage.fileName);
        if (wallpaperUri && !isWallpaperCurrent(services)) {
            await setWallpaper(services, wallpaperUri);
        }
    } catch (error) {
        if (getSettings(database).lockScreenEnabled) {
            updateSettings(database, { wallpaperFailure: "error" });
        }
        throw error;
    }
}
