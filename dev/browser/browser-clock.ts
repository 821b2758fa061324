import { addDays } from "date-fns/addDays";

import { createFakeClock } from "../fakes/fake-clock";

const STORAGE_KEY = "dayleaf.dayOffset";

function getDayOffset(): number {
    return Number(localStorage.getItem(STORAGE_KEY));
}

/** The browser's clock plus a stored offset in days. */
export const browserClock = createFakeClock(() => addDays(Date.now(), getDayOffset()).getTime());

/** Adds `dayCount`, which may be negative, to the stored offset. */
export function shiftBrowserClock(dayCount: number): void {
    localStorage.setItem(STORAGE_KEY, String(getDayOffset() + dayCount));
}

/** Sets the stored offset to 0. */
export function resetBrowserClock(): void {
    localStorage.removeItem(STORAGE_KEY);
}
