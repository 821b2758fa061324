import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";

type LabeledSectionProps = PropsWithChildren<{
    title: string;
    footnote?: string;
}>;

/** A group of content under a label in capitals. */
export function LabeledSection({ title, footnote, children }: LabeledSectionProps) {
    return (
        <View className="gap-2.5">
            <AppText role="heading" variant="label" color="secondaryText" className="px-1">
                {title}
            </AppText>
            {children}
            {footnote && (
                <AppText variant="caption" color="secondaryText" className="px-1">
                    {footnote}
                </AppText>
            )}
        </View>
    );
}
