import { captureRef } from "react-native-view-shot";
import { createStore } from "zustand";

import type { WidgetContent } from "@/models/schedule";
import type { Services } from "@/models/services";
import { createClipPlayer } from "@/services/audio-player";
import { clipboard } from "@/services/clipboard";
import { createDatabaseGetter } from "@/storage/connection";

import { browserClock } from "./browser/browser-clock";
import { browserFileSharing } from "./browser/browser-file-sharing";
import { createFakeLockScreen, type LockScreenBehavior } from "./fakes/fake-lock-screen";
import { createFakeWallpaperCache } from "./fakes/fake-wallpaper-cache";
import { createFakeWidget } from "./fakes/fake-widget";
import type { SqlJsDatabase } from "./fakes/sql-js-database";

/** The state of the simulated phone that the control panel displays or sets. */
type DeviceState = {
    isAppOpen: boolean;
    /** Incrementing it mounts the app again. */
    launchCount: number;
    isMuted: boolean;
    isClipMissing: boolean;
    isDatabaseUnavailable: boolean;
    widgetContent: WidgetContent | null;
    wallpaperUri: string | null;
};

/** Creates the simulated phone: the services for `<App>`, and the handles with which the panel controls them. */
export function createPreviewDevice(database: SqlJsDatabase) {
    const store = createStore<DeviceState>(() => ({
        isAppOpen: true,
        launchCount: 0,
        isMuted: false,
        isClipMissing: false,
        isDatabaseUnavailable: false,
        widgetContent: null,
        wallpaperUri: null,
    }));
    const getMigratedDatabase = createDatabaseGetter(() => database);
    const clipPlayer = createClipPlayer(async () => store.getState().isMuted);

    const services = {
        getDatabase() {
            if (store.getState().isDatabaseUnavailable) {
                throw new Error("Simulated failure to open the database");
            }
            return getMigratedDatabase();
        },
        clock: browserClock,
        audioPlayer: {
            ...clipPlayer,
            hasClip: (audioFile) => !store.getState().isClipMissing && clipPlayer.hasClip(audioFile),
        },
        clipboard,
        haptics: { playLightImpact: async () => {} },
        widget: createFakeWidget((widgetContent) => store.setState({ widgetContent })),
        lockScreen: createFakeLockScreen((wallpaperUri) => store.setState({ wallpaperUri })),
        wallpaperCache: createFakeWallpaperCache(),
        viewCapture: {
            captureView: (view, { pixelWidth, pixelHeight }) =>
                captureRef(view, { format: "png", result: "data-uri", width: pixelWidth, height: pixelHeight }),
        },
        fileSharing: browserFileSharing,
    } satisfies Services;

    /** Applies `changes` and starts the app from scratch, as after the user has closed it. */
    function launchApp(changes?: Partial<DeviceState>): void {
        store.setState(({ launchCount }) => ({ ...changes, isAppOpen: true, launchCount: launchCount + 1 }));
    }

    return {
        services,
        store,
        launchApp,
        failNextWrite() {
            database.shouldFailNextWrite = true;
        },
        setWidgetCount(widgetCount: number) {
            services.widget.widgetCount = widgetCount;
        },
        setLockScreenBehavior(behavior: LockScreenBehavior) {
            services.lockScreen.behavior = behavior;
            launchApp();
        },
    };
}

export type PreviewDevice = ReturnType<typeof createPreviewDevice>;
