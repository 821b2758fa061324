import { SearchableWordList } from "@/components/list/SearchableWordList";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useStoreState } from "@/context/store-context";

/** Every assigned word, newest first, under month headings. */
export function HistoryScreen() {
    const assignedWords = useStoreState((state) => state.assignedWords);
    return (
        <Screen>
            <Header title="History" />
            {assignedWords.length > 0 ? (
                <SearchableWordList entries={assignedWords} hasMonthHeadings />
            ) : (
                <ScrollContent>
                    <IllustratedMessage
                        title="Your words will gather here."
                        message="One joins them each day."
                        iconName="time-outline"
                    />
                </ScrollContent>
            )}
        </Screen>
    );
}
