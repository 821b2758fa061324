import { fireEvent, screen, userEvent, within } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { WORDS } from "@/data/catalog";
import { DEFAULT_THEME } from "@/data/themes";

import {
    advanceTime,
    getButton,
    getHeading,
    getTab,
    launchApp,
    launchSeededApp,
    pressButton,
    relaunchApp,
} from "../support/app-driver";
import { captureErrorLogs } from "../support/error-logs";
import { listColors } from "../support/native-styles";
import { createServicesWithHistory, shiftSystemDate, TODAY } from "../support/stored-data";

describe("the entry", () => {
    it("has the pronunciation, part of speech, definition, example and origin", async () => {
        const word = WORDS.find(({ origin }) => origin !== null);

        await launchApp(await createServicesWithHistory({ [TODAY]: word.id }));

        expect(within(getButton("Play pronunciation")).getByText(word.pronunciation)).toBeVisible();
        for (const text of [word.partOfSpeech, word.definition, `“${word.example}”`, "Origin", word.origin]) {
            expect(screen.getByText(text)).toBeVisible();
        }
    });

    it("has no origin section for a word without an origin", async () => {
        const word = WORDS.find(({ origin }) => origin === null);

        await launchApp(await createServicesWithHistory({ [TODAY]: word.id }));

        expect(getHeading(word.headword)).toBeVisible();
        expect(screen.queryByText("Origin")).not.toBeOnTheScreen();
    });
});

describe("the bookmark", () => {
    it("is kept over a relaunch", async () => {
        const { services, word } = await launchSeededApp();
        await pressButton(`Save ${word.headword}`);

        await relaunchApp(services);

        expect(getButton(`Remove ${word.headword} from saved`)).toBeVisible();
    });

    it("plays a light haptic", async () => {
        const { services, word } = await launchSeededApp();

        await pressButton(`Save ${word.headword}`);

        expect(services.haptics.playLightImpact).toHaveBeenCalledTimes(1);
    });
});

describe("copying", () => {
    it("shows “Copied” for a few seconds", async () => {
        const { word } = await launchSeededApp();

        await userEvent.longPress(getHeading(word.headword));
        await advanceTime(1000);
        expect(screen.getByRole("alert", { name: "Copied" })).toBeOnTheScreen();

        await advanceTime(3000);
        expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
    });

    it("is a screen reader action whose result is announced", async () => {
        const { word } = await launchSeededApp();
        const heading = getHeading(word.headword);
        const { name } = heading.props.accessibilityActions.find(({ label }) => label === "Copy");

        fireEvent(heading, "accessibilityAction", { nativeEvent: { actionName: name } });
        await advanceTime(0);

        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Copied");
    });

    it("does not start on a short press", async () => {
        const { services, word } = await launchSeededApp();

        await userEvent.press(getHeading(word.headword));

        expect(services.clipboard.copyText).not.toHaveBeenCalled();
    });

    it("reports a clipboard failure", async () => {
        captureErrorLogs();
        const { services, word } = await launchSeededApp();
        services.clipboard.copyText.mockRejectedValue(new Error("Simulated clipboard failure"));

        await userEvent.longPress(getHeading(word.headword));

        expect(screen.getByRole("alert")).toHaveTextContent(/Couldn’t copy that/);
    });
});

describe("playback", () => {
    const isPlaying = () => listColors(getButton("Play pronunciation"), "borderColor").includes(DEFAULT_THEME.accent);

    it("highlights the button until the clip ends", async () => {
        const { services } = await launchSeededApp();

        await pressButton("Play pronunciation");
        expect(isPlaying()).toBe(true);

        services.audioPlayer.finishClip();
        await advanceTime(0);
        expect(isPlaying()).toBe(false);
    });

    it("restarts on a second press and stays highlighted", async () => {
        const { services, word } = await launchSeededApp();

        await pressButton("Play pronunciation");
        await pressButton("Play pronunciation");

        expect(services.audioPlayer.playedAudioFiles).toEqual([word.audioFile, word.audioFile]);
        expect(isPlaying()).toBe(true);
    });

    it("shows “Sound is off” only when the device is muted", async () => {
        const { services } = await launchSeededApp();
        await pressButton("Play pronunciation");
        expect(screen.queryByRole("alert")).not.toBeOnTheScreen();

        services.audioPlayer.volume = 0;
        await pressButton("Play pronunciation");

        expect(screen.getByRole("alert", { name: "Sound is off" })).toBeOnTheScreen();
    });

    it("does not wait for the volume", async () => {
        const { services, word } = await launchSeededApp();
        services.audioPlayer.isMuted = () => new Promise(() => {});

        await pressButton("Play pronunciation");

        expect(services.audioPlayer.playedAudioFiles).toEqual([word.audioFile]);
    });

    it("is disabled when the clip is missing", async () => {
        const services = await createServicesWithHistory({ [TODAY]: WORDS[0].id });
        services.audioPlayer.missingAudioFiles.add(WORDS[0].audioFile);

        await launchApp(services);

        expect(getButton("Play pronunciation")).toBeDisabled();
    });

    it("ends with a message when the clip fails", async () => {
        captureErrorLogs();
        const { services } = await launchSeededApp();
        await pressButton("Play pronunciation");

        services.audioPlayer.failClip(new Error("Simulated playback failure"));
        await advanceTime(0);

        expect(screen.getByRole("alert")).toHaveTextContent(/Couldn’t play that/);
        expect(isPlaying()).toBe(false);
    });
});

describe("an exhausted catalog", () => {
    it("shows “You have met every word” with the last word from the next day", async () => {
        const { services, word } = await launchSeededApp(WORDS.length);
        expect(screen.queryByText("You have met every word")).not.toBeOnTheScreen();

        shiftSystemDate(1);
        await relaunchApp(services);

        expect(getHeading("You have met every word")).toBeVisible();
        expect(getHeading(word.headword)).toBeVisible();
    });

    it("has a button that opens Practice", async () => {
        await launchSeededApp(WORDS.length + 1);

        await pressButton("Practice your words");

        expect(getTab("Practice")).toBeSelected();
    });
});
