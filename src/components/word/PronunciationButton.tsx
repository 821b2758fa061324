import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { usePronunciation } from "@/hooks/use-pronunciation";
import type { Word } from "@/models/word";

/** The respelling and its speaker icon, as one button that plays the clip. It is disabled if the clip is missing. */
export function PronunciationButton({ word }: { word: Word }) {
    const { hasClip, isPlaying, playPronunciation } = usePronunciation(word);
    const borderClass = isPlaying ? "border-accent" : "border-background";

    return (
        <Pressable
            role="button"
            aria-label="Play pronunciation"
            accessibilityHint={word.pronunciation}
            disabled={!hasClip}
            onPress={playPronunciation}
            className={`max-w-full flex-row items-center gap-2.5 rounded-[26px] border-2 bg-background p-[3px] pr-4 active:opacity-70 ${borderClass}`}
        >
            <View
                className={`h-10 w-10 items-center justify-center rounded-full ${hasClip ? "bg-accent" : "bg-border"}`}
            >
                {hasClip ? (
                    <Icon name={isPlaying ? "pulse" : "volume-high"} size={21} color="onAccent" />
                ) : (
                    <Icon name="volume-mute" size={21} color="secondaryText" />
                )}
            </View>
            <AppText variant="control" color={hasClip ? "text" : "secondaryText"} className="shrink">
                {word.pronunciation}
            </AppText>
        </Pressable>
    );
}
