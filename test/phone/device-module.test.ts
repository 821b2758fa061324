import { readFileSync } from "node:fs";
import path from "node:path";

import { Platform } from "react-native";

import { fakeDeviceModule } from "./fake-device-module";

const SOURCE_PATH = Platform.select({
    android: "android/src/main/java/expo/modules/dayleafdevice/DayleafDeviceModule.kt",
    ios: "ios/DayleafDeviceModule.swift",
});

it("defines the same functions in the native source as in the fake", () => {
    const source = readFileSync(path.join(__dirname, "../../modules/dayleaf-device", SOURCE_PATH), "utf8");
    const functionNames = [...source.matchAll(/Function(?:<\w+>)?\("(\w+)"\)/g)].map(([, name]) => name);

    expect(functionNames.sort()).toEqual(Object.keys(fakeDeviceModule).sort());
});
