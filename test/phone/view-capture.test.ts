import { PixelRatio, Platform, type View } from "react-native";
import { captureRef } from "react-native-view-shot";

import { viewCapture } from "@/services/view-capture";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

it.each([
    { pixelRatio: 2, ios: { width: 540, height: 675 } },
    { pixelRatio: 3, ios: { width: 360, height: 450 } },
])(
    "requests a PNG of 1080×1350 pixels, in the platform's unit, at pixel ratio $pixelRatio",
    async ({ pixelRatio, ios }) => {
        jest.spyOn(PixelRatio, "get").mockReturnValue(pixelRatio);
        const view = {} as View;

        await viewCapture.captureView(view, { pixelWidth: 1080, pixelHeight: 1350 });

        const expectedSize = Platform.select({ ios, android: { width: 1080, height: 1350 } });
        expect(captureRef).toHaveBeenLastCalledWith(view, { format: "png", ...expectedSize });
    },
);
