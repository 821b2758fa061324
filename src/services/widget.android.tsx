import { PixelRatio } from "react-native";
import {
    getWidgetInfo,
    registerWidgetTaskHandler,
    requestPinWidget,
    requestWidgetUpdateById,
} from "react-native-android-widget";

import type { WidgetContent } from "@/models/schedule";
import type { RefreshServices, Widget } from "@/models/services";
import { refreshInBackground } from "@/tasks/refresh-in-background";
import { AndroidWidget } from "@/widget/android/AndroidWidget";
import { WIDGET_NAME } from "@/widget/widget-config";

function drawWidget(widgetId: number, content: WidgetContent): Promise<void> {
    return requestWidgetUpdateById({
        widgetName: WIDGET_NAME,
        widgetId,
        renderWidget: ({ width, height }) => (
            <AndroidWidget content={content} width={width} height={height} fontScale={PixelRatio.getFontScale()} />
        ),
    });
}

/** The Android widget service. It draws today's word only, so it has no timeline. */
export const widget: Widget = {
    getWidgetCount: async () => (await getWidgetInfo(WIDGET_NAME)).length,
    listTimelineEntries: async () => [],
    async updateWidget(content) {
        // `requestWidgetUpdate` does not await its renders, so an error in one would be an unhandled rejection.
        const placedWidgets = await getWidgetInfo(WIDGET_NAME);
        await Promise.all(placedWidgets.map(({ widgetId }) => drawWidget(widgetId, content)));
    },
    requestPinWidget: () => requestPinWidget({ widgetName: WIDGET_NAME }),
};

/**
 * Registers the headless task for widget events and for the midnight alarm. The alarm's event has no widget id, and
 * any event can be the first of a new day, so each one refreshes every placed widget and the wallpaper.
 */
export function registerWidgetTask(services: RefreshServices): void {
    registerWidgetTaskHandler(async ({ widgetAction }) => {
        if (widgetAction !== "WIDGET_DELETED") {
            await refreshInBackground(services);
        }
    });
}
