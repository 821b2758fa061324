import { screen, userEvent, within } from "@testing-library/react-native";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Platform, StatusBar, StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { DEFAULT_THEME, getThemeById, THEMES } from "@/data/themes";
import { FONT_FAMILIES } from "@/models/font";
import { updateSettings } from "@/storage/settings-storage";

import {
    advanceTime,
    getButton,
    getHeading,
    getTab,
    INCLUDE_HIDDEN,
    launchApp,
    launchSeededApp,
    openTab,
    selectRadio,
    setWindowSize,
} from "../support/app-driver";
import { listColors } from "../support/native-styles";
import { createSeededServices } from "../support/stored-data";

jest.mock("expo-system-ui", () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));

const DARK_THEME = getThemeById("plum");

describe("the theme swatches", () => {
    beforeEach(async () => {
        await launchSeededApp();
        await openTab("Settings");
    });

    it("are ten radios, each in its own theme's background color", () => {
        for (const { name, background } of THEMES) {
            expect(listColors(screen.getByRole("radio", { name }), "backgroundColor")).toContain(background);
        }
    });

    it("move their check to the selected theme", async () => {
        await selectRadio(DARK_THEME.name);

        expect(screen.getByRole("radio", { name: DARK_THEME.name })).toBeChecked();
        expect(screen.getByRole("radio", { name: DEFAULT_THEME.name })).not.toBeChecked();
    });
});

describe("a change to a dark theme", () => {
    beforeEach(async () => {
        await launchSeededApp();
        await openTab("History");
        await openTab("Settings");
        await selectRadio(DARK_THEME.name);
    });

    it("reaches the status bar", () => {
        expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe("light-content");
    });

    it("reaches the root background", () => {
        expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(DARK_THEME.background);
    });

    it("reaches the keyboard", async () => {
        await openTab("History");

        expect(screen.getByRole("searchbox")).toHaveProp("keyboardAppearance", "dark");
    });

    it("reaches the tab bar", () => {
        expect(listColors(getTab("Settings"), "color")).toEqual([DARK_THEME.accent]);
        expect(listColors(getTab("Today"), "color")).toEqual([DARK_THEME.secondaryText]);
    });

    it("leaves no text of the live preview or a mounted screen in the previous theme", () => {
        const textColors = listColors(screen.root, "color");

        expect(textColors).toContain(DARK_THEME.text);
        expect(textColors).not.toContain(DEFAULT_THEME.text);
        expect(textColors).not.toContain(DEFAULT_THEME.secondaryText);
    });
});

it("cross-fades the background over 250 ms", async () => {
    await launchSeededApp();

    const styles = screen.UNSAFE_getAllByType(Animated.View).map((view) => StyleSheet.flatten(view.props.style));

    expect(styles.find(({ backgroundColor }) => backgroundColor === DEFAULT_THEME.background)).toMatchObject({
        transitionProperty: "backgroundColor",
        transitionDuration: 250,
    });
});

it("never applies the default background when it launches in a stored dark theme", async () => {
    const services = await createSeededServices(1);
    updateSettings(services.database, { themeId: DARK_THEME.id });

    await launchApp(services);

    expect(jest.mocked(setBackgroundColorAsync).mock.calls).toEqual([[DARK_THEME.background]]);
});

describe("native styles", () => {
    it("give the entry its fonts, sizes and line heights", async () => {
        const { word } = await launchSeededApp();

        const headwordText = within(getHeading(word.headword)).getByText(word.headword);
        expect(headwordText).toHaveStyle({ fontFamily: "Fraunces_600SemiBold", fontSize: 46 });
        for (const [text, fontFamily, fontSize, lineHeight] of [
            [word.definition, "Newsreader_400Regular", 23, 31],
            [`“${word.example}”`, "Newsreader_400Regular_Italic", 19, 27],
            [word.pronunciation, "Figtree_400Regular", 16, 22],
            ["Saturday", "Figtree_600SemiBold", 12, 16],
        ] as const) {
            expect(screen.getByText(text)).toHaveStyle({ fontFamily, fontSize, lineHeight });
        }
    });

    it("give the definition a smaller size on a short window", async () => {
        setWindowSize(320, 568);

        const { word } = await launchSeededApp();

        expect(screen.getByText(word.definition)).toHaveStyle({ fontSize: 20, lineHeight: 26 });
    });

    it("give text that shrinks to fit a fixed line height on Android only", async () => {
        await launchSeededApp();

        const { lineHeight } = StyleSheet.flatten(getHeading("Today").props.style);

        expect(lineHeight).toBe(Platform.select({ android: 20, ios: undefined }));
    });

    it("give the headword in the example the accent color", async () => {
        const { word } = await launchSeededApp();

        const exampleColors = listColors(screen.getByText(`“${word.example}”`), "color");

        expect(exampleColors).toEqual([DEFAULT_THEME.secondaryText, DEFAULT_THEME.accent]);
    });

    it("give the main button its height, radius and colors", async () => {
        await launchSeededApp();

        await openTab("Practice");

        expect(getButton("Start")).toHaveStyle({ minHeight: 54, borderRadius: 16 });
        expect(listColors(getButton("Start"), "backgroundColor")).toEqual([DEFAULT_THEME.accent]);
        expect(listColors(getButton("Start"), "color")).toEqual([DEFAULT_THEME.onAccent]);
    });

    it("dim a button while it is pressed", async () => {
        await launchSeededApp();
        const button = getButton("Play pronunciation");
        const opacities: number[] = [];
        const user = userEvent.setup({
            async advanceTimers(durationMs) {
                opacities.push(StyleSheet.flatten(button.props.style).opacity ?? 1);
                await advanceTime(durationMs);
            },
        });

        await user.press(button);

        expect(Math.min(...opacities)).toBeLessThan(1);
    });

    it("give every text of every tab a bundled font and a color, on a small phone at 200% text", async () => {
        setWindowSize(320, 568, 2);
        await launchSeededApp();

        for (const tabName of ["History", "Saved", "Practice", "Settings"]) {
            await openTab(tabName);
        }

        for (const text of screen.getAllByText(/\w/, INCLUDE_HIDDEN)) {
            const { fontFamily, color } = StyleSheet.flatten(text.props.style);
            expect(Object.values(FONT_FAMILIES)).toContain(fontFamily);
            expect(color).toBeDefined();
        }
    });
});
