import type { IosWidgetProps } from "@/widget/ios/timeline";

type Timeline = { timestamp: number; props: IosWidgetProps }[];

/** The storage that the app shares with the widget extension. */
export const appGroup = { timeline: [] as Timeline };

// expo-widgets reads this registry on import, so a test must import this file before the library.
globalThis.expo.modules.ExpoWidgets = {
    Widget: class {
        async getTimeline() {
            return appGroup.timeline;
        }
        updateTimeline(timeline: Timeline) {
            appGroup.timeline = timeline;
        }
    },
};
