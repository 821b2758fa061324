/** Allows `logError` calls for the rest of the test, and returns the live list of their messages. */
export function captureErrorLogs(): string[] {
    const messages: string[] = [];
    const consoleError = jest.mocked(console.error);
    const reportUnexpectedError = consoleError.getMockImplementation();

    consoleError.mockImplementation((message, ...values) => {
        if (String(message).startsWith("Failed to ")) {
            messages.push(message);
        } else {
            reportUnexpectedError(message, ...values);
        }
    });
    return messages;
}
