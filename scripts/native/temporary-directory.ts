import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

/** Creates an empty directory that is deleted when the process exits, and returns its path. */
export function createTemporaryDirectory(): string {
    const directory = mkdtempSync(path.join(tmpdir(), "dayleaf-"));
    process.once("exit", () => rmSync(directory, { recursive: true, force: true }));
    return directory;
}
