import type { Level } from "@/models/level";

/**
 * Why the wallpaper was not set.
 *
 * - `refused`: the system denies the permission. The setting is turned off.
 * - `incompatible`: the device ignored the call or also changed the home wallpaper. The setting is turned off.
 * - `error`: capturing or setting the image threw. The setting stays on, and the next refresh retries.
 */
export type WallpaperFailure = "refused" | "incompatible" | "error";

/** The single settings row. */
export type Settings = {
    /** `null` until the first run is complete. */
    level: Level | null;
    themeId: string;
    lockScreenEnabled: boolean;
    /** The local date whose word is on the lock screen, or `null` if the wallpaper must be set again. */
    lastWallpaperDate: string | null;
    /** Stored so that Settings can explain a failure that occurred in the background. */
    wallpaperFailure: WallpaperFailure | null;
    /** Fixes this installation's random order of the catalog. */
    shuffleSeed: number;
};
