import { Platform } from "react-native";

import type { LockScreen } from "@/models/services";
import { DayleafDevice } from "@/modules/dayleaf-device";

const unsupportedLockScreen: LockScreen = {
    isWallpaperSupported: () => false,
    isSetWallpaperAllowed: () => false,
    setLockScreenWallpaper: async () => false,
};

/** The lock screen wallpaper. iOS has no API that sets it. */
export const lockScreen: LockScreen = Platform.OS === "android" ? DayleafDevice : unsupportedLockScreen;
