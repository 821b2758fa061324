import { renderToStaticMarkup } from "react-dom/server";

import { WidgetPreview, type WidgetPreviewProps } from "../../dev/widget/WidgetPreview";

declare global {
    /** Replaces the page's content with one widget for each element of `previews`. */
    var renderWidgetPreviews: (previews: WidgetPreviewProps[]) => void;
}

globalThis.renderWidgetPreviews = (previews) => {
    document.body.innerHTML = previews.map((props) => renderToStaticMarkup(<WidgetPreview {...props} />)).join("");
};
