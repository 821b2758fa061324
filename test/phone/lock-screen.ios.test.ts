import "./fake-device-module";

import { lockScreen } from "@/services/lock-screen";

it("reports the wallpaper as unsupported without calling the Android functions", async () => {
    expect(lockScreen.isWallpaperSupported()).toBe(false);
    expect(lockScreen.isSetWallpaperAllowed()).toBe(false);
    await expect(lockScreen.setLockScreenWallpaper("file:///wallpaper.png")).resolves.toBe(false);
});
