import { existsSync } from "node:fs";
import path from "node:path";

import { AndroidConfig } from "expo/config-plugins";

/**
 * Returns the sorted permissions that the Gradle projects in `projectDirectories` request and none removes. It cannot
 * see the manifests of Maven dependencies, which only a Gradle build merges.
 */
export async function listMergedPermissions(projectDirectories: string[]): Promise<string[]> {
    const manifestPaths = projectDirectories
        .map((directory) => path.join(directory, "src/main/AndroidManifest.xml"))
        .filter(existsSync);
    const manifests = await Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
    const elements = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);

    const permissions = new Set(elements.map((element) => element.$["android:name"]));
    for (const element of elements) {
        if (element.$["tools:node"] === "remove") {
            permissions.delete(element.$["android:name"]);
        }
    }
    return [...permissions].sort();
}
