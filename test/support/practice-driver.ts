import { screen } from "@testing-library/react-native";

import { WORDS } from "@/data/catalog";
import type { Word } from "@/models/word";

import { launchSeededApp, openTab, pressButton } from "./app-driver";

/** Launches the app with `wordCount` assignments and starts a session with the default options. */
export async function startPractice(wordCount: number) {
    const app = await launchSeededApp(wordCount);
    await openTab("Practice");
    await pressButton("Start");
    return app;
}

/** Returns the word whose headword the current card displays, or `undefined` if it displays none. */
export function findCardWord(): Word | undefined {
    const labels = screen.getAllByRole("heading").map((heading) => heading.props.accessibilityLabel);
    return WORDS.find((word) => labels.includes(word.headword));
}

/** Presses Next until the session ends, and returns the word of each card from the current one. */
export async function completeCards(): Promise<Word[]> {
    const words: Word[] = [];
    while (screen.queryByRole("button", { name: "Next" })) {
        words.push(findCardWord());
        await pressButton("Next");
    }
    return words;
}
