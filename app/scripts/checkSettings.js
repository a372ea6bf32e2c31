// Gradle and Xcode run this before a release build, because react-native-config
// builds successfully with missing settings.
require('tsx/cjs');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { parseSettings } = require('../src/services/native/settings');

const settingsPath = path.resolve(
  __dirname,
  '..',
  process.env.ENVFILE || '.env',
);

/** Not `util.parseEnv`: react-native-config keeps the whole rest of a line. */
function readSettings(text) {
  const matches = text
    .split('\n')
    .map(line => /^(?:export\s+)?(\w+)\s*=\s*(["']?)(.*)\2$/s.exec(line))
    .filter(match => match !== null);
  return Object.fromEntries(matches.map(([, name, , value]) => [name, value]));
}

try {
  parseSettings(readSettings(readFileSync(settingsPath, 'utf8')));
} catch (error) {
  // Xcode lists output with the "error:" prefix as a build error.
  console.error(`error: invalid settings in ${settingsPath}: ${error.message}`);
  process.exitCode = 1;
}
