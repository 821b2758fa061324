import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { WORDS } from "@/data/catalog";

import { formatAssetMap } from "../../../scripts/audio/asset-map";

const AUDIO_DIRECTORY = path.resolve(__dirname, "../../../assets/audio");
const ASSET_MAP_PATH = path.resolve(__dirname, "../../../src/data/audio-assets.ts");
const AUDIO_FILES = WORDS.map((word) => word.audioFile).sort();
const CLIP_PATHS = AUDIO_FILES.map((audioFile) => path.join(AUDIO_DIRECTORY, audioFile));

describe("the clips", () => {
    it("correspond one to one with the entries", () => {
        const fileNames = readdirSync(AUDIO_DIRECTORY).filter((fileName) => !fileName.startsWith("."));
        expect(fileNames.sort()).toEqual(AUDIO_FILES);
    });

    it("are M4A files", () => {
        expect(CLIP_PATHS.filter((clipPath) => readFileSync(clipPath).toString("ascii", 4, 11) !== "ftypM4A")).toEqual(
            [],
        );
    });

    it("are all different", () => {
        expect(new Set(CLIP_PATHS.map((clipPath) => readFileSync(clipPath, "base64"))).size).toBe(WORDS.length);
    });

    it("total at most 3,500,000 bytes", () => {
        const totalBytes = CLIP_PATHS.reduce((sum, clipPath) => sum + statSync(clipPath).size, 0);
        expect(totalBytes).toBeLessThanOrEqual(3_500_000);
    });

    it("are all in the asset map", () => {
        expect(readFileSync(ASSET_MAP_PATH, "utf8")).toBe(formatAssetMap(AUDIO_FILES));
    });
});
