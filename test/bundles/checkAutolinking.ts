import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import appPackage from '../../app/package.json';
import { REPOSITORY_ROOT, runReactNative } from './commands';

interface AutolinkingConfig {
  project: {
    ios?: { xcodeProject: { name: string } };
    android?: { packageName: string };
  };
  dependencies: Record<
    string,
    { platforms: Record<'ios' | 'android', object | null> }
  >;
}

function hasNativeCode(packageName: string): boolean {
  return ['android', 'ios', 'apple'].some(directory =>
    existsSync(
      path.join(REPOSITORY_ROOT, 'node_modules', packageName, directory),
    ),
  );
}

/** Returns a summary. Throws when a project or native library is not linked. */
export function checkAutolinking(): string {
  const { project, dependencies } = JSON.parse(
    runReactNative(['config']),
  ) as AutolinkingConfig;
  assert.match(project.ios?.xcodeProject.name ?? '', /^Foldline\./);
  assert.equal(project.android?.packageName, 'com.foldline.app');

  const nativePackages = Object.keys(appPackage.dependencies).filter(
    hasNativeCode,
  );
  const unlinkedPackages = nativePackages.filter(packageName => {
    const platforms = dependencies[packageName]?.platforms;
    return !platforms?.ios || !platforms.android;
  });
  assert.deepEqual(
    unlinkedPackages,
    [],
    `Not linked on both platforms: ${unlinkedPackages.join(', ')}`,
  );
  return `${nativePackages.length} libraries linked on both platforms`;
}
