import { format } from "node:util";

/**
 * Allows the `console.error` output that matches `pattern` for the rest of the test, and returns the live list of its
 * messages. The default `pattern` matches every `logError` call.
 */
export function captureErrorLogs(pattern = /^Failed to /): string[] {
    const messages: string[] = [];
    const consoleError = jest.mocked(console.error);
    const reportUnexpectedError = consoleError.getMockImplementation();

    consoleError.mockImplementation((message, ...values) => {
        if (pattern.test(format(message, ...values))) {
            messages.push(message);
        } else {
            reportUnexpectedError(message, ...values);
        }
    });
    return messages;
}
