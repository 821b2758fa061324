import { View } from "react-native";

import { Button } from "@/components/controls/Button";
import { PracticeOptionChips } from "@/components/practice/PracticeOptionChips";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { Footer } from "@/components/ui/Footer";
import { Header } from "@/components/ui/Header";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { LabeledSection } from "@/components/ui/LabeledSection";
import { useIsShortWindow } from "@/hooks/use-is-short-window";
import { MAX_PRACTICE_CARD_COUNT, type PracticeOptions } from "@/models/practice-session";
import { formatCount } from "@/utils/text/format-count";
import type { CurrentCard } from "@/utils/word/practice-cards";

type PracticeStartProps = {
    /** The card of a paused session, if there is one. */
    pausedCard: CurrentCard | null;
    /** The number of words that `options` selects. */
    candidateCount: number;
    options: PracticeOptions;
    onChangeOptions: (options: PracticeOptions) => void;
    onStart: () => void;
    onResume: () => void;
};

const NO_BOOKMARKS_MESSAGE = "Bookmark a word to practice it here.";

function describeState({ pausedCard, candidateCount, options }: PracticeStartProps) {
    const isBookmarkedOnly = options.wordSource === "bookmarked";
    if (pausedCard) {
        return {
            title: "Pick up where you left off",
            message: `You were on card ${pausedCard.cardIndex + 1} of ${pausedCard.cardCount}.`,
        };
    }
    if (candidateCount === 0) {
        return isBookmarkedOnly
            ? { title: "Nothing saved yet", message: NO_BOOKMARKS_MESSAGE }
            : { title: "Meet a word first.", message: "Your daily words become your cards." };
    }
    return {
        title: `${formatCount(Math.min(candidateCount, MAX_PRACTICE_CARD_COUNT), "card")} to revisit`,
        message: `From the words you have ${isBookmarkedOnly ? "saved" : "met"}.`,
    };
}

/** The start of Practice: the options and Start, preceded by Resume if a session is paused. */
export function PracticeStart(props: PracticeStartProps) {
    const { pausedCard, candidateCount, options, onChangeOptions, onStart, onResume } = props;
    const isShortWindow = useIsShortWindow();
    const hasCandidates = candidateCount > 0;
    const optionChips = <PracticeOptionChips options={options} onChange={onChangeOptions} />;

    return (
        <>
            <Header title="Practice" />
            <ScrollContent>
                <IllustratedMessage
                    {...describeState(props)}
                    iconName={options.wordSource === "bookmarked" ? "bookmark" : undefined}
                    hasIllustration={!isShortWindow}
                />
                {pausedCard ? (
                    <View className="gap-6">
                        <Button label="Resume" onPress={onResume} />
                        <LabeledSection
                            title="Or begin again"
                            footnote={hasCandidates ? undefined : `Nothing saved yet. ${NO_BOOKMARKS_MESSAGE}`}
                        >
                            {optionChips}
                        </LabeledSection>
                    </View>
                ) : (
                    optionChips
                )}
            </ScrollContent>
            <Footer>
                <Button
                    label={pausedCard ? "Start new" : "Start"}
                    variant={pausedCard ? "outlined" : "filled"}
                    isDisabled={!hasCandidates}
                    onPress={onStart}
                />
            </Footer>
        </>
    );
}
