// A browser runs worklets as plain functions, so it needs neither their source text nor the code
// behind the libraries' native platform checks.
const WEB_WORKLET_OPTIONS = { omitNativeOnlyData: true, substituteWebPlatformChecks: true };

// The preset adds the worklets plugin without options, so the web adds it itself.
const WEB_CONFIG = {
  presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
  plugins: [['react-native-worklets/plugin', WEB_WORKLET_OPTIONS]],
};
const PHONE_CONFIG = { presets: ['babel-preset-expo'] };
// Jest compiles as Metro does: for Hermes, and with each module loaded on first use.
const TEST_PRESET_OPTIONS = { unstable_transformProfile: 'hermes-stable', lazyImports: () => true };

module.exports = function createBabelConfig(api) {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    ...(isWeb ? WEB_CONFIG : PHONE_CONFIG),
    env: {
      // Rewrites Paper imports to single modules, so that the bundles omit unused components.
      production: { plugins: ['react-native-paper/babel'] },
      test: { presets: [['babel-preset-expo', TEST_PRESET_OPTIONS]] },
    },
  };
};
