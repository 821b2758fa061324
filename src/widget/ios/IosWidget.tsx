import { HStack, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
    accessibilityElement,
    accessibilityLabel,
    background,
    containerBackground,
    font,
    foregroundStyle,
    frame,
    italic,
    kerning,
    layoutPriority,
    lineLimit,
    minimumScaleFactor,
    type ModifierConfig,
    padding,
    widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { ReactNode } from "react";

import type { IosWidgetProps } from "@/widget/ios/timeline";

/** The extension also passes `showsContainerBackground`, which the library's type omits. */
type Environment = WidgetEnvironment & { showsContainerBackground?: boolean };

type TextStyle = Pick<Parameters<typeof font>[0], "weight" | "design"> & {
    size: number;
    color: "text" | "secondaryText" | "accent";
};

/**
 * The iOS widget for every family. WidgetKit's placeholder passes empty `props`.
 *
 * Babel serializes this function, and the extension evaluates it with only the exports of `@expo/ui` in scope. It can
 * use no other outer value, and no syntax that compiles to a Babel helper, such as spread or array destructuring.
 */
export function IosWidget(props: Partial<IosWidgetProps>, environment: Environment) {
    "widget";

    const MIN_FONT_SIZE = 11;
    const headword = props.headword ?? "Dayleaf";
    const definition = props.definition ?? "Open Dayleaf to meet your first word.";
    const family = environment.widgetFamily;
    const isAccessory = family.startsWith("accessory");

    // The lock screen, StandBy and a tinted home screen remove the background, so text takes the system's colors.
    const isFullColor = (environment.widgetRenderingMode ?? "fullColor") === "fullColor";
    const hasBackground = !isAccessory && isFullColor && environment.showsContainerBackground !== false;
    const colors = hasBackground ? props.colors : undefined;

    function renderText(text: string | undefined, style: TextStyle, modifiers: ModifierConfig[]) {
        if (!text) {
            return null;
        }
        const systemStyle = style.color === "text" ? "primary" : "secondary";
        const styleModifiers = [
            font({ size: style.size, weight: style.weight ?? "regular", design: style.design ?? "default" }),
            foregroundStyle(colors ? colors[style.color] : { type: "hierarchical", style: systemStyle }),
            minimumScaleFactor(MIN_FONT_SIZE / style.size),
        ];
        return <Text modifiers={styleModifiers.concat(modifiers)}>{text}</Text>;
    }

    function renderHeadword(size: number) {
        const style: TextStyle = { size, color: "text", design: "serif", weight: "semibold" };
        return renderText(headword, style, [lineLimit(1), layoutPriority(2)]);
    }

    // Its priority is above the headword's, because the headword can shrink much further.
    function renderPronunciation(size: number) {
        return renderText(props.pronunciation, { size, color: "secondaryText" }, [lineLimit(1), layoutPriority(3)]);
    }

    function renderDefinition(size: number) {
        return renderText(definition, { size, color: "text", design: "serif" }, [layoutPriority(3)]);
    }

    function renderExample(size: number) {
        const style: TextStyle = { size, color: "secondaryText", design: "serif" };
        return renderText(props.example, style, [italic(), layoutPriority(1)]);
    }

    function renderRoot(spacing: number, children: ReactNode[]) {
        const systemColor = environment.colorScheme === "dark" ? "black" : "white";
        const backgroundColor = isAccessory ? "clear" : (props.colors?.card ?? systemColor);
        const modifiers = [frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: "leading" })];

        // iOS 16 has neither content margins nor container backgrounds.
        if (!isAccessory && !environment.widgetContentMargins) {
            modifiers.push(padding({ all: 16 }), background(backgroundColor));
        }
        modifiers.push(
            containerBackground(backgroundColor, "widget"),
            accessibilityElement("ignore"),
            accessibilityLabel(props.accessibilityLabel ?? definition),
        );
        if (props.url) {
            modifiers.push(widgetURL(props.url));
        }
        return (
            <VStack alignment="leading" spacing={spacing} modifiers={modifiers}>
                {children}
            </VStack>
        );
    }

    if (family === "accessoryInline") {
        const line = props.wordId ? `${headword} · ${props.partOfSpeech}` : "Open Dayleaf";
        return renderRoot(0, [renderText(line, { size: 15, color: "text" }, [lineLimit(1)])]);
    }

    if (family === "accessoryRectangular") {
        return renderRoot(0, [renderHeadword(16), renderDefinition(definition.length > 45 ? MIN_FONT_SIZE : 13)]);
    }

    if (family === "systemSmall") {
        // SwiftUI shrinks each text separately, so the definition must start smaller to leave room for the example.
        const characterCount = definition.length + (props.example ?? "").length;
        const size = Math.max(Math.round(16 - characterCount / 28), MIN_FONT_SIZE);
        const exampleSize = Math.max(size - 1, MIN_FONT_SIZE);
        return renderRoot(3, [renderHeadword(22), renderDefinition(size), renderExample(exampleSize)]);
    }

    if (family === "systemMedium") {
        return renderRoot(4, [
            <HStack key="heading" alignment="firstTextBaseline" spacing={10} modifiers={[layoutPriority(2)]}>
                {renderHeadword(27)}
                {renderPronunciation(12)}
            </HStack>,
            renderDefinition(16),
            renderExample(14),
        ]);
    }

    return renderRoot(8, [
        renderText(props.dateLabel, { size: 12, color: "secondaryText", weight: "semibold" }, [kerning(1.2)]),
        <Spacer key="top" minLength={0} />,
        renderHeadword(40),
        <HStack key="details" alignment="firstTextBaseline" spacing={8}>
            {renderPronunciation(14)}
            {renderText(props.partOfSpeech, { size: 16, color: "accent", design: "serif" }, [italic(), lineLimit(1)])}
        </HStack>,
        renderDefinition(20),
        renderExample(16),
        <Spacer key="bottom" minLength={0} />,
        renderText(props.origin, { size: 12, color: "secondaryText" }, [lineLimit(2)]),
    ]);
}
