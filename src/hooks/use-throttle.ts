import { useRef } from "react";

/** Slightly longer than the platforms' double-tap interval of 300 ms. */
const THROTTLE_INTERVAL_MS = 350;

/** Returns a function that runs `action` at once, and ignores every action for a double-tap interval afterwards. */
export function useThrottle(): (action: () => void) => void {
    const isThrottledRef = useRef(false);
    return (action) => {
        if (isThrottledRef.current) {
            return;
        }
        isThrottledRef.current = true;
        setTimeout(() => {
            isThrottledRef.current = false;
        }, THROTTLE_INTERVAL_MS);
        action();
    };
}
