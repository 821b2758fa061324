import fontMetrics from "@/data/font-metrics.json";
import type { FontRole } from "@/models/font";

const { unitsPerEm, characters, advanceWidths } = fontMetrics;

/**
 * Returns the width of `text` on one line, in the unit of `fontSize`. It sums advance widths without kerning, and
 * counts a character that the metrics table lacks as one em.
 */
export function measureTextWidth(text: string, font: FontRole, fontSize: number): number {
    let unitCount = 0;
    for (const character of text) {
        unitCount += advanceWidths[font][characters.indexOf(character)] ?? unitsPerEm;
    }
    return (unitCount * fontSize) / unitsPerEm;
}
