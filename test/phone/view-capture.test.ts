import { PixelRatio, Platform, type View } from "react-native";
import { captureRef } from "react-native-view-shot";

import { viewCapture } from "@/services/view-capture";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

const CAPTURE_OPTIONS = { pixelWidth: 1080, pixelHeight: 1350 };
const view = {} as View;

beforeEach(() => {
    jest.mocked(captureRef).mockReset();
});

it("captures a view that mounts on the next frame", async () => {
    jest.mocked(captureRef).mockRejectedValue(new Error("No view found with reactTag"));
    requestAnimationFrame(() => jest.mocked(captureRef).mockResolvedValue("file:///capture.png"));

    const [capturedUri] = await Promise.all([viewCapture.captureView(view, CAPTURE_OPTIONS), jest.runAllTimersAsync()]);

    expect(capturedUri).toBe("file:///capture.png");
});

it.each([
    { pixelRatio: 2, ios: { width: 540, height: 675 } },
    { pixelRatio: 3, ios: { width: 360, height: 450 } },
])(
    "requests a PNG of 1080×1350 pixels, in the platform's unit, at pixel ratio $pixelRatio",
    async ({ pixelRatio, ios }) => {
        jest.spyOn(PixelRatio, "get").mockReturnValue(pixelRatio);

        await Promise.all([viewCapture.captureView(view, CAPTURE_OPTIONS), jest.runAllTimersAsync()]);

        const expectedSize = Platform.select({ ios, android: { width: 1080, height: 1350 } });
        expect(captureRef).toHaveBeenLastCalledWith(view, { format: "png", ...expectedSize });
    },
);
