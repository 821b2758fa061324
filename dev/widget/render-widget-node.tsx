import { Children, isValidElement, type ReactNode } from "react";
import {
    FlexWidget,
    type FlexWidgetProps,
    type FlexWidgetStyle,
    TextWidget,
    type TextWidgetProps,
} from "react-native-android-widget";

import { FONT_FAMILIES, type FontRole } from "@/models/font";
import { getVerticalMetrics } from "@/utils/text/advance-widths";

function getFontRole(fontFamily: string | undefined): FontRole {
    const role = (Object.keys(FONT_FAMILIES) as FontRole[]).find((key) => FONT_FAMILIES[key] === fontFamily);
    if (!role) {
        throw new Error(`Unknown fontFamily ${fontFamily}; expected a value of FONT_FAMILIES`);
    }
    return role;
}

function toCssSize(size: FlexWidgetStyle["width"]): number | string {
    if (typeof size === "number") {
        return size;
    }
    return size === "match_parent" ? "100%" : "fit-content";
}

/** Emulates a `LinearLayout` with the default gravity: it clips its children, and a row aligns their baselines. */
function LinearLayout({ style = {}, accessibilityLabel, children }: FlexWidgetProps) {
    const { flexDirection = "column", marginTop, paddingLeft, paddingTop, borderRadius, backgroundColor } = style;
    return (
        <div
            role={accessibilityLabel ? "img" : undefined}
            aria-label={accessibilityLabel}
            style={{
                display: "flex",
                flex: "none",
                flexDirection,
                alignItems: flexDirection === "row" ? "baseline" : "flex-start",
                boxSizing: "border-box",
                width: toCssSize(style.width),
                height: toCssSize(style.height),
                maxWidth: "100%",
                overflow: "hidden",
                marginTop,
                paddingLeft,
                paddingTop,
                borderRadius,
                backgroundColor,
            }}
        >
            {Children.map(children, renderWidgetNode)}
        </div>
    );
}

/**
 * Emulates a `TextView` with font padding. There, `lineHeight` is only the distance between baselines, and the view
 * extends from the font's `top` to its `bottom`. The margins replace CSS half-leading with those extents.
 */
function TextView({ text, style = {} }: TextWidgetProps) {
    const { color, fontFamily, fontSize = 12, letterSpacing, paddingLeft } = style;
    const { top, ascent, descent, bottom } = getVerticalMetrics(getFontRole(fontFamily), fontSize);
    const lineHeight = style.lineHeight ?? ascent + descent;
    const halfLeading = (lineHeight - ascent - descent) / 2;
    return (
        <p
            style={{
                marginTop: top - ascent - halfLeading,
                marginBottom: bottom - descent - halfLeading,
                lineHeight: `${lineHeight}px`,
                whiteSpace: "pre-wrap",
                textRendering: "geometricPrecision",
                color,
                fontFamily,
                fontSize,
                letterSpacing,
                paddingLeft,
            }}
        >
            {text}
        </p>
    );
}

/**
 * Converts a widget element to DOM elements. Like the library, it calls each custom component as a plain function.
 * It supports the primitives and the style properties that `AndroidWidget` uses.
 */
export function renderWidgetNode(node: ReactNode): ReactNode {
    if (!isValidElement(node)) {
        return null;
    }
    if (node.type === FlexWidget) {
        return <LinearLayout {...(node.props as FlexWidgetProps)} />;
    }
    if (node.type === TextWidget) {
        return <TextView {...(node.props as TextWidgetProps)} />;
    }
    const renderComponent = node.type as (props: unknown) => ReactNode;
    return renderWidgetNode(renderComponent(node.props));
}
