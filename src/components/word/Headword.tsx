import { useState } from "react";
import { Pressable, Text, useWindowDimensions } from "react-native";

import { useCopyWord } from "@/hooks/use-copy-word";
import type { Word } from "@/models/word";
import { fitHeadwordFontSize } from "@/utils/text/fit-headword";

const LINE_HEIGHT_RATIO = 1.25;

type HeadwordProps = {
    word: Word;
    maxFontSize?: number;
    textAlign?: "left" | "center";
    onPress?: () => void;
};

/** The headword on one line, shrunk to fit. A long press, or the screen reader's Copy action, copies the entry. */
export function Headword({ word, maxFontSize = 46, textAlign = "left", onPress }: HeadwordProps) {
    const copyWord = useCopyWord(word);
    const { width: windowWidth, fontScale } = useWindowDimensions();
    const [availableWidth, setAvailableWidth] = useState(0);
    const fontSize = fitHeadwordFontSize(word.headword, availableWidth || windowWidth, maxFontSize * fontScale);

    return (
        <Pressable
            role="heading"
            aria-label={word.headword}
            accessibilityActions={[{ name: "copy", label: "Copy" }]}
            onAccessibilityAction={copyWord}
            onPress={onPress}
            onLongPress={copyWord}
            onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}
            className="self-stretch active:opacity-60"
        >
            <Text
                numberOfLines={1}
                allowFontScaling={false}
                selectable={false}
                className="font-display text-primary"
                style={{ fontSize, lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO), textAlign }}
            >
                {word.headword}
            </Text>
        </Pressable>
    );
}
