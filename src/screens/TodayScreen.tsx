import { Button } from "@/components/controls/Button";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { CatalogExhaustedNotice } from "@/components/word/CatalogExhaustedNotice";
import { ShareButton } from "@/components/word/ShareButton";
import { WordCard } from "@/components/word/WordCard";
import { useStoreState } from "@/context/store-context";
import { WORDS } from "@/data/catalog";

/** Today's word; or the last word once the catalog is exhausted; or an error if today has no word. */
export function TodayScreen() {
    const today = useStoreState((state) => state.today);
    const assignedWords = useStoreState((state) => state.assignedWords);
    const isAssigning = useStoreState((state) => state.isAssigning);
    const runRefresh = useStoreState((state) => state.runRefresh);

    const todayEntry = assignedWords.find(({ date }) => date === today);
    const isCatalogExhausted = !todayEntry && assignedWords.length === WORDS.length;
    const entry = isCatalogExhausted ? assignedWords[0] : todayEntry;

    return (
        <Screen>
            <Header title="Today" rightButton={entry && <ShareButton word={entry.word} />} />
            <ScrollContent key={today} className="pt-1">
                {isCatalogExhausted && <CatalogExhaustedNotice />}
                {entry && <WordCard {...entry} />}
                {!entry && !isAssigning && (
                    <>
                        <IllustratedMessage
                            title="Today’s word couldn’t be loaded"
                            message="Your other words are safe. If your phone is full, free a little space."
                            iconName="alert-circle-outline"
                        />
                        <Button label="Try again" onPress={runRefresh} />
                    </>
                )}
            </ScrollContent>
        </Screen>
    );
}
