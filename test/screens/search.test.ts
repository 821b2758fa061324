import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { DeviceEventEmitter, Keyboard, KeyboardAvoidingView, View } from "react-native";

import { findWord } from "@/data/catalog";

import {
    getHeading,
    getWordList,
    launchApp,
    listRowHeadwords,
    openTab,
    pressButton,
    pressWordRow,
} from "../support/app-driver";
import { createServicesWithHistory, TODAY } from "../support/stored-data";

const ACCENTED_WORD = findWord("naive");
const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

function getSearchBox() {
    return screen.getByRole("searchbox", { name: "Search your words" });
}

beforeEach(async () => {
    await launchApp(
        await createServicesWithHistory({ [TODAY]: "candid", "2027-01-08": "naive", "2027-01-07": "laconic" }),
    );
    await openTab("History");
});

it("filters as the user types, ignoring case, accents and surrounding spaces", async () => {
    await userEvent.type(getSearchBox(), "Naive ", { skipBlur: true });

    expect(listRowHeadwords()).toEqual([ACCENTED_WORD.headword]);
});

it("names the query when no word matches", async () => {
    await userEvent.type(getSearchBox(), "%_('");

    expect(getHeading("No words match “%_('”")).toBeVisible();
});

it("does not find a word that is not assigned", async () => {
    await userEvent.paste(getSearchBox(), findWord("susurrus").headword);

    expect(getHeading(/^No words match/)).toBeVisible();
});

it.each(["Clear search", "Show all words"])("lists every word again after “%s”", async (buttonName) => {
    await userEvent.paste(getSearchBox(), "zzz");

    await pressButton(buttonName);

    expect(getSearchBox()).toHaveDisplayValue("");
    expect(listRowHeadwords()).toHaveLength(3);
});

it("keeps the query after a visit to Word Detail", async () => {
    await userEvent.paste(getSearchBox(), "naive");
    await pressWordRow(ACCENTED_WORD);

    await pressButton("Back");

    expect(listRowHeadwords()).toEqual([ACCENTED_WORD.headword]);
});

it("searches only bookmarked words in Saved", async () => {
    await pressButton(`Save ${ACCENTED_WORD.headword}`);
    await pressButton(`Save ${findWord("candid").headword}`);
    await openTab("Saved");

    await userEvent.paste(getSearchBox(), "c");

    expect(listRowHeadwords()).toEqual([findWord("candid").headword]);
});

describe("the keyboard", () => {
    it("does not autocorrect or capitalize", () => {
        expect(getSearchBox().props).toMatchObject({ autoCorrect: false, autoCapitalize: "none" });
    });

    it("closes when the list is dragged", async () => {
        await userEvent.scrollTo(getWordList(), { y: 100 });

        expect(dismissKeyboard).toHaveBeenCalled();
    });

    it("shortens the list by the height that it covers", async () => {
        const container = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View);
        fireEvent(container, "layout", { persist() {}, nativeEvent: { layout: { y: 100, height: 660 } } });

        for (const eventName of ["keyboardWillShow", "keyboardDidShow"]) {
            await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 500 } }));
        }

        expect(container.children[0]).toContainElement(getWordList());
        expect(container.children[0]).toHaveStyle({ paddingBottom: 260 });
    });

    it("does not consume the first tap on a row", () => {
        expect(getWordList()).toHaveProp("keyboardShouldPersistTaps", "handled");
    });
});
