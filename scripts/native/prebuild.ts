import { cpSync, symlinkSync } from "node:fs";
import path from "node:path";

import { PROJECT_ROOT, runExpoCli } from "./expo-cli";
import { createTemporaryDirectory } from "./temporary-directory";

const PREBUILD_INPUTS = [
    "app.config.ts",
    "assets/brand",
    "modules",
    "package.json",
    "plugins",
    "scripts/support",
    "src",
];

/**
 * Generates the production android/ and ios/ directories in a temporary copy of the project, because prebuild also
 * edits package.json. Returns the root of the copy.
 */
export function prebuildProjectCopy(): string {
    const projectRoot = createTemporaryDirectory();
    for (const input of PREBUILD_INPUTS) {
        cpSync(path.join(PROJECT_ROOT, input), path.join(projectRoot, input), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_ROOT, "node_modules"), path.join(projectRoot, "node_modules"), "junction");
    runExpoCli(["prebuild", "--no-install"], { projectRoot });
    return projectRoot;
}
