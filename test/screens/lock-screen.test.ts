import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { WORDS } from "@/data/catalog";
import { getThemeById } from "@/data/themes";

import {
    advanceTime,
    emitSystemEvent,
    launchSeededApp,
    openTab,
    pressButton,
    pressElement,
    queryCaptureView,
    relaunchApp,
    runCapture,
    selectRadio,
    setWindowSize,
} from "../support/app-driver";
import { captureErrorLogs } from "../support/error-logs";
import { listColors } from "../support/native-styles";
import { shiftSystemDate } from "../support/stored-data";

const APPLIED_PATTERN = /^Today’s word is on your lock screen/;
const ERROR_PATTERN = /^Couldn’t set your lock screen/;

function pressToggle(): Promise<void> {
    return pressElement(screen.getByRole("switch", { name: "Today’s word on the lock screen" }));
}

async function enableLockScreen(dayCount = 1) {
    const app = await launchSeededApp(dayCount);
    await openTab("Settings");
    await pressToggle();
    return app;
}

async function runAllCaptures(): Promise<void> {
    while (queryCaptureView()) {
        await runCapture();
    }
}

describe("the setting", () => {
    it("shows its progress until today's image is set", async () => {
        await enableLockScreen();
        expect(screen.getByText(/^Setting your lock screen/)).toBeVisible();

        await runCapture();

        expect(screen.getByRole("switch")).toBeChecked();
        expect(screen.getByText(APPLIED_PATTERN)).toBeVisible();
    });

    it("returns to off with an explanation when the permission is refused", async () => {
        const { services } = await launchSeededApp();
        services.lockScreen.behavior = "refused";
        await openTab("Settings");

        await pressToggle();

        expect(screen.getByRole("switch")).not.toBeChecked();
        expect(screen.getByText(/doesn’t allow Dayleaf to change the wallpaper/)).toBeVisible();
    });

    it("returns to off with an explanation when the device ignores the call", async () => {
        const { services } = await enableLockScreen();
        services.lockScreen.behavior = "incompatible";

        await runCapture();

        expect(screen.getByRole("switch")).not.toBeChecked();
        expect(screen.getByText(/didn’t change the lock screen/)).toBeVisible();
    });

    it("is replaced by this platform's explanation where it is unsupported", async () => {
        const { services } = await launchSeededApp();
        services.lockScreen.behavior = "unsupported";
        await relaunchApp(services);

        await openTab("Settings");

        expect(screen.queryByRole("switch")).not.toBeOnTheScreen();
        expect(screen.getByText(Platform.select({ ios: /lock screen widget/, android: /can’t change/ }))).toBeVisible();
    });

    it.each([
        ["viewCapture", "captureView"],
        ["wallpaperCache", "saveImage"],
        ["lockScreen", "setLockScreenWallpaper"],
    ])("recovers with “Try again” after %s.%s fails", async (serviceName, methodName) => {
        captureErrorLogs();
        const { services } = await enableLockScreen();
        jest.spyOn(services[serviceName], methodName).mockRejectedValueOnce(new Error("Simulated failure"));
        await runCapture();
        expect(screen.getByText(ERROR_PATTERN)).toBeVisible();

        await pressButton("Try again");
        await runCapture();

        expect(screen.getByText(APPLIED_PATTERN)).toBeVisible();
    });
});

describe("the image", () => {
    it("has the word, the pronunciation and the definition", async () => {
        const { word } = await enableLockScreen();

        expect(queryCaptureView()).toHaveTextContent(word.headword + word.pronunciation + word.definition);
    });

    it("is hidden from screen readers", async () => {
        const { word } = await enableLockScreen();

        expect(screen.queryByText(word.pronunciation)).not.toBeOnTheScreen();
    });

    it("has the screen's portrait size in pixels when the device is in landscape", async () => {
        setWindowSize(844, 390);
        const { services } = await enableLockScreen();

        await runCapture();

        expect(services.viewCapture.captureView.mock.lastCall[1]).toEqual({ pixelWidth: 1170, pixelHeight: 2532 });
    });

    it("is captured and set again at once after a theme change", async () => {
        const { services } = await enableLockScreen();
        await runCapture();

        await selectRadio("Plum");
        expect(listColors(queryCaptureView(), "color")).toContain(getThemeById("plum").text);
        await runCapture();

        expect(services.lockScreen.wallpaperUris).toEqual(["file:///capture-1.png", "file:///capture-2.png"]);
    });
});

