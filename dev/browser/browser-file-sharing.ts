import type { FileSharing } from "@/models/services";

function downloadFile(fileName: string, url: string): void {
    Object.assign(document.createElement("a"), { href: url, download: fileName }).click();
}

/** Fakes the share sheet with a download, and the document picker with a file input. */
export const browserFileSharing: FileSharing = {
    shareImage: async (fileName, capturedUri) => downloadFile(fileName, capturedUri),
    shareJsonFile: async (fileName, json) =>
        downloadFile(fileName, `data:application/json,${encodeURIComponent(json)}`),
    pickFile() {
        return new Promise((resolve) => {
            const input = Object.assign(document.createElement("input"), { type: "file" });
            input.addEventListener("cancel", () => resolve(null));
            input.addEventListener("change", () => {
                const file = input.files?.[0];
                resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
            });
            input.click();
        });
    },
};
