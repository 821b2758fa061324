import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import { useServices } from "@/context/services-context";
import { useStoreState } from "@/context/store-context";
import { shiftDate } from "@/utils/date";

/** Bounds how long a clock change, a time zone change or a failed assignment goes unhandled in the foreground. */
const MAX_DATE_CHECK_INTERVAL_MS = 60_000;

/** Refreshes at launch, on each return to the foreground, and when the local date changes with the app open. */
export function useDailyRefresh(): void {
    const { clock } = useServices();
    const today = useStoreState((state) => state.today);
    const hasAssignmentFailed = useStoreState((state) => state.hasAssignmentFailed);
    const runRefresh = useStoreState((state) => state.runRefresh);

    useEffect(() => {
        runRefresh();
        const subscription = AppState.addEventListener("change", (status) => {
            if (status === "active") {
                runRefresh();
            }
        });
        return () => subscription.remove();
    }, [runRefresh]);

    const refreshIfStale = useEffectEvent((localDate: string) => {
        // Android's headless task resumes timers in the background, where a refresh would assign a word unseen.
        if (AppState.currentState !== "background" && (localDate !== today || hasAssignmentFailed)) {
            runRefresh();
        }
    });

    useEffect(() => {
        let timeout: ReturnType<typeof setTimeout>;

        function checkDate() {
            const localDate = clock.getLocalDate();
            refreshIfStale(localDate);
            const msUntilMidnight = clock.getMidnightTimestamp(shiftDate(localDate, 1)) - clock.getTimestamp();
            timeout = setTimeout(checkDate, Math.min(msUntilMidnight, MAX_DATE_CHECK_INTERVAL_MS));
        }

        checkDate();
        return () => clearTimeout(timeout);
    }, [clock, today]);
}
