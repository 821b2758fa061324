import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Definition } from "@/components/word/Definition";
import { Example } from "@/components/word/Example";
import { Headword } from "@/components/word/Headword";
import { PronunciationButton } from "@/components/word/PronunciationButton";
import type { Word } from "@/models/word";

type FaceProps = {
    word: Word;
    /** Receives taps on the headword, which would otherwise consume them while it waits for a long press. */
    onPress: () => void;
};

/** The headword and its pronunciation. */
export function WordFace({ word, onPress }: FaceProps) {
    return (
        <View className="items-center gap-3">
            <Headword word={word} textAlign="center" onPress={onPress} />
            <PronunciationButton word={word} />
        </View>
    );
}

/** The part of speech and the definition, with nothing that identifies the word. */
export function MeaningFace({ word }: { word: Word }) {
    return (
        <View className="gap-3.5">
            <AppText variant="example" color="accent" className="text-center">
                {word.partOfSpeech}
            </AppText>
            <Definition word={word} className="text-center" />
        </View>
    );
}

/** The whole entry. It announces the part that the front face withheld, because the focus stays on the flip button. */
export function AnswerFace({ word, isMeaningFirst, onPress }: FaceProps & { isMeaningFirst: boolean }) {
    const answer = isMeaningFirst ? word.headword : word.definition;
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(answer);
    }, [answer]);

    return (
        <View className="gap-0.5">
            <Headword word={word} maxFontSize={30} textAlign="center" onPress={onPress} />
            {isMeaningFirst && (
                <View className="items-center py-2">
                    <PronunciationButton word={word} />
                </View>
            )}
            <View className="gap-3.5">
                <MeaningFace word={word} />
                <Example word={word} className="text-center" />
            </View>
        </View>
    );
}
