import { screen } from "@testing-library/react-native";

import { getSampleWord } from "@/data/sample-words";
import { LEVEL_NAMES, LEVELS } from "@/models/level";

import { getButton, getHeading, launchApp, pressButton, selectRadio } from "../support/app-driver";
import { listStoredWords } from "../support/stored-data";
import { createTestServices, type TestServices } from "../support/test-services";

let services: TestServices;

beforeEach(async () => {
    services = await createTestServices();
    await launchApp(services);
});

it("shows each level with a sample word of that level and its definition", () => {
    for (const level of LEVELS) {
        const word = getSampleWord(level);
        const radio = screen.getByRole("radio", { name: LEVEL_NAMES[level] });
        expect(word.level).toBe(level);
        expect(radio).toContainElement(screen.getByText(word.headword));
        expect(radio).toContainElement(screen.getByText(word.definition));
    }
});

it("disables “Show my first word” until a level is selected", async () => {
    expect(getButton("Show my first word")).toBeDisabled();

    await selectRadio("Expert");

    expect(getButton("Show my first word")).toBeEnabled();
});

it("checks one level at a time", async () => {
    await selectRadio("Expert");
    await selectRadio("Foundation");

    expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(/^Foundation/);
});

it("assigns and schedules no word until the level is confirmed", async () => {
    await selectRadio("Expert");

    expect(listStoredWords(services)).toEqual([]);
    expect(services.widget.content.schedule).toEqual([]);
});

it("gives Today and the widget the same first word", async () => {
    await selectRadio("Expert");
    await pressButton("Show my first word");

    expect(getHeading(services.widget.content.schedule[0].word.headword)).toBeVisible();
});

it("shows no error while the first word is being assigned", async () => {
    services.widget.listTimelineEntries = () => new Promise(() => {});

    await selectRadio("Expert");
    await pressButton("Show my first word");

    expect(getHeading("Today")).toBeVisible();
    expect(screen.queryByText("Try again")).not.toBeOnTheScreen();
});
