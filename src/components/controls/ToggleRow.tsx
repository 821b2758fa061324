import { Pressable, View } from "react-native";
import Animated from "react-native-reanimated";

import { AppText } from "@/components/ui/AppText";
import { useTransitionStyle } from "@/hooks/use-transition-style";

const THUMB_OFFSET = 20;

type ToggleRowProps = {
    label: string;
    description: string;
    isChecked: boolean;
    onChange: (isChecked: boolean) => void;
};

/** A settings row that is one switch: a press anywhere on it toggles the value. */
export function ToggleRow({ label, description, isChecked, onChange }: ToggleRowProps) {
    const transitionStyle = useTransitionStyle("transform");
    return (
        <Pressable
            role="switch"
            aria-checked={isChecked}
            aria-label={label}
            accessibilityHint={description}
            onPress={() => onChange(!isChecked)}
            className="flex-row items-center gap-3 px-4 py-3.5 active:bg-border/40"
        >
            <View className="flex-1 gap-0.5">
                <AppText variant="control">{label}</AppText>
                <AppText variant="caption" color="secondaryText">
                    {description}
                </AppText>
            </View>
            <View className={`w-[52px] items-start rounded-full p-1 ${isChecked ? "bg-accent" : "bg-border"}`}>
                <Animated.View style={[transitionStyle, { transform: [{ translateX: isChecked ? THUMB_OFFSET : 0 }] }]}>
                    <View className={`h-6 w-6 rounded-full ${isChecked ? "bg-on-accent" : "bg-secondary"}`} />
                </Animated.View>
            </View>
        </Pressable>
    );
}
