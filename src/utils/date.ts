import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";

/** Returns the calendar date of `date` in the JavaScript runtime's time zone, as `YYYY-MM-DD`. */
export function toDateString(date: Date | number): string {
    return format(date, "yyyy-MM-dd");
}

/** Returns the `YYYY-MM-DD` date that is `dayCount` days after `date`, or before it if `dayCount` is negative. */
export function shiftDate(date: string, dayCount: number): string {
    return toDateString(addDays(parseISO(date), dayCount));
}

/** Formats a `YYYY-MM-DD` date or a `YYYY-MM` month with a date-fns `pattern`. */
export function formatDate(date: string, pattern: string): string {
    return format(parseISO(date), pattern);
}

/** Returns the `YYYY-MM` part of a `YYYY-MM-DD` date. */
export function getYearMonth(date: string): string {
    return date.slice(0, "YYYY-MM".length);
}

/** Returns whether `text` is a `YYYY-MM-DD` date that exists in the calendar, with a year of 1000 or later. */
export function isValidDate(text: string): boolean {
    return /^[1-9]\d{3}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}
