import { androidWidgetModule, type WidgetTree } from "./fake-android-widget-module";

import { AppRegistry, PixelRatio } from "react-native";

import { getThemeById } from "@/data/themes";
import { registerWidgetTask } from "@/services/widget";
import { updateSettings } from "@/storage/settings-storage";
import { refreshDailyWord } from "@/tasks/refresh-daily-word";
import { updateWallpaper } from "@/tasks/update-wallpaper";
import { listWallpaperImages } from "@/tasks/wallpaper-images";

import { captureErrorLogs } from "../support/error-logs";
import { advanceDays, createWidgetServices, listHistory, type WidgetServices } from "./widget-services";

const MEDIUM_WIDGET = { widgetId: 1, width: 320, height: 150 };
/** The local module's alarm sends no widget id. */
const ALARM_EVENT = { widgetAction: "WIDGET_UPDATE" };

let services: WidgetServices;
let runHeadlessTask: (event: object) => Promise<void>;

function listTreeTexts({ props, children }: WidgetTree): string[] {
    return typeof props.text === "string" ? [props.text.replaceAll("\n", " ")] : children.flatMap(listTreeTexts);
}

function getDrawnTree(widgetId = MEDIUM_WIDGET.widgetId): WidgetTree {
    return androidWidgetModule.treesByWidgetId.get(widgetId)!;
}

function getWallpaperUri(wordId: string): string {
    return `file:///${wordId}.png`;
}

/** Does what the open app does with the wallpaper on: refreshes, caches the scheduled images and sets today's. */
async function launchAppWithWallpaper(): Promise<void> {
    updateSettings(services.database, { lockScreenEnabled: true });
    await refreshDailyWord(services);
    for (const { word, fileName } of listWallpaperImages(services)) {
        await services.wallpaperCache.saveImage(fileName, getWallpaperUri(word.id));
    }
    await updateWallpaper(services);
}

async function runMidnightAlarms(dayCount: number): Promise<void> {
    for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
        advanceDays(1);
        await runHeadlessTask(ALARM_EVENT);
    }
}

beforeEach(async () => {
    androidWidgetModule.placedWidgets = [MEDIUM_WIDGET];
    androidWidgetModule.treesByWidgetId.clear();
    jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(1);
    jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation((_taskKey, getTask) => {
        runHeadlessTask = getTask();
    });
    services = await createWidgetServices();
    registerWidgetTask(services);
});

describe("the midnight alarm", () => {
    it("assigns 30 distinct words in 30 days", async () => {
        await runMidnightAlarms(30);

        expect(new Set(listHistory(services).map(({ word }) => word.id)).size).toBe(30);
    });

    it("gives the widget, the wallpaper and History the same word on each of 30 days", async () => {
        await launchAppWithWallpaper();

        for (let dayIndex = 0; dayIndex < 30; dayIndex++) {
            await runMidnightAlarms(1);

            const { date, word } = listHistory(services).at(-1)!;
            const expectedTexts = [word.headword, word.definition, word.example];
            expect(date).toBe(services.clock.getLocalDate());
            expect(listTreeTexts(getDrawnTree())).toEqual(expect.arrayContaining(expectedTexts));
            expect(services.lockScreen.wallpaperUris.at(-1)).toBe(getWallpaperUri(word.id));
        }
    });

    it("keeps changing the widget after the last cached wallpaper", async () => {
        await launchAppWithWallpaper();

        await runMidnightAlarms(35);

        expect(listTreeTexts(getDrawnTree())).toContain(listHistory(services)[35]!.word.headword);
    });

    it("assigns no word when there is no widget and no wallpaper", async () => {
        androidWidgetModule.placedWidgets = [];

        await runMidnightAlarms(3);

        expect(listHistory(services)).toEqual([]);
    });
});

