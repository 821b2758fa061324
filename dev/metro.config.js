const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const repositoryRoot = path.resolve(__dirname, "..");

const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];
config.resolver.assetExts.push("wasm");
// Otherwise each image that Playwright writes triggers Fast Refresh, whose indicator appears in the next screenshot.
config.resolver.blockList = [config.resolver.blockList, /[\\/](screenshots|test-results)[\\/]/].flat();

// Tailwind reads its config from the working directory, so Expo CLI must run in the repository root.
module.exports = withNativeWind(config, {
    input: path.join(repositoryRoot, "global.css"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
});
