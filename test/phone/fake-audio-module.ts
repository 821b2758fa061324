import type { AudioMode } from "expo-audio";

/** The state of expo-audio's native side. */
export const nativeAudio = {
    players: [] as FakeNativePlayer[],
    mode: null as Partial<AudioMode> | null,
    isSessionActive: false,
    activationError: null as Error | null,
};

class FakeNativePlayer extends globalThis.expo.EventEmitter {
    isLoaded = true;
    playing = false;
    isRegistered = true;
    isReleased = false;

    constructor() {
        super();
        nativeAudio.players.push(this);
    }

    play() {
        this.playing = nativeAudio.isSessionActive;
    }

    remove() {
        this.isRegistered = false;
    }

    release() {
        this.playing = false;
        this.isReleased = true;
    }

    /** Simulates the end of the clip, at which expo-audio deactivates the session. */
    finishPlayback() {
        this.playing = false;
        nativeAudio.isSessionActive = false;
        this.emit("playbackStatusUpdate", { didJustFinish: true, error: null });
    }

    /** Simulates a decoding error, after which expo-audio leaves the session active. */
    failPlayback(error: string) {
        this.playing = false;
        this.emit("playbackStatusUpdate", { didJustFinish: false, error });
    }
}

// `requireNativeModule` reads this registry on import, so a test must import this file before the code under test.
globalThis.expo.modules.ExpoAudio = {
    AudioPlayer: FakeNativePlayer,
    AudioRecorder: class {},
    async setAudioModeAsync(mode: Partial<AudioMode>) {
        nativeAudio.mode = mode;
    },
    async setIsAudioActiveAsync(isActive: boolean) {
        await new Promise(setImmediate);
        if (isActive && nativeAudio.activationError) {
            throw nativeAudio.activationError;
        }
        nativeAudio.isSessionActive = isActive;
    },
};
