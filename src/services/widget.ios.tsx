import { createWidget } from "expo-widgets";

import type { RefreshServices, Widget } from "@/models/services";
import { DayleafDevice } from "@/modules/dayleaf-device";
import { clock } from "@/services/clock";
import { IosWidget } from "@/widget/ios/IosWidget";
import { listTimelineProps } from "@/widget/ios/timeline";
import { WIDGET_NAME } from "@/widget/widget-config";

const nativeWidget = createWidget(WIDGET_NAME, IosWidget);

/** The iOS widget service. WidgetKit advances the published timeline at each midnight without running the app. */
export const widget: Widget = {
    getWidgetCount: () => DayleafDevice.getWidgetCount(),
    async listTimelineEntries() {
        const timeline = await nativeWidget.getTimeline();
        return timeline.flatMap(({ props: { date, wordId } }) => (date && wordId ? [{ date, wordId }] : []));
    },
    async updateWidget(content) {
        const timeline = listTimelineProps(content).map((props) => ({
            date: new Date(clock.getMidnightTimestamp(props.date)),
            props,
        }));
        nativeWidget.updateTimeline(timeline);
    },
    requestPinWidget: async () => false,
};

/** Does nothing: the iOS widget has no background task. */
export function registerWidgetTask(_services: RefreshServices): void {}
