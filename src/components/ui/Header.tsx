import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText, COMPACT_TEXT_PROPS } from "@/components/ui/AppText";

type HeaderProps = {
    title: string;
    leftButton?: ReactNode;
    rightButton?: ReactNode;
};

/** The centered title of a screen, with an optional icon button on each side. */
export function Header({ title, leftButton, rightButton }: HeaderProps) {
    return (
        <View className="min-h-14 w-full max-w-content flex-row items-center self-center px-1">
            <View className="w-12">{leftButton}</View>
            <AppText role="heading" variant="header" className="flex-1 text-center" {...COMPACT_TEXT_PROPS}>
                {title}
            </AppText>
            <View className="w-12">{rightButton}</View>
        </View>
    );
}
