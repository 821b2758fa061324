import { compileModsAsync, withPlugins } from "expo/config-plugins";

import withoutPushCapabilities from "../../../plugins/without-push-capabilities";
import { PROJECT_ROOT } from "../../../scripts/native/expo-cli";

const WIDGETS_PLUGIN = ["expo-widgets", { bundleIdentifier: "com.example.widget", groupIdentifier: "group.example" }];

/** Evaluates `plugins` without writing files, and returns the keys of the entitlements and of Info.plist. */
async function listPlistKeys(plugins: Parameters<typeof withPlugins>[1]): Promise<string[]> {
    const config = { name: "Example", slug: "example", _internal: { projectRoot: PROJECT_ROOT } };
    const { ios } = await compileModsAsync(withPlugins(config, plugins), {
        projectRoot: PROJECT_ROOT,
        platforms: ["ios"],
        introspect: true,
        ignoreExistingNativeFiles: true,
    });
    return Object.keys({ ...ios.entitlements, ...ios.infoPlist });
}

it("removes only the push entitlement and the Live Activities keys that expo-widgets adds", async () => {
    const originalKeys = await listPlistKeys([WIDGETS_PLUGIN]);
    const remainingKeys = await listPlistKeys([withoutPushCapabilities, WIDGETS_PLUGIN]);

    expect(originalKeys.filter((key) => !remainingKeys.includes(key))).toEqual([
        "aps-environment",
        "NSSupportsLiveActivities",
        "NSSupportsLiveActivitiesFrequentUpdates",
    ]);
});
