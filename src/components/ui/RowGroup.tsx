import { Children, type PropsWithChildren } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: PropsWithChildren) {
    return (
        <Card>
            {Children.toArray(children).map((row, index) => (
                <View key={index} className={index === 0 ? "" : "border-t border-border"}>
                    {row}
                </View>
            ))}
        </Card>
    );
}
