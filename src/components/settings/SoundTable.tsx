import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import type { Sound } from "@/data/respelling-key";
import { useHasLargeText } from "@/hooks/use-has-large-text";

/** The symbols of `sounds` beside their example words, in two columns, or one when large text needs the width. */
export function SoundTable({ sounds }: { sounds: readonly Sound[] }) {
    const widthClass = useHasLargeText() ? "w-full" : "w-1/2";
    return (
        <Card className="flex-row flex-wrap py-2 pr-2">
            {sounds.map(({ symbol, example: { prefix, match, suffix } }) => (
                <View key={symbol} accessible className={`flex-row items-baseline py-1.5 pl-4 ${widthClass}`}>
                    <AppText variant="controlStrong" className="w-[36%]">
                        {symbol}
                    </AppText>
                    <AppText variant="body" color="secondaryText">
                        {prefix}
                        <AppText variant="body" color="accent" className="underline">
                            {match}
                        </AppText>
                        {suffix}
                    </AppText>
                </View>
            ))}
        </Card>
    );
}
