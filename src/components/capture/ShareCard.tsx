import { View } from "react-native";

import { ImageText } from "@/components/capture/ImageText";
import type { CaptureSize } from "@/components/capture/OffscreenCapture";
import { Ribbon } from "@/components/ui/Ribbon";
import type { CaptureOptions } from "@/models/services";
import type { Word } from "@/models/word";
import { fitHeadwordFontSize } from "@/utils/text/fit-headword";
import { splitExample } from "@/utils/word/split-example";

export const SHARE_CARD_SIZE: CaptureOptions = { pixelWidth: 1080, pixelHeight: 1350 };

/** The lengths below are for a card of this width, and are scaled to the actual width. */
const DESIGN_WIDTH = 360;
const MARGIN = 18;
const PADDING = 28;

/** The image of a word that the share button sends. */
export function ShareCard({ word, width }: CaptureSize & { word: Word }) {
    const scale = width / DESIGN_WIDTH;
    const headwordFontSize = fitHeadwordFontSize(word.headword, DESIGN_WIDTH - 2 * (MARGIN + PADDING), 44);
    const { prefix, match, suffix } = splitExample(word);

    return (
        <View
            className="flex-1 border-border bg-card"
            style={{ margin: MARGIN * scale, padding: PADDING * scale, borderRadius: 24 * scale, borderWidth: scale }}
        >
            <View className="absolute top-0" style={{ right: PADDING * scale }}>
                <Ribbon width={24 * scale} isFilled />
            </View>
            <View className="flex-1 justify-center" style={{ gap: 14 * scale }}>
                <View>
                    <ImageText font="display" fontSize={headwordFontSize * scale}>
                        {word.headword}
                    </ImageText>
                    <View className="flex-row flex-wrap items-baseline" style={{ columnGap: 8 * scale }}>
                        <ImageText font="sans" fontSize={14 * scale} color="secondaryText">
                            {word.pronunciation}
                        </ImageText>
                        <ImageText font="serifItalic" fontSize={16 * scale} color="accent">
                            {word.partOfSpeech}
                        </ImageText>
                    </View>
                </View>
                <ImageText font="serif" fontSize={20 * scale}>
                    {word.definition}
                </ImageText>
                <ImageText font="serifItalic" fontSize={16 * scale} color="secondaryText">
                    “{prefix}
                    <ImageText font="serifItalic" fontSize={16 * scale} color="accent">
                        {match}
                    </ImageText>
                    {suffix}”
                </ImageText>
            </View>
            <ImageText font="display" fontSize={10 * scale} color="accent" style={{ letterSpacing: 2 * scale }}>
                DAYLEAF
            </ImageText>
        </View>
    );
}
