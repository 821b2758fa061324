import { Platform } from "react-native";

import { ActionRow } from "@/components/controls/ActionRow";
import { ToggleRow } from "@/components/controls/ToggleRow";
import { NoticeRow, type Notice } from "@/components/settings/NoticeRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { LabeledSection } from "@/components/ui/LabeledSection";
import { useServices } from "@/context/services-context";
import type { StoreState } from "@/context/store";
import { useStoreState } from "@/context/store-context";
import { useChangeSettings } from "@/hooks/use-change-settings";
import type { WallpaperFailure } from "@/models/settings";

type WallpaperStatus = "off" | "pending" | "capturing" | "applied" | WallpaperFailure;

const STATUS_NOTICES: Record<Exclude<WallpaperStatus, "off">, Notice> = {
    pending: { iconName: "hourglass-outline", message: "Setting your lock screen…" },
    capturing: {
        iconName: "hourglass-outline",
        message: "Today’s word is on your lock screen. Keep Dayleaf open a moment while it prepares the next 30 days.",
    },
    applied: { iconName: "checkmark-circle", message: "Today’s word is on your lock screen." },
    refused: {
        iconName: "alert-circle-outline",
        message:
            "This phone doesn’t allow Dayleaf to change the wallpaper, so this is off. A work profile or parental controls can cause that.",
    },
    incompatible: {
        iconName: "alert-circle-outline",
        message:
            "This phone didn’t change the lock screen separately from the home screen, so this is off. Check both pictures in your phone’s settings.",
    },
    error: { iconName: "alert-circle-outline", message: "Couldn’t set your lock screen." },
};

const UNSUPPORTED_MESSAGE =
    Platform.OS === "ios"
        ? "iOS doesn’t let apps change the lock screen picture. Add the Dayleaf lock screen widget instead: “About the widget” shows how."
        : "This phone can’t change the lock screen separately from the home screen. The widget shows today’s word instead.";

function getWallpaperStatus({ settings, today, isCapturingWallpapers }: StoreState): WallpaperStatus {
    if (settings.wallpaperFailure) {
        return settings.wallpaperFailure;
    }
    if (!settings.lockScreenEnabled) {
        return "off";
    }
    if (settings.lastWallpaperDate !== today) {
        return "pending";
    }
    return isCapturingWallpapers ? "capturing" : "applied";
}

function WallpaperRows() {
    const isEnabled = useStoreState((state) => state.settings.lockScreenEnabled);
    const status = useStoreState(getWallpaperStatus);
    const changeSettings = useChangeSettings();

    function setEnabled(lockScreenEnabled: boolean) {
        changeSettings({ lockScreenEnabled, lastWallpaperDate: null, wallpaperFailure: null });
    }

    return (
        <RowGroup>
            <ToggleRow
                label="Today’s word on the lock screen"
                // The notice under this row can be off screen.
                description={
                    !isEnabled && status !== "off"
                        ? "Couldn’t be turned on. See why below."
                        : "Replaces your lock screen picture only."
                }
                isChecked={isEnabled}
                onChange={setEnabled}
            />
            {status !== "off" && <NoticeRow {...STATUS_NOTICES[status]} />}
            {status === "error" && <ActionRow label="Try again" iconName="refresh" onPress={() => setEnabled(true)} />}
        </RowGroup>
    );
}

/** The lock screen switch and its status, or an explanation where the device cannot set the lock screen. */
export function LockScreenSection() {
    const { lockScreen } = useServices();
    return (
        <LabeledSection title="Lock screen">
            {lockScreen.isWallpaperSupported() ? (
                <WallpaperRows />
            ) : (
                <RowGroup>
                    <NoticeRow iconName="information-circle-outline" message={UNSUPPORTED_MESSAGE} />
                </RowGroup>
            )}
        </LabeledSection>
    );
}
