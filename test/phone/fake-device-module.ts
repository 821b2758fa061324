import { Platform } from "react-native";

/** The settings of the simulated device. The JavaScript runtime stays in America/New_York, as Hermes would. */
export const deviceSettings = { timeZone: "America/New_York" };

/** The native side of the local module, with only the functions that the current platform defines. */
export const fakeDeviceModule = {
    // The Swedish date format is `YYYY-MM-DD`.
    getLocalDate: () => new Date().toLocaleDateString("sv-SE", { timeZone: deviceSettings.timeZone }),
    getMidnightTimestamp: jest.fn((year: number, month: number, day: number) =>
        new Date(year, month - 1, day).getTime(),
    ),
    isMuted: async () => false,
    ...Platform.select({
        android: {
            scheduleDailyRefresh: jest.fn(),
            isWallpaperSupported: () => true,
            isSetWallpaperAllowed: () => true,
            setLockScreenWallpaper: jest.fn(async () => true),
        },
        ios: { getWidgetCount: jest.fn(async () => 0) },
    }),
};

// `requireNativeModule` reads this registry on import, so a test must import this file before the code under test.
globalThis.expo.modules.DayleafDevice = fakeDeviceModule;
