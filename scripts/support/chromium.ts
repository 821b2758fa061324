import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns the `CHROMIUM_PATH` environment variable, else the first Chromium on `PATH`. Throws if there is none. */
export function findChromiumPath(): string {
    const chromiumPath =
        process.env.CHROMIUM_PATH || EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    if (!chromiumPath) {
        throw new Error(
            `None of ${EXECUTABLE_NAMES.join(", ")} is on PATH; set CHROMIUM_PATH to a Chromium executable`,
        );
    }
    return chromiumPath;
}
