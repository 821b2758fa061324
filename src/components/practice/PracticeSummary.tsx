import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { WordListRow } from "@/components/list/WordListRow";
import { AppText } from "@/components/ui/AppText";
import { Footer } from "@/components/ui/Footer";
import { Header } from "@/components/ui/Header";
import { ScrollContent } from "@/components/ui/ScrollContent";
import type { Word } from "@/models/word";

type PracticeSummaryProps = {
    words: Word[];
    onRestart: () => void;
    onClose: () => void;
};

/** The words of a finished session, with no score. */
export function PracticeSummary({ words, onRestart, onClose }: PracticeSummaryProps) {
    return (
        <>
            <Header
                title="Practice"
                leftButton={<IconButton label="Close the summary" iconName="close" onPress={onClose} />}
            />
            <ScrollContent className="pt-3">
                <AppText role="heading" variant="display">
                    Done
                </AppText>
                <AppText variant="body" color="secondaryText" className="mb-5 mt-1.5">
                    {words.length === 1 ? "The word you just revisited." : "The words you just revisited."}
                </AppText>
                {words.map((word, index) => (
                    <WordListRow key={word.id} word={word} isFirst={index === 0} isLast={index === words.length - 1} />
                ))}
            </ScrollContent>
            <Footer>
                <Button label="Practice again" onPress={onRestart} />
            </Footer>
        </>
    );
}
