import { readFileSync } from "node:fs";
import path from "node:path";

import type { ExpoConfig } from "expo/config";

import { TODAY_URL } from "@/models/deep-link";

import { version } from "../../../package.json";
import { PROJECT_ROOT, runExpoCli } from "../../../scripts/native/expo-cli";

function loadConfig(variant?: string): ExpoConfig {
    return JSON.parse(runExpoCli(["config", "--json"], { variant }));
}

const defaultConfig = loadConfig();
const developmentConfig = loadConfig("development");

describe("variants", () => {
    it("defaults to the production variant", () => {
        expect(defaultConfig).toEqual(loadConfig("production"));
    });

    it("rejects an unknown APP_VARIANT", () => {
        expect(() => loadConfig("staging")).toThrow('Invalid APP_VARIANT "staging"');
    });

    it("gives each variant its own app id", () => {
        expect(developmentConfig.android.package).not.toBe(defaultConfig.android.package);
        expect(developmentConfig.ios.bundleIdentifier).not.toBe(defaultConfig.ios.bundleIdentifier);
    });

    it("blocks the INTERNET permission in production only", () => {
        expect(defaultConfig.android.blockedPermissions).toContain("android.permission.INTERNET");
        expect(developmentConfig.android.blockedPermissions).toEqual([]);
    });
});

it("takes the version from package.json", () => {
    expect(defaultConfig.version).toBe(version);
});

it("registers the scheme of the widget's link", () => {
    expect(new URL(TODAY_URL).protocol).toBe(`${defaultConfig.scheme}:`);
});

it("uses the icon's background color behind the adaptive icon and the splash image", () => {
    const svg = readFileSync(path.join(PROJECT_ROOT, "assets/brand/icon.svg"), "utf8");
    const [, backgroundColor] = /id="background".* fill="(#\w+)"/.exec(svg);

    expect(defaultConfig.android.adaptiveIcon.backgroundColor).toBe(backgroundColor);
    expect(defaultConfig.plugins).toContainEqual(["expo-splash-screen", expect.objectContaining({ backgroundColor })]);
});
