// Expo transpiles only this file; the hook lets it import other TypeScript files.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";
import type { WithAndroidWidgetsParams } from "react-native-android-widget";

import { version } from "./package.json";
import { FONT_ROLES, getFontPath } from "./scripts/support/font-files";
import { URL_SCHEME } from "./src/models/deep-link";
import { MIN_WIDGET_SIZE, WIDGET_NAME } from "./src/widget/widget-config";

/** The stores require a higher number for each upload. */
const BUILD_NUMBER = 1;
/** The background color of assets/brand/icon.svg. */
const BRAND_COLOR = "#96391F";
const WIDGET_LABEL = "Today’s word";
const WIDGET_DESCRIPTION = "A new word every day, with its meaning and an example.";

const VARIANTS = {
    // A development build loads its JavaScript from Metro, so it keeps the INTERNET permission.
    development: { name: "Dayleaf Dev", appId: "com.dayleaf.app.dev", blockedPermissions: [] },
    production: {
        name: "Dayleaf",
        appId: "com.dayleaf.app",
        blockedPermissions: [
            "android.permission.INTERNET",
            "android.permission.READ_EXTERNAL_STORAGE",
            "android.permission.SYSTEM_ALERT_WINDOW",
            "android.permission.WRITE_EXTERNAL_STORAGE",
        ],
    },
};

function getVariant(variantName: string) {
    if (variantName !== "development" && variantName !== "production") {
        throw new Error(`Invalid APP_VARIANT "${variantName}"; expected "development" or "production"`);
    }
    return VARIANTS[variantName];
}

const { name, appId, blockedPermissions } = getVariant(process.env.APP_VARIANT || "production");

const androidWidgetOptions: WithAndroidWidgetsParams = {
    fonts: FONT_ROLES.map(getFontPath),
    widgets: [
        {
            name: WIDGET_NAME,
            label: WIDGET_LABEL,
            description: WIDGET_DESCRIPTION,
            previewImage: "./assets/brand/widget-preview.png",
            minWidth: `${MIN_WIDGET_SIZE.width}dp`,
            minHeight: `${MIN_WIDGET_SIZE.height}dp`,
            targetCellWidth: 4,
            targetCellHeight: 2,
            resizeMode: "horizontal|vertical",
            // The fallback for a missed midnight alarm, at the shortest period that Android allows.
            updatePeriodMillis: 30 * 60 * 1000,
        },
    ],
};

const iosWidgetOptions = {
    bundleIdentifier: `${appId}.widget`,
    groupIdentifier: `group.${appId}`,
    widgets: [
        {
            name: WIDGET_NAME,
            displayName: WIDGET_LABEL,
            description: WIDGET_DESCRIPTION,
            ios: {
                supportedFamilies: [
                    "systemSmall",
                    "systemMedium",
                    "systemLarge",
                    "accessoryRectangular",
                    "accessoryInline",
                ],
            },
        },
    ],
};

const config: ExpoConfig = {
    name,
    slug: "dayleaf",
    version,
    scheme: URL_SCHEME,
    platforms: ["android", "ios"],
    orientation: "portrait",
    // The app calls `Appearance.setColorScheme` with its theme's mode.
    userInterfaceStyle: "automatic",
    icon: "./assets/brand/icon.png",
    primaryColor: BRAND_COLOR,
    experiments: { reactCompiler: true },
    android: {
        package: appId,
        versionCode: BUILD_NUMBER,
        allowBackup: false,
        blockedPermissions,
        adaptiveIcon: {
            backgroundColor: BRAND_COLOR,
            foregroundImage: "./assets/brand/adaptive-foreground.png",
            monochromeImage: "./assets/brand/adaptive-monochrome.png",
        },
    },
    ios: {
        bundleIdentifier: appId,
        buildNumber: String(BUILD_NUMBER),
        appleTeamId: process.env.APPLE_TEAM_ID,
        supportsTablet: true,
        config: { usesNonExemptEncryption: false },
        // The share sheet's "Save Image" action requires this key.
        infoPlist: { NSPhotoLibraryAddUsageDescription: "Dayleaf adds a word’s picture when you choose Save Image." },
    },
    plugins: [
        // An app that is built with Xcode 27 stops at launch unless it uses the scene life cycle.
        ["expo-build-properties", { ios: { enableSceneSupport: true } }],
        ["expo-splash-screen", { backgroundColor: BRAND_COLOR, image: "./assets/brand/splash.png", imageWidth: 120 }],
        // Otherwise Android draws the three-button bar in the system's mode, whatever the theme.
        ["expo-navigation-bar", { enforceContrast: false }],
        ["expo-audio", { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
        ["react-native-android-widget", androidWidgetOptions],
        "./plugins/without-push-capabilities.ts",
        ["expo-widgets", iosWidgetOptions],
    ],
};

export default config;
