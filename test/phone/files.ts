import { File, Paths } from "expo-file-system";

/** Empties the in-memory file system that jest-expo installs behind expo-file-system. */
export function deleteAllFiles(): void {
    for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) {
        entry.delete();
    }
}

/** Writes `content` to a file in the cache directory, as a capture or the document picker does, and returns its URI. */
export function createTemporaryFile(content: string): string {
    const file = new File(Paths.cache, "temporary-file");
    file.create();
    file.write(content);
    return file.uri;
}
