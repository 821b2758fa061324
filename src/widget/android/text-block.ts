import type { FontRole } from "@/models/font";
import type { ColorToken } from "@/models/theme";
import { getVerticalMetrics, sumAdvanceWidths } from "@/utils/text/advance-widths";
import { wrapText } from "@/widget/android/wrap-text";
import type { WidgetText } from "@/widget/widget-text";

/** No text is smaller than this, in dp. */
export const MIN_FONT_SIZE = 11;

export type TextField = Exclude<keyof WidgetText, "wordId" | "accessibilityLabel">;

type TextStyle = {
    font: FontRole;
    color: ColorToken;
    letterSpacing: number;
};

const TEXT_STYLES: Record<TextField, TextStyle> = {
    dateLabel: { font: "sansSemibold", color: "secondaryText", letterSpacing: 1.2 },
    headword: { font: "display", color: "text", letterSpacing: 0 },
    pronunciation: { font: "sans", color: "secondaryText", letterSpacing: 0 },
    partOfSpeech: { font: "serifItalic", color: "accent", letterSpacing: 0 },
    definition: { font: "serif", color: "text", letterSpacing: 0 },
    example: { font: "serifItalic", color: "secondaryText", letterSpacing: 0 },
    origin: { font: "sans", color: "secondaryText", letterSpacing: 0 },
};

/** One field of the widget, broken into lines and measured in dp. An absent field has no lines. */
export type TextBlock = TextStyle & {
    field: TextField;
    lines: string[];
    fontSize: number;
    lineHeight: number;
    width: number;
    height: number;
};

type TextBlockOptions = {
    fontSize: number;
    lineHeightRatio: number;
    maxWidth: number;
    maxLineCount?: number;
};

/** Wraps `text` in the style of `field`, and measures it as an Android `TextView` with font padding does. */
export function createTextBlock(field: TextField, text: string, options: TextBlockOptions): TextBlock {
    const style = TEXT_STYLES[field];
    const fontSize = Math.max(options.fontSize, MIN_FONT_SIZE);
    const lineHeight = fontSize * options.lineHeightRatio;
    const measureLine = (line: string) =>
        sumAdvanceWidths(line, style.font, fontSize) + line.length * style.letterSpacing;
    const lines = wrapText(text, (line) => measureLine(line) <= options.maxWidth, options.maxLineCount);
    const { top, bottom } = getVerticalMetrics(style.font, fontSize);

    return {
        ...style,
        field,
        lines,
        fontSize,
        lineHeight,
        width: Math.max(0, ...lines.map(measureLine)),
        height: top + (lines.length - 1) * lineHeight + bottom,
    };
}
