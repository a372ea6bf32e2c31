// Gradle and Xcode run this before a release build, because react-native-config
// builds successfully with missing settings.
require('tsx/cjs');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');
const { parseSettings } = require('../src/services/native/settings');

const settingsPath = path.resolve(
  __dirname,
  '..',
  process.env.ENVFILE || '.env',
);

try {
  parseSettings(parseEnv(readFileSync(settingsPath, 'utf8')));
} catch (error) {
  // Xcode lists output with the "error:" prefix as a build error.
  console.error(`error: invalid settings in ${settingsPath}: ${error.message}`);
  process.exitCode = 1;
}
