import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";
import Animated, { ReduceMotion, useSharedValue, withDelay, withSequence, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { useIsShortWindow } from "@/hooks/use-is-short-window";

const FADE_DURATION_MS = 180;
const HOLD_DURATION_MS = 2200;

type ToastProps = {
    message: string;
    iconName: IconName;
    /** Called when the toast has faded out. */
    onEnd: () => void;
};

/** A brief message that fades in and out above the tab bar and does not intercept touches. */
export function Toast({ message, iconName, onEnd }: ToastProps) {
    const insets = useSafeAreaInsets();
    // Above the tab bar, and also above a word card's origin line where there is room.
    const bottomOffset = useIsShortWindow() ? 72 : 176;
    const opacity = useSharedValue(0);
    const handleEnd = useEffectEvent(onEnd);

    useEffect(() => {
        const fadeIn = withTiming(1, { duration: FADE_DURATION_MS });
        const fadeOut = withTiming(0, { duration: FADE_DURATION_MS });
        // Reduced motion skips the two fades, but must not skip the hold between them.
        opacity.set(withSequence(ReduceMotion.Never, fadeIn, withDelay(HOLD_DURATION_MS, fadeOut, ReduceMotion.Never)));
        const timeout = setTimeout(() => handleEnd(), HOLD_DURATION_MS + 2 * FADE_DURATION_MS);
        return () => clearTimeout(timeout);
    }, [opacity]);

    return (
        <View
            className="pointer-events-none absolute inset-x-5 items-center"
            style={{ bottom: insets.bottom + bottomOffset }}
        >
            <Animated.View style={{ opacity, maxWidth: "100%" }}>
                <View
                    role="alert"
                    accessible
                    className="flex-row items-center gap-2 rounded-3xl bg-primary px-5 py-2.5"
                >
                    <Icon name={iconName} size={18} color="background" />
                    <AppText variant="controlStrong" color="background" className="shrink">
                        {message}
                    </AppText>
                </View>
            </Animated.View>
        </View>
    );
}
