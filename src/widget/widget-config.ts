/** The widget's name on both platforms. app.config.ts reads this file, so it has no imports. */
export const WIDGET_NAME = "DayleafWidget";

/** The smallest Android widget, in dp, in which every entry's headword, definition and first example line fit. */
export const MIN_WIDGET_SIZE = { width: 150, height: 110 };
