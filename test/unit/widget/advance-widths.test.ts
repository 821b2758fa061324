import { sumAdvanceWidths } from "@/utils/text/advance-widths";

describe("sumAdvanceWidths", () => {
    it("is proportional to fontSize", () => {
        expect(sumAdvanceWidths("leaf", "display", 40)).toBeCloseTo(sumAdvanceWidths("leaf", "display", 10) * 4);
    });

    it("uses each character's own advance width", () => {
        expect(sumAdvanceWidths("m", "serif", 16)).toBeGreaterThan(sumAdvanceWidths("ii", "serif", 16));
    });

    it("measures a Latin-1 letter like its base letter", () => {
        expect(sumAdvanceWidths("é", "serif", 16)).toBe(sumAdvanceWidths("e", "serif", 16));
    });

    it("counts an unknown character as one em", () => {
        expect(sumAdvanceWidths("語", "sans", 16)).toBe(16);
    });
});
