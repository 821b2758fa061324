import { useEffect, useState } from "react";
import {
    Easing,
    interpolate,
    useAnimatedStyle,
    useSharedValue,
    withSequence,
    withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const HALF_FLIP_DURATION_MS = 175;
const EDGE_ON_ANGLE = 90;

/**
 * Flips a card that mounts one face at a time: it turns edge-on, swaps the face, and turns in from the opposite edge.
 * The hidden face is therefore never drawn or read by a screen reader.
 */
export function useCardFlip() {
    const [flipCount, setFlipCount] = useState(0);
    const angle = useSharedValue(0);
    const flipStyle = useAnimatedStyle(() => ({
        transform: [
            { perspective: 1600 },
            { rotateY: `${angle.get()}deg` },
            // Perspective enlarges the near edge, which the scroll view would clip.
            { scale: interpolate(Math.abs(angle.get()), [0, EDGE_ON_ANGLE], [1, 0.86]) },
        ],
    }));

    function flipCard() {
        const config = { duration: HALF_FLIP_DURATION_MS, easing: Easing.in(Easing.quad) };
        angle.set(
            withTiming(EDGE_ON_ANGLE, config, (isFinished) => {
                if (isFinished) {
                    scheduleOnRN(setFlipCount, flipCount + 1);
                }
            }),
        );
    }

    useEffect(() => {
        if (flipCount > 0) {
            const config = { duration: HALF_FLIP_DURATION_MS, easing: Easing.out(Easing.quad) };
            angle.set(withSequence(withTiming(-EDGE_ON_ANGLE, { duration: 0 }), withTiming(0, config)));
        }
    }, [angle, flipCount]);

    return { isFlipped: flipCount % 2 === 1, flipStyle, flipCard };
}
