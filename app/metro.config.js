const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro resolves only these and app/, so dev/ and test/ cannot be bundled.
  watchFolders: [
    path.resolve(__dirname, '../contract'),
    path.resolve(__dirname, '../node_modules'),
  ],
});
