// The native projects cannot be compiled without the platform SDKs. These tests
// cover the places where they repeat a value or path from the rest of the app.
import { spawnSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { name as appName } from '../../app/app.json';
import { dependencies, version } from '../../app/package.json';
import { colors, fonts } from '../../app/src/styles/tokens';

const resolveAppPath = (...segments) =>
  path.resolve(__dirname, '../../app', ...segments);
const readAppFile = filePath => readFileSync(resolveAppPath(filePath), 'utf8');

const xcodeProject = readAppFile('ios/Foldline.xcodeproj/project.pbxproj');

test.each(Object.values(fonts))('iOS bundles and registers %s', fontFamily => {
  expect(xcodeProject).toContain(`${fontFamily}.ttf in Resources`);
  expect(readAppFile('ios/Foldline/Info.plist')).toContain(`${fontFamily}.ttf`);
});

test("both Xcode configurations have package.json's version", () => {
  const versions = xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g);
  expect(versions).toEqual([version, version]);
});

test.each([
  'ios/Foldline/SceneDelegate.swift',
  'android/app/src/main/java/com/foldline/app/MainActivity.kt',
])('%s starts the registered component', filePath => {
  expect(readAppFile(filePath)).toContain(`"${appName}"`);
});

test.each(['ink', 'page', 'violet'])(
  "Android's color %s equals the design token",
  colorName => {
    expect(readAppFile('android/app/src/main/res/values/colors.xml')).toContain(
      `<color name="${colorName}">${colors[colorName]}</color>`,
    );
  },
);

test.each([
  'react-native',
  '@react-native/codegen',
  '@react-native/gradle-plugin',
  'hermes-compiler',
])('%s is hoisted to where Gradle expects it', packageName => {
  expect(existsSync(resolveAppPath('../node_modules', packageName))).toBe(true);
});

test('the image resizer patch is for the installed version', () => {
  const resizerVersion = dependencies['@bam.tech/react-native-image-resizer'];
  expect(readdirSync(resolveAppPath('patches'))).toContain(
    `@bam.tech+react-native-image-resizer+${resizerVersion}.patch`,
  );
});

test.each(['Camera', 'Microphone', 'PhotoLibrary', 'PhotoLibraryAdd'])(
  'iOS describes the %s API, which a library links',
  name => {
    expect(readAppFile('ios/Foldline/Info.plist')).toContain(
      `<key>NS${name}UsageDescription</key>`,
    );
  },
);

describe('the release settings check', () => {
  function checkSettings(text) {
    const directory = mkdtempSync(path.join(tmpdir(), 'foldline-settings-'));
    const ENVFILE = path.join(directory, '.env');
    writeFileSync(ENVFILE, text);
    const result = spawnSync(
      process.execPath,
      [resolveAppPath('scripts/checkSettings.js')],
      { env: { ENVFILE }, encoding: 'utf8' },
    );
    rmSync(directory, { recursive: true });
    return result;
  }

  const OTHER_LINES = `# Links\nTERMS_URL="https://example.com/#terms"\nexport PRIVACY_URL = https://example.com/privacy\n`;

  test('fails for an unedited example file', () => {
    const { status, stderr } = checkSettings(readAppFile('.env.example'));
    expect(status).toBe(1);
    expect(stderr).toContain('API_URL, TERMS_URL, PRIVACY_URL must be set');
  });

  test('accepts quotes, "export" and comment lines', () => {
    expect(
      checkSettings(`API_URL=https://example.com\n${OTHER_LINES}`).status,
    ).toBe(0);
  });

  test.each([' # production', ' ', '\r'])(
    'fails for %j after a value',
    suffix => {
      const { stderr } = checkSettings(
        `API_URL=https://example.com${suffix}\n${OTHER_LINES}`,
      );
      expect(stderr).toContain(': API_URL must be set');
    },
  );
});
