import { File, Paths } from "expo-file-system";

import { wallpaperCache } from "@/services/wallpaper-cache";

import { createTemporaryFile, deleteAllFiles } from "./files";

beforeEach(deleteAllFiles);

it("returns null for an image that was not saved", () => {
    expect(wallpaperCache.findImageUri("absurd-ivory.png")).toBeNull();
});

it("moves a captured image from the cache directory to the document directory", async () => {
    await wallpaperCache.saveImage("absurd-ivory.png", createTemporaryFile("image"));

    expect(wallpaperCache.findImageUri("absurd-ivory.png")).toBe(`${Paths.document.uri}wallpapers/absurd-ivory.png`);
    expect(Paths.cache.list()).toEqual([]);
});

it("does not return an image while it is being saved", async () => {
    const pendingSave = wallpaperCache.saveImage("absurd-ivory.png", createTemporaryFile("image"));

    expect(wallpaperCache.findImageUri("absurd-ivory.png")).toBeNull();
    await pendingSave;
});

it("overwrites an image that has the same file name", async () => {
    await wallpaperCache.saveImage("absurd-ivory.png", createTemporaryFile("first"));
    await wallpaperCache.saveImage("absurd-ivory.png", createTemporaryFile("second"));

    expect(new File(wallpaperCache.findImageUri("absurd-ivory.png")).textSync()).toBe("second");
});

it("deletes every image except the retained ones", async () => {
    await wallpaperCache.saveImage("absurd-ivory.png", createTemporaryFile("ivory"));
    await wallpaperCache.saveImage("absurd-plum.png", createTemporaryFile("plum"));

    wallpaperCache.deleteImagesExcept(["absurd-plum.png"]);

    expect(wallpaperCache.findImageUri("absurd-ivory.png")).toBeNull();
    expect(wallpaperCache.findImageUri("absurd-plum.png")).not.toBeNull();
});

it("does not throw when deleting before any image was saved", () => {
    expect(() => wallpaperCache.deleteImagesExcept([])).not.toThrow();
});
