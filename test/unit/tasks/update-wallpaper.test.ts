import { getSettings, updateSettings } from "@/storage/settings-storage";
import { refreshDailyWord } from "@/tasks/refresh-daily-word";
import { updateWallpaper } from "@/tasks/update-wallpaper";
import { listWallpaperImages } from "@/tasks/wallpaper-images";

import { captureErrorLogs } from "../../support/error-logs";
import { createSeededServices, listStoredWords, shiftSystemDate, TODAY } from "../../support/stored-data";
import type { TestServices } from "../../support/test-services";

let services: TestServices;

// The setting is on and the cache is full. Each image's URI is its word id.
beforeEach(async () => {
    services = await createSeededServices(1);
    updateSettings(services.database, { lockScreenEnabled: true });
    for (const { fileName, word } of listWallpaperImages(services)) {
        await services.wallpaperCache.saveImage(fileName, word.id);
    }
});

it("sets each day's image once", async () => {
    for (const dayCount of [0, 0, 1, 0]) {
        shiftSystemDate(dayCount);
        await refreshDailyWord(services);
    }

    const [secondWord, firstWord] = listStoredWords(services);
    expect(services.lockScreen.wallpaperUris).toEqual([firstWord.id, secondWord.id]);
});

it("sets the assigned word's image after missed days", async () => {
    shiftSystemDate(5);

    await refreshDailyWord(services);

    expect(services.lockScreen.wallpaperUris).toEqual([listStoredWords(services)[0].id]);
});

it("sets the image although the widget update fails", async () => {
    const errorLogs = captureErrorLogs();
    services.widget.updateWidget = () => Promise.reject(new Error("Simulated widget failure"));

    await refreshDailyWord(services);

    expect(errorLogs).toEqual(["Failed to update the widget"]);
    expect(services.lockScreen.wallpaperUris).toHaveLength(1);
});

it("leaves the wallpaper pending when today's image is not cached", async () => {
    services.wallpaperCache.deleteImagesExcept([]);

    await updateWallpaper(services);

    expect(services.lockScreen.wallpaperUris).toEqual([]);
    expect(getSettings(services.database)).toMatchObject({ lockScreenEnabled: true, lastWallpaperDate: null });
});

it.each([
    ["the setting is off", { lockScreenEnabled: false }],
    ["the images are in another theme", { themeId: "plum" }],
])("sets nothing and empties the cache when %s", async (_description, changes) => {
    updateSettings(services.database, changes);

    await updateWallpaper(services);

    expect(services.lockScreen.wallpaperUris).toEqual([]);
    expect(services.wallpaperCache.urisByFileName.size).toBe(0);
});

it.each(["refused", "incompatible"] as const)("turns the setting off and stores the failure %j", async (failure) => {
    services.lockScreen.behavior = failure;

    await updateWallpaper(services);

    expect(getSettings(services.database)).toMatchObject({ lockScreenEnabled: false, wallpaperFailure: failure });
    expect(services.wallpaperCache.urisByFileName.size).toBe(0);
});

it("retries at the next refresh after an error", async () => {
    services.lockScreen.behavior = "error";
    await expect(updateWallpaper(services)).rejects.toThrow();
    expect(getSettings(services.database)).toMatchObject({ lastWallpaperDate: null, wallpaperFailure: "error" });

    services.lockScreen.behavior = "working";
    await refreshDailyWord(services);

    expect(getSettings(services.database)).toMatchObject({ lastWallpaperDate: TODAY, wallpaperFailure: null });
});

it("leaves the wallpaper pending when the theme changes during the call", async () => {
    const update = updateWallpaper(services);
    updateSettings(services.database, { themeId: "plum" });
    await update;

    expect(getSettings(services.database)).toMatchObject({ themeId: "plum", lastWallpaperDate: null });
});

it("stores no failure when the setting is turned off during a call that throws", async () => {
    services.lockScreen.behavior = "error";

    const update = updateWallpaper(services);
    updateSettings(services.database, { lockScreenEnabled: false });
    await expect(update).rejects.toThrow();

    expect(getSettings(services.database).wallpaperFailure).toBeNull();
});
