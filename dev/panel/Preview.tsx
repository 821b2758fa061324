import { useStore } from "zustand";

import { App } from "@/App";
import { DEFAULT_THEME } from "@/data/themes";

import type { PreviewDevice } from "../preview-device";
import { ControlPanel } from "./ControlPanel";
import { DeviceOutputs } from "./DeviceOutputs";
import "./preview.css";

/** The app alone in a narrow window; in a wide one, the app in a phone frame beside the controls. */
export function Preview({ device }: { device: PreviewDevice }) {
    const isAppOpen = useStore(device.store, (state) => state.isAppOpen);
    const launchCount = useStore(device.store, (state) => state.launchCount);
    const theme = useStore(device.store, (state) => state.widgetContent?.theme ?? DEFAULT_THEME);

    return (
        <div className="preview">
            <main className="phone-frame" style={{ backgroundColor: theme.background, color: theme.text }}>
                <h1 className="visually-hidden">Dayleaf</h1>
                {isAppOpen ? (
                    <App key={launchCount} services={device.services} />
                ) : (
                    <div className="closed-app">
                        <p>The app is closed.</p>
                        <button onClick={() => device.launchApp()}>Open Dayleaf</button>
                    </div>
                )}
            </main>
            <aside className="panel" aria-label="Preview controls">
                <ControlPanel device={device} />
                <DeviceOutputs device={device} />
            </aside>
        </div>
    );
}
