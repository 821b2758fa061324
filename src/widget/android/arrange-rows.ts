import { createTextBlock, type TextBlock, type TextField } from "@/widget/android/text-block";
import type { WidgetText } from "@/widget/widget-text";

/** The horizontal distance between the blocks of a row, in dp. */
export const BLOCK_GAP = 8;

/**
 * Where the optional fields go.
 *
 * - `inline`: the pronunciation and the part of speech follow the headword, if its row has room.
 * - `stacked`: they have a row of their own.
 * - `full`: as `stacked`, with the date above and the origin below.
 */
export type Arrangement = "inline" | "stacked" | "full";

/** One way to typeset an entry. The other fields' sizes derive from `definitionSize`. */
export type LayoutCandidate = {
    arrangement: Arrangement;
    headwordSize: number;
    definitionSize: number;
    maxExampleLineCount?: number;
};

/** Blocks that share a baseline. */
export type TextRow = {
    blocks: TextBlock[];
    height: number;
    marginTop: number;
    /** The fraction of the widget's unused height that is added to `marginTop`. */
    freeSpaceRatio: number;
};

/** Omits the empty `blocks`, and those after the first that would end beyond `maxWidth`. */
function takeFittingBlocks(blocks: TextBlock[], maxWidth: number): TextBlock[] {
    let rowWidth = -BLOCK_GAP;
    return blocks.filter((block, index) => {
        rowWidth += BLOCK_GAP + block.width;
        return block.lines.length > 0 && (index === 0 || rowWidth <= maxWidth);
    });
}

/** Typesets `text` as `candidate` specifies, in rows that are at most `maxWidth` dp wide. */
export function arrangeRows(text: WidgetText, candidate: LayoutCandidate, maxWidth: number): TextRow[] {
    const { arrangement, headwordSize, definitionSize, maxExampleLineCount } = candidate;
    const isInline = arrangement === "inline";
    const isFull = arrangement === "full";
    const lineHeightRatio = isInline ? 1.18 : 1.28;
    // The gap shrinks faster than the text, so that a small widget spends its height on lines.
    const rowGap = (definitionSize - 8) * (isInline ? 0.4 : 0.55);

    function createBlock(field: TextField, fontSize: number, maxLineCount?: number): TextBlock {
        return createTextBlock(field, text[field], { fontSize, lineHeightRatio, maxWidth, maxLineCount });
    }

    function createRow(candidateBlocks: TextBlock[], marginTop: number, freeSpaceRatio = 0): TextRow {
        const blocks = takeFittingBlocks(candidateBlocks, maxWidth);
        return { blocks, height: Math.max(...blocks.map((block) => block.height)), marginTop, freeSpaceRatio };
    }

    const headword = createBlock("headword", headwordSize);
    const details = [
        createBlock("pronunciation", definitionSize * 0.7),
        createBlock("partOfSpeech", definitionSize * 0.84),
    ];
    const rows = [
        createRow(isInline ? [headword, ...details] : [headword], isFull ? rowGap * 2 : 0, 0.5),
        createRow(isInline ? [] : details, 0),
        createRow([createBlock("definition", definitionSize)], isInline ? 0 : rowGap),
        createRow([createBlock("example", definitionSize * 0.87, maxExampleLineCount)], rowGap),
    ];
    if (isFull) {
        rows.unshift(createRow([createBlock("dateLabel", definitionSize * 0.56)], rowGap * 2));
        rows.push(createRow([createBlock("origin", definitionSize * 0.6)], rowGap * 3, 0.5));
    }
    return rows.filter((row) => row.blocks.length > 0);
}
