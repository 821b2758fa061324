import { fakeDeviceModule } from "../phone/fake-device-module";
import { appGroup } from "./fake-ios-widget-module";

import { findWord, WORDS } from "@/data/catalog";
import { getThemeById } from "@/data/themes";
import { insertAssignment } from "@/storage/assignment-storage";
import { updateSettings } from "@/storage/settings-storage";
import { loadWidgetContent } from "@/tasks/load-widget-content";
import { refreshDailyWord } from "@/tasks/refresh-daily-word";
import { shiftDate } from "@/utils/date";
import type { IosWidgetProps } from "@/widget/ios/timeline";

import { captureErrorLogs } from "../support/error-logs";
import { advanceDays, createWidgetServices, listHistory, type WidgetServices } from "./widget-services";

let services: WidgetServices;

/** Returns the props that WidgetKit displays now: those of the last entry that has started. */
function getDisplayedProps(): IosWidgetProps {
    return appGroup.timeline.findLast(({ timestamp }) => timestamp <= Date.now())!.props;
}

/** Advances five days without running the app, and returns the word id that the widget displays on each. */
function advanceFiveDays(): string[] {
    return Array.from({ length: 5 }, () => {
        advanceDays(1);
        return getDisplayedProps().wordId;
    });
}

beforeEach(async () => {
    appGroup.timeline = [];
    fakeDeviceModule.getWidgetCount.mockResolvedValue(1);
    services = await createWidgetServices();
});

describe("a launch after five days with the app closed", () => {
    beforeEach(() => refreshDailyWord(services));

    it("adds the five words that the widget displayed to History", async () => {
        const displayedWordIds = advanceFiveDays();

        await refreshDailyWord(services);

        const assignedWordIds = listHistory(services).map(({ word }) => word.id);
        expect(assignedWordIds.slice(1)).toEqual(displayedWordIds);
    });

    it("gives Today the word that the widget displays", async () => {
        const displayedWordIds = advanceFiveDays();

        await refreshDailyWord(services);

        expect(listHistory(services).at(-1)).toMatchObject({ date: "2027-01-14", word: { id: displayedWordIds[4] } });
        expect(getDisplayedProps().wordId).toBe(displayedWordIds[4]);
    });

    it("adds the same five words when the first read of the widget count fails", async () => {
        captureErrorLogs();
        const displayedWordIds = advanceFiveDays();
        fakeDeviceModule.getWidgetCount.mockRejectedValueOnce(new Error("Simulated WidgetKit failure"));

        await refreshDailyWord(services);
        await refreshDailyWord(services);

        const assignedWordIds = listHistory(services).map(({ word }) => word.id);
        expect(assignedWordIds.slice(1)).toEqual(displayedWordIds);
    });

    it("assigns no word to the missed days when no widget is placed", async () => {
        fakeDeviceModule.getWidgetCount.mockResolvedValue(0);
        advanceFiveDays();

        await refreshDailyWord(services);

        expect(listHistory(services).map(({ date }) => date)).toEqual(["2027-01-09", "2027-01-14"]);
    });
});

describe("the published timeline", () => {
    it("has the scheduled words and then fallback text", async () => {
        await refreshDailyWord(services);

        const scheduledWordIds = loadWidgetContent(services).schedule.map(({ word }) => word.id);
        expect(appGroup.timeline.map(({ props }) => props.wordId)).toEqual([...scheduledWordIds, ""]);
        expect(appGroup.timeline[31]!.props.definition).toBe("Open Dayleaf to see today’s word.");
    });

    it("starts each entry at local midnight across a daylight saving change", async () => {
        jest.setSystemTime(new Date("2027-03-14T12:00:00"));

        await refreshDailyWord(services);

        const startTimes = appGroup.timeline.slice(0, 2).map(({ timestamp }) => new Date(timestamp).toISOString());
        expect(startTimes).toEqual(["2027-03-14T05:00:00.000Z", "2027-03-15T04:00:00.000Z"]);
    });

    it("replaces tomorrow's entry and not today's after a level change", async () => {
        await refreshDailyWord(services);
        const [todayEntry] = appGroup.timeline;
        updateSettings(services.database, { level: "foundation" });

        await refreshDailyWord(services);

        expect(appGroup.timeline[0]).toEqual(todayEntry);
        expect(findWord(appGroup.timeline[1]!.props.wordId)!.level).toBe("foundation");
    });

    it("has the new colors in every entry after a theme change", async () => {
        await refreshDailyWord(services);
        updateSettings(services.database, { themeId: "plum" });

        await refreshDailyWord(services);

        expect(new Set(appGroup.timeline.map(({ props }) => props.colors.card))).toEqual(
            new Set([getThemeById("plum").card]),
        );
    });

    it("has only the first run fallback text before a level is selected", async () => {
        updateSettings(services.database, { level: null });

        await refreshDailyWord(services);

        expect(appGroup.timeline.map(({ props }) => props.definition)).toEqual([
            "Open Dayleaf to meet your first word.",
        ]);
    });

    it("displays fallback text when today's word has left the catalog", async () => {
        insertAssignment(services.database, { date: "2027-01-09", wordId: "removed", level: "expert", assignedAt: 0 });

        await refreshDailyWord(services);

        expect(getDisplayedProps().definition).toBe("Open Dayleaf to see today’s word.");
    });

    it("keeps the last word indefinitely when the catalog is exhausted", async () => {
        WORDS.forEach(({ id, level }, index) => {
            const date = shiftDate("2027-01-08", -index);
            insertAssignment(services.database, { date, wordId: id, level, assignedAt: 0 });
        });
        await refreshDailyWord(services);

        advanceDays(100);

        expect(getDisplayedProps()).toMatchObject({ wordId: WORDS[0]!.id, dateLabel: "YOU HAVE MET EVERY WORD" });
    });
});
