import { Pressable, View } from "react-native";
import Animated from "react-native-reanimated";

import { AnswerFace, MeaningFace, WordFace } from "@/components/practice/CardFaces";
import { AppText } from "@/components/ui/AppText";
import { BookmarkButton } from "@/components/word/BookmarkButton";
import { WordCardFrame } from "@/components/word/WordCardFrame";
import { useCardFlip } from "@/hooks/use-card-flip";
import type { PracticeOptions } from "@/models/practice-session";
import type { Word } from "@/models/word";

/** A flashcard that a tap flips. Give each word its own `key`, so that the next card mounts on its front face. */
export function PracticeCard({ word, frontFace }: { word: Word; frontFace: PracticeOptions["frontFace"] }) {
    const { isFlipped, flipStyle, flipCard } = useCardFlip();
    const isMeaningFirst = frontFace === "meaning";
    const FrontFace = isMeaningFirst ? MeaningFace : WordFace;
    const frontHint = isMeaningFirst ? "Tap to see the word" : "Tap to see the meaning";

    return (
        <Animated.View style={[{ flexGrow: 1 }, flipStyle]}>
            {/* Not an accessibility element, which would hide the buttons inside it. The hint is the flip button. */}
            <Pressable accessible={false} tabIndex={-1} onPress={flipCard} className="grow">
                <WordCardFrame>
                    <View className="grow justify-center pt-14">
                        {isFlipped ? (
                            <AnswerFace word={word} isMeaningFirst={isMeaningFirst} onPress={flipCard} />
                        ) : (
                            <FrontFace word={word} onPress={flipCard} />
                        )}
                    </View>
                    {/* The bookmark's label names the word. */}
                    {(isFlipped || !isMeaningFirst) && <BookmarkButton word={word} variant="ribbon" />}
                    <Pressable role="button" onPress={flipCard} className="py-4 active:opacity-50">
                        <AppText variant="caption" color="secondaryText" className="text-center">
                            {isFlipped ? "Tap to turn back" : frontHint}
                        </AppText>
                    </Pressable>
                </WordCardFrame>
            </Pressable>
        </Animated.View>
    );
}
