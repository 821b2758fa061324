// A zone with daylight saving time and a negative UTC offset exposes dates that are handled as UTC.
process.env.TZ = "America/New_York";

const sharedOptions = {
    fakeTimers: { enableGlobally: true, doNotFake: ["nextTick", "setImmediate"] },
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
};

/** Creates the project that runs every `*.test.*` file outside test/unit, except those named for the other platform. */
function createPhoneProject(platform, otherPlatform) {
    return {
        ...sharedOptions,
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
        testPathIgnorePatterns: ["<rootDir>/test/unit/", `\\.${otherPlatform}\\.test\\.`],
        setupFilesAfterEnv: [...sharedOptions.setupFilesAfterEnv, "<rootDir>/test/support/setup-phone.ts"],
        globalSetup: "<rootDir>/test/support/compile-css.js",
        moduleNameMapper: { "\\.css$": "<rootDir>/test/support/empty-module.js" },
        // The preset's transform with React Compiler on, as in the phone bundles.
        transform: {
            "\\.[jt]sx?$": [
                "babel-jest",
                { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
            ],
        },
    };
}

module.exports = {
    testTimeout: 60_000,
    projects: [
        {
            ...sharedOptions,
            displayName: "unit",
            preset: "jest-expo/ios",
            testMatch: ["<rootDir>/test/unit/**/*.test.ts"],
        },
        createPhoneProject("ios", "android"),
        createPhoneProject("android", "ios"),
    ],
};
