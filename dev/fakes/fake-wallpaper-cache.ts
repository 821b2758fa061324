import type { WallpaperCache } from "@/models/services";

export type FakeWallpaperCache = WallpaperCache & {
    urisByFileName: Map<string, string>;
};

/** Creates an in-memory wallpaper cache. */
export function createFakeWallpaperCache(): FakeWallpaperCache {
    const urisByFileName = new Map<string, string>();
    return {
        urisByFileName,
        findImageUri: (fileName) => urisByFileName.get(fileName) ?? null,
        async saveImage(fileName, capturedUri) {
            urisByFileName.set(fileName, capturedUri);
        },
        deleteImagesExcept(retainedFileNames) {
            for (const fileName of urisByFileName.keys()) {
                if (!retainedFileNames.includes(fileName)) {
                    urisByFileName.delete(fileName);
                }
            }
        },
    };
}
