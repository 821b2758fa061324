import { useTheme } from "@/context/theme-context";
import type { ColorToken } from "@/models/theme";
import { IconSet } from "@/styles/icon-set";

export type IconName = keyof typeof IconSet.glyphMap;

type IconProps = {
    name: IconName;
    size: number;
    color: ColorToken;
};

/** A decorative icon in a theme color. The control that contains it supplies the accessibility label. */
export function Icon({ name, size, color }: IconProps) {
    const theme = useTheme();
    return <IconSet name={name} size={size} color={theme[color]} aria-hidden />;
}
