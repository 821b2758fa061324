import type { DatedWord } from "@/models/word";
import { getYearMonth } from "@/utils/date";

/** A month heading, or a row with its position in its group. */
export type ListItem = { yearMonth: string } | (DatedWord & { isFirst: boolean; isLast: boolean });

/** Returns the rows of `entries` as one group. */
export function listRowItems(entries: readonly DatedWord[]): ListItem[] {
    return entries.map((entry, index) => ({ ...entry, isFirst: index === 0, isLast: index === entries.length - 1 }));
}

/** Returns a heading and a group of rows for each month of `entries`, in their order. */
export function listMonthItems(entries: readonly DatedWord[]): ListItem[] {
    const entriesByMonth = new Map<string, DatedWord[]>();
    for (const entry of entries) {
        const yearMonth = getYearMonth(entry.date);
        entriesByMonth.set(yearMonth, [...(entriesByMonth.get(yearMonth) ?? []), entry]);
    }
    return [...entriesByMonth].flatMap(([yearMonth, monthEntries]) => [{ yearMonth }, ...listRowItems(monthEntries)]);
}
