import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { useServices } from "@/context/services-context";
import { useRunWrite } from "@/hooks/use-run-write";
import { useThrottle } from "@/hooks/use-throttle";
import { MAX_PRACTICE_CARD_COUNT, type PracticeOptions, type PracticeSession } from "@/models/practice-session";
import {
    findActivePracticeSession,
    insertPracticeSession,
    updatePracticeSession,
} from "@/storage/practice-session-storage";
import { shuffleItems } from "@/utils/shuffle";
import { advanceSession } from "@/utils/word/practice-cards";

/**
 * Returns the active or just finished session and its actions. Start, Resume, Next and "Practice again" replace one
 * another at the same screen position, so the actions share one throttle against double taps.
 */
export function usePracticeSession() {
    const { getDatabase, clock } = useServices();
    const runWrite = useRunWrite();
    const runThrottled = useThrottle();
    const [session, setSession] = useState(() => findActivePracticeSession(getDatabase()));
    const [isPaused, setIsPaused] = useState(true);

    const pauseSession = useCallback(() => setIsPaused(true), []);
    // The cleanup function runs when the user leaves the tab.
    useFocusEffect(useCallback(() => pauseSession, [pauseSession]));

    function startSession(candidateWordIds: string[], options: PracticeOptions) {
        runWrite("start a practice session", (database) => {
            const startedAt = clock.getTimestamp();
            const wordIds = shuffleItems(candidateWordIds, startedAt).slice(0, MAX_PRACTICE_CARD_COUNT);
            insertPracticeSession(database, { ...options, startedAt, wordIds });
            setSession(findActivePracticeSession(database));
            setIsPaused(false);
        });
    }

    function showNextCard(currentSession: PracticeSession) {
        runWrite("save the practice position", (database) => {
            const nextSession = advanceSession(currentSession);
            updatePracticeSession(database, nextSession);
            setSession(nextSession);
        });
    }

    return {
        session,
        isPaused,
        pauseSession,
        resumeSession: () => runThrottled(() => setIsPaused(false)),
        startSession: (wordIds: string[], options: PracticeOptions) =>
            runThrottled(() => startSession(wordIds, options)),
        showNextCard: (currentSession: PracticeSession) => runThrottled(() => showNextCard(currentSession)),
        closeSummary: () => setSession(null),
    };
}
