import * as fc from "fast-check";

import { WORDS } from "@/data/catalog";
import type { Word } from "@/models/word";
import { fitWidgetText, SAFE_AREA_RATIO } from "@/widget/android/fit-widget-text";
import { MIN_FONT_SIZE, type TextField } from "@/widget/android/text-block";
import { MIN_WIDGET_SIZE } from "@/widget/widget-config";
import { getWidgetText } from "@/widget/widget-text";

import { createWidgetContent, SAMPLE_WORD } from "../../widget/widget-content";

type Layout = ReturnType<typeof fitWidgetText>;

function fitWord(word: Word, width: number, height: number, fontScale = 1): Layout {
    const { schedule, today } = createWidgetContent(word);
    return fitWidgetText(getWidgetText(schedule, today), { width, height, fontScale });
}

function listRowFields({ rows }: Layout): TextField[][] {
    return rows.map(({ blocks }) => blocks.map(({ field }) => field));
}

function getBlock({ rows }: Layout, field: TextField) {
    return rows.flatMap(({ blocks }) => blocks).find((block) => block.field === field)!;
}

describe("fitWidgetText", () => {
    it("shows the headword, the definition and the example in a small widget", () => {
        expect(listRowFields(fitWord(SAMPLE_WORD, 150, 150))).toEqual([["headword"], ["definition"], ["example"]]);
    });

    it("puts the pronunciation beside the headword in a wide widget", () => {
        expect(listRowFields(fitWord(SAMPLE_WORD, 250, 110))[0]).toEqual(["headword", "pronunciation"]);
    });

    it("shows every field in a large widget", () => {
        expect(listRowFields(fitWord(SAMPLE_WORD, 320, 320))).toEqual([
            ["dateLabel"],
            ["headword"],
            ["pronunciation", "partOfSpeech"],
            ["definition"],
            ["example"],
            ["origin"],
        ]);
    });

    it("has no origin row for a word without an origin", () => {
        expect(listRowFields(fitWord({ ...SAMPLE_WORD, origin: null }, 320, 320)).at(-1)).toEqual(["example"]);
    });

    it("enlarges the definition with fontScale when there is room", () => {
        const { fontSize } = getBlock(fitWord(SAMPLE_WORD, 320, 320), "definition");

        expect(getBlock(fitWord(SAMPLE_WORD, 320, 320, 2), "definition").fontSize).toBeGreaterThan(fontSize);
    });

    it("truncates an example only after the definition has shrunk to the minimum font size", () => {
        const truncatedLayouts = WORDS.map((word) => fitWord(word, 180, 110)).filter((layout) =>
            getBlock(layout, "example").lines.join(" ").endsWith("…"),
        );

        const fontSizes = new Set(truncatedLayouts.map((layout) => getBlock(layout, "definition").fontSize));
        expect([...fontSizes]).toEqual([MIN_FONT_SIZE]);
    });

    it("shrinks the definition until its longest word fits a narrow widget", () => {
        const word = { ...SAMPLE_WORD, headword: "odd", definition: "Incomprehensibly strange." };

        expect(getBlock(fitWord(word, 150, 600, 2), "definition").width).toBeLessThan(150 * SAFE_AREA_RATIO);
    });

    it("does not throw when the launcher reports 0×0", () => {
        expect(() => fitWord(SAMPLE_WORD, 0, 0)).not.toThrow();
    });

    it("fits the required fields of any entry at any size from the minimum", () => {
        const property = fc.property(
            fc.constantFrom(...WORDS),
            fc.integer({ min: MIN_WIDGET_SIZE.width, max: 1200 }),
            fc.integer({ min: MIN_WIDGET_SIZE.height, max: 1200 }),
            fc.constantFrom(0.85, 1, 1.3, 2),
            (word, width, height, fontScale) => {
                const layout = fitWord(word, width, height, fontScale);
                const bottom = layout.rows.reduce((sum, row) => sum + row.marginTop + row.height, layout.paddingTop);

                expect(getBlock(layout, "headword").lines).toEqual([word.headword]);
                expect(getBlock(layout, "definition").lines.join(" ")).toBe(word.definition);
                expect(getBlock(layout, "example").lines.length).toBeGreaterThan(0);
                expect(bottom).toBeLessThan(height * SAFE_AREA_RATIO + 0.001);
            },
        );

        fc.assert(property, { numRuns: 2000, seed: 20270109 });
    });
});
