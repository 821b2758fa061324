import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from "expo-audio";

import { AUDIO_ASSETS } from "@/data/audio-assets";
import type { AudioPlayer } from "@/models/services";

/** Longer than any clip. A clip that the system pauses, such as for a call, sends no final status. */
const PLAYBACK_TIMEOUT_MS = 5000;

async function activateAudioSession(): Promise<void> {
    // iOS rejects `duckOthers` unless `playsInSilentMode` is set.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" });
    await setIsAudioActiveAsync(true);
}

/** Plays `asset` on a new native player. Resolves to `true` at its end, or to `false` after an abort or a timeout. */
async function playAsset(asset: number, signal: AbortSignal): Promise<boolean> {
    if (signal.aborted) {
        return false;
    }

    const player = createAudioPlayer(asset);
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    try {
        return await new Promise<boolean>((resolve, reject) => {
            signal.addEventListener("abort", () => resolve(false));
            player.addListener("playbackStatusUpdate", ({ error, didJustFinish }) => {
                if (error) {
                    reject(new Error(`Audio playback failed: ${error}`));
                } else if (didJustFinish) {
                    resolve(true);
                }
            });
            timeoutId = setTimeout(() => {
                if (player.isLoaded) {
                    resolve(false);
                } else {
                    reject(new Error(`Audio asset did not load within ${PLAYBACK_TIMEOUT_MS} ms`));
                }
            }, PLAYBACK_TIMEOUT_MS);
            player.play();
        });
    } finally {
        clearTimeout(timeoutId);
        // `remove` unregisters the player and `release` stops it. On iOS, `pause` would also deactivate the audio
        // session 100 ms later, while the next clip is starting.
        player.remove();
        player.release();
    }
}

/**
 * Creates the player of the bundled clips. It holds the audio session, which ducks other audio, only during a clip.
 *
 * @param isMediaVolumeZero - Reads the device's media volume.
 */
export function createClipPlayer(isMediaVolumeZero: () => Promise<boolean>): AudioPlayer {
    let abortController: AbortController | undefined;
    let sessionActivation: Promise<void> | undefined;

    return {
        hasClip: (audioFile) => AUDIO_ASSETS[audioFile] !== undefined,
        async playClip(audioFile) {
            const asset = AUDIO_ASSETS[audioFile];
            if (asset === undefined) {
                throw new Error(`No bundled asset for audioFile "${audioFile}"`);
            }

            abortController?.abort();
            abortController = new AbortController();
            const { signal } = abortController;
            let didFinish = false;
            try {
                sessionActivation = activateAudioSession();
                await sessionActivation;
                didFinish = await playAsset(asset, signal);
            } finally {
                // expo-audio deactivates the session only at the end of a clip. After an abort, the next clip owns it.
                if (!didFinish && !signal.aborted) {
                    await setIsAudioActiveAsync(false);
                }
            }
        },
        async isMuted() {
            // iOS reports a stale volume until the session is active. `playClip` reports a failed activation.
            await Promise.allSettled([sessionActivation]);
            return isMediaVolumeZero();
        },
    };
}
