import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Surface } from "@/components/ui/Surface";

/** A rounded, bordered container. `className` styles its content area. */
export function Card({ className, children }: PropsWithChildren<{ className?: string }>) {
    return (
        <View className="overflow-hidden rounded-card border border-border">
            <Surface color="card">
                <View className={className}>{children}</View>
            </Surface>
        </View>
    );
}
