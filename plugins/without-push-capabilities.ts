import { type ConfigPlugin, withEntitlementsPlist, withInfoPlist } from "expo/config-plugins";

const withoutPushEntitlement: ConfigPlugin = (config) =>
    withEntitlementsPlist(config, (modConfig) => {
        delete modConfig.modResults["aps-environment"];
        return modConfig;
    });

const withoutLiveActivities: ConfigPlugin = (config) =>
    withInfoPlist(config, (modConfig) => {
        delete modConfig.modResults.NSSupportsLiveActivities;
        delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
        return modConfig;
    });

/**
 * Removes the push entitlement and the Live Activities keys, which expo-widgets always adds. Mods run in reverse order,
 * so this plugin must be listed before expo-widgets.
 */
const withoutPushCapabilities: ConfigPlugin = (config) => withoutLiveActivities(withoutPushEntitlement(config));

export default withoutPushCapabilities;
