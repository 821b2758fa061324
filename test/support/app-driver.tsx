import "./native-styles";

import { act, fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter, Dimensions, Linking, Platform } from "react-native";
import type { ReactTestInstance } from "react-test-renderer";

import { App } from "@/App";
import type { Word } from "@/models/word";

import { createSeededServices, listStoredWords } from "./stored-data";
import type { TestServices } from "./test-services";

/** Longer than a double tap and than a card flip. */
const PRESS_INTERVAL_MS = 400;

/** The label of a word row is `<headword>, <date>. <definition>`, or the same without the date. */
const ROW_LABEL_PATTERN = /^([^\s,.]+)(, \w+ \d+ \w+)?\. /;

/** The query option that also matches elements that are hidden from screen readers. */
export const INCLUDE_HIDDEN = { includeHiddenElements: true };

/** Sets the size of the window and the screen in dp, and the system font scale. */
export function setWindowSize(width: number, height: number, fontScale = 1): void {
    const size = { width, height, scale: 3, fontScale };
    Dimensions.set({ window: size, screen: size });
}

beforeEach(() => {
    jest.clearAllMocks();
    // React Native's mocks of `AppState` and `Linking` discard their listeners.
    for (const eventSource of [AppState, Linking]) {
        jest.mocked(eventSource.addEventListener).mockImplementation((eventName, listener) =>
            DeviceEventEmitter.addListener(eventName, listener),
        );
    }
    AppState.currentState = "active";
    setWindowSize(390, 844);
});

/** Runs the timers, animations and promises of the next `durationMs`. */
export async function advanceTime(durationMs: number): Promise<void> {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app and waits for its first refresh. */
export async function launchApp(services: TestServices): Promise<void> {
    render(<App services={services} />);
    await advanceTime(0);
    await advanceTime(0);
}

/** Launches the app with `dayCount` assignments that end today. `words` is newest first, and `word` is today's. */
export async function launchSeededApp(dayCount = 1) {
    const services = await createSeededServices(dayCount);
    await launchApp(services);
    const words = listStoredWords(services);
    return { services, words, word: words[0] };
}

/** Discards all React state and launches the app again on the same database. */
export async function relaunchApp(services: TestServices): Promise<void> {
    screen.unmount();
    await launchApp(services);
}

/** Delivers an `AppState` change, a deep link or a press of Android's back button. */
export async function emitSystemEvent(eventName: "change" | "url" | "hardwareBackPress", payload?: unknown) {
    await act(async () => DeviceEventEmitter.emit(eventName, payload));
    await advanceTime(0);
}

/** Presses `element`, and waits long enough that the next press is not a double tap. */
export async function pressElement(element: ReactTestInstance): Promise<void> {
    await userEvent.press(element);
    await advanceTime(PRESS_INTERVAL_MS);
}

/** Returns the button whose accessible name is `name`. */
export function getButton(name: string | RegExp): ReactTestInstance {
    return screen.getByRole("button", { name });
}

/** Returns the heading whose accessible name is `name`. */
export function getHeading(name: string | RegExp): ReactTestInstance {
    return screen.getByRole("heading", { name });
}

/** Returns the tab whose accessible name is `name`. iOS has no tab role. */
export function getTab(name: string): ReactTestInstance {
    return screen.getByRole(Platform.select({ ios: "button", android: "tab" }), { name });
}

/** Presses the button whose accessible name is `name`. */
export function pressButton(name: string | RegExp): Promise<void> {
    return pressElement(getButton(name));
}

/** Presses the button `firstName`, and within the double-tap interval the button `secondName` that replaces it. */
export async function doubleTapButton(firstName: string, secondName = firstName): Promise<void> {
    await userEvent.press(getButton(firstName));
    await pressButton(secondName);
}

/** Presses the radio whose accessible name is `name`. */
export function selectRadio(name: string): Promise<void> {
    return pressElement(screen.getByRole("radio", { name }));
}

/** Presses the tab whose accessible name is `name`. */
export function openTab(name: string): Promise<void> {
    return pressElement(getTab(name));
}

/** Presses the list row of `word`. */
export function pressWordRow(word: Word): Promise<void> {
    return pressButton(new RegExp(`^${word.headword}[,.] `));
}

/** Returns the headword of each mounted row of the visible list, from the top. */
export function listRowHeadwords(): string[] {
    return screen
        .queryAllByLabelText(ROW_LABEL_PATTERN)
        .map((row) => row.props.accessibilityLabel.match(ROW_LABEL_PATTERN)[1]);
}

/** Returns the scroll view of the visible word list. */
export function getWordList(): ReactTestInstance {
    let [element] = screen.getAllByLabelText(ROW_LABEL_PATTERN);
    while (String(element.type) !== "RCTScrollView") {
        element = element.parent;
    }
    return element;
}

/** Returns the off-screen view that waits to be captured, or `null`. */
export function queryCaptureView(): ReactTestInstance | null {
    return screen.queryByTestId("offscreen-capture", INCLUDE_HIDDEN);
}

/** Starts the pending capture by firing the layout event, which Jest never fires. */
export async function runCapture(): Promise<void> {
    fireEvent(queryCaptureView(), "layout");
    await advanceTime(0);
}
