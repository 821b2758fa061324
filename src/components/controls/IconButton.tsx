import { Pressable } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import type { ColorToken } from "@/models/theme";

type IconButtonProps = {
    /** The accessibility label. */
    label: string;
    iconName: IconName;
    iconSize?: number;
    color?: ColorToken;
    onPress: () => void;
};

/** An icon in a 48 dp touch target. */
export function IconButton({ label, iconName, iconSize = 24, color = "text", onPress }: IconButtonProps) {
    return (
        <Pressable
            role="button"
            aria-label={label}
            onPress={() => onPress()}
            className="h-12 w-12 items-center justify-center rounded-full active:opacity-50"
        >
            <Icon name={iconName} size={iconSize} color={color} />
        </Pressable>
    );
}
