import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { ViewCapture } from "@/models/services";

/** Captures views with react-native-view-shot, whose `width` and `height` are points on iOS and pixels on Android. */
export const viewCapture: ViewCapture = {
    async captureView(view, { pixelWidth, pixelHeight }) {
        // Fabric emits `onLayout` before it mounts the native view, which Android does on its next frame.
        await new Promise((resolve) => requestAnimationFrame(resolve));

        const pixelsPerUnit = Platform.OS === "ios" ? PixelRatio.get() : 1;
        return captureRef(view, {
            format: "png",
            width: pixelWidth / pixelsPerUnit,
            height: pixelHeight / pixelsPerUnit,
        });
    },
};
