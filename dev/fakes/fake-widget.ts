import type { WidgetContent } from "@/models/schedule";
import type { Widget } from "@/models/services";

export type FakeWidget = Widget & {
    widgetCount: number;
    isPinningSupported: boolean;
    /** The argument of the last `updateWidget` call. */
    content: WidgetContent | null;
};

/** Creates a widget service that, like Android's, has no timeline. It calls `onUpdate` after each update. */
export function createFakeWidget(onUpdate?: (content: WidgetContent) => void): FakeWidget {
    const widget: FakeWidget = {
        widgetCount: 1,
        isPinningSupported: true,
        content: null,
        getWidgetCount: async () => widget.widgetCount,
        listTimelineEntries: async () => [],
        async updateWidget(content) {
            widget.content = content;
            onUpdate?.(content);
        },
        async requestPinWidget() {
            if (widget.isPinningSupported) {
                widget.widgetCount += 1;
            }
            return widget.isPinningSupported;
        },
    };
    return widget;
}
