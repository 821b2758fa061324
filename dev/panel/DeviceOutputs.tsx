import { useStore } from "zustand";

import type { PreviewDevice } from "../preview-device";
import { WidgetPreview } from "../widget/WidgetPreview";

/** What the app last gave to the widget, at three sizes, and to the lock screen. */
export function DeviceOutputs({ device }: { device: PreviewDevice }) {
    const content = useStore(device.store, (state) => state.widgetContent);
    const wallpaperUri = useStore(device.store, (state) => state.wallpaperUri);

    return (
        <>
            <section className="widget-output">
                <h2>Widget</h2>
                {content && (
                    <>
                        <WidgetPreview content={content} width={320} height={150} />
                        <WidgetPreview content={content} width={150} height={150} />
                        <WidgetPreview content={content} width={320} height={320} />
                    </>
                )}
            </section>
            <section className="lock-screen-output">
                <h2>Lock screen</h2>
                {wallpaperUri ? (
                    <img src={wallpaperUri} alt="Lock screen wallpaper" />
                ) : (
                    <p>Not set. Turn it on in Settings.</p>
                )}
            </section>
        </>
    );
}
