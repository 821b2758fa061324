import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileSharing } from "@/models/services";

/** A document provider that does not recognize `.json` labels the file as text or as binary data. */
const JSON_MIME_TYPES = ["application/json", "text/*", "application/octet-stream"];

/** Shared files stay in the cache directory, because the receiving app can read them after the share sheet closes. */
export const fileSharing: FileSharing = {
    async shareImage(fileName, capturedUri) {
        const file = new File(Paths.cache, fileName);
        await new File(capturedUri).move(file, { overwrite: true });
        await shareAsync(file.uri, { mimeType: "image/png" });
    },
    async shareJsonFile(fileName, json) {
        const file = new File(Paths.cache, fileName);
        file.create({ overwrite: true });
        file.write(json);
        await shareAsync(file.uri, { mimeType: "application/json" });
    },
    async pickFile() {
        const { assets } = await getDocumentAsync({ type: JSON_MIME_TYPES, copyToCacheDirectory: true });
        if (!assets?.[0]) {
            return null;
        }
        // The provider's `size` is optional, so the copy is measured.
        const file = new File(assets[0].uri);
        return { byteCount: file.size, readText: () => file.text() };
    },
};
