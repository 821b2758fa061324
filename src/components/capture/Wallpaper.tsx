import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";

import { ImageText } from "@/components/capture/ImageText";
import type { CaptureSize } from "@/components/capture/OffscreenCapture";
import { useTheme } from "@/context/theme-context";
import type { Word } from "@/models/word";
import { fitHeadwordFontSize } from "@/utils/text/fit-headword";

/** The lengths below are for a screen of this size, and are scaled to fit the actual screen. */
const DESIGN_SIZE = { width: 390, height: 844 };
const TEXT_WIDTH = 310;

/** The lock screen image. Its text is in the band between the system clock and an in-display fingerprint sensor. */
export function Wallpaper({ word, width, height }: CaptureSize & { word: Word }) {
    const theme = useTheme();
    const scale = Math.min(width / DESIGN_SIZE.width, height / DESIGN_SIZE.height);

    return (
        <LinearGradient
            colors={[theme.background, theme.card, theme.background]}
            locations={[0, 0.56, 1]}
            style={{ flex: 1, alignItems: "center" }}
        >
            <View
                className="items-center justify-center"
                style={{ marginTop: height * 0.43, height: height * 0.26, width: TEXT_WIDTH * scale, gap: 8 * scale }}
            >
                <View
                    className="bg-bookmark"
                    style={{ width: 38 * scale, height: 2 * scale, marginBottom: 8 * scale }}
                />
                <ImageText font="display" fontSize={fitHeadwordFontSize(word.headword, TEXT_WIDTH, 42) * scale}>
                    {word.headword}
                </ImageText>
                <ImageText font="sans" fontSize={16 * scale} color="accent">
                    {word.pronunciation}
                </ImageText>
                <ImageText font="serif" fontSize={21 * scale} style={{ textAlign: "center", marginTop: 6 * scale }}>
                    {word.definition}
                </ImageText>
            </View>
        </LinearGradient>
    );
}
