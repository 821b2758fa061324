import { WORDS } from "@/data/catalog";
import { fitHeadwordFontSize } from "@/utils/text/fit-headword";

/** The width inside the word card on a 320 dp screen. */
const NARROWEST_WIDTH = 230;

it("keeps the maximum font size for a headword that fits", () => {
    expect(fitHeadwordFontSize("apt", NARROWEST_WIDTH, 46)).toBe(46);
});

it("shrinks a headword that is too wide", () => {
    expect(fitHeadwordFontSize("sesquipedalian", NARROWEST_WIDTH, 46)).toBeLessThan(46);
});

it("keeps every headword larger than the 23 dp definition on the narrowest card", () => {
    const fontSizes = WORDS.map(({ headword }) => fitHeadwordFontSize(headword, NARROWEST_WIDTH, 46));

    expect(Math.min(...fontSizes)).toBeGreaterThan(23);
});
