import initSqlJs from "sql.js";

import { createDatabaseGetter } from "@/storage/connection";

import { createFakeClock } from "../../dev/fakes/fake-clock";
import { createFakeLockScreen } from "../../dev/fakes/fake-lock-screen";
import { createFakeWallpaperCache } from "../../dev/fakes/fake-wallpaper-cache";
import { createFakeWidget } from "../../dev/fakes/fake-widget";
import { createSqlJsDatabase } from "../../dev/fakes/sql-js-database";
import { createFakeAudioPlayer } from "./fake-audio-player";

/** Creates the services of a new installation, on a migrated in-memory database and Jest's fake system time. */
export async function createTestServices() {
    const sqlJs = await initSqlJs();
    const database = createSqlJsDatabase(new sqlJs.Database());
    const getDatabase = createDatabaseGetter(() => database);
    getDatabase();
    let captureCount = 0;

    return {
        database,
        getDatabase,
        clock: createFakeClock(() => Date.now()),
        audioPlayer: createFakeAudioPlayer(),
        clipboard: { copyText: jest.fn().mockResolvedValue(undefined) },
        haptics: { playLightImpact: jest.fn().mockResolvedValue(undefined) },
        widget: createFakeWidget(),
        lockScreen: createFakeLockScreen(),
        wallpaperCache: createFakeWallpaperCache(),
        viewCapture: { captureView: jest.fn(async () => `file:///capture-${++captureCount}.png`) },
        fileSharing: {
            shareImage: jest.fn().mockResolvedValue(undefined),
            shareJsonFile: jest.fn().mockResolvedValue(undefined),
            pickFile: jest.fn().mockResolvedValue(null),
        },
    };
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;
