import { getMaxHeadwordSize } from "@/utils/text/fit-headword";
import { arrangeRows, type TextRow } from "@/widget/android/arrange-rows";
import { listLayoutCandidates } from "@/widget/android/layout-candidates";
import type { WidgetText } from "@/widget/widget-text";

/**
 * The fraction of the reported width and height that text may reach. Some launchers report a larger size than they
 * display, and then crop the right and bottom edges of the widget's bitmap.
 */
export const SAFE_AREA_RATIO = 0.88;

/** Kerning, which `sumAdvanceWidths` omits, can widen a line by up to this factor. */
const KERNING_TOLERANCE = 1.01;

/** The height, in dp, that is reserved for rounding font metrics to pixels. */
const ROUNDING_TOLERANCE = 1;

/** The size that the launcher reports, in dp, and the user's font scale. */
export type WidgetDimensions = {
    width: number;
    height: number;
    fontScale: number;
};

type WidgetLayout = {
    paddingLeft: number;
    paddingTop: number;
    rows: TextRow[];
};

function sumRowHeights(rows: TextRow[]): number {
    return rows.reduce((totalHeight, row) => totalHeight + row.marginTop + row.height, 0);
}

/**
 * Returns the most preferred layout of `text` that fits the safe area, centered vertically. Below `MIN_WIDGET_SIZE`
 * none may fit; the result is then the densest layout, which overflows at the bottom.
 */
export function fitWidgetText(text: WidgetText, { width, height, fontScale }: WidgetDimensions): WidgetLayout {
    // The padding and the font size grow with the side of a square that has the widget's area.
    const sideLength = Math.sqrt(width * height);
    const preferredSize = (9 + sideLength / 28) * fontScale;
    const paddingLeft = Math.min(5 + sideLength / 18, width / 10);
    const paddingTop = height * 0.05;
    const maxWidth = (width * SAFE_AREA_RATIO - paddingLeft) / KERNING_TOLERANCE;
    const maxHeight = height * SAFE_AREA_RATIO - paddingTop - ROUNDING_TOLERANCE;

    let rows: TextRow[] = [];
    for (const candidate of listLayoutCandidates(preferredSize, getMaxHeadwordSize(text.headword, maxWidth))) {
        rows = arrangeRows(text, candidate, maxWidth);
        const isWithinWidth = rows.every(({ blocks }) => blocks.every((block) => block.width <= maxWidth));
        if (isWithinWidth && sumRowHeights(rows) <= maxHeight) {
            break;
        }
    }

    const freeHeight = Math.max(maxHeight - sumRowHeights(rows), 0);
    return {
        paddingLeft,
        paddingTop,
        rows: rows.map((row) => ({ ...row, marginTop: row.marginTop + freeHeight * row.freeSpaceRatio })),
    };
}
