module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites Paper imports to single modules, so that unused components stay out of the bundles.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
