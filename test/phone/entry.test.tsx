import "../widget/fake-android-widget-module";
import "../widget/fake-ios-widget-module";
import { nativeAudio } from "./fake-audio-module";
import { fakeDeviceModule } from "./fake-device-module";

import { render, screen, userEvent } from "@testing-library/react-native";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { openDatabaseSync, type SQLiteDatabase } from "expo-sqlite";
import { AppRegistry, Platform } from "react-native";
import initSqlJs from "sql.js";

import { findWord } from "@/data/catalog";
import { getDatabase } from "@/services/database";
import { listAssignments } from "@/storage/assignment-storage";

import { createSqlJsDatabase } from "../../dev/fakes/sql-js-database";

jest.mock("expo-splash-screen", () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn(async () => true) }));
jest.mock("expo-sqlite", () => ({ openDatabaseSync: jest.fn() }));

const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask");

/** Renders the component that the entry registered, and waits for its first screen. */
async function launchApp(): Promise<void> {
    // Expo first registers a placeholder with the same key.
    const [, getRootComponent] = registerComponent.mock.calls.findLast(([appKey]) => appKey === "main");
    const RootComponent = getRootComponent();
    render(<RootComponent />);
    await screen.findAllByRole("heading");
}

beforeAll(async () => {
    const sqlJs = await initSqlJs();
    jest.mocked(openDatabaseSync).mockImplementation(() => createSqlJsDatabase(new sqlJs.Database()) as SQLiteDatabase);
    require("../../index");
});

it("registers the headless task on Android only", () => {
    const taskKeys = registerHeadlessTask.mock.calls.map(([taskKey]) => taskKey);

    expect(taskKeys).toEqual(Platform.select({ android: ["RNWidgetBackgroundTask"], ios: [] }));
});

it("schedules the daily refresh on Android only", () => {
    expect(fakeDeviceModule.scheduleDailyRefresh?.mock.calls.length).toBe(Platform.select({ android: 1 }));
});

it("disables the automatic hiding of the splash screen, and hides it at mount", async () => {
    expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
    jest.mocked(hide).mockClear();

    await launchApp();

    expect(hide).toHaveBeenCalled();
});

it("opens one dedicated database connection for the life of the process", async () => {
    await launchApp();
    screen.unmount();
    await launchApp();

    expect(jest.mocked(openDatabaseSync).mock.calls).toEqual([["dayleaf.db", { useNewConnection: true }]]);
});

it("does not use the audio session at launch", async () => {
    await launchApp();

    expect(nativeAudio).toMatchObject({ mode: null, isSessionActive: false, players: [] });
});

it("assigns and shows the first word through the phone services", async () => {
    await launchApp();

    await userEvent.press(screen.getByRole("radio", { name: /Advanced/ }));
    await userEvent.press(screen.getByRole("button", { name: "Show my first word" }));

    const [{ wordId }] = listAssignments(getDatabase());
    expect(await screen.findByRole("heading", { name: findWord(wordId).headword })).toBeOnTheScreen();
});
