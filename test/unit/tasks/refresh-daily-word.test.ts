import { WORDS } from "@/data/catalog";
import { loadWidgetContent } from "@/tasks/load-widget-content";
import { refreshDailyWord } from "@/tasks/refresh-daily-word";

import { captureErrorLogs } from "../../support/error-logs";
import {
    createSeededServices,
    createServicesWithHistory,
    dumpTables,
    getWordIdsByDate,
    listStoredWords,
    REMOVED_WORD_ID,
    shiftSystemDate,
    TODAY,
} from "../../support/stored-data";

describe("refreshDailyWord", () => {
    it("makes one assignment when two refreshes run at once", async () => {
        const services = await createSeededServices(0);

        await Promise.all([refreshDailyWord(services), refreshDailyWord(services)]);

        expect(listStoredWords(services)).toEqual([services.widget.content.schedule[0].word]);
    });

    it("changes nothing when it runs again later on the same date", async () => {
        const services = await createSeededServices(0);
        await refreshDailyWord(services);
        const expectedTables = dumpTables(services.database);

        jest.setSystemTime(new Date(`${TODAY}T23:59:59`));
        await refreshDailyWord(services);

        expect(dumpTables(services.database)).toEqual(expectedTables);
    });

    it("reports the assignment without waiting for the widget", async () => {
        const services = await createSeededServices(0);
        services.widget.updateWidget = () => new Promise(() => {});

        await new Promise((resolve) => refreshDailyWord(services, () => resolve(undefined)));

        expect(listStoredWords(services)).toHaveLength(1);
    });

    it("gives the widget the word that a retry assigns after a failed insert", async () => {
        const errorLogs = captureErrorLogs();
        const services = await createSeededServices(0);
        services.database.shouldFailNextWrite = true;
        await refreshDailyWord(services);
        const widgetWord = services.widget.content.schedule[0].word;

        await refreshDailyWord(services);

        expect(errorLogs).toEqual(["Failed to assign today's word"]);
        expect(listStoredWords(services)).toEqual([widgetWord]);
    });

    it("assigns today's word but keeps a widget timeline that it could not read", async () => {
        captureErrorLogs();
        const services = await createSeededServices(0);
        services.widget.listTimelineEntries = () => Promise.reject(new Error("Simulated timeline failure"));

        await refreshDailyWord(services);

        expect(listStoredWords(services)).toHaveLength(1);
        expect(services.widget.content).toBeNull();
    });

    it("records the timeline entries that are not in the future, in conflict or missing from the catalog", async () => {
        const services = await createServicesWithHistory({ "2027-01-05": "candid" });
        services.widget.listTimelineEntries = async () => [
            { date: "2027-01-05", wordId: "meticulous" },
            { date: "2027-01-06", wordId: "candid" },
            { date: "2027-01-07", wordId: REMOVED_WORD_ID },
            { date: TODAY, wordId: "naive" },
            { date: "2027-01-10", wordId: "laconic" },
        ];

        await refreshDailyWord(services);

        expect(getWordIdsByDate(services)).toEqual({ "2027-01-05": "candid", [TODAY]: "naive" });
    });
});

describe("the schedule", () => {
    it("has today and the words that the next 30 days are assigned, across the end of a level", async () => {
        const services = await createSeededServices(WORDS.filter(({ level }) => level === "advanced").length - 10);
        const { schedule } = loadWidgetContent(services);

        for (const { date, word } of schedule) {
            await refreshDailyWord(services);
            expect(getWordIdsByDate(services)[date]).toBe(word.id);
            shiftSystemDate(1);
        }
        expect(schedule).toHaveLength(31);
    });

    it("keeps the stored word of a future date", async () => {
        const services = await createServicesWithHistory({ "2027-01-11": "candid" });

        expect(loadWidgetContent(services).schedule[2]).toMatchObject({ date: "2027-01-11", word: { id: "candid" } });
    });

    it("repeats the last word from the day after the catalog is exhausted", async () => {
        const services = await createSeededServices(WORDS.length - 1);

        const [, lastEntry, ...laterEntries] = loadWidgetContent(services).schedule;

        expect(lastEntry.isCatalogExhausted).toBe(false);
        expect(laterEntries).toMatchObject(Array(29).fill({ word: lastEntry.word, isCatalogExhausted: true }));
    });

    it("omits a date whose word the catalog lacks", async () => {
        const services = await createServicesWithHistory({ [TODAY]: REMOVED_WORD_ID });

        expect(loadWidgetContent(services).schedule[0].date).toBe("2027-01-10");
    });
});
