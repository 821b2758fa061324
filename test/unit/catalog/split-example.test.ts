import { splitExample } from "@/utils/word/split-example";

describe("splitExample", () => {
    it("splits the example around the headword", () => {
        expect(splitExample({ headword: "wary", example: "A wary, wet cat." })).toEqual({
            prefix: "A ",
            match: "wary",
            suffix: ", wet cat.",
        });
    });

    it.each([
        ["errand", "errands"],
        ["embellish", "embellishes"],
        ["coax", "coaxed"],
        ["hoard", "hoarding"],
        ["crave", "craved"],
        ["crave", "craving"],
        ["vilify", "vilifies"],
        ["vilify", "vilified"],
        ["infer", "inferred"],
        ["deter", "deterring"],
        ["mimic", "mimicking"],
    ])("matches %s in the form %s", (headword, form) => {
        expect(splitExample({ headword, example: `One ${form} two.` }).match).toBe(form);
    });

    it("keeps the case of the example", () => {
        expect(splitExample({ headword: "wary", example: "Wary cats wait." }).match).toBe("Wary");
    });

    it("matches an accented headword", () => {
        expect(splitExample({ headword: "naïve", example: "How naïve of me." }).match).toBe("naïve");
    });

    it("leaves a possessive ending in the suffix", () => {
        expect(splitExample({ headword: "rival", example: "Her rival’s hat." }).suffix).toBe("’s hat.");
    });

    it("skips longer words that contain the headword", () => {
        expect(splitExample({ headword: "ken", example: "A broken kennel is beyond my ken." }).suffix).toBe(".");
    });

    it("matches only the first occurrence", () => {
        expect(splitExample({ headword: "whim", example: "One whim, two whims." }).suffix).toBe(", two whims.");
    });

    it("returns the whole example as the prefix when the headword is absent", () => {
        expect(splitExample({ headword: "wary", example: "A cat." })).toEqual({
            prefix: "A cat.",
            match: "",
            suffix: "",
        });
    });
});
