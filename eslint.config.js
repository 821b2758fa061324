const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const jsdoc = require("eslint-plugin-jsdoc");

/** The directories of src/, lowest layer first. A directory imports only from its own layer and lower ones. */
const LAYERS = [
    ["models"],
    ["data"],
    ["storage", "utils", "styles"],
    ["tasks", "widget"],
    ["components", "hooks", "context"],
    ["screens"],
    ["navigation"],
];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const importZones = [
    ...LAYERS.slice(0, -1).map((directories, index) => ({
        target: toSourcePaths(directories),
        from: toSourcePaths(LAYERS.slice(index + 1).flat()),
        message: "A layer must not import from a higher layer; see docs/architecture.md.",
    })),
    {
        target: ["./src/App.tsx", ...toSourcePaths(LAYERS.flat())],
        from: "./src/services",
        message: "Only an entry point imports service implementations.",
    },
    {
        target: ["./src", "./index.tsx"],
        from: ["./dev", "./test", "./scripts"],
        message: "Phone code must not import from dev/, test/ or scripts/.",
    },
];

module.exports = defineConfig([
    globalIgnores(["**/dist/", "**/.expo/", "android/", "ios/", "coverage/", "test-results/"]),
    expoConfig,
    {
        settings: { "import/resolver": { typescript: true } },
        rules: {
            curly: ["error", "all"],
            "import/no-restricted-paths": ["error", { zones: importZones }],
        },
    },
    {
        files: ["**/*.config.js"],
        languageOptions: { globals: { __dirname: "readonly" } },
    },
    {
        files: ["**/*.{ts,tsx}"],
        plugins: { jsdoc },
        rules: {
            "jsdoc/require-jsdoc": ["error", { publicOnly: true }],
            "jsdoc/check-param-names": ["error", { checkDestructured: false, disableMissingParamChecks: true }],
            "jsdoc/no-types": "error",
        },
    },
    {
        // `jest.mock` factories and `jest.isolateModules` callbacks must call `require`.
        files: ["test/**/*.{ts,tsx}"],
        rules: { "@typescript-eslint/no-require-imports": "off" },
    },
]);
