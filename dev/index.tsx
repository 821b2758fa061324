import { registerRootComponent } from "expo";
import { enableScreens } from "react-native-screens";

import { deleteBrowserDatabase, openBrowserDatabase } from "./browser/browser-database";
import { Preview } from "./panel/Preview";
import { createPreviewDevice } from "./preview-device";
import { MAX_SEED_DAY_COUNT, seedHistory } from "./seed-history";

/** Returns the URL's `seedDayCount` parameter, or `null` if it has none. */
function readSeedDayCount(): number | null {
    const parameter = new URLSearchParams(location.search).get("seedDayCount");
    if (parameter === null) {
        return null;
    }
    const dayCount = Number(parameter);
    if (!Number.isInteger(dayCount) || dayCount < 1 || dayCount > MAX_SEED_DAY_COUNT) {
        throw new Error(`Invalid seedDayCount "${parameter}"; expected an integer from 1 to ${MAX_SEED_DAY_COUNT}`);
    }
    return dayCount;
}

async function startPreview(): Promise<void> {
    const seedDayCount = readSeedDayCount();
    if (seedDayCount) {
        deleteBrowserDatabase();
    }

    const device = createPreviewDevice(await openBrowserDatabase());
    if (seedDayCount) {
        seedHistory(device.services, seedDayCount);
        // Without the parameter, a reload keeps the seeded data.
        history.replaceState(null, "", location.pathname);
    }

    // As on a phone, where it is the default, this detaches the tabs that are not selected.
    enableScreens();
    registerRootComponent(() => <Preview device={device} />);
}

startPreview().catch((error) => {
    console.error(error);
    document.body.textContent = String(error);
});
