import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { BookmarkButton } from "@/components/word/BookmarkButton";
import { CalendarDate } from "@/components/word/CalendarDate";
import { Definition } from "@/components/word/Definition";
import { Example } from "@/components/word/Example";
import { Headword } from "@/components/word/Headword";
import { PronunciationButton } from "@/components/word/PronunciationButton";
import { WordCardFrame } from "@/components/word/WordCardFrame";
import type { DatedWord } from "@/models/word";

/** The whole entry of an assigned word, as Today and Word Detail display it. */
export function WordCard({ date, word }: DatedWord) {
    return (
        <WordCardFrame className="py-6">
            <CalendarDate date={date} level={word.level} />
            <BookmarkButton word={word} variant="ribbon" />

            <View className="grow justify-center pb-7 pt-3">
                <Headword word={word} />
                <View className="mt-2.5 flex-row flex-wrap items-center gap-x-3.5 gap-y-2">
                    <PronunciationButton word={word} />
                    <AppText variant="example" color="accent">
                        {word.partOfSpeech}
                    </AppText>
                </View>
                <Definition word={word} className="mt-5" />
                <Example word={word} className="mt-4" />
            </View>

            {word.origin !== null && (
                <View className="gap-1.5 border-t border-border pt-4">
                    <AppText variant="label" color="secondaryText">
                        Origin
                    </AppText>
                    <AppText variant="body">{word.origin}</AppText>
                </View>
            )}
        </WordCardFrame>
    );
}
