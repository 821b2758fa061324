import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { PixelRatio, View } from "react-native";

import { useServices } from "@/context/services-context";
import type { CaptureOptions } from "@/models/services";

/** The size of the captured view in dp. */
export type CaptureSize = {
    width: number;
    height: number;
};

type OffscreenCaptureProps = CaptureOptions & {
    children: (size: CaptureSize) => ReactNode;
    /** Not called if the component unmounts during the capture. */
    onCapture: (capturedUri: string) => Promise<void>;
    /** Called if the capture or `onCapture` fails. */
    onError: (error: unknown) => void;
};

const OFFSCREEN_LEFT = -10_000;

/** Lays `children` out off screen, one device pixel to one image pixel, and captures them once. */
export function OffscreenCapture({ pixelWidth, pixelHeight, children, onCapture, onError }: OffscreenCaptureProps) {
    const { viewCapture } = useServices();
    const viewRef = useRef<View>(null);
    const [hasLayout, setHasLayout] = useState(false);
    const handleCapture = useEffectEvent(onCapture);
    const handleError = useEffectEvent(onError);
    const size = { width: pixelWidth / PixelRatio.get(), height: pixelHeight / PixelRatio.get() };

    useEffect(() => {
        if (!hasLayout || !viewRef.current) {
            return;
        }
        let isMounted = true;
        viewCapture
            .captureView(viewRef.current, { pixelWidth, pixelHeight })
            .then((capturedUri) => (isMounted ? handleCapture(capturedUri) : undefined))
            .catch((error) => handleError(error));
        return () => {
            isMounted = false;
        };
    }, [hasLayout, viewCapture, pixelWidth, pixelHeight]);

    return (
        <View aria-hidden className="pointer-events-none absolute top-0" style={{ left: OFFSCREEN_LEFT }}>
            <View
                ref={viewRef}
                testID="offscreen-capture"
                collapsable={false}
                onLayout={() => setHasLayout(true)}
                className="bg-background"
                style={size}
            >
                {children(size)}
            </View>
        </View>
    );
}
