import { format } from "node:util";

let unexpectedMessages: string[];

beforeEach(() => {
    jest.setSystemTime(new Date("2027-01-09T09:41:00"));

    unexpectedMessages = [];
    for (const method of ["error", "warn"] as const) {
        jest.spyOn(console, method).mockImplementation((...values) => unexpectedMessages.push(format(...values)));
    }
});

// A React warning, or an error that the test did not declare with `captureErrorLogs`, fails the test.
afterEach(() => {
    expect(unexpectedMessages).toEqual([]);
});
