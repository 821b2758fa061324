import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { useStoreState } from "@/context/store-context";
import { useHasLargeText } from "@/hooks/use-has-large-text";
import { LEVEL_NAMES, type Level } from "@/models/level";
import { formatDate } from "@/utils/date";

/** The date and level at the top of a word card. The year appears only if it is not the current year. */
export function CalendarDate({ date, level }: { date: string; level: Level }) {
    const today = useStoreState((state) => state.today);
    const hasLargeText = useHasLargeText();
    const isCurrentYear = formatDate(date, "y") === formatDate(today, "y");
    const month = formatDate(date, isCurrentYear ? "MMMM" : "MMMM y");

    return (
        <View accessible className={hasLargeText ? "pt-1" : "flex-row items-center gap-3 pr-11"}>
            <AppText variant="numeral" color="accent" allowFontScaling={false}>
                {formatDate(date, "d")}
            </AppText>
            <View className="shrink gap-0.5">
                <AppText variant="label">{formatDate(date, "EEEE")}</AppText>
                <AppText variant="caption" color="secondaryText">
                    {month} · {LEVEL_NAMES[level]}
                </AppText>
            </View>
        </View>
    );
}
