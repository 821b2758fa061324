import { shuffleItems } from "@/utils/shuffle";

const ITEMS = Object.freeze(Array.from({ length: 50 }, (_, index) => index));

it("returns each item once", () => {
    expect(shuffleItems(ITEMS, 1).sort((left, right) => left - right)).toEqual(ITEMS);
});

it("returns the same order for the same seed", () => {
    expect(shuffleItems(ITEMS, 1)).toEqual(shuffleItems(ITEMS, 1));
});

it("returns each order about equally often when the seeds are timestamps a second apart", () => {
    const countsByOrder: Record<string, number> = {};

    for (let index = 0; index < 1200; index++) {
        const order = shuffleItems(["a", "b", "c"], Date.now() + index * 1000).join("");
        countsByOrder[order] = (countsByOrder[order] ?? 0) + 1;
    }

    const counts = Object.values(countsByOrder);
    expect(counts).toHaveLength(6);
    expect(Math.min(...counts)).toBeGreaterThan(150);
    expect(Math.max(...counts)).toBeLessThan(250);
});
