import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { WORDS } from "@/data/catalog";
import { CONSONANT_SOUNDS, VOWEL_SOUNDS } from "@/data/respelling-key";

import { version } from "../../package.json";
import { getHeading, launchSeededApp, openTab, pressButton, selectRadio } from "../support/app-driver";

async function openSettings(dayCount = 1) {
    const app = await launchSeededApp(dayCount);
    await openTab("Settings");
    return app;
}

describe("the level", () => {
    it("moves its check to the selected level", async () => {
        await openSettings();

        await selectRadio("Foundation");

        expect(screen.getByRole("radio", { name: "Foundation" })).toBeChecked();
        expect(screen.getByRole("radio", { name: "Advanced" })).not.toBeChecked();
    });

    it("changes tomorrow's word and not today's", async () => {
        const { services, word } = await openSettings();

        await selectRadio("Foundation");

        expect(services.widget.content.schedule[1].word.level).toBe("foundation");
        await openTab("Today");
        expect(getHeading(word.headword)).toBeVisible();
    });

    it("names the following level when the selected level is exhausted", async () => {
        await openSettings(WORDS.filter(({ level }) => level === "advanced").length);

        expect(screen.getByText(/every Advanced word.*Expert/)).toBeVisible();
    });

    it("says when every level is exhausted", async () => {
        await openSettings(WORDS.length);

        expect(screen.getByText(/every word at every level/)).toBeVisible();
    });
});

describe("“About the widget”", () => {
    it("has an image of the widget", async () => {
        await openSettings();

        await pressButton("About the widget");

        expect(screen.getByRole("img", { name: /widget/ })).toBeVisible();
    });

    it("has numbered steps for this platform", async () => {
        await openSettings();

        await pressButton("About the widget");

        expect(screen.getAllByText(/^[123]$/)).toHaveLength(Platform.select({ ios: 6, android: 3 }));
        expect(screen.getByText(Platform.select({ ios: /Tap Edit/, android: /Tap Widgets/ }))).toBeVisible();
    });

    if (Platform.OS === "ios") {
        it("has no pin button", async () => {
            await openSettings();

            await pressButton("About the widget");

            expect(screen.queryByRole("button", { name: "Add to home screen" })).not.toBeOnTheScreen();
        });
    } else {
        it("pins the widget", async () => {
            const { services } = await openSettings();
            services.widget.widgetCount = 0;
            await pressButton("About the widget");

            await pressButton("Add to home screen");

            expect(services.widget.widgetCount).toBe(1);
        });

        it("points to the steps when the launcher cannot pin", async () => {
            const { services } = await openSettings();
            services.widget.isPinningSupported = false;
            await pressButton("About the widget");

            await pressButton("Add to home screen");

            expect(screen.getByRole("alert")).toHaveTextContent(/Follow the steps/);
        });
    }
});

it("lists each symbol of the respelling table with its example word in the pronunciation key", async () => {
    await openSettings();

    await pressButton("Pronunciation key");

    for (const sounds of [VOWEL_SOUNDS, CONSONANT_SOUNDS]) {
        const rows = sounds.map(({ symbol, example }) => symbol + example.prefix + example.match + example.suffix);
        expect(screen.root).toHaveTextContent(rows.join(""), { exact: false });
    }
});

it("states the version, privacy, the origin of the entries and the voice, and credits in About", async () => {
    await openSettings();

    await pressButton("About Dayleaf");

    for (const text of [`Version ${version}`, /collects nothing/, /language model/, /synthesized/, "Credits"]) {
        expect(screen.getByText(text)).toBeVisible();
    }
});
