import { SearchableWordList } from "@/components/list/SearchableWordList";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useStoreState } from "@/context/store-context";

/** The bookmarked words, most recently saved first. */
export function SavedScreen() {
    const assignedWords = useStoreState((state) => state.assignedWords);
    const bookmarkedWordIds = useStoreState((state) => state.bookmarkedWordIds);
    const entriesByWordId = new Map(assignedWords.map((entry) => [entry.word.id, entry]));
    const bookmarkedEntries = [...bookmarkedWordIds].flatMap((wordId) => entriesByWordId.get(wordId) ?? []);

    return (
        <Screen>
            <Header title="Saved" />
            {bookmarkedEntries.length > 0 ? (
                <SearchableWordList entries={bookmarkedEntries} />
            ) : (
                <ScrollContent>
                    <IllustratedMessage
                        title="Nothing saved yet"
                        message="Tap the bookmark on any word to turn it gold and keep it here."
                        iconName="bookmark"
                    />
                </ScrollContent>
            )}
        </Screen>
    );
}
