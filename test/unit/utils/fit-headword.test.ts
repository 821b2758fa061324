import { WORDS } from "@/data/catalog";
import { fitHeadwordFontSize } from "@/utils/text/fit-headword";
import { measureTextWidth } from "@/utils/text/measure-text";

/** The width inside the word card on a 320 dp screen. */
const NARROWEST_WIDTH = 230;

it("keeps the maximum font size for a headword that fits", () => {
    expect(fitHeadwordFontSize("apt", NARROWEST_WIDTH, 46)).toBe(46);
});

it("fits every headword on one line of the narrowest card at 200% text", () => {
    const overflowingWords = WORDS.filter(({ headword }) => {
        const fontSize = fitHeadwordFontSize(headword, NARROWEST_WIDTH, 92);
        return measureTextWidth(headword, "display", fontSize) > NARROWEST_WIDTH;
    });

    expect(overflowingWords).toEqual([]);
});
