import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { Keyboard, Pressable, View } from "react-native";

import { AppText, COMPACT_TEXT_PROPS, SINGLE_LINE_TEXT_PROPS } from "@/components/ui/AppText";
import { BookmarkButton } from "@/components/word/BookmarkButton";
import type { Word } from "@/models/word";
import { formatDate } from "@/utils/date";

type WordListRowProps = {
    word: Word;
    /** The date in the leading column, which is omitted without it. */
    date?: string;
    /** The unit that is named under the day number. */
    dateCaption?: "weekday" | "month";
    /** Consecutive rows form one card; the first and the last draw its corners. */
    isFirst: boolean;
    isLast: boolean;
    runRemoval?: (removeBookmark: () => void) => void;
};

/** A list row that opens Word Detail, with a bookmark that toggles in place. */
export const WordListRow = memo(function WordListRow({
    word,
    date,
    dateCaption,
    isFirst,
    isLast,
    runRemoval,
}: WordListRowProps) {
    const navigation = useNavigation();
    const cornerClasses = `${isFirst ? "rounded-t-card border-t" : ""} ${isLast ? "mb-5 rounded-b-card" : ""}`;
    const dateLabel = date ? `, ${formatDate(date, "EEEE d MMMM")}` : "";

    function openWordDetail() {
        Keyboard.dismiss();
        navigation.navigate("WordDetail", { wordId: word.id });
    }

    return (
        <View className={`flex-row overflow-hidden border-x border-b border-border bg-card ${cornerClasses}`}>
            <Pressable
                role="button"
                aria-label={`${word.headword}${dateLabel}. ${word.definition}`}
                onPress={openWordDetail}
                className="flex-1 flex-row items-center gap-3 py-3.5 pl-4 active:opacity-50"
            >
                {date && (
                    <View className="w-9">
                        <AppText variant="rowTitle" color="accent" className="text-center" {...COMPACT_TEXT_PROPS}>
                            {formatDate(date, "d")}
                        </AppText>
                        <AppText
                            variant="caption"
                            color="secondaryText"
                            className="text-center"
                            {...COMPACT_TEXT_PROPS}
                        >
                            {formatDate(date, dateCaption === "month" ? "MMM" : "EEE")}
                        </AppText>
                    </View>
                )}
                <View className="flex-1">
                    <AppText variant="rowTitle" {...SINGLE_LINE_TEXT_PROPS}>
                        {word.headword}
                    </AppText>
                    <AppText variant="summary" color="secondaryText" numberOfLines={1}>
                        {word.definition}
                    </AppText>
                </View>
            </Pressable>
            <BookmarkButton word={word} variant="icon" runRemoval={runRemoval} />
        </View>
    );
});
