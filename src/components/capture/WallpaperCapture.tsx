import { ErrorBoundary } from "react-error-boundary";
import { Dimensions } from "react-native";

import { OffscreenCapture } from "@/components/capture/OffscreenCapture";
import { Wallpaper } from "@/components/capture/Wallpaper";
import { useStoreState } from "@/context/store-context";
import { useTheme } from "@/context/theme-context";
import { useWallpaperQueue } from "@/hooks/use-wallpaper-queue";
import type { CaptureOptions } from "@/models/services";

/** Returns the screen's size in pixels, in portrait whatever the current orientation. */
function getPortraitScreenSize(): CaptureOptions {
    const { width, height, scale } = Dimensions.get("screen");
    return {
        pixelWidth: Math.round(Math.min(width, height) * scale),
        pixelHeight: Math.round(Math.max(width, height) * scale),
    };
}

function WallpaperQueue() {
    const { nextImage, saveImage, abortQueue } = useWallpaperQueue();
    if (!nextImage) {
        return null;
    }
    return (
        <OffscreenCapture
            key={nextImage.fileName}
            {...getPortraitScreenSize()}
            onCapture={(capturedUri) => saveImage(nextImage, capturedUri)}
            onError={(error) => abortQueue(nextImage, error)}
        >
            {(size) => <Wallpaper word={nextImage.word} {...size} />}
        </OffscreenCapture>
    );
}

/** While the lock screen setting is on, fills the wallpaper cache. Each refresh and theme change restarts the queue. */
export function WallpaperCapture() {
    const theme = useTheme();
    const isEnabled = useStoreState((state) => state.settings.lockScreenEnabled);
    const refreshCount = useStoreState((state) => state.refreshCount);
    if (!isEnabled || refreshCount === 0) {
        return null;
    }
    // A cache that cannot be read must not replace the app with its error screen. React logs the error.
    return (
        <ErrorBoundary key={`${theme.id}-${refreshCount}`} fallback={null}>
            <WallpaperQueue />
        </ErrorBoundary>
    );
}
