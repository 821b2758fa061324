import { NativeModules } from "react-native";

/** The serialized view tree that the library passes to its Java module. */
export type WidgetTree = { type: string; props: Record<string, unknown>; children: WidgetTree[] };

/** A fake of the Java module of react-native-android-widget. */
export const androidWidgetModule = {
    placedWidgets: [] as { widgetId: number; width: number; height: number }[],
    treesByWidgetId: new Map<number, WidgetTree>(),
    getWidgetInfo: async (widgetName: string) =>
        widgetName === "DayleafWidget" ? androidWidgetModule.placedWidgets : [],
    drawWidgetById: jest.fn(({ light }: { light: WidgetTree }, _widgetName: string, widgetId: number) => {
        androidWidgetModule.treesByWidgetId.set(widgetId, light);
    }),
    requestPinWidget: jest.fn().mockResolvedValue(true),
};

// The library reads this property once, so a test must import this file before the library.
NativeModules.AndroidWidget = androidWidgetModule;
