import type { WidgetContent } from "@/models/schedule";
import { AndroidWidget } from "@/widget/android/AndroidWidget";

import { renderWidgetNode } from "./render-widget-node";

export type WidgetPreviewProps = {
    content: WidgetContent;
    width: number;
    height: number;
    fontScale?: number;
};

/** Draws the Android widget's element tree in the DOM, with one CSS pixel for each dp. */
export function WidgetPreview({ content, width, height, fontScale = 1 }: WidgetPreviewProps) {
    return (
        <div data-testid="widget-preview" style={{ width, height, flex: "none" }}>
            {renderWidgetNode(<AndroidWidget content={content} width={width} height={height} fontScale={fontScale} />)}
        </div>
    );
}
