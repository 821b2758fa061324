/** Each use of a network API in the current test, as `<API name> <first argument>`. */
export const networkCalls: string[] = [];

/** Replaces the network APIs, so that any use fails the test, even if the caller catches the error. */
export function installNetworkGuard(): void {
    for (const apiName of ["fetch", "XMLHttpRequest", "WebSocket"]) {
        globalThis[apiName] = function (url?: unknown) {
            networkCalls.push(`${apiName} ${url}`);
            throw new Error(`Unexpected use of ${apiName}`);
        };
    }

    afterEach(() => {
        expect(networkCalls.splice(0)).toEqual([]);
    });
}
