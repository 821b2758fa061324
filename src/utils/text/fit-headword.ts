import { sumAdvanceWidths } from "@/utils/text/advance-widths";

/** Leaves room for kerning and pixel rounding, which the measurement omits. */
const USABLE_WIDTH_RATIO = 0.97;

/** Returns the largest font size at which `headword` is at most `maxWidth` wide. */
export function getMaxHeadwordSize(headword: string, maxWidth: number): number {
    return Math.floor(maxWidth / sumAdvanceWidths(headword, "display", 1));
}

/** Returns the largest font size, up to `maxFontSize`, at which `headword` fits on one line of `availableWidth`. */
export function fitHeadwordFontSize(headword: string, availableWidth: number, maxFontSize: number): number {
    return Math.min(maxFontSize, getMaxHeadwordSize(headword, availableWidth * USABLE_WIDTH_RATIO));
}
