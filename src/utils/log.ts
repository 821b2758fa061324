/** Logs a caught `error` to the device console. `operation` completes the sentence "Failed to …". */
export function logError(operation: string, error: unknown): void {
    console.error(`Failed to ${operation}`, error);
}
