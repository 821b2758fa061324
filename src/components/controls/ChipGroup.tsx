import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { useHasLargeText } from "@/hooks/use-has-large-text";

/** The selected chip is `filled` by default, and `outlined` where it would compete with a filled button. */
const CHIP_STYLES = {
    filled: {
        selected: { className: "border border-accent bg-accent", variant: "controlStrong", color: "onAccent" },
        unselected: { className: "border border-border bg-card", variant: "controlStrong", color: "text" },
    },
    outlined: {
        selected: { className: "border-2 border-accent bg-card", variant: "controlStrong", color: "accent" },
        unselected: { className: "border border-border", variant: "control", color: "secondaryText" },
    },
} as const;

type ChipGroupProps<Value> = {
    /** The accessibility label of the group. */
    label: string;
    variant?: keyof typeof CHIP_STYLES;
    options: readonly { value: Value; label: string }[];
    selectedValue: Value | null;
    onSelect: (value: Value) => void;
};

/** A radio group of chips, two to a row, or one to a row when large text needs the width. */
export function ChipGroup<Value extends string>({
    label,
    variant = "filled",
    options,
    selectedValue,
    onSelect,
}: ChipGroupProps<Value>) {
    const widthClass = useHasLargeText() ? "w-full" : "w-2/5";
    return (
        <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
            {options.map((option) => {
                const isSelected = option.value === selectedValue;
                const { className, ...textProps } = CHIP_STYLES[variant][isSelected ? "selected" : "unselected"];
                return (
                    <Pressable
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onSelect(option.value)}
                        className={`min-h-12 grow items-center justify-center rounded-card p-2 active:opacity-70 ${widthClass} ${className}`}
                    >
                        <AppText {...textProps} className="text-center">
                            {option.label}
                        </AppText>
                    </Pressable>
                );
            })}
        </View>
    );
}
