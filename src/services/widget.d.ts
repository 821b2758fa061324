import type { RefreshServices, Widget } from "@/models/services";

/** The phone's widget service. Metro resolves this module to widget.android.tsx or widget.ios.tsx. */
export const widget: Widget;

/** Registers the platform's background task, if it has one. Call it once, at the top level of the entry point. */
export function registerWidgetTask(services: RefreshServices): void;
