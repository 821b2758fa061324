// The library calls these components as plain functions, so React Compiler must not insert its hook.
"use no memo";

import { FlexWidget, type HexColor, TextWidget } from "react-native-android-widget";

import { TODAY_URL } from "@/models/deep-link";
import { FONT_FAMILIES } from "@/models/font";
import type { WidgetContent } from "@/models/schedule";
import type { Theme } from "@/models/theme";
import { BLOCK_GAP } from "@/widget/android/arrange-rows";
import { fitWidgetText, type WidgetDimensions } from "@/widget/android/fit-widget-text";
import type { TextBlock } from "@/widget/android/text-block";
import { getWidgetText } from "@/widget/widget-text";

const CORNER_RADIUS = 24;

function TextBlockWidget({ block, theme }: { block: TextBlock; theme: Theme }) {
    return (
        <TextWidget
            // Explicit line breaks make the line count independent of the device's line breaking strategy.
            text={block.lines.join("\n")}
            allowFontScaling={false}
            style={{
                color: theme[block.color] as HexColor,
                fontFamily: FONT_FAMILIES[block.font],
                fontSize: block.fontSize,
                lineHeight: block.lineHeight,
                letterSpacing: block.letterSpacing,
                paddingLeft: BLOCK_GAP,
                // A TextView clips at its padding less its shadow radius. Without the invisible shadow, it would cut
                // the tail of an italic "f" at the start of a line.
                textShadowRadius: BLOCK_GAP,
                textShadowColor: "#00000000",
            }}
        />
    );
}

/** The Android home screen widget: today's entry, fitted to the given dimensions. */
export function AndroidWidget({ content, ...dimensions }: { content: WidgetContent } & WidgetDimensions) {
    const { schedule, today, theme } = content;
    const text = getWidgetText(schedule, today);
    const { paddingLeft, paddingTop, rows } = fitWidgetText(text, dimensions);

    return (
        <FlexWidget
            accessibilityLabel={text.accessibilityLabel}
            clickAction="OPEN_URI"
            clickActionData={{ uri: TODAY_URL }}
            // There is no right or bottom padding, so rounding to pixels cannot rewrap or clip a line.
            style={{
                width: "match_parent",
                height: "match_parent",
                paddingLeft: paddingLeft - BLOCK_GAP,
                paddingTop,
                borderRadius: CORNER_RADIUS,
                backgroundColor: theme.card as HexColor,
            }}
        >
            {rows.map(({ blocks, marginTop }, rowIndex) => (
                <FlexWidget key={rowIndex} style={{ flexDirection: "row", marginTop }}>
                    {blocks.map((block) => (
                        <TextBlockWidget key={block.field} block={block} theme={theme} />
                    ))}
                </FlexWidget>
            ))}
        </FlexWidget>
    );
}
