import { screen, userEvent, within } from "@testing-library/react-native";

import { getThemeById } from "@/data/themes";
import { refreshInBackground } from "@/tasks/refresh-in-background";

import {
    advanceTime,
    emitSystemEvent,
    getButton,
    getHeading,
    INCLUDE_HIDDEN,
    launchApp,
    launchSeededApp,
    listRowHeadwords,
    openTab,
    pressButton,
    pressElement,
    pressWordRow,
    queryCaptureView,
    relaunchApp,
    runCapture,
    selectRadio,
} from "../support/app-driver";
import { captureErrorLogs } from "../support/error-logs";
import { listColors } from "../support/native-styles";
import { networkCalls } from "../support/network-guard";
import { completeCards, startPractice } from "../support/practice-driver";
import { createPickedFile, listStoredWords, readFixture, shiftSystemDate } from "../support/stored-data";
import { createTestServices } from "../support/test-services";

it("1. First run: picking Advanced shows an Advanced word, and History has exactly one entry", async () => {
    const services = await createTestServices();
    await launchApp(services);

    await selectRadio("Advanced");
    await pressButton("Show my first word");

    const [word] = listStoredWords(services);
    expect(word.level).toBe("advanced");
    expect(getHeading(word.headword)).toBeVisible();
    await openTab("History");
    expect(listRowHeadwords()).toEqual([word.headword]);
});

it("2. Stable daily word: three relaunches show the same word", async () => {
    const { services, word } = await launchSeededApp();

    for (let launchIndex = 0; launchIndex < 3; launchIndex++) {
        await relaunchApp(services);
        expect(getHeading(word.headword)).toBeVisible();
    }
    expect(listStoredWords(services)).toEqual([word]);
});

it("3. New day: a different word appears, and History lists two words", async () => {
    const { services, word: firstWord } = await launchSeededApp();

    shiftSystemDate(1);
    await relaunchApp(services);

    const [secondWord] = listStoredWords(services);
    expect(secondWord).not.toBe(firstWord);
    expect(getHeading(secondWord.headword)).toBeVisible();
    await openTab("History");
    expect(listRowHeadwords()).toEqual([secondWord.headword, firstWord.headword]);
});

it("4. Airplane-mode audio: the bundled clip plays while every network API throws", async () => {
    const { services, word } = await launchSeededApp();

    await pressButton("Play pronunciation");

    expect(services.audioPlayer.playedAudioFiles).toEqual([word.audioFile]);
});

it("5. Save and unsave: the bookmark turns gold and lists the word, and a second tap empties Saved", async () => {
    const { word } = await launchSeededApp();
    const removeLabel = `Remove ${word.headword} from saved`;

    await pressButton(`Save ${word.headword}`);
    expect(listColors(getButton(removeLabel), "backgroundColor")).toContain(getThemeById("ivory").bookmarkColor);
    await openTab("Saved");
    expect(listRowHeadwords()).toEqual([word.headword]);

    await openTab("Today");
    await pressButton(removeLabel);
    await openTab("Saved");
    expect(listRowHeadwords()).toEqual([]);
    expect(getHeading("Nothing saved yet")).toBeVisible();
});

it("6. Copy: a long press on the word copies three lines", async () => {
    const { services, word } = await launchSeededApp();

    await userEvent.longPress(getHeading(word.headword));

    const [[copiedText]] = services.clipboard.copyText.mock.calls;
    expect(copiedText.split("\n")).toEqual([
        word.headword,
        `/${word.pronunciation}/`,
        `${word.partOfSpeech}: ${word.definition}`,
    ]);
});

it.each([
    [12, 10],
    [3, 3],
])("7. Practice size: %i assigned words give %i distinct cards", async (wordCount, expectedCardCount) => {
    const { words } = await startPractice(wordCount);

    const cardWords = await completeCards();

    expect(cardWords).toHaveLength(expectedCardCount);
    expect(new Set(cardWords).size).toBe(expectedCardCount);
    expect(words).toEqual(expect.arrayContaining(cardWords));
});

it("8. Practice empty state: with no assignment, Start is disabled under “Meet a word first.”", async () => {
    captureErrorLogs();
    const services = await createTestServices();
    services.database.execSync(
        "CREATE TRIGGER fail_insert BEFORE INSERT ON daily_assignments BEGIN SELECT RAISE(FAIL, 'disk full'); END",
    );
    await launchApp(services);
    await selectRadio("Advanced");
    await pressButton("Show my first word");

    await openTab("Practice");

    expect(getHeading("Meet a word first.")).toBeVisible();
    expect(getButton("Start")).toBeDisabled();
});

it("9. Lock screen default: a day change sets no wallpaper, and the toggle is off", async () => {
    const { services } = await launchSeededApp();

    shiftSystemDate(1);
    await refreshInBackground(services);
    await relaunchApp(services);
    await openTab("Settings");

    expect(queryCaptureView()).not.toBeOnTheScreen();
    expect(services.lockScreen.wallpaperUris).toEqual([]);
    expect(screen.getByRole("switch")).not.toBeChecked();
});

it("10. Lock screen only: the toggle gives the lock screen one image, of today's word", async () => {
    const { services, word } = await launchSeededApp();
    await openTab("Settings");

    await pressElement(screen.getByRole("switch"));
    expect(within(queryCaptureView()).getByText(word.headword, INCLUDE_HIDDEN)).toBeOnTheScreen();
    await runCapture();

    // `Services` has no operation that writes the home wallpaper.
    expect(services.lockScreen.wallpaperUris).toEqual(["file:///capture-1.png"]);
});

it("11. Theme: a dark theme switches the app and the widget", async () => {
    const { services, word } = await launchSeededApp();
    const theme = getThemeById("midnight");
    await openTab("Settings");

    await selectRadio(theme.name);

    expect(services.widget.content.theme).toBe(theme);
    await openTab("Today");
    expect(listColors(getHeading(word.headword), "color")).toEqual([theme.text]);
});

it("12. No network: a day change and a tour of every screen make zero requests", async () => {
    const { services, word } = await launchSeededApp();
    services.fileSharing.pickFile.mockResolvedValue(createPickedFile(readFixture("backup-v1.json")));

    shiftSystemDate(1);
    await emitSystemEvent("change", "active");
    await openTab("History");
    await userEvent.paste(screen.getByRole("searchbox"), word.headword);
    await pressWordRow(word);
    await userEvent.longPress(getHeading(word.headword));
    for (const name of ["Play pronunciation", `Save ${word.headword}`, `Share ${word.headword}`]) {
        await pressButton(name);
    }
    await runCapture();
    await pressButton("Back");
    await openTab("Saved");
    await openTab("Practice");
    await pressButton("Start");
    await completeCards();
    await openTab("Settings");
    await selectRadio("Plum");
    await pressElement(screen.getByRole("switch"));
    await runCapture();
    for (const name of ["About the widget", "Pronunciation key", "About Dayleaf"]) {
        await pressButton(name);
        await pressButton("Back");
    }
    for (const name of ["Save a backup", "Restore a backup", "OK"]) {
        await pressButton(name);
    }
    await advanceTime(5000);

    expect(networkCalls).toEqual([]);
});
