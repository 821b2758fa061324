import fontMetrics from "@/data/font-metrics.json";
import type { FontRole } from "@/models/font";

const { unitsPerEm, characters, fonts } = fontMetrics;

/**
 * Returns the width of `text` on one line, in the unit of `fontSize`. It sums advance widths without kerning, and
 * counts a character that the metrics table lacks as one em.
 */
export function sumAdvanceWidths(text: string, font: FontRole, fontSize: number): number {
    let unitCount = 0;
    for (const character of text) {
        unitCount += fonts[font].advanceWidths[characters.indexOf(character)] ?? unitsPerEm;
    }
    return (unitCount * fontSize) / unitsPerEm;
}

/**
 * Returns positive distances from the baseline, in the unit of `fontSize`. As in Android's `Paint.FontMetrics`, `top`
 * and `bottom` enclose every glyph, and `ascent` and `descent` are the font's recommended line extent.
 */
export function getVerticalMetrics(font: FontRole, fontSize: number) {
    const { top, ascent, descent, bottom } = fonts[font];
    const scale = fontSize / unitsPerEm;
    return { top: top * scale, ascent: ascent * scale, descent: descent * scale, bottom: bottom * scale };
}
