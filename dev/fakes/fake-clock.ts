import { parseISO } from "date-fns/parseISO";

import type { Clock } from "@/models/services";
import { toDateString } from "@/utils/date";

/** Creates a clock that reads the time from `getTimestamp` and uses the JavaScript runtime's time zone. */
export function createFakeClock(getTimestamp: () => number): Clock {
    return {
        getTimestamp,
        getLocalDate: () => toDateString(getTimestamp()),
        getMidnightTimestamp: (date) => parseISO(date).getTime(),
    };
}
