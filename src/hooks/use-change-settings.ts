import { useStoreState } from "@/context/store-context";
import { useRunWrite } from "@/hooks/use-run-write";
import type { Settings } from "@/models/settings";
import { updateSettings } from "@/storage/settings-storage";

/** Returns a function that stores `changes` and then refreshes the daily word, the widget and the wallpaper. */
export function useChangeSettings(): (changes: Partial<Settings>) => void {
    const runWrite = useRunWrite();
    const reloadSettings = useStoreState((state) => state.reloadSettings);
    const runRefresh = useStoreState((state) => state.runRefresh);

    return (changes) => {
        runWrite("update the settings", (database) => {
            updateSettings(database, changes);
            reloadSettings();
            runRefresh();
        });
    };
}
