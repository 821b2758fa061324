import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Ribbon } from "@/components/ui/Ribbon";
import { useTheme } from "@/context/theme-context";
import { getShadowStyle } from "@/styles/shadow";

const CARD_CLASSES = "absolute h-[172px] w-[138px] rounded-[20px] border border-border bg-card";

/** The illustration of empty and error states. `iconName` is drawn in the corner of the top card. */
export function StackedCards({ iconName }: { iconName?: IconName }) {
    const theme = useTheme();
    return (
        <View className="h-[196px] w-[172px] items-center justify-center" aria-hidden>
            <View className={`${CARD_CLASSES} opacity-60`} style={{ transform: [{ rotate: "-9deg" }] }} />
            <View className={`${CARD_CLASSES} opacity-80`} style={{ transform: [{ rotate: "6deg" }] }} />
            <View className={`${CARD_CLASSES} justify-end gap-2.5 p-5`} style={getShadowStyle(theme)}>
                <AppText variant="display" color="accent" allowFontScaling={false}>
                    Aa
                </AppText>
                <View className="h-1.5 rounded-full bg-border" />
                <View className="h-1.5 w-2/3 rounded-full bg-border" />
                {iconName === "bookmark" && (
                    <View className="absolute right-6 top-0">
                        <Ribbon width={28} isFilled />
                    </View>
                )}
                {iconName && iconName !== "bookmark" && (
                    <View className="absolute right-4 top-4">
                        <Icon name={iconName} size={28} color="secondaryText" />
                    </View>
                )}
            </View>
        </View>
    );
}
