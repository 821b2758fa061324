import { useState } from "react";

import { refreshInBackground } from "@/tasks/refresh-in-background";
import { formatDate } from "@/utils/date";

import { browserClock, resetBrowserClock, shiftBrowserClock } from "../browser/browser-clock";
import { deleteBrowserDatabase } from "../browser/browser-database";
import { LOCK_SCREEN_BEHAVIORS, type LockScreenBehavior } from "../fakes/fake-lock-screen";
import type { PreviewDevice } from "../preview-device";
import { MAX_SEED_DAY_COUNT } from "../seed-history";

type CheckboxProps = {
    label: string;
    defaultChecked?: boolean;
    onChange: (isChecked: boolean) => void;
};

function Checkbox({ label, defaultChecked, onChange }: CheckboxProps) {
    return (
        <label>
            <input
                type="checkbox"
                defaultChecked={defaultChecked}
                onChange={(event) => onChange(event.target.checked)}
            />
            {label}
        </label>
    );
}

function ClockControls({ device }: { device: PreviewDevice }) {
    const [date, setDate] = useState(browserClock.getLocalDate);

    function shiftClock(dayCount: number) {
        shiftBrowserClock(dayCount);
        setDate(browserClock.getLocalDate());
    }

    function openAppAfter(dayCount: number) {
        shiftClock(dayCount);
        device.store.setState({ isAppOpen: true });
        // react-native-web reports this event to `AppState` as a return to the foreground.
        document.dispatchEvent(new Event("visibilitychange"));
    }

    function passMidnightInBackground() {
        device.store.setState({ isAppOpen: false });
        shiftClock(1);
        refreshInBackground(device.services);
    }

    return (
        <section>
            <h2>Clock</h2>
            <p className="current-date">{formatDate(date, "EEE d MMMM y")}</p>
            <div className="control-row">
                <button onClick={() => openAppAfter(-1)}>Previous day</button>
                <button onClick={() => openAppAfter(1)}>Next day</button>
            </div>
            <button onClick={passMidnightInBackground}>Pass midnight with the app closed</button>
        </section>
    );
}

function resetPreview() {
    deleteBrowserDatabase();
    resetBrowserClock();
    location.assign("/");
}

function DataControls({ device }: { device: PreviewDevice }) {
    return (
        <section>
            <h2>Data</h2>
            <form action="/" className="control-row">
                <input
                    aria-label="Days of history"
                    name="seedDayCount"
                    type="number"
                    required
                    min={1}
                    max={MAX_SEED_DAY_COUNT}
                    defaultValue={45}
                />
                <button>Seed history</button>
            </form>
            <div className="control-row">
                <button onClick={device.failNextWrite}>Fail the next write</button>
                <button onClick={resetPreview}>Reset</button>
            </div>
        </section>
    );
}

function DeviceControls({ device }: { device: PreviewDevice }) {
    return (
        <section>
            <h2>Device</h2>
            <Checkbox label="Mute" onChange={(isMuted) => device.store.setState({ isMuted })} />
            <Checkbox label="Missing clip" onChange={(isClipMissing) => device.launchApp({ isClipMissing })} />
            <Checkbox
                label="Database won’t open"
                onChange={(isDatabaseUnavailable) => device.launchApp({ isDatabaseUnavailable })}
            />
            <Checkbox
                label="Widget placed"
                defaultChecked
                onChange={(hasWidget) => device.setWidgetCount(Number(hasWidget))}
            />
            <label>
                Lock screen
                <select onChange={(event) => device.setLockScreenBehavior(event.target.value as LockScreenBehavior)}>
                    {LOCK_SCREEN_BEHAVIORS.map((behavior) => (
                        <option key={behavior}>{behavior}</option>
                    ))}
                </select>
            </label>
        </section>
    );
}

/** The controls of the simulated clock, data and device. */
export function ControlPanel({ device }: { device: PreviewDevice }) {
    return (
        <div className="panel-column">
            <h1>Dayleaf preview</h1>
            <ClockControls device={device} />
            <DataControls device={device} />
            <DeviceControls device={device} />
        </div>
    );
}
