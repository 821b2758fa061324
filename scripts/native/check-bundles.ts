import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { exportBundles } from "./export-bundles";

const DEVELOPMENT_PREFIXES = ["/dev/", "/test/", "/node_modules/sql.js/", "/node_modules/react-native-web/"];

// The required prefixes also prove that source paths have the format that the forbidden prefixes assume.
const BUNDLE_RULES = [
    {
        platform: "android",
        requiredPrefixes: ["/src/", "/modules/dayleaf-device/", "/node_modules/react-native-android-widget/"],
        // These two are not linked on Android, and throw on import without their native modules.
        forbiddenPrefixes: [...DEVELOPMENT_PREFIXES, "/node_modules/@expo/ui/", "/node_modules/expo-widgets/"],
    },
    {
        platform: "ios",
        requiredPrefixes: ["/src/", "/modules/dayleaf-device/", "/node_modules/expo-widgets/"],
        forbiddenPrefixes: DEVELOPMENT_PREFIXES,
    },
] as const;

const bundles = exportBundles();

for (const { platform, requiredPrefixes, forbiddenPrefixes } of BUNDLE_RULES) {
    const { sources }: { sources: string[] } = JSON.parse(readFileSync(bundles[platform].sourceMapPath, "utf8"));
    const listSources = (prefix: string) => sources.filter((source) => source.startsWith(prefix));

    for (const prefix of requiredPrefixes) {
        test(`the ${platform} bundle includes ${prefix}`, () => assert.notDeepEqual(listSources(prefix), []));
    }
    for (const prefix of forbiddenPrefixes) {
        test(`the ${platform} bundle excludes ${prefix}`, () => assert.deepEqual(listSources(prefix), []));
    }
}
