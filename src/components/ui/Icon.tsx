import Ionicons from "@expo/vector-icons/Ionicons";

import { useTheme } from "@/context/theme-context";
import type { ColorToken } from "@/models/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = {
    name: IconName;
    size: number;
    color: ColorToken;
};

/** A decorative icon in a theme color. The control that contains it supplies the accessibility label. */
export function Icon({ name, size, color }: IconProps) {
    const theme = useTheme();
    return <Ionicons name={name} size={size} color={theme[color]} aria-hidden />;
}
