const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs on WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

// Paper requires this 1.3 MB font if it can resolve it, even when its icon setting names another.
config.resolver.blockList = [...config.resolver.blockList, /MaterialCommunityIcons/];

// A module runs when one of its exports is first used, so a launch runs only what Home needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
