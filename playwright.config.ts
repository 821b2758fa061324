import { defineConfig } from "@playwright/test";

import { PHONE_VIEWPORT } from "./scripts/preview/preview-page";
import { findChromiumPath } from "./scripts/support/chromium";

const PREVIEW_URL = "http://localhost:8081";

export default defineConfig({
    fullyParallel: true,
    forbidOnly: true,
    reporter: "list",
    // The first test waits for Metro to build the preview.
    timeout: 240_000,
    expect: { timeout: 15_000 },
    use: {
        baseURL: PREVIEW_URL,
        viewport: PHONE_VIEWPORT,
        actionTimeout: 30_000,
        launchOptions: { executablePath: findChromiumPath() },
    },
    webServer: { command: "npm run dev", url: PREVIEW_URL, reuseExistingServer: !process.env.CI, timeout: 180_000 },
    projects: [
        { name: "e2e", testDir: "test/e2e" },
        {
            name: "screenshots",
            testDir: "scripts/screenshots",
            testMatch: "capture-*.ts",
            use: { deviceScaleFactor: 2 },
        },
    ],
});
