import type { Locator, Page } from "@playwright/test";

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

/** Longer than the interval in which the app ignores a second tap. */
const DOUBLE_TAP_DELAY_MS = 400;
const LONG_PRESS_DURATION_MS = 900;

/** Returns the button whose whole accessible name is, or matches, `name`. */
export function getButton(page: Page, name: string | RegExp): Locator {
    return page.getByRole("button", { name, exact: true });
}

/** Returns the heading that holds the headword of the visible word card. */
export function getHeadword(page: Page): Locator {
    return page.getByRole("heading", { name: /^\p{Ll}+$/u });
}

/** Selects the tab `name`. */
export async function openTab(page: Page, name: string): Promise<void> {
    await page.getByRole("tab", { name }).click();
}

/** Presses a button that ignores double taps, and waits until the app accepts the next press. */
export async function pressThrottledButton(page: Page, name: string): Promise<void> {
    await getButton(page, name).click();
    // A timer in the page fires after the app's shorter timer, however busy the machine is.
    await page.evaluate((timeoutMs) => new Promise((resolve) => setTimeout(resolve, timeoutMs)), DOUBLE_TAP_DELAY_MS);
}

/** Long-presses the headword. */
export async function longPressHeadword(page: Page): Promise<void> {
    await getHeadword(page).click({ delay: LONG_PRESS_DURATION_MS });
}

/** Widens the window until the control panel appears, runs `action` on the panel, and restores the window. */
export async function operatePanel(page: Page, action: (panel: Locator) => Promise<unknown>): Promise<void> {
    const viewport = page.viewportSize() ?? PHONE_VIEWPORT;
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await action(page.getByRole("complementary"));
    await page.setViewportSize(viewport);
}

/** Clicks the button or checkbox of the control panel that has `label`. */
export async function clickPanelControl(page: Page, label: string): Promise<void> {
    await operatePanel(page, (panel) => panel.getByText(label, { exact: true }).click());
}

/** Presses "Restore a backup" and picks a file that has `contents`. */
export async function pickBackupFile(page: Page, contents: string): Promise<void> {
    const fileChooser = page.waitForEvent("filechooser");
    await getButton(page, "Restore a backup").click();
    await (
        await fileChooser
    ).setFiles({ name: "backup.json", mimeType: "application/json", buffer: Buffer.from(contents) });
}
