import { readFileSync } from "node:fs";
import path from "node:path";

import { runExpoCli } from "./expo-cli";
import { createTemporaryDirectory } from "./temporary-directory";

type Platform = "android" | "ios";

type ExportMetadata = {
    fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
};

/** The absolute paths of one platform's exported files. */
export type ExportedBundle = {
    bundlePath: string;
    sourceMapPath: string;
    assetPaths: string[];
};

/**
 * Exports the production bundles to a temporary directory. Metro empties NativeWind's cache when it starts, so this
 * must not run at the same time as the preview.
 */
export function exportBundles(): Record<Platform, ExportedBundle> {
    const outputDirectory = createTemporaryDirectory();
    // The Hermes compiler has no Linux build for Arm.
    const bytecodeArgs = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
    const platformArgs = ["--platform", "android", "--platform", "ios"];
    runExpoCli(["export", ...platformArgs, ...bytecodeArgs, "--output-dir", outputDirectory, "--source-maps"]);

    const metadata: ExportMetadata = JSON.parse(readFileSync(path.join(outputDirectory, "metadata.json"), "utf8"));
    function getBundle(platform: Platform): ExportedBundle {
        const { bundle, assets } = metadata.fileMetadata[platform];
        return {
            bundlePath: path.join(outputDirectory, bundle),
            sourceMapPath: path.join(outputDirectory, `${bundle}.map`),
            assetPaths: assets.map((asset) => path.join(outputDirectory, asset.path)),
        };
    }
    return { android: getBundle("android"), ios: getBundle("ios") };
}
