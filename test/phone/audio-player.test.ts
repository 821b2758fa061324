import { nativeAudio } from "./fake-audio-module";

import { AUDIO_ASSETS } from "@/data/audio-assets";
import type { AudioPlayer } from "@/models/services";
import { createClipPlayer } from "@/services/audio-player";

const [AUDIO_FILE] = Object.keys(AUDIO_ASSETS);

let audioPlayer: AudioPlayer;

/** Calls `playClip` and waits until its native player has started. */
async function startClip() {
    const playback = audioPlayer.playClip(AUDIO_FILE);
    await audioPlayer.isMuted();
    return { playback, nativePlayer: nativeAudio.players.at(-1) };
}

function listPlayingPlayers() {
    return nativeAudio.players.filter((player) => player.playing);
}

beforeEach(() => {
    Object.assign(nativeAudio, { players: [], mode: null, isSessionActive: false, activationError: null });
    // Like iOS, this device reports its volume of 0 only while the session is active.
    audioPlayer = createClipPlayer(async () => nativeAudio.isSessionActive);
});

afterEach(() => {
    jest.clearAllTimers();
});

describe("clips", () => {
    it("has a clip only for a bundled audioFile", () => {
        expect(audioPlayer.hasClip(AUDIO_FILE)).toBe(true);
        expect(audioPlayer.hasClip("missing_clip.m4a")).toBe(false);
    });

    it("rejects an audioFile that is not bundled", async () => {
        await expect(audioPlayer.playClip("missing_clip.m4a")).rejects.toThrow('audioFile "missing_clip.m4a"');
    });
});

describe("playback", () => {
    it("keeps playing after a progress status", async () => {
        const { nativePlayer } = await startClip();

        nativePlayer.emit("playbackStatusUpdate", { didJustFinish: false, error: null });
        await jest.advanceTimersByTimeAsync(2000);

        expect(nativePlayer.playing).toBe(true);
    });

    it("releases the native player and the timer at the end of the clip", async () => {
        const { playback, nativePlayer } = await startClip();

        nativePlayer.finishPlayback();
        await playback;

        expect(nativePlayer).toMatchObject({ isRegistered: false, isReleased: true });
        expect(jest.getTimerCount()).toBe(0);
    });

    it("resolves the first call and restarts the clip on a second call", async () => {
        const first = await startClip();
        const second = await startClip();

        await expect(first.playback).resolves.toBeUndefined();
        expect(first.nativePlayer.isReleased).toBe(true);
        expect(listPlayingPlayers()).toEqual([second.nativePlayer]);
    });

    it("plays once when a second call arrives before the first has started", async () => {
        const firstPlayback = audioPlayer.playClip(AUDIO_FILE);
        await startClip();
        await firstPlayback;

        expect(listPlayingPlayers()).toHaveLength(1);
    });

    it("rejects when the native player reports an error", async () => {
        const { playback, nativePlayer } = await startClip();

        nativePlayer.failPlayback("Source error");

        await expect(playback).rejects.toThrow("Source error");
    });

    it("rejects when the audio session cannot be activated", async () => {
        nativeAudio.activationError = new Error("Session activation failed");

        await expect(audioPlayer.playClip(AUDIO_FILE)).rejects.toThrow("Session activation failed");
    });

    it("rejects at the timeout when the clip has not loaded", async () => {
        const { playback, nativePlayer } = await startClip();
        nativePlayer.isLoaded = false;

        jest.runOnlyPendingTimers();

        await expect(playback).rejects.toThrow("did not load");
    });

    it("plays again after an error", async () => {
        const { playback, nativePlayer } = await startClip();
        nativePlayer.failPlayback("Source error");
        await Promise.allSettled([playback]);

        await startClip();

        expect(listPlayingPlayers()).toHaveLength(1);
    });
});

describe("audio session", () => {
    it("ducks other audio during a clip", async () => {
        await startClip();

        expect(nativeAudio.mode).toMatchObject({ playsInSilentMode: true, interruptionMode: "duckOthers" });
    });

    it("stays active when one clip replaces another", async () => {
        const { playback } = await startClip();
        await startClip();
        await playback;

        expect(nativeAudio.isSessionActive).toBe(true);
    });

    it("is deactivated after an error", async () => {
        const { playback, nativePlayer } = await startClip();

        nativePlayer.failPlayback("Source error");
        await Promise.allSettled([playback]);

        expect(nativeAudio.isSessionActive).toBe(false);
    });

    it("is deactivated at the timeout, without an error, when the system has paused the clip", async () => {
        const { playback } = await startClip();

        jest.runOnlyPendingTimers();
        await playback;

        expect(nativeAudio.isSessionActive).toBe(false);
    });

    it("is active before isMuted reads the volume", async () => {
        void audioPlayer.playClip(AUDIO_FILE);

        await expect(audioPlayer.isMuted()).resolves.toBe(true);
    });
});
