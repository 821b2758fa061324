import { Pressable } from "react-native";

import { AppText } from "@/components/ui/AppText";

const VARIANT_CLASSES = {
    filled: "min-h-[54px] bg-accent",
    outlined: "min-h-[54px] border border-border",
    link: "min-h-12",
};

type ButtonProps = {
    label: string;
    variant?: keyof typeof VARIANT_CLASSES;
    isDisabled?: boolean;
    onPress: () => void;
};

/** A full-width text button. */
export function Button({ label, variant = "filled", isDisabled = false, onPress }: ButtonProps) {
    const opacityClass = isDisabled ? "opacity-40" : "opacity-100";
    return (
        <Pressable
            role="button"
            disabled={isDisabled}
            onPress={() => onPress()}
            className={`items-center justify-center rounded-card px-5 py-2 active:opacity-70 ${VARIANT_CLASSES[variant]} ${opacityClass}`}
        >
            <AppText
                variant={variant === "link" ? "control" : "controlStrong"}
                color={variant === "filled" ? "onAccent" : "accent"}
                className="text-center"
            >
                {label}
            </AppText>
        </Pressable>
    );
}
