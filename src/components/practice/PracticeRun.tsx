import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { PracticeCard } from "@/components/practice/PracticeCard";
import { ProgressBar } from "@/components/practice/ProgressBar";
import { ContentColumn } from "@/components/ui/ContentColumn";
import { Footer } from "@/components/ui/Footer";
import { Header } from "@/components/ui/Header";
import { ScrollContent } from "@/components/ui/ScrollContent";
import type { PracticeOptions } from "@/models/practice-session";
import type { CurrentCard } from "@/utils/word/practice-cards";

type PracticeRunProps = {
    card: CurrentCard;
    frontFace: PracticeOptions["frontFace"];
    onNext: () => void;
    onClose: () => void;
};

/** A running session: the progress, the current card and Next. */
export function PracticeRun({ card, frontFace, onNext, onClose }: PracticeRunProps) {
    const { word, cardIndex, cardCount } = card;
    return (
        <>
            <Header
                title={`Card ${cardIndex + 1} of ${cardCount}`}
                leftButton={<IconButton label="Close the cards" iconName="close" onPress={onClose} />}
            />
            <ContentColumn className="pb-2 pt-1">
                <ProgressBar cardIndex={cardIndex} cardCount={cardCount} />
            </ContentColumn>
            <ScrollContent key={word.id} className="pt-3">
                <PracticeCard word={word} frontFace={frontFace} />
            </ScrollContent>
            <Footer>
                <Button label="Next" onPress={onNext} />
            </Footer>
        </>
    );
}
