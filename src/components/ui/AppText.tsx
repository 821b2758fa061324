import { Platform, Text, type TextProps } from "react-native";

const VARIANT_CLASSES = {
    numeral: "font-display text-numeral",
    display: "font-display text-display tracking-[-0.6px]",
    title: "font-display text-title tracking-[-0.3px]",
    rowTitle: "font-display text-row-title",
    header: "font-display text-header uppercase tracking-[2.4px]",
    definition: "font-serif text-definition",
    definitionSmall: "font-serif text-row-title",
    body: "font-serif text-body",
    summary: "font-serif text-control",
    example: "font-serif-italic text-example",
    exampleSmall: "font-serif-italic text-control",
    control: "font-sans text-control",
    controlStrong: "font-sans-semibold text-control",
    caption: "font-sans text-caption",
    captionSmall: "font-sans text-label",
    label: "font-sans-semibold text-label uppercase tracking-[1.2px]",
    tabLabel: "font-sans-semibold text-label",
};

const COLOR_CLASSES = {
    text: "text-primary",
    secondaryText: "text-secondary",
    accent: "text-accent",
    onAccent: "text-on-accent",
    background: "text-background",
};

/** Props for text that shrinks to stay on one line. */
export const SINGLE_LINE_TEXT_PROPS = {
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    // On iOS, a fixed line height can exceed the pixel-rounded frame at every font size, which shrinks the text to 4 pt.
    style: Platform.select({ ios: { lineHeight: undefined } }),
};

/** Props for a label in a cell of fixed width: it grows little with the system font scale and stays on one line. */
export const COMPACT_TEXT_PROPS = { ...SINGLE_LINE_TEXT_PROPS, maxFontSizeMultiplier: 1.3 };

type AppTextProps = TextProps & {
    variant: keyof typeof VARIANT_CLASSES;
    color?: keyof typeof COLOR_CLASSES;
};

/** Text in one of the app's typographic variants and theme colors. */
export function AppText({ variant, color = "text", className = "", ...textProps }: AppTextProps) {
    return <Text {...textProps} className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`} />;
}
