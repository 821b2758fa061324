import { TODAY_URL } from "@/models/deep-link";
import { SCHEDULE_DAY_COUNT, type WidgetContent } from "@/models/schedule";
import type { ThemeColors } from "@/models/theme";
import { shiftDate } from "@/utils/date";
import { getWidgetText, type WidgetText } from "@/widget/widget-text";

/** The props of one timeline entry. They are stored as a property list, which cannot contain `null`. */
export type IosWidgetProps = WidgetText & {
    /** The local date at whose start the entry appears. */
    date: string;
    url: string;
    colors: Pick<ThemeColors, "card" | "text" | "secondaryText" | "accent">;
};

function countTimelineDays({ schedule }: WidgetContent): number {
    const lastScheduledWord = schedule.at(-1);
    if (!lastScheduledWord) {
        return 1;
    }
    return lastScheduledWord.isCatalogExhausted ? SCHEDULE_DAY_COUNT : SCHEDULE_DAY_COUNT + 1;
}

/**
 * Lists the props for each date from today. WidgetKit displays the last entry indefinitely, so it is fallback text on
 * the day after the schedule, unless the catalog is exhausted and the last word stays.
 */
export function listTimelineProps(content: WidgetContent): IosWidgetProps[] {
    const { card, text, secondaryText, accent } = content.theme;
    const colors = { card, text, secondaryText, accent };

    return Array.from({ length: countTimelineDays(content) }, (_, dayIndex) => {
        const date = shiftDate(content.today, dayIndex);
        return { ...getWidgetText(content.schedule, date), date, url: TODAY_URL, colors };
    });
}
