import { useReducedMotion } from "react-native-reanimated";

const TRANSITION_DURATION_MS = 250;

/** Returns the Reanimated style that animates changes of `transitionProperty`, unless the system reduces motion. */
export function useTransitionStyle(transitionProperty: "backgroundColor" | "transform") {
    return {
        transitionProperty,
        transitionDuration: useReducedMotion() ? 0 : TRANSITION_DURATION_MS,
        transitionTimingFunction: "ease-out" as const,
    };
}
