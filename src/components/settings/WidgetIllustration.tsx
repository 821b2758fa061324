import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { useTheme } from "@/context/theme-context";
import { usePreviewWord } from "@/hooks/use-preview-word";
import { getShadowStyle } from "@/styles/shadow";

const APP_ICON_COUNT = 4;

/** An image of the widget above a row of app icons on a home screen. */
export function WidgetIllustration() {
    const theme = useTheme();
    const word = usePreviewWord();
    return (
        <View
            accessible
            role="img"
            aria-label="The Dayleaf widget on a home screen"
            className="gap-4 rounded-word-card bg-accent/15 p-4"
        >
            <View className="gap-1 rounded-3xl bg-card p-4" style={getShadowStyle(theme)}>
                <View className="flex-row flex-wrap items-baseline gap-x-2.5">
                    <AppText variant="title" allowFontScaling={false}>
                        {word.headword}
                    </AppText>
                    <AppText variant="caption" color="secondaryText" allowFontScaling={false}>
                        {word.pronunciation}
                    </AppText>
                </View>
                <AppText variant="summary" allowFontScaling={false}>
                    {word.definition}
                </AppText>
                <AppText variant="exampleSmall" color="secondaryText" allowFontScaling={false}>
                    {word.example}
                </AppText>
            </View>
            <View className="flex-row justify-around">
                {Array.from({ length: APP_ICON_COUNT }, (_, index) => (
                    <View key={index} className="h-12 w-12 rounded-[14px] bg-accent/20" />
                ))}
            </View>
        </View>
    );
}
