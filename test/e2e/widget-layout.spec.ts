import { expect, test } from "@playwright/test";

import { WORDS } from "@/data/catalog";
import type { Word } from "@/models/word";
import { SAFE_AREA_RATIO } from "@/widget/android/fit-widget-text";
import { MIN_WIDGET_SIZE } from "@/widget/widget-config";

import { renderWidgetPage } from "../../scripts/widget/widget-page";
import { createWidgetContent } from "../widget/widget-content";

const WIDGET_SIZES = [
    MIN_WIDGET_SIZE,
    { width: 150, height: 150 },
    { width: 250, height: 110 },
    { width: 320, height: 150 },
    { width: 320, height: 320 },
];
const FONT_SCALES = [1, 2];
const MIN_FONT_SIZE = 11;

/** Runs in the page. The edges of each text are fractions of its widget's size. */
function measureWidgets(widgets: Element[]) {
    return widgets.map((widget) => {
        const widgetBounds = widget.getBoundingClientRect();
        return Array.from(widget.querySelectorAll("p"), (paragraph) => {
            const range = document.createRange();
            range.selectNodeContents(paragraph);
            const textBounds = range.getBoundingClientRect();
            const lines = paragraph.textContent.split("\n");
            const renderedLineCount = new Set(Array.from(range.getClientRects(), ({ top }) => top)).size;
            return {
                text: lines.join(" "),
                isRewrapped: renderedLineCount !== lines.length,
                fontSize: parseFloat(getComputedStyle(paragraph).fontSize),
                left: (textBounds.left - widgetBounds.left) / widgetBounds.width,
                right: (textBounds.right - widgetBounds.left) / widgetBounds.width,
                top: (textBounds.top - widgetBounds.top) / widgetBounds.height,
                bottom: (textBounds.bottom - widgetBounds.top) / widgetBounds.height,
            };
        });
    });
}

type MeasuredText = ReturnType<typeof measureWidgets>[number][number];

function isInSafeArea({ left, right, top, bottom }: MeasuredText): boolean {
    return Math.min(left, top) >= 0 && Math.max(right, bottom) <= SAFE_AREA_RATIO;
}

function isExampleText(text: string, example: string): boolean {
    return text === example || (text.endsWith("…") && example.startsWith(text.slice(0, -1)));
}

function listFailedChecks(word: Word, texts: MeasuredText[]): string[] {
    const checks = {
        hasWholeHeadword: texts.some(({ text }) => text === word.headword),
        hasWholeDefinition: texts.some(({ text }) => text === word.definition),
        hasExampleLine: texts.some(({ text }) => isExampleText(text, word.example)),
        isInSafeArea: texts.every(isInSafeArea),
        hasMinFontSize: texts.every(({ fontSize }) => fontSize >= MIN_FONT_SIZE),
        hasComputedLineCount: texts.every(({ isRewrapped }) => !isRewrapped),
    };
    return Object.entries(checks).flatMap(([name, isPassing]) => (isPassing ? [] : [`${word.id}: ${name}`]));
}

for (const { width, height } of WIDGET_SIZES) {
    for (const fontScale of FONT_SCALES) {
        test(`every entry fits a ${width}×${height} dp widget at font scale ${fontScale}`, async ({ page }) => {
            const previews = WORDS.map((word) => ({ content: createWidgetContent(word), width, height, fontScale }));
            await renderWidgetPage(page, previews);

            const widgets = await page.getByTestId("widget-preview").evaluateAll(measureWidgets);

            expect(widgets).toHaveLength(440);
            expect(WORDS.flatMap((word, index) => listFailedChecks(word, widgets[index] ?? []))).toEqual([]);
        });
    }
}
