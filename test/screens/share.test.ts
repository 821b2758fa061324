import { screen, userEvent, within } from "@testing-library/react-native";

import { getThemeById } from "@/data/themes";

import {
    INCLUDE_HIDDEN,
    getButton,
    launchSeededApp,
    openTab,
    pressButton,
    pressWordRow,
    queryCaptureView,
    runCapture,
    selectRadio,
} from "../support/app-driver";
import { captureErrorLogs } from "../support/error-logs";
import { listColors } from "../support/native-styles";

it("gives the share sheet a 1080×1350 image", async () => {
    const { services, word } = await launchSeededApp();

    await pressButton(`Share ${word.headword}`);
    await runCapture();

    expect(services.viewCapture.captureView.mock.lastCall[1]).toEqual({ pixelWidth: 1080, pixelHeight: 1350 });
    expect(services.fileSharing.shareImage.mock.calls).toEqual([[`dayleaf-${word.id}.png`, "file:///capture-1.png"]]);
});

it("draws Word Detail's word, pronunciation, definition and example, and the Dayleaf mark", async () => {
    const [, word] = (await launchSeededApp(2)).words;
    await openTab("History");
    await pressWordRow(word);

    await pressButton(`Share ${word.headword}`);

    for (const text of [word.headword, word.pronunciation, word.definition, `“${word.example}”`, /^dayleaf$/i]) {
        expect(within(queryCaptureView()).queryAllByText(text, INCLUDE_HIDDEN)).not.toHaveLength(0);
    }
});

it("draws the card in the current theme", async () => {
    const { word } = await launchSeededApp();
    const theme = getThemeById("claret");
    await openTab("Settings");
    await selectRadio(theme.name);
    await openTab("Today");

    await pressButton(`Share ${word.headword}`);

    expect(listColors(queryCaptureView(), "backgroundColor")).toContain(theme.background);
    expect(listColors(queryCaptureView(), "color")).toContain(theme.text);
});

it("opens the share sheet once on a double tap, even if the capture ends between the taps", async () => {
    const { services, word } = await launchSeededApp();

    await userEvent.press(getButton(`Share ${word.headword}`));
    await runCapture();
    await userEvent.press(getButton(`Share ${word.headword}`));

    expect(queryCaptureView()).not.toBeOnTheScreen();
    expect(services.fileSharing.shareImage).toHaveBeenCalledTimes(1);
});

it("shares again after the share sheet closes", async () => {
    const { services, word } = await launchSeededApp();

    for (let shareIndex = 0; shareIndex < 2; shareIndex++) {
        await pressButton(`Share ${word.headword}`);
        await runCapture();
    }

    expect(services.fileSharing.shareImage).toHaveBeenCalledTimes(2);
});

it.each([
    ["viewCapture", "captureView"],
    ["fileSharing", "shareImage"],
])("shows a message when %s.%s fails", async (serviceName, methodName) => {
    captureErrorLogs();
    const { services, word } = await launchSeededApp();
    services[serviceName][methodName].mockRejectedValue(new Error("Simulated failure"));

    await pressButton(`Share ${word.headword}`);
    await runCapture();

    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn’t share that/);
});
