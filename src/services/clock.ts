import type { Clock } from "@/models/services";
import { DayleafDevice } from "@/modules/dayleaf-device";

/** Reads the time zone natively: Hermes caches the UTC offset, so `Date` ignores a zone change until a restart. */
export const clock: Clock = {
    getTimestamp: () => Date.now(),
    getLocalDate: () => DayleafDevice.getLocalDate(),
    getMidnightTimestamp(date) {
        const [year, month, day] = date.split("-");
        return DayleafDevice.getMidnightTimestamp(Number(year), Number(month), Number(day));
    },
};
