import type { Ref } from "react";
import { FlatList, Keyboard, type ListRenderItemInfo } from "react-native";

import { WordListRow } from "@/components/list/WordListRow";
import { AppText } from "@/components/ui/AppText";
import { CONTENT_COLUMN_CLASSES } from "@/components/ui/ContentColumn";
import { useThrottle } from "@/hooks/use-throttle";
import type { DatedWord } from "@/models/word";
import { formatDate, getYearMonth } from "@/utils/date";

type WordListProps = {
    entries: readonly DatedWord[];
    /** Requires `entries` to be sorted by date. */
    hasMonthHeadings: boolean;
    /** Each keystroke renders every mounted row of a filtered list, so it mounts fewer off screen. */
    isFiltered: boolean;
    ref: Ref<FlatList<DatedWord>>;
};

/** The virtualized list of History and Saved. */
export function WordList({ entries, hasMonthHeadings, isFiltered, ref }: WordListProps) {
    // In Saved, the next row moves under the finger, so a double tap would remove its bookmark too.
    const runThrottled = useThrottle();

    function isSameGroup(entry: DatedWord, neighbor: DatedWord | undefined): boolean {
        if (!neighbor) {
            return false;
        }
        return !hasMonthHeadings || getYearMonth(entry.date) === getYearMonth(neighbor.date);
    }

    function renderEntry({ item: entry, index }: ListRenderItemInfo<DatedWord>) {
        const isFirst = !isSameGroup(entry, entries[index - 1]);
        return (
            <>
                {hasMonthHeadings && isFirst && (
                    <AppText
                        role="heading"
                        variant="label"
                        color="secondaryText"
                        className={`px-1 pb-3 ${index === 0 ? "pt-1" : "pt-6"}`}
                    >
                        {formatDate(entry.date, "MMMM y")}
                    </AppText>
                )}
                <WordListRow
                    word={entry.word}
                    date={entry.date}
                    dateCaption={hasMonthHeadings ? "weekday" : "month"}
                    runRemoval={runThrottled}
                    isFirst={isFirst}
                    isLast={!isSameGroup(entry, entries[index + 1])}
                />
            </>
        );
    }

    return (
        <FlatList
            ref={ref}
            data={entries}
            // Index keys let each keystroke update the mounted rows instead of replacing them.
            keyExtractor={({ word }, index) => (isFiltered ? String(index) : word.id)}
            renderItem={renderEntry}
            initialNumToRender={9}
            windowSize={isFiltered ? 2 : 5}
            keyboardShouldPersistTaps="handled"
            onScrollBeginDrag={Keyboard.dismiss}
            contentContainerClassName={`${CONTENT_COLUMN_CLASSES} pb-4 pt-1`}
        />
    );
}
