import { Text, type TextProps } from "react-native";

import { useTheme } from "@/context/theme-context";
import { FONT_FAMILIES, type FontRole } from "@/models/font";
import type { ColorToken } from "@/models/theme";

const LINE_HEIGHT_RATIO = 1.35;

type ImageTextProps = TextProps & {
    font: FontRole;
    fontSize: number;
    color?: ColorToken;
};

/** Text in a captured image. Its size is proportional to the image, so it ignores the system font scale. */
export function ImageText({ font, fontSize, color = "text", style, ...textProps }: ImageTextProps) {
    const theme = useTheme();
    const fontStyle = { fontFamily: FONT_FAMILIES[font], fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO };
    return <Text {...textProps} allowFontScaling={false} style={[fontStyle, { color: theme[color] }, style]} />;
}
