import { execFileSync } from "node:child_process";
import path from "node:path";

export const PROJECT_ROOT = path.resolve(__dirname, "../..");

type RunOptions = {
    projectRoot?: string;
    /** The value of APP_VARIANT. If omitted, the variable is unset, which selects the production variant. */
    variant?: string;
};

function runNodeScript(
    scriptPath: string,
    args: string[],
    { projectRoot = PROJECT_ROOT, variant }: RunOptions,
): string {
    return execFileSync(process.execPath, [scriptPath, ...args], {
        cwd: projectRoot,
        env: { ...process.env, APP_VARIANT: variant, CI: "1", EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" },
        encoding: "utf8",
        stdio: "pipe",
    });
}

/** Runs Expo CLI offline and returns its standard output. Throws, with its error output, if it fails. */
export function runExpoCli(args: string[], options: RunOptions = {}): string {
    return runNodeScript(require.resolve("expo/bin/cli"), args, options);
}

/** Runs an autolinking `command` as the native build does, and returns its parsed JSON output. */
export function runAutolinking<Result>(command: string, platform: string): Result {
    const args = [command, "--platform", platform, "--json"];
    return JSON.parse(runNodeScript(require.resolve("expo/bin/autolinking"), args, {}));
}
