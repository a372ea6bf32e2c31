module.exports = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  // These packages resolve to code that Node cannot load untranspiled.
  transformIgnorePatterns: ['node_modules/(?!@?react-native|uuid)'],
};
