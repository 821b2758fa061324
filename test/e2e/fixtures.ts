import { test as baseTest, expect } from "@playwright/test";

import { SAMPLE_DATE } from "../../scripts/preview/sample-backup";

/** Playwright's `test`, which also fails on a console warning or error, and on a request to another host. */
export const test = baseTest.extend<{ fixedDate: void; consoleGuard: void; externalUrls: string[] }>({
    // With the real clock, a midnight during a test would change the word.
    fixedDate: [
        async ({ page }, runTest) => {
            await page.clock.setSystemTime(`${SAMPLE_DATE}T09:41:00`);
            await runTest();
        },
        { auto: true },
    ],
    consoleGuard: [
        async ({ page }, runTest) => {
            const messages: string[] = [];
            page.on("pageerror", (error) => messages.push(String(error)));
            page.on("console", (message) => {
                if (["warning", "error"].includes(message.type())) {
                    messages.push(message.text());
                }
            });
            await runTest();
            expect(messages.filter((message) => !message.includes("Error: Simulated"))).toEqual([]);
        },
        { auto: true },
    ],
    externalUrls: [
        async ({ page, baseURL }, runTest) => {
            const externalUrls: string[] = [];
            const isExternal = (url: URL) => url.host !== new URL(baseURL).host;
            await page.route(isExternal, (route) => {
                externalUrls.push(route.request().url());
                return route.abort();
            });
            await page.routeWebSocket(isExternal, (socket) => externalUrls.push(socket.url()));
            await runTest(externalUrls);
            expect(externalUrls).toEqual([]);
        },
        { auto: true },
    ],
});
