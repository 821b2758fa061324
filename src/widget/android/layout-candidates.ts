import type { Arrangement, LayoutCandidate } from "@/widget/android/arrange-rows";
import { MIN_FONT_SIZE } from "@/widget/android/text-block";

const FONT_SIZE_STEP = 0.5;
const MIN_HEADWORD_SIZE = 14;
const TRUNCATED_EXAMPLE_LINE_COUNTS = [4, 3, 2, 1];

/** The headword stays at least this many times as large as the definition, however large the font scale is. */
const MIN_HEADWORD_RATIO = 1.25;

/** Below `minSize`, or below `minSizeRatio` times the initial font size, the next arrangement is preferred. */
const ARRANGEMENTS: Record<Arrangement, { headwordRatio: number; minSize: number; minSizeRatio: number }> = {
    full: { headwordRatio: 2, minSize: 15, minSizeRatio: 0.75 },
    stacked: { headwordRatio: 1.8, minSize: 13, minSizeRatio: 0.9 },
    inline: { headwordRatio: 1.7, minSize: MIN_FONT_SIZE, minSizeRatio: 0 },
};

/** Lists the font sizes from `maxSize` down to `minSize`. */
function listFontSizes(maxSize: number, minSize: number): number[] {
    const fontSizes: number[] = [];
    for (let fontSize = Math.floor(maxSize); fontSize >= minSize; fontSize -= FONT_SIZE_STEP) {
        fontSizes.push(fontSize);
    }
    return fontSizes;
}

/**
 * Lists the ways to typeset an entry, most preferred first: the text shrinks and the optional rows go, then the
 * example loses lines, and last the headword shrinks alone.
 *
 * @param preferredSize - The definition's font size if the height were unlimited.
 * @param maxHeadwordSize - The largest font size at which the headword fits on one line.
 */
export function listLayoutCandidates(preferredSize: number, maxHeadwordSize: number): LayoutCandidate[] {
    const initialSize = Math.max(Math.min(preferredSize, maxHeadwordSize / MIN_HEADWORD_RATIO), MIN_FONT_SIZE);

    function createCandidate(arrangement: Arrangement, definitionSize: number): LayoutCandidate {
        const headwordSize = Math.min(definitionSize * ARRANGEMENTS[arrangement].headwordRatio, maxHeadwordSize);
        return { arrangement, definitionSize, headwordSize };
    }

    function listUntruncatedCandidates(arrangement: Arrangement): LayoutCandidate[] {
        const { minSize, minSizeRatio } = ARRANGEMENTS[arrangement];
        const fontSizes = listFontSizes(initialSize, Math.max(initialSize * minSizeRatio, minSize));
        return fontSizes.map((fontSize) => createCandidate(arrangement, fontSize));
    }

    const smallestCandidate = createCandidate("inline", MIN_FONT_SIZE);
    return [
        ...listUntruncatedCandidates("full"),
        ...listUntruncatedCandidates("stacked"),
        ...listUntruncatedCandidates("inline"),
        ...TRUNCATED_EXAMPLE_LINE_COUNTS.map((maxExampleLineCount) => ({ ...smallestCandidate, maxExampleLineCount })),
        ...listFontSizes(smallestCandidate.headwordSize, MIN_HEADWORD_SIZE).map((headwordSize) => ({
            ...smallestCandidate,
            headwordSize,
            maxExampleLineCount: 1,
        })),
    ];
}
