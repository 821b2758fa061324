import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { findWord, WORDS } from "@/data/catalog";

import {
    advanceTime,
    doubleTapButton,
    getButton,
    getHeading,
    getWordList,
    launchApp,
    launchSeededApp,
    listRowHeadwords,
    openTab,
    pressButton,
    pressWordRow,
} from "../support/app-driver";
import { captureErrorLogs } from "../support/error-logs";
import { createSeededServices, createServicesWithHistory, TODAY } from "../support/stored-data";

describe("History", () => {
    it("shows “Your words will gather here.” when no word is assigned", async () => {
        captureErrorLogs();
        const services = await createSeededServices(0);
        services.database.shouldFailNextWrite = true;
        await launchApp(services);

        await openTab("History");

        expect(getHeading("Your words will gather here.")).toBeVisible();
    });

    it("lists the assigned words newest first", async () => {
        const { words } = await launchSeededApp(3);

        await openTab("History");

        expect(listRowHeadwords()).toEqual(words.map(({ headword }) => headword));
    });

    it("gives each row its date, word and definition", async () => {
        const { word } = await launchSeededApp();

        await openTab("History");

        const row = getButton(`${word.headword}, Saturday 9 January. ${word.definition}`);
        expect(row).toHaveTextContent(`9Sat${word.headword}${word.definition}`);
    });

    it("has one heading for each month of each year", async () => {
        const history = { [TODAY]: "naive", "2027-01-01": "candid", "2026-01-31": "laconic" };
        await launchApp(await createServicesWithHistory(history));

        await openTab("History");

        expect(getHeading("January 2027")).toBeVisible();
        expect(getHeading("January 2026")).toBeVisible();
    });
});

describe("History with every word assigned", () => {
    it("mounts only a window of rows", async () => {
        const rowHeight = 76;
        await launchSeededApp(WORDS.length);
        await openTab("History");
        const initialRowCount = listRowHeadwords().length;

        for (const [index, button] of screen.getAllByLabelText(/^Save /).entries()) {
            fireEvent(button, "layout", { nativeEvent: { layout: { y: index * rowHeight, height: rowHeight } } });
        }
        fireEvent(getWordList(), "layout", { nativeEvent: { layout: { width: 390, height: 650 } } });
        fireEvent(getWordList(), "contentSizeChange", 390, WORDS.length * rowHeight);
        for (let batchIndex = 0; batchIndex < 10; batchIndex++) {
            await advanceTime(100);
        }

        expect(listRowHeadwords().length).toBeGreaterThan(initialRowCount);
        expect(listRowHeadwords().length).toBeLessThan(60);
    });

    it("renders only the pressed row again when a bookmark is toggled", async () => {
        const { words } = await launchSeededApp(WORDS.length);
        await openTab("History");
        const { headword } = words[2];
        // A host element gets a new props object exactly when it is rendered again.
        const previousProps = new Set(screen.getAllByRole("button").map((button) => button.props));

        await pressButton(`Save ${headword}`);

        const renderedButtons = screen.getAllByRole("button").filter((button) => !previousProps.has(button.props));
        expect(renderedButtons.map(({ props }) => props.accessibilityLabel)).toEqual([`Remove ${headword} from saved`]);
    });
});

describe("Saved", () => {
    it("explains the bookmark when it is empty", async () => {
        await launchSeededApp();

        await openTab("Saved");

        expect(screen.getByText(/Tap the bookmark/)).toBeVisible();
    });

    it("lists the most recently saved word first", async () => {
        const { words } = await launchSeededApp(4);
        const headwords = [words[1], words[0], words[3]].map(({ headword }) => headword);
        await openTab("History");
        for (const headword of headwords) {
            await pressButton(`Save ${headword}`);
        }

        await openTab("Saved");

        expect(listRowHeadwords()).toEqual(headwords.reverse());
    });

    it("removes one word on a double tap, although the next row moves under it", async () => {
        const { words } = await launchSeededApp(2);
        const [olderBookmark, newerBookmark] = words.map(({ headword }) => headword);
        await openTab("History");
        await pressButton(`Save ${olderBookmark}`);
        await pressButton(`Save ${newerBookmark}`);
        await openTab("Saved");

        await doubleTapButton(`Remove ${newerBookmark} from saved`, `Remove ${olderBookmark} from saved`);

        expect(listRowHeadwords()).toEqual([olderBookmark]);
    });

    it("shows the day and month of the assignment in the row, with no month heading", async () => {
        const { headword } = findWord("naive");
        await launchApp(await createServicesWithHistory({ "2026-12-24": "naive" }));
        await openTab("History");
        await pressButton(`Save ${headword}`);

        await openTab("Saved");

        expect(getButton(headword)).toHaveTextContent(/^24Dec/);
        expect(screen.getByRole("heading")).toHaveTextContent("Saved");
    });

    it("removes a row when its bookmark is pressed", async () => {
        const { words } = await launchSeededApp(2);
        await openTab("History");
        await pressButton(`Save ${words[0].headword}`);
        await pressButton(`Save ${words[1].headword}`);
        await openTab("Saved");

        await pressButton(`Remove ${words[0].headword} from saved`);

        expect(listRowHeadwords()).toEqual([words[1].headword]);
    });
});

describe("Word Detail", () => {
    const word = findWord("naive");

    async function openWordDetail(date: string) {
        const services = await createServicesWithHistory({ [date]: word.id });
        await launchApp(services);
        await openTab("History");
        await pressWordRow(word);
        return services;
    }

    it("shows the entry of the pressed row", async () => {
        await openWordDetail("2027-01-02");

        expect(getHeading(word.headword)).toBeVisible();
        expect(screen.getByText(`“${word.example}”`)).toBeVisible();
    });

    it("plays the clip of its own word", async () => {
        const services = await openWordDetail("2027-01-02");

        await pressButton("Play pronunciation");

        expect(services.audioPlayer.playedAudioFiles).toEqual([word.audioFile]);
    });

    it("copies its own word on a long press", async () => {
        const services = await openWordDetail("2027-01-02");

        await userEvent.longPress(getHeading(word.headword));

        expect(services.clipboard.copyText).toHaveBeenCalledWith(expect.stringContaining(word.definition));
    });

    it.each([
        ["omits the current year", "2027-01-01", /^January ·/],
        ["shows an earlier year", "2026-12-31", /^December 2026 ·/],
    ])("%s", async (_description, date, expectedPattern) => {
        await openWordDetail(date);

        expect(screen.getByText(expectedPattern)).toBeVisible();
    });

    it("shows its bookmark change on every other screen", async () => {
        await openWordDetail(TODAY);

        await pressButton(`Save ${word.headword}`);

        await pressButton("Back");
        for (const tabName of ["History", "Today", "Saved"]) {
            await openTab(tabName);
            expect(getButton(`Remove ${word.headword} from saved`)).toBeVisible();
        }
    });
});
