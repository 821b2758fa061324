import { useScrollToTop } from "@react-navigation/native";
import { useDeferredValue, useRef, useState } from "react";
import { KeyboardAvoidingView, type FlatList } from "react-native";

import { Button } from "@/components/controls/Button";
import { SearchField } from "@/components/controls/SearchField";
import { WordList } from "@/components/list/WordList";
import { ContentColumn } from "@/components/ui/ContentColumn";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useIsShortWindow } from "@/hooks/use-is-short-window";
import type { DatedWord } from "@/models/word";
import { searchWords } from "@/utils/word/search";

type SearchableWordListProps = {
    entries: readonly DatedWord[];
    hasMonthHeadings?: boolean;
};

/** A word list under a search box that filters it. Its parent must be `Screen`, for the keyboard offset. */
export function SearchableWordList({ entries, hasMonthHeadings = false }: SearchableWordListProps) {
    const [query, setQuery] = useState("");
    const deferredQuery = useDeferredValue(query);
    const listRef = useRef<FlatList>(null);
    const isShortWindow = useIsShortWindow();
    const matchingEntries = searchWords(entries, deferredQuery);
    const isFiltered = deferredQuery.trim() !== "";
    useScrollToTop(listRef);

    function changeQuery(nextQuery: string) {
        setQuery(nextQuery);
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }

    return (
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            <ContentColumn className="pb-4">
                <SearchField query={query} onChangeQuery={changeQuery} />
            </ContentColumn>
            {matchingEntries.length > 0 ? (
                <WordList
                    ref={listRef}
                    entries={matchingEntries}
                    // Matches are spread over many months, so headings would separate almost every row.
                    hasMonthHeadings={hasMonthHeadings && !isFiltered}
                    isFiltered={isFiltered}
                />
            ) : (
                <ScrollContent>
                    <IllustratedMessage
                        title={`No words match “${deferredQuery.trim()}”`}
                        message="Check the spelling, or try fewer letters."
                        iconName="search"
                        hasIllustration={!isShortWindow}
                    />
                    <Button label="Show all words" variant="outlined" onPress={() => changeQuery("")} />
                </ScrollContent>
            )}
        </KeyboardAvoidingView>
    );
}
