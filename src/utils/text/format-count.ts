/** Returns `count` followed by `noun`, which takes a plural "s" unless `count` is 1. */
export function formatCount(count: number, noun: string): string {
    return `${count} ${noun}${count === 1 ? "" : "s"}`;
}
