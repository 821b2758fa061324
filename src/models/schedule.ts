import type { Theme } from "@/models/theme";
import type { DatedWord } from "@/models/word";

/** Today and the next 30 days: the span of the iOS widget timeline and of the wallpaper cache. */
export const SCHEDULE_DAY_COUNT = 31;

/** The word that a date has, or will get if every earlier scheduled date is assigned. It is not an assignment. */
export type ScheduledWord = DatedWord & {
    /** `true` if no unassigned word is left for `date`, so that `word` is the last word again. */
    isCatalogExhausted: boolean;
};

/** Everything that a widget needs to draw. */
export type WidgetContent = {
    /** The current local date. */
    today: string;
    theme: Theme;
    /** Ascending from `today`. It is empty before a level is chosen, and omits a date whose word left the catalog. */
    schedule: ScheduledWord[];
};
