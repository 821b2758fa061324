import { Directory, File, Paths } from "expo-file-system";

import type { WallpaperCache } from "@/models/services";

const wallpaperDirectory = new Directory(Paths.document, "wallpapers");

/** Stores the images in the document directory, because the system can empty the cache directory. */
export const wallpaperCache: WallpaperCache = {
    findImageUri(fileName) {
        const image = new File(wallpaperDirectory, fileName);
        return image.exists ? image.uri : null;
    },
    async saveImage(fileName, capturedUri) {
        // A capture can be on external storage, from which a move is a copy. The second move is an atomic rename, so
        // `findImageUri` never returns a partial file.
        const image = new File(capturedUri);
        await image.move(new File(Paths.cache, fileName), { overwrite: true });
        wallpaperDirectory.create({ idempotent: true });
        image.moveSync(wallpaperDirectory, { overwrite: true });
    },
    deleteImagesExcept(retainedFileNames) {
        if (!wallpaperDirectory.exists) {
            return;
        }
        for (const image of wallpaperDirectory.list()) {
            if (!retainedFileNames.includes(image.name)) {
                image.delete();
            }
        }
    },
};
