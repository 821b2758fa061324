import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { RowGroup } from "@/components/ui/RowGroup";

/** A card of numbered instructions. */
export function StepList({ steps }: { steps: readonly string[] }) {
    return (
        <RowGroup>
            {steps.map((step, index) => (
                <View key={step} accessible className="flex-row items-center gap-4 px-4 py-3.5">
                    <AppText variant="rowTitle" color="accent" className="min-w-4 text-center">
                        {index + 1}
                    </AppText>
                    <AppText variant="control" className="flex-1">
                        {step}
                    </AppText>
                </View>
            ))}
        </RowGroup>
    );
}
