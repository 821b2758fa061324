import * as fc from "fast-check";

import { WORDS } from "@/data/catalog";
import { LEVELS, type Level } from "@/models/level";
import type { Word } from "@/models/word";
import { listAssignments } from "@/storage/assignment-storage";
import { updateSettings } from "@/storage/settings-storage";
import { refreshDailyWord } from "@/tasks/refresh-daily-word";

import { seedHistory } from "../../../dev/seed-history";
import {
    createSeededServices,
    createServicesWithHistory,
    getWordIdsByDate,
    listStoredWords,
    REMOVED_WORD_ID,
    shiftSystemDate,
    TODAY,
} from "../../support/stored-data";
import { createTestServices, type TestServices } from "../../support/test-services";

const MS_PER_HOUR = 3_600_000;

async function refreshAfterDays(services: TestServices, dayCount: number): Promise<void> {
    shiftSystemDate(dayCount);
    await refreshDailyWord(services);
}

it("never repeats a word, assigns a date twice or changes an assignment, for any clock and level changes", async () => {
    const stepArbitrary = fc.record({
        hourOffset: fc.oneof(fc.constant(24), fc.integer({ min: -72, max: 72 }), fc.integer({ min: -9e3, max: 9e3 })),
        level: fc.option(fc.constantFrom(...LEVELS), { freq: 2 }),
    });
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: "max" });

    const property = fc.asyncProperty(fc.nat(), stepsArbitrary, async (shuffleSeed, steps) => {
        jest.setSystemTime(new Date(`${TODAY}T09:41`));
        const services = await createSeededServices(0);
        updateSettings(services.database, { shuffleSeed });
        const firstWordIdsByDate: Record<string, string> = {};

        for (const { hourOffset, level } of steps) {
            jest.setSystemTime(Date.now() + hourOffset * MS_PER_HOUR);
            if (level) {
                updateSettings(services.database, { level });
            }
            await refreshDailyWord(services);

            const today = services.clock.getLocalDate();
            firstWordIdsByDate[today] ??= getWordIdsByDate(services)[today];
            const dateCount = Object.keys(firstWordIdsByDate).length;
            expect(getWordIdsByDate(services)).toEqual(firstWordIdsByDate);
            expect(listStoredWords(services)).toHaveLength(dateCount);
            expect(new Set(listStoredWords(services)).size).toBe(dateCount);
        }
    });

    await fc.assert(property, { seed: 20270109, numRuns: 50 });
});

it.each<[Level, Level[]]>([
    ["foundation", ["foundation", "intermediate", "advanced", "expert"]],
    ["intermediate", ["intermediate", "advanced", "foundation", "expert"]],
    ["advanced", ["advanced", "expert", "intermediate", "foundation"]],
    ["expert", ["expert", "advanced", "intermediate", "foundation"]],
])("from %s, assigns every word once in the level order %j and then keeps the last", async (level, expectedLevels) => {
    const services = await createSeededServices(0, level);

    seedHistory(services, WORDS.length, level);
    await refreshAfterDays(services, 1);

    const words = listStoredWords(services).reverse();
    expect(words.map(({ id }) => id).sort()).toEqual(WORDS.map(({ id }) => id).sort());
    const levels = words.map((word) => word.level);
    expect(levels.filter((wordLevel, index) => wordLevel !== levels[index - 1])).toEqual(expectedLevels);
    expect(services.widget.content.schedule[0]).toMatchObject({ word: words.at(-1), isCatalogExhausted: true });
});

it("stores the word's own level when the selected level is exhausted", async () => {
    const advancedWordCount = WORDS.filter(({ level }) => level === "advanced").length;
    const services = await createSeededServices(advancedWordCount, "advanced");

    await refreshAfterDays(services, 1);

    expect(listAssignments(services.database)[0]).toMatchObject({ level: "expert", assignedAt: Date.now() });
});

it("assigns no word before a level is selected", async () => {
    const services = await createTestServices();

    await refreshDailyWord(services);

    expect(listStoredWords(services)).toEqual([]);
});

it("gives installations with different shuffle seeds different words", async () => {
    const installations = [await createSeededServices(0), await createSeededServices(0)];
    updateSettings(installations[1].database, { shuffleSeed: 2 });

    await Promise.all(installations.map((services) => refreshDailyWord(services)));

    expect(installations[0].widget.content.schedule).not.toEqual(installations[1].widget.content.schedule);
});

it("uses the local date when the UTC date is already the next", async () => {
    jest.setSystemTime(new Date("2027-01-10T04:59:59Z"));
    const services = await createSeededServices(0);

    await refreshDailyWord(services);

    expect(Object.keys(getWordIdsByDate(services))).toEqual(["2027-01-09"]);
});

it("assigns no word to missed days", async () => {
    const services = await createSeededServices(1);

    await refreshAfterDays(services, 5);

    expect(Object.keys(getWordIdsByDate(services))).toEqual(["2027-01-14", TODAY]);
});

describe("a level change", () => {
    it("applies from the next day when today is assigned", async () => {
        const services = await createSeededServices(1, "advanced");

        updateSettings(services.database, { level: "foundation" });
        await refreshAfterDays(services, 0);
        await refreshAfterDays(services, 1);

        expect(listStoredWords(services).map(({ level }) => level)).toEqual(["foundation", "advanced"]);
    });

    it("applies today when today is not assigned", async () => {
        const services = await createSeededServices(0, "advanced");

        updateSettings(services.database, { level: "foundation" });
        await refreshDailyWord(services);

        expect(listStoredWords(services).map(({ level }) => level)).toEqual(["foundation"]);
    });
});

describe("a clock that moves back", () => {
    it("reuses the assignment of an assigned date", async () => {
        const services = await createSeededServices(3);
        const words = listStoredWords(services);

        await refreshAfterDays(services, -2);

        expect(listStoredWords(services)).toEqual(words);
        expect(services.widget.content.schedule[0].word).toBe(words[2]);
    });

    it("assigns a new word to an unassigned date", async () => {
        const services = await createSeededServices(1);

        await refreshAfterDays(services, -2);

        expect(Object.keys(getWordIdsByDate(services))).toEqual([TODAY, "2027-01-07"]);
    });
});

describe("a changed catalog", () => {
    it("changes no assignment and repeats no word when it is reordered", async () => {
        const services = await createSeededServices(50);
        const previousWordIdsByDate = getWordIdsByDate(services);

        (WORDS as Word[]).reverse();
        try {
            await refreshAfterDays(services, 0);
            await refreshAfterDays(services, 1);
        } finally {
            (WORDS as Word[]).reverse();
        }

        expect(getWordIdsByDate(services)).toMatchObject(previousWordIdsByDate);
        expect(new Set(listStoredWords(services)).size).toBe(51);
    });

    it("keeps the assignment of a removed word", async () => {
        const services = await createServicesWithHistory({ [TODAY]: REMOVED_WORD_ID });

        await refreshAfterDays(services, 0);
        await refreshAfterDays(services, 1);

        expect(getWordIdsByDate(services)).toEqual({ [TODAY]: REMOVED_WORD_ID, "2027-01-10": expect.any(String) });
    });
});
