import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { Platform } from "react-native";

import { App } from "@/App";
import { DayleafDevice } from "@/modules/dayleaf-device";
import { createDeviceServices } from "@/services/device-services";
import { registerWidgetTask } from "@/services/widget";
import { logError } from "@/utils/log";

// `App` hides the splash screen when the fonts and the stored theme are loaded.
preventAutoHideAsync().catch((error) => logError("keep the splash screen visible", error));

const services = createDeviceServices();

function PhoneApp() {
    return <App services={services} />;
}

registerRootComponent(PhoneApp);

// Android also evaluates this file, without mounting `PhoneApp`, to run the headless task.
registerWidgetTask(services);

if (Platform.OS === "android") {
    DayleafDevice.scheduleDailyRefresh();
}
