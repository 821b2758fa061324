import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { describe, it } from "node:test";

import { FONT_FAMILIES } from "@/models/font";
import { WIDGET_NAME } from "@/widget/widget-config";

import { listMergedPermissions } from "./android-permissions";
import { runAutolinking } from "./expo-cli";
import { prebuildProjectCopy } from "./prebuild";

type AndroidModules = {
    modules: { packageName: string; projects: { sourceDir: string; modules: { classifier: string }[] }[] }[];
};
type AndroidLibraries = { dependencies: Record<string, { platforms: { android: { sourceDir: string } } }> };
type AppleModules = { modules: { packageName: string; modules: { class: string }[] }[] };

const projectRoot = prebuildProjectCopy();

function readGeneratedFile(relativePath: string): string {
    return readFileSync(path.join(projectRoot, relativePath), "utf8");
}

describe("the production Android project", () => {
    const manifest = readGeneratedFile("android/app/src/main/AndroidManifest.xml");
    const { modules } = runAutolinking<AndroidModules>("resolve", "android");
    const { dependencies } = runAutolinking<AndroidLibraries>("react-native-config", "android");
    const projects = modules.flatMap((module) => module.projects);
    const packageNames = [...modules.map((module) => module.packageName), ...Object.keys(dependencies)];

    it("has no network, microphone, notification, exact alarm or storage permission", async () => {
        const libraries = [...projects, ...Object.values(dependencies).map(({ platforms }) => platforms.android)];
        const directories = [path.join(projectRoot, "android/app"), ...libraries.map(({ sourceDir }) => sourceDir)];

        assert.deepEqual(await listMergedPermissions(directories), [
            "android.permission.MODIFY_AUDIO_SETTINGS",
            "android.permission.RECEIVE_BOOT_COMPLETED",
            "android.permission.SET_WALLPAPER",
            "android.permission.VIBRATE",
        ]);
    });

    it("disables backup", () => {
        assert.match(manifest, /android:allowBackup="false"/);
    });

    it("declares no foreground service", () => {
        assert.doesNotMatch(manifest, /foregroundServiceType/);
    });

    it("declares the widget provider", () => {
        assert.match(manifest, new RegExp(`<receiver android:name="\\.widget\\.${WIDGET_NAME}"`));
    });

    it("bundles the widget's fonts and preview image", () => {
        const expectedPaths = [
            ...Object.values(FONT_FAMILIES).map((fontFamily) => `assets/fonts/${fontFamily}.ttf`),
            `res/drawable/${WIDGET_NAME.toLowerCase()}_preview.png`,
        ];
        for (const expectedPath of expectedPaths) {
            assert.ok(existsSync(path.join(projectRoot, "android/app/src/main", expectedPath)), expectedPath);
        }
    });

    it("links the local module", () => {
        const classNames = projects.flatMap((project) => project.modules).map(({ classifier }) => classifier);

        assert.ok(classNames.includes("expo.modules.dayleafdevice.DayleafDeviceModule"));
    });

    it("links only the Android widget library", () => {
        const widgetLibraries = ["react-native-android-widget", "expo-widgets", "@expo/ui"];
        const linkedLibraries = widgetLibraries.filter((packageName) => packageNames.includes(packageName));

        assert.deepEqual(linkedLibraries, ["react-native-android-widget"]);
    });
});

describe("the production iOS project", () => {
    const infoPlist = readGeneratedFile("ios/Dayleaf/Info.plist");
    const appEntitlements = readGeneratedFile("ios/Dayleaf/Dayleaf.entitlements");
    const { modules } = runAutolinking<AppleModules>("resolve", "apple");

    it("uses the scene life cycle", () => {
        assert.match(infoPlist, /UIApplicationSceneManifest/);
    });

    it("asks for no permission except to add a photo", () => {
        assert.deepEqual(infoPlist.match(/\w+UsageDescription/g), ["NSPhotoLibraryAddUsageDescription"]);
    });

    it("declares no background mode and no Live Activities", () => {
        assert.doesNotMatch(infoPlist, /UIBackgroundModes|NSSupportsLiveActivities/);
    });

    it("has no push entitlement", () => {
        assert.doesNotMatch(appEntitlements, /aps-environment/);
    });

    it("shares an app group with the widget extension", () => {
        const appGroup = /<string>group\.[\w.]+<\/string>/.exec(appEntitlements)?.[0];
        const widgetEntitlements = readGeneratedFile("ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements");

        assert.ok(appGroup && widgetEntitlements.includes(appGroup));
    });

    it("declares the widget for the home screen and lock screen families", () => {
        assert.match(
            readGeneratedFile(`ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`),
            /\[\.systemSmall, \.systemMedium, \.systemLarge, \.accessoryRectangular, \.accessoryInline\]/,
        );
    });

    it("links the local module", () => {
        const classNames = modules.flatMap((module) => module.modules).map((module) => module.class);

        assert.ok(classNames.includes("DayleafDeviceModule"));
    });

    it("links the iOS widget library", () => {
        assert.ok(modules.some(({ packageName }) => packageName === "expo-widgets"));
    });
});
