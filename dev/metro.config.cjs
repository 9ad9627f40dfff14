const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs on WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

// Paper requires this 1.3 MB font if it can resolve it, even when its icon setting names another.
config.resolver.blockList = [...config.resolver.blockList, /MaterialCommunityIcons/];

// On a phone a module runs at its first use, so a launch runs only what Home needs. The web runs
// its deferred chunk right after Home instead, so that no tap waits for a module.
config.transformer.getTransformOptions = async (entryPaths, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform !== 'web' },
});

module.exports = config;
