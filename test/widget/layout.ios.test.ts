import { THEMES } from "@/data/themes";
import { listTimelineProps } from "@/widget/ios/timeline";

import { createIosWidgetRenderer, listViewNodes, type ViewNode } from "./ios-widget-runtime";
import { createWidgetContent, SAMPLE_WORD } from "./widget-content";

const { headword, pronunciation, partOfSpeech, definition, example, origin } = SAMPLE_WORD;
const [THEME] = THEMES;
const CONTENT = createWidgetContent(SAMPLE_WORD);
const WORD_PROPS = listTimelineProps(CONTENT)[0]!;
const EXPECTED_TEXTS = {
    systemSmall: [headword, definition, example],
    systemMedium: [headword, pronunciation, definition, example],
    systemLarge: ["SATURDAY 9 JANUARY", headword, pronunciation, partOfSpeech, definition, example, origin],
    accessoryRectangular: [headword, definition],
    accessoryInline: ["ephemeral · adjective"],
};
const DEFAULT_ENVIRONMENT = {
    widgetFamily: "systemMedium",
    widgetRenderingMode: "fullColor",
    showsContainerBackground: true,
    widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
};

const renderLayout = createIosWidgetRenderer();

function renderWidget(props: object, environment: object = {}): ViewNode {
    return renderLayout(props, { ...DEFAULT_ENVIRONMENT, ...environment });
}

function listTexts(root: ViewNode): string[] {
    return listViewNodes(root).flatMap(({ props }) => props.text ?? []);
}

describe.each(Object.entries(EXPECTED_TEXTS))("the %s layout", (widgetFamily, expectedTexts) => {
    it("renders the fields that the family has room for", () => {
        expect(listTexts(renderWidget(WORD_PROPS, { widgetFamily }))).toEqual(expectedTexts);
    });

    it("renders empty props like the first run fallback text", () => {
        const fallbackTree = renderWidget(listTimelineProps({ ...CONTENT, schedule: [] })[0]!, { widgetFamily });

        expect(listTexts(renderWidget({}, { widgetFamily }))).toEqual(listTexts(fallbackTree));
        expect(listTexts(fallbackTree).at(-1)).toMatch(/^Open Dayleaf/);
    });

    it("makes the root view a labeled link to Today", () => {
        const { modifiers } = renderWidget(WORD_PROPS, { widgetFamily }).props;

        expect(modifiers).toContainEqual({ $type: "widgetURL", url: "dayleaf://today" });
        expect(modifiers).toContainEqual({ $type: "accessibilityLabel", label: WORD_PROPS.accessibilityLabel });
    });

    it("has the container background that iOS 17 requires, even with empty props", () => {
        const { modifiers } = renderWidget({}, { widgetFamily }).props;

        expect(modifiers).toContainEqual(expect.objectContaining({ $type: "containerBackground" }));
    });
});

describe("the layout's colors", () => {
    it.each(["card", "text", "secondaryText", "accent"] as const)("include the theme's %s color", (token) => {
        expect(JSON.stringify(renderWidget(WORD_PROPS, { widgetFamily: "systemLarge" }))).toContain(THEME[token]);
    });

    it.each([
        ["on the lock screen", { widgetFamily: "accessoryRectangular" }],
        ["on a tinted home screen", { widgetRenderingMode: "accented" }],
        ["in StandBy", { showsContainerBackground: false }],
    ])("exclude the theme's text color %s", (_description, environment) => {
        expect(JSON.stringify(renderWidget(WORD_PROPS, environment))).not.toContain(THEME.text);
    });

    it("include a plain background on iOS 16", () => {
        const { modifiers } = renderWidget(WORD_PROPS, { widgetContentMargins: undefined }).props;

        expect(modifiers).toContainEqual(expect.objectContaining({ $type: "background" }));
    });
});

describe("a word without an origin", () => {
    const props = listTimelineProps(createWidgetContent({ ...SAMPLE_WORD, origin: null }))[0]!;

    it("has no null in its props", () => {
        expect(Object.values(props)).not.toContain(null);
    });

    it("ends with its example in the large layout", () => {
        expect(listTexts(renderWidget(props, { widgetFamily: "systemLarge" })).at(-1)).toBe(example);
    });
});
