import type { Ref } from "react";
import { FlatList, Keyboard } from "react-native";

import { WordListRow } from "@/components/list/WordListRow";
import { AppText } from "@/components/ui/AppText";
import { CONTENT_COLUMN_CLASSES } from "@/components/ui/ContentColumn";
import { useThrottle } from "@/hooks/use-throttle";
import type { DatedWord } from "@/models/word";
import { formatDate } from "@/utils/date";
import { listMonthItems, listRowItems, type ListItem } from "@/utils/word/list-items";

type WordListProps = {
    entries: readonly DatedWord[];
    hasMonthHeadings: boolean;
    /** Each keystroke renders every mounted row of a filtered list, so it mounts fewer off screen. */
    isFiltered: boolean;
    ref: Ref<FlatList<ListItem>>;
};

/** The virtualized list of History and Saved. A month heading stays at the top while its rows scroll. */
export function WordList({ entries, hasMonthHeadings, isFiltered, ref }: WordListProps) {
    // In Saved, the next row moves under the finger, so a double tap would remove its bookmark too.
    const runThrottled = useThrottle();
    const items = hasMonthHeadings ? listMonthItems(entries) : listRowItems(entries);

    function renderItem({ item }: { item: ListItem }) {
        if ("yearMonth" in item) {
            return (
                <AppText role="heading" variant="label" color="secondaryText" className="bg-background px-1 pb-3 pt-1">
                    {formatDate(item.yearMonth, "MMMM y")}
                </AppText>
            );
        }
        return <WordListRow {...item} dateCaption={hasMonthHeadings ? "weekday" : "month"} runRemoval={runThrottled} />;
    }

    function getItemKey(item: ListItem, index: number): string {
        // Index keys let each keystroke update the mounted rows instead of replacing them. The unfiltered Saved list
        // uses word ids, because a new bookmark shifts every row.
        return isFiltered || hasMonthHeadings || "yearMonth" in item ? String(index) : item.word.id;
    }

    return (
        <FlatList
            ref={ref}
            data={items}
            keyExtractor={getItemKey}
            renderItem={renderItem}
            stickyHeaderIndices={items.flatMap((item, index) => ("yearMonth" in item ? [index] : []))}
            // On Android, clipping can crash a list that has sticky headers.
            removeClippedSubviews={false}
            initialNumToRender={10}
            windowSize={isFiltered ? 2 : 5}
            keyboardShouldPersistTaps="handled"
            onScrollBeginDrag={Keyboard.dismiss}
            contentContainerClassName={CONTENT_COLUMN_CLASSES}
        />
    );
}
