import { useState } from "react";

import { PracticeRun } from "@/components/practice/PracticeRun";
import { PracticeStart } from "@/components/practice/PracticeStart";
import { PracticeSummary } from "@/components/practice/PracticeSummary";
import { Screen } from "@/components/ui/Screen";
import { usePracticeCandidates } from "@/hooks/use-practice-candidates";
import { usePracticeSession } from "@/hooks/use-practice-session";
import { DEFAULT_PRACTICE_OPTIONS, type PracticeOptions } from "@/models/practice-session";
import { findCurrentCard, listWords } from "@/utils/word/practice-cards";

function PracticeContent() {
    const { session, isPaused, startSession, pauseSession, resumeSession, showNextCard, closeSummary } =
        usePracticeSession();
    const { wordSource, frontFace } = session ?? DEFAULT_PRACTICE_OPTIONS;
    const [options, setOptions] = useState<PracticeOptions>({ wordSource, frontFace });
    const candidateWordIds = usePracticeCandidates(options.wordSource);
    const handleStart = () => startSession(candidateWordIds, options);

    if (session?.state === "finished") {
        // With every bookmark removed there is nothing to draw from, which the start screen explains.
        const handleRestart = candidateWordIds.length > 0 ? handleStart : closeSummary;
        return <PracticeSummary words={listWords(session.wordIds)} onRestart={handleRestart} onClose={closeSummary} />;
    }

    const card = session && findCurrentCard(session);
    if (card && !isPaused) {
        return (
            <PracticeRun
                card={card}
                frontFace={session.frontFace}
                onNext={() => showNextCard(session)}
                onClose={pauseSession}
            />
        );
    }
    return (
        <PracticeStart
            pausedCard={card}
            candidateCount={candidateWordIds.length}
            options={options}
            onChangeOptions={setOptions}
            onStart={handleStart}
            onResume={resumeSession}
        />
    );
}

/** Flashcards of assigned words: the start screen, the cards, then the summary. */
export function PracticeScreen() {
    return (
        <Screen>
            <PracticeContent />
        </Screen>
    );
}
