import { wrapText } from "@/widget/android/wrap-text";

const isWithinWidth = (line: string) => line.length <= 13;

describe("wrapText", () => {
    it("returns no lines for an empty text", () => {
        expect(wrapText("", isWithinWidth)).toEqual([]);
    });

    it("fills each line before it starts the next", () => {
        expect(wrapText("one two three four five", isWithinWidth)).toEqual(["one two three", "four five"]);
    });

    it("keeps a word whole when it is wider than a line", () => {
        expect(wrapText("a sesquipedalian word", isWithinWidth)).toEqual(["a", "sesquipedalian", "word"]);
    });

    it("moves a word down to a last line of one word", () => {
        expect(wrapText("one two three four", isWithinWidth)).toEqual(["one two", "three four"]);
    });

    it("keeps a last line of one word when two do not fit", () => {
        expect(wrapText("one two three seventeen", isWithinWidth)).toEqual(["one two three", "seventeen"]);
    });

    it("adds no ellipsis when the text has exactly maxLineCount lines", () => {
        expect(wrapText("one two three four five", isWithinWidth, 2)).toEqual(["one two three", "four five"]);
    });

    it("replaces trailing punctuation with the ellipsis", () => {
        expect(wrapText("one two, seventeen", isWithinWidth, 1)).toEqual(["one two…"]);
    });

    it("removes a word when the ellipsis does not fit after it", () => {
        expect(wrapText("one two three four", isWithinWidth, 1)).toEqual(["one two…"]);
    });
});
