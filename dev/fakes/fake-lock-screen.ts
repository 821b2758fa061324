import type { LockScreen } from "@/models/services";

/** The device behaviors that the fake can simulate. */
export const LOCK_SCREEN_BEHAVIORS = [
    "working",
    "refused",
    "incompatible",
    "error",
    "unresponsive",
    "unsupported",
] as const;

export type LockScreenBehavior = (typeof LOCK_SCREEN_BEHAVIORS)[number];

export type FakeLockScreen = LockScreen & {
    behavior: LockScreenBehavior;
    /** The URI of each wallpaper that was set, in call order. */
    wallpaperUris: string[];
};

/** Creates a lock screen service that records its calls. It calls `onSet` after each wallpaper that it accepts. */
export function createFakeLockScreen(onSet?: (wallpaperUri: string) => void): FakeLockScreen {
    const lockScreen: FakeLockScreen = {
        behavior: "working",
        wallpaperUris: [],
        isWallpaperSupported: () => lockScreen.behavior !== "unsupported",
        isSetWallpaperAllowed: () => lockScreen.behavior !== "refused",
        async setLockScreenWallpaper(wallpaperUri) {
            if (lockScreen.behavior === "error") {
                throw new Error("Simulated wallpaper failure");
            }
            if (lockScreen.behavior === "unresponsive") {
                return new Promise(() => {});
            }
            if (lockScreen.behavior !== "working") {
                return false;
            }
            lockScreen.wallpaperUris.push(wallpaperUri);
            onSet?.(wallpaperUri);
            return true;
        },
    };
    return lockScreen;
}
