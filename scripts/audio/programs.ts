import { execFile } from "node:child_process";
import { promisify } from "node:util";

import which from "which";

/** The Debian package that provides each required program. */
const PACKAGE_NAMES = { flite: "flite", praat_nogui: "praat", ffmpeg: "ffmpeg" };

const execFileAsync = promisify(execFile);

/** Throws an error that names each required program that `searchPath` lacks. */
export function assertProgramsInstalled(searchPath = process.env.PATH): void {
    const missingPrograms = Object.entries(PACKAGE_NAMES)
        .filter(([program]) => which.sync(program, { path: searchPath, nothrow: true }) === null)
        .map(([program, packageName]) => `${program} (Debian package ${packageName})`);
    if (missingPrograms.length > 0) {
        throw new Error(`Required programs not found on PATH: ${missingPrograms.join(", ")}`);
    }
}

/** Runs `program` and returns its standard output. Rejects on a nonzero exit code. */
export async function runProgram(program: keyof typeof PACKAGE_NAMES, programArguments: string[]): Promise<string> {
    const { stdout } = await execFileAsync(program, programArguments);
    return stdout;
}
