import { useState } from "react";
import { Pressable } from "react-native";
import Animated, { css, useReducedMotion } from "react-native-reanimated";

import { Icon } from "@/components/ui/Icon";
import { Ribbon } from "@/components/ui/Ribbon";
import { useBookmark } from "@/hooks/use-bookmark";
import type { Word } from "@/models/word";

const VARIANT_CLASSES = {
    /** Hangs from the top right corner of a word card. */
    ribbon: "absolute right-4 top-0 z-10 h-[72px] w-14 items-center",
    icon: "min-h-12 w-12 items-center justify-center self-stretch",
};

const SCALE_ANIMATION_STYLE = {
    animationName: css.keyframes({ "30%": { transform: [{ scale: 1.18 }] }, "65%": { transform: [{ scale: 0.96 }] } }),
    animationDuration: 330,
};

type BookmarkButtonProps = {
    word: Word;
    variant: keyof typeof VARIANT_CLASSES;
    /** Runs the removal of the bookmark, or ignores it. By default it always runs. */
    runRemoval?: (removeBookmark: () => void) => void;
};

/** Toggles the bookmark of `word`: filled and gold when it is bookmarked, an outline when it is not. */
export function BookmarkButton({ word, variant, runRemoval }: BookmarkButtonProps) {
    const { isBookmarked, toggleBookmark } = useBookmark(word.id);
    // Only a press animates, not a row that mounts or that a search reuses for another bookmarked word.
    const [pressedWordId, setPressedWordId] = useState<string | null>(null);
    const isMotionReduced = useReducedMotion();
    const isAnimated = isBookmarked && pressedWordId === word.id && !isMotionReduced;

    function handlePress() {
        setPressedWordId(word.id);
        if (isBookmarked && runRemoval) {
            runRemoval(toggleBookmark);
        } else {
            toggleBookmark();
        }
    }

    return (
        <Pressable
            role="button"
            aria-label={isBookmarked ? `Remove ${word.headword} from saved` : `Save ${word.headword}`}
            onPress={handlePress}
            className={`active:opacity-60 ${VARIANT_CLASSES[variant]}`}
        >
            <Animated.View
                style={[isAnimated && SCALE_ANIMATION_STYLE, variant === "ribbon" && { transformOrigin: "top" }]}
            >
                {variant === "ribbon" ? (
                    <Ribbon width={30} isFilled={isBookmarked} />
                ) : (
                    <Icon
                        name={isBookmarked ? "bookmark" : "bookmark-outline"}
                        size={22}
                        color={isBookmarked ? "bookmarkColor" : "secondaryText"}
                    />
                )}
            </Animated.View>
        </Pressable>
    );
}
