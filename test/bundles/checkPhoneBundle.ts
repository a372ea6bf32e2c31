import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_ROOT, runReactNative } from './commands';
import { assertReleaseSources } from './sources';

const HERMESC_PATH = path.join(
  REPOSITORY_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

interface BundleOptions {
  platform: 'ios' | 'android';
  outputDirectory: string;
  metroArguments: string[];
}

function readSourcePaths(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  // Metro's generated modules, such as "__prelude__", have no absolute path.
  return sources
    .filter(path.isAbsolute)
    .map(source => path.relative(REPOSITORY_ROOT, source));
}

/** Bundles and compiles as a release build does, and returns a summary. */
export function checkPhoneBundle({
  platform,
  outputDirectory,
  metroArguments,
}: BundleOptions): string {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runReactNative([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(outputDirectory, platform)}`,
    ...metroArguments,
  ]);
  const sourcePaths = readSourcePaths(sourceMapPath);
  assert.ok(
    sourcePaths.includes('app/index.js'),
    `${sourceMapPath} does not list app/index.js`,
  );
  assertReleaseSources(sourcePaths, ['app', 'contract']);

  execFileSync(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  return `${sourcePaths.length} modules, ${megabytes} MB of Hermes bytecode`;
}
