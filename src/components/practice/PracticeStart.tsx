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

/** The start of Practice: the options and Start, and also Resume if a session is paused. */
export function PracticeStart(props: PracticeStartProps) {
    const { pausedCard, candidateCount, options, onChangeOptions, onStart, onResume } = props;
    const isShortWindow = useIsShortWindow();
    const hasCandidates = candidateCount > 0;
    const optionChips = <PracticeOptionChips options={options} onChange={onChangeOptions} />;

    return (
        <>
            <Header title="Practice" />
            <ScrollContent className="gap-5">
                <IllustratedMessage
                    {...describeState(props)}
                    iconName={options.wordSource === "bookmarked" ? "bookmark" : undefined}
                    hasIllustration={!isShortWindow}
                />
                {pausedCard ? (
                    <LabeledSection
                        title="For a new round"
                        footnote={hasCandidates ? undefined : `Nothing saved yet. ${NO_BOOKMARKS_MESSAGE}`}
                    >
                        {optionChips}
                    </LabeledSection>
                ) : (
                    optionChips
                )}
                {pausedCard && (
                    <Button label="Start new" variant="outlined" isDisabled={!hasCandidates} onPress={onStart} />
                )}
            </ScrollContent>
            {/* Resume takes the position of Next, so that a habitual tap there does not discard the session. */}
            <Footer>
                {pausedCard ? (
                    <Button label="Resume" onPress={onResume} />
                ) : (
                    <Button label="Start" isDisabled={!hasCandidates} onPress={onStart} />
                )}
            </Footer>
        </>
    );
}
