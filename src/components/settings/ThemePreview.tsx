import { View } from "react-native";

import { AppText, SINGLE_LINE_TEXT_PROPS } from "@/components/ui/AppText";
import { Ribbon } from "@/components/ui/Ribbon";
import { usePreviewWord } from "@/hooks/use-preview-word";

/** A small entry in the current theme. It is decorative, so screen readers skip it. */
export function ThemePreview() {
    const word = usePreviewWord();
    return (
        <View aria-hidden className="mx-1 rounded-xl bg-background">
            <View className="gap-0.5 p-4">
                <View className="flex-row flex-wrap items-baseline gap-x-2 pr-8">
                    <AppText variant="rowTitle" {...SINGLE_LINE_TEXT_PROPS}>
                        {word.headword}
                    </AppText>
                    <AppText variant="exampleSmall" color="accent">
                        {word.partOfSpeech}
                    </AppText>
                </View>
                <AppText variant="summary">{word.definition}</AppText>
            </View>
            <View className="absolute right-5 top-0">
                <Ribbon width={18} isFilled backdropColor="background" />
            </View>
        </View>
    );
}
