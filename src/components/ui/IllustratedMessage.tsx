import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import type { IconName } from "@/components/ui/Icon";
import { StackedCards } from "@/components/ui/StackedCards";

type IllustratedMessageProps = {
    title: string;
    message: string;
    iconName?: IconName;
    hasIllustration?: boolean;
};

/** An illustration, a title and one sentence, centered in the available space. */
export function IllustratedMessage({ title, message, iconName, hasIllustration = true }: IllustratedMessageProps) {
    return (
        <View className="grow items-center justify-center gap-6 py-4">
            {hasIllustration && <StackedCards iconName={iconName} />}
            <View className="w-full items-center gap-2">
                <AppText role="heading" variant="title" className="w-full text-center">
                    {title}
                </AppText>
                <AppText variant="body" color="secondaryText" className="max-w-80 text-center">
                    {message}
                </AppText>
            </View>
        </View>
    );
}
