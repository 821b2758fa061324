import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

/** Returns a copy of `items` in the uniformly random order that the integer `seed` determines. */
export function shuffleItems<Item>(items: readonly Item[], seed: number): Item[] {
    const generator = mersenne(seed);
    const shuffledItems: Item[] = [];
    for (const item of items) {
        shuffledItems.splice(uniformInt(generator, 0, shuffledItems.length), 0, item);
    }
    return shuffledItems;
}