describe("35 midnight alarms with only the wallpaper", () => {
    beforeEach(async () => {
        androidWidgetModule.placedWidgets = [];
        await launchAppWithWallpaper();
        await runMidnightAlarms(35);
    });

    it("set one wallpaper for each assigned word", () => {
        const expectedUris = listHistory(services).map(({ word }) => getWallpaperUri(word.id));

        expect(services.lockScreen.wallpaperUris).toEqual(expectedUris);
    });

    it("assign a word on days 1 to 30 and none on days 31 to 35", () => {
        expect(listHistory(services)).toHaveLength(31);
        expect(listHistory(services).at(-1)!.date).toBe("2027-02-08");
    });

    it("leave the next launch to assign and set the word of day 35", async () => {
        await launchAppWithWallpaper();

        const { date, word } = listHistory(services)[31]!;
        expect(date).toBe("2027-02-13");
        expect(services.lockScreen.wallpaperUris.at(-1)).toBe(getWallpaperUri(word.id));
    });
});

describe("a widget event", () => {
    it("draws the same word in a second widget on WIDGET_ADDED", async () => {
        await runHeadlessTask(ALARM_EVENT);
        const secondWidget = { widgetId: 2, width: 150, height: 150 };
        androidWidgetModule.placedWidgets.push(secondWidget);

        await runHeadlessTask({ ...secondWidget, widgetAction: "WIDGET_ADDED" });

        expect(listTreeTexts(getDrawnTree(2))[0]).toBe(listHistory(services)[0]!.word.headword);
    });

    it("draws the fallback text on WIDGET_ADDED before a level is selected", async () => {
        updateSettings(services.database, { level: null });

        await runHeadlessTask({ ...MEDIUM_WIDGET, widgetAction: "WIDGET_ADDED" });

        expect(listTreeTexts(getDrawnTree())).toEqual(["Dayleaf", "Open Dayleaf to meet your first word."]);
    });

    it("draws the layout of the new size on WIDGET_RESIZED", async () => {
        await runHeadlessTask(ALARM_EVENT);
        const resizedWidget = { ...MEDIUM_WIDGET, height: 400 };
        androidWidgetModule.placedWidgets = [resizedWidget];

        await runHeadlessTask({ ...resizedWidget, widgetAction: "WIDGET_RESIZED" });

        expect(listTreeTexts(getDrawnTree())).toContain("SATURDAY 9 JANUARY");
    });

    it.each(["refused", "incompatible", "error"] as const)(
        "assigns no word without a widget when the lock screen's behavior is %s",
        async (behavior) => {
            captureErrorLogs();
            androidWidgetModule.placedWidgets = [];
            await launchAppWithWallpaper();
            services.lockScreen.behavior = behavior;

            await runMidnightAlarms(3);

            expect(listHistory(services)).toHaveLength(1);
        },
    );

    it("assigns no word on WIDGET_DELETED", async () => {
        await runHeadlessTask({ ...MEDIUM_WIDGET, widgetAction: "WIDGET_DELETED" });

        expect(listHistory(services)).toEqual([]);
    });

    it("logs a drawing error and resolves", async () => {
        const errorLogs = captureErrorLogs();
        androidWidgetModule.drawWidgetById.mockImplementationOnce(() => {
            throw new Error("Simulated drawing failure");
        });

        await runHeadlessTask({ ...MEDIUM_WIDGET, widgetAction: "WIDGET_UPDATE" });

        expect(errorLogs).toEqual(["Failed to update the widget"]);
    });
});

describe("the Android widget service", () => {
    it("redraws the widget in a new theme", async () => {
        await refreshDailyWord(services);
        updateSettings(services.database, { themeId: "plum" });

        await refreshDailyWord(services);

        expect(getDrawnTree().props.backgroundColor).toBe(getThemeById("plum").card);
    });

    it("makes the root view a labeled link to Today", async () => {
        await refreshDailyWord(services);

        expect(getDrawnTree().props).toMatchObject({
            accessibilityLabel: expect.stringContaining(listHistory(services)[0]!.word.definition),
            clickAction: "OPEN_URI",
            clickActionData: { uri: "dayleaf://today" },
        });
    });

    it("asks the launcher to pin the widget by its name", async () => {
        await expect(services.widget.requestPinWidget()).resolves.toBe(true);

        expect(androidWidgetModule.requestPinWidget).toHaveBeenCalledWith("DayleafWidget");
    });
});
