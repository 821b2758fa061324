import { DEFAULT_PRACTICE_OPTIONS, type PracticeSession } from "@/models/practice-session";
import { advanceSession, findCurrentCard } from "@/utils/word/practice-cards";

import { REMOVED_WORD_ID } from "../../support/stored-data";

function createSession(wordIds: string[], position: number): PracticeSession {
    return { ...DEFAULT_PRACTICE_OPTIONS, id: "session", startedAt: 0, state: "active", wordIds, position };
}

describe("findCurrentCard", () => {
    it.each([1, 2])("leaves a removed word out of the index and the count at position %i", (position) => {
        const session = createSession(["candid", REMOVED_WORD_ID, "naive"], position);

        expect(findCurrentCard(session)).toMatchObject({ word: { id: "naive" }, cardIndex: 1, cardCount: 2 });
    });

    it("returns null when only removed words remain", () => {
        expect(findCurrentCard(createSession(["candid", REMOVED_WORD_ID], 1))).toBeNull();
    });
});

describe("advanceSession", () => {
    it("skips a removed word", () => {
        expect(advanceSession(createSession(["candid", REMOVED_WORD_ID, "naive"], 0)).position).toBe(2);
    });

    it("moves past the displayed card when the position is on a removed word", () => {
        expect(advanceSession(createSession([REMOVED_WORD_ID, "candid", "naive"], 0)).position).toBe(2);
    });

    it("finishes on the last card without moving the position out of range", () => {
        expect(advanceSession(createSession(["candid", "naive"], 1))).toMatchObject({ state: "finished", position: 1 });
    });

    it("finishes when only removed words follow", () => {
        expect(advanceSession(createSession(["candid", REMOVED_WORD_ID], 0)).state).toBe("finished");
    });
});
