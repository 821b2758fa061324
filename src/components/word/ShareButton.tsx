import { useState } from "react";

import { OffscreenCapture } from "@/components/capture/OffscreenCapture";
import { SHARE_CARD_SIZE, ShareCard } from "@/components/capture/ShareCard";
import { IconButton } from "@/components/controls/IconButton";
import { useServices } from "@/context/services-context";
import { useReportError } from "@/hooks/use-report-error";
import { useThrottle } from "@/hooks/use-throttle";
import type { Word } from "@/models/word";

/** The header button that captures the share card of `word` and passes it to the share sheet. */
export function ShareButton({ word }: { word: Word }) {
    const { fileSharing } = useServices();
    const reportError = useReportError();
    const runThrottled = useThrottle();
    const [isCapturing, setIsCapturing] = useState(false);

    function handleCapture(capturedUri: string) {
        setIsCapturing(false);
        return fileSharing.shareImage(`dayleaf-${word.id}.png`, capturedUri);
    }

    function handleError(error: unknown) {
        setIsCapturing(false);
        reportError(`share word ${word.id}`, error, "Couldn’t share that. Please try again.");
    }

    return (
        <>
            <IconButton
                label={`Share ${word.headword}`}
                iconName="share-outline"
                color="secondaryText"
                onPress={() => runThrottled(() => setIsCapturing(true))}
            />
            {isCapturing && (
                <OffscreenCapture {...SHARE_CARD_SIZE} onCapture={handleCapture} onError={handleError}>
                    {(size) => <ShareCard word={word} {...size} />}
                </OffscreenCapture>
            )}
        </>
    );
}
