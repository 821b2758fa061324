/** Returns the median corpus count of `wordIds`. A word that `countsByWord` lacks counts as 0. */
export function calculateMedianFrequency(wordIds: string[], countsByWord: ReadonlyMap<string, number>): number {
    const counts = wordIds.map((wordId) => countsByWord.get(wordId) ?? 0).sort((first, second) => first - second);
    const middleIndex = (counts.length - 1) / 2;
    return ((counts[Math.floor(middleIndex)] ?? 0) + (counts[Math.ceil(middleIndex)] ?? 0)) / 2;
}

/** Returns a failure message unless `medians`, in level order, are strictly decreasing. */
export function checkFrequencyOrder(medians: number[]): string | null {
    const isDecreasing = medians.every((median, index) => median < (medians[index - 1] ?? Infinity));
    return isDecreasing ? null : `Median frequencies are ${medians.join(", ")}; expected a decrease at each level`;
}
