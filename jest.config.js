// Inside a test, process.env is a copy that onnxruntime's native code cannot see.
process.env.ORT_DISABLE_TELEMETRY = '1';

// In Jest's sandbox, each use of any other global goes through a slow interceptor.
const sandboxInjectedGlobals = [
  'Array',
  'Boolean',
  'Error',
  'Float32Array',
  'Infinity',
  'JSON',
  'Math',
  'Number',
  'Object',
  'String',
];

function createSwcTransform(parser) {
  const transform = {
    react: { runtime: 'automatic' },
    useDefineForClassFields: false,
  };
  return ['@swc/jest', { jsc: { parser, transform } }];
}

// Babel takes over a minute on these libraries for each platform. The app's own
// source still goes through its Babel configuration.
const LIBRARY_TRANSFORMS = {
  'node_modules/react-native/.+\\.js$': createSwcTransform({
    syntax: 'flow',
    jsx: true,
    all: true,
    enums: true,
    components: true,
    patternMatching: true,
  }),
  'node_modules/(react-native-(reanimated|worklets|gesture-handler|screens|svg)|@react-navigation|@gorhom)/.+\\.[jt]sx?$':
    createSwcTransform(),
};

/** React Native's preset, with `Platform.OS` and module resolution for `platform`. */
function createPhoneProject(platform, testMatch) {
  return {
    displayName: platform,
    rootDir: `${__dirname}/app`,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver.js',
    setupFiles: ['<rootDir>/../test/screens/setUpLibraries.js'],
    testMatch,
    sandboxInjectedGlobals,
    transform: LIBRARY_TRANSFORMS,
    // These packages resolve to code that Node cannot load untranspiled.
    transformIgnorePatterns: [
      'node_modules/(?!@?react-native|@react-navigation|@gorhom|uuid)',
    ],
  };
}

module.exports = {
  // Each worker runs a server with its own threads and database connections. The
  // third keeps two cores busy while others wait for PostgreSQL or a timer.
  maxWorkers: 3,
  // A worker never frees a test file's modules, and its collections slow down.
  workerIdleMemoryLimit: '1GB',
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'node',
      roots: [
        '<rootDir>/contract/src',
        '<rootDir>/server/src',
        '<rootDir>/dev',
        '<rootDir>/test',
      ],
      testMatch: ['**/*.test.ts'],
      sandboxInjectedGlobals,
      transform: { '\\.ts$': '@swc/jest' },
    },
    createPhoneProject('ios', ['**/*.test.{ts,tsx}']),
    // Every screen renders here too. Beyond that, only what differs by platform.
    createPhoneProject('android', [
      '**/{navigation,screens/scan,screens/settings,screens/signIn}/*.test.tsx',
      '**/platformDifferences.test.tsx',
      '**/native/*.test.{ts,tsx}',
    ]),
  ],
};
