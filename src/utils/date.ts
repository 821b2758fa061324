import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** Returns the calendar date of `date` in the JavaScript runtime's time zone, as `YYYY-MM-DD`. */
export function toDateString(date: Date | number): string {
    return format(date, "yyyy-MM-dd");
}

/** Returns the `YYYY-MM-DD` date that is `dayCount` days after `date`, or before it if `dayCount` is negative. */
export function shiftDate(date: string, dayCount: number): string {
    return toDateString(addDays(parseISO(date), dayCount));
}

/** Formats a `YYYY-MM-DD` date with a date-fns `pattern`. */
export function formatDate(date: string, pattern: string): string {
    return format(parseISO(date), pattern);
}
