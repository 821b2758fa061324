import { useState } from "react";
import { Pressable, Text, useWindowDimensions } from "react-native";

import { useCopyWord } from "@/hooks/use-copy-word";
import type { Word } from "@/models/word";
import { fitHeadwordFontSize } from "@/utils/text/fit-headword";

const LINE_HEIGHT_RATIO = 1.25;
/** The padding and borders of a screen and a word card. It gives the width for the frame before the first layout. */
const ESTIMATED_INSET = 90;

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
    const [layoutWidth, setLayoutWidth] = useState(0);
    const availableWidth = layoutWidth || windowWidth - ESTIMATED_INSET;
    const fontSize = fitHeadwordFontSize(word.headword, availableWidth, maxFontSize * fontScale);

    return (
        <Pressable
            role="heading"
            aria-label={word.headword}
            accessibilityActions={[{ name: "copy", label: "Copy" }]}
            onAccessibilityAction={copyWord}
            onPress={onPress}
            onLongPress={copyWord}
            onLayout={(event) => setLayoutWidth(event.nativeEvent.layout.width)}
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
