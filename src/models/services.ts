import type { View } from "react-native";

import type { Database } from "@/models/database";
import type { WidgetContent } from "@/models/schedule";

/** The only source of the current time and of the time zone. Dates are `YYYY-MM-DD`. */
export type Clock = {
    /** Returns the current epoch milliseconds. */
    getTimestamp(): number;
    getLocalDate(): string;
    /** Returns the epoch milliseconds at which `date` starts in the current time zone. */
    getMidnightTimestamp(date: string): number;
};

export type AudioPlayer = {
    hasClip(audioFile: string): boolean;
    /** Plays the clip from its start. Resolves when it ends or another call replaces it; rejects if playback fails. */
    playClip(audioFile: string): Promise<void>;
    /** Returns whether the media volume is 0. Call it after `playClip`; iOS can report a stale volume before. */
    isMuted(): Promise<boolean>;
};

export type Clipboard = {
    copyText(text: string): Promise<void>;
};

export type Haptics = {
    playLightImpact(): Promise<void>;
};

/** A word that was published to the widget for a local date. */
export type TimelineEntry = {
    date: string;
    wordId: string;
};

export type Widget = {
    /** Returns the number of widgets that the user has placed. */
    getWidgetCount(): Promise<number>;
    /** Returns the entries that the system displays without running the app: the iOS timeline, or none on Android. */
    listTimelineEntries(): Promise<TimelineEntry[]>;
    updateWidget(content: WidgetContent): Promise<void>;
    /** Asks the launcher to add a widget. Resolves to `false` if the launcher or the platform cannot. */
    requestPinWidget(): Promise<boolean>;
};

/** Access to the lock screen wallpaper. It has no operation that writes the home wallpaper. */
export type LockScreen = {
    /** Returns whether the device can set the lock screen wallpaper separately. */
    isWallpaperSupported(): boolean;
    isSetWallpaperAllowed(): boolean;
    /** Resolves to `false` if the device ignored the call or also changed the home wallpaper. */
    setLockScreenWallpaper(wallpaperUri: string): Promise<boolean>;
};

/** Persistent wallpaper images, which the headless task can set but cannot capture. */
export type WallpaperCache = {
    findImageUri(fileName: string): string | null;
    /** Moves the image at `capturedUri` into the cache. */
    saveImage(fileName: string, capturedUri: string): Promise<void>;
    deleteImagesExcept(retainedFileNames: readonly string[]): void;
};

export type CaptureOptions = {
    pixelWidth: number;
    pixelHeight: number;
};

export type ViewCapture = {
    /** Captures a mounted view as a temporary PNG image of exactly the given size, and resolves to its URI. */
    captureView(view: View, options: CaptureOptions): Promise<string>;
};

export type PickedFile = {
    byteCount: number;
    readText(): Promise<string>;
};

/** The system share sheet and document picker. Dismissing either is not an error. */
export type FileSharing = {
    shareImage(fileName: string, capturedUri: string): Promise<void>;
    shareJsonFile(fileName: string, json: string): Promise<void>;
    /** Resolves to `null` if the user cancels. */
    pickFile(): Promise<PickedFile | null>;
};

/** Everything that touches the device. Each entry point passes its own implementations to `<App>`. */
export type Services = {
    /** Returns the shared, migrated connection. Throws if it cannot be opened; a later call retries. */
    getDatabase(): Database;
    clock: Clock;
    audioPlayer: AudioPlayer;
    clipboard: Clipboard;
    haptics: Haptics;
    widget: Widget;
    lockScreen: LockScreen;
    wallpaperCache: WallpaperCache;
    viewCapture: ViewCapture;
    fileSharing: FileSharing;
};

/** The services of the daily refresh, which also runs with no screen mounted. */
export type RefreshServices = Pick<Services, "getDatabase" | "clock" | "widget" | "lockScreen" | "wallpaperCache">;
