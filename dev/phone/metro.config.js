const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// A debug build requests "index" from Metro's project root, so with this
// directory as the root it loads the development entry point.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['app', 'contract', 'dev/billing', 'node_modules'].map(
    directory => path.resolve(__dirname, '../..', directory),
  ),
  // The app's images are outside the project root. HTTP clients remove ".."
  // from a URL's path, so the relative path goes in Metro's query parameter.
  transformer: { publicPath: '/assets/?unstable_path=.' },
});