describe("the capture queue", () => {
    it("caches today's image and the next 30", async () => {
        const { services } = await enableLockScreen();

        await runAllCaptures();

        expect(services.wallpaperCache.urisByFileName.size).toBe(31);
    });

    it("sets only today's image", async () => {
        const { services } = await enableLockScreen();

        await runAllCaptures();

        expect(services.lockScreen.wallpaperUris).toEqual(["file:///capture-1.png"]);
    });

    it("asks the user to keep the app open until it is empty", async () => {
        await enableLockScreen();
        await runCapture();
        expect(screen.getByText(/Keep Dayleaf open/)).toBeVisible();

        await runAllCaptures();

        expect(screen.queryByText(/Keep Dayleaf open/)).not.toBeOnTheScreen();
    });

    it("reports a cache that cannot be read in Settings, without replacing the app", async () => {
        captureErrorLogs(/Simulated cache failure/);
        const { services } = await enableLockScreen();
        services.wallpaperCache.findImageUri = () => {
            throw new Error("Simulated cache failure");
        };

        await relaunchApp(services);
        await openTab("Settings");

        expect(screen.getByText(ERROR_PATTERN)).toBeVisible();
    });

    it("lets the next day's launch set its cached image without a capture", async () => {
        const { services } = await enableLockScreen();
        await runCapture();
        await runCapture();

        shiftSystemDate(1);
        await relaunchApp(services);

        expect(services.lockScreen.wallpaperUris).toEqual(["file:///capture-1.png", "file:///capture-2.png"]);
    });

    it("catches up on a return to the foreground when today's image is not cached", async () => {
        const { services } = await enableLockScreen();
        await runCapture();

        shiftSystemDate(3);
        await emitSystemEvent("change", "active");
        await runCapture();

        expect(services.lockScreen.wallpaperUris).toHaveLength(2);
    });

    it("captures the last word once when the catalog is exhausted", async () => {
        const { services } = await enableLockScreen(WORDS.length + 1);

        await runAllCaptures();

        expect(services.viewCapture.captureView).toHaveBeenCalledTimes(1);
    });
});

describe("turning the setting off", () => {
    it("stops the queue and deletes the cached images", async () => {
        const { services } = await enableLockScreen();
        await runCapture();

        await pressToggle();

        expect(queryCaptureView()).not.toBeOnTheScreen();
        expect(services.wallpaperCache.urisByFileName.size).toBe(0);
    });

    it("and on again sets the wallpaper again on the same day", async () => {
        const { services } = await enableLockScreen();
        await runCapture();

        await pressToggle();
        await pressToggle();
        await runCapture();

        expect(services.lockScreen.wallpaperUris).toHaveLength(2);
    });

    it("shows no error when the interrupted capture fails", async () => {
        captureErrorLogs();
        const { services } = await enableLockScreen();
        services.viewCapture.captureView.mockImplementation(
            () => new Promise((_resolve, reject) => setTimeout(reject, 1000, new Error("Simulated missing view"))),
        );
        await runCapture();

        await pressToggle();
        await advanceTime(1000);

        expect(screen.queryByText(ERROR_PATTERN)).not.toBeOnTheScreen();
    });

    it("deletes an image that was still being saved", async () => {
        const { wallpaperCache } = (await enableLockScreen()).services;
        await runCapture();
        wallpaperCache.saveImage = async (fileName, capturedUri) => {
            await new Promise((resolve) => setTimeout(resolve, 1000));
            wallpaperCache.urisByFileName.set(fileName, capturedUri);
        };
        await runCapture();

        await pressToggle();
        await advanceTime(1000);

        expect(wallpaperCache.urisByFileName.size).toBe(0);
    });
});
