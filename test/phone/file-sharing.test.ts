import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { fileSharing } from "@/services/file-sharing";

import { createTemporaryFile, deleteAllFiles } from "./files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function getLastSharedFile() {
    const [uri, { mimeType }] = jest.mocked(shareAsync).mock.lastCall;
    const file = new File(uri);
    return { name: file.name, content: file.textSync(), mimeType };
}

/** Simulates a user who selects the file if the picker's filter matches its `mimeType`, and cancels otherwise. */
function offerDocument(content: string, mimeType: string): void {
    jest.mocked(getDocumentAsync).mockImplementation(async ({ type }) => {
        if (![type].flat().some((pattern) => mimeType.startsWith(pattern.replace("*", "")))) {
            return { canceled: true, assets: null };
        }
        const uri = createTemporaryFile(content);
        return { canceled: false, assets: [{ uri, name: "backup.json", mimeType, lastModified: 0 }] };
    });
}

beforeEach(deleteAllFiles);

describe("shareImage", () => {
    it("shares the capture as a PNG file with the given name", async () => {
        await fileSharing.shareImage("absurd.png", createTemporaryFile("image"));

        expect(getLastSharedFile()).toEqual({ name: "absurd.png", content: "image", mimeType: "image/png" });
    });

    it("overwrites an earlier image with the same name", async () => {
        await fileSharing.shareImage("absurd.png", createTemporaryFile("first"));
        await fileSharing.shareImage("absurd.png", createTemporaryFile("second"));

        expect(getLastSharedFile().content).toBe("second");
    });
});

describe("shareJsonFile", () => {
    it("shares the text as a JSON file with the given name", async () => {
        await fileSharing.shareJsonFile("backup.json", "{}");

        expect(getLastSharedFile()).toEqual({ name: "backup.json", content: "{}", mimeType: "application/json" });
    });

    it("overwrites an earlier file with the same name", async () => {
        await fileSharing.shareJsonFile("backup.json", "[1, 2, 3]");
        await fileSharing.shareJsonFile("backup.json", "[]");

        expect(getLastSharedFile().content).toBe("[]");
    });
});

describe("pickFile", () => {
    it.each(["application/json", "application/octet-stream", "text/json", "text/plain"])(
        "reads a file that its provider labels %s",
        async (mimeType) => {
            offerDocument("{}", mimeType);

            const pickedFile = await fileSharing.pickFile();

            await expect(pickedFile.readText()).resolves.toBe("{}");
        },
    );

    it("returns the byte count when the provider reports no size", async () => {
        offerDocument('"é"', "application/json");

        await expect(fileSharing.pickFile()).resolves.toMatchObject({ byteCount: 4 });
    });

    it("resolves to null when the user cancels", async () => {
        jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

        await expect(fileSharing.pickFile()).resolves.toBeNull();
    });
});
