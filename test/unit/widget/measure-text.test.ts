import { measureTextWidth } from "@/utils/text/measure-text";

describe("measureTextWidth", () => {
    it("is proportional to fontSize", () => {
        expect(measureTextWidth("leaf", "display", 40)).toBeCloseTo(measureTextWidth("leaf", "display", 10) * 4);
    });

    it("uses each character's own advance width", () => {
        expect(measureTextWidth("m", "serif", 16)).toBeGreaterThan(measureTextWidth("ii", "serif", 16));
    });

    it("measures a Latin-1 letter like its base letter", () => {
        expect(measureTextWidth("é", "serif", 16)).toBe(measureTextWidth("e", "serif", 16));
    });

    it("counts an unknown character as one em", () => {
        expect(measureTextWidth("語", "sans", 16)).toBe(16);
    });
});
