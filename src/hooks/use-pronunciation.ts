import { useState } from "react";

import { useServices } from "@/context/services-context";
import { useShowToast } from "@/context/toast-context";
import { useReportError } from "@/hooks/use-report-error";
import type { Word } from "@/models/word";
import { logError } from "@/utils/log";

/** Returns the playback state of the clip of `word`, and a function that plays it from its start. */
export function usePronunciation({ audioFile }: Word) {
    const { audioPlayer } = useServices();
    const showToast = useShowToast();
    const reportError = useReportError();
    // A count, not a flag: a second tap starts its playback before the first tap's promise resolves.
    const [playbackCount, setPlaybackCount] = useState(0);

    async function warnIfMuted() {
        if (await audioPlayer.isMuted()) {
            showToast("Sound is off", "volume-mute");
        }
    }

    function playPronunciation() {
        setPlaybackCount((count) => count + 1);
        audioPlayer
            .playClip(audioFile)
            .catch((error) => reportError(`play clip ${audioFile}`, error, "Couldn’t play that. Please try again."))
            .finally(() => setPlaybackCount((count) => count - 1));
        warnIfMuted().catch((error) => logError("read the media volume", error));
    }

    return { hasClip: audioPlayer.hasClip(audioFile), isPlaying: playbackCount > 0, playPronunciation };
}
