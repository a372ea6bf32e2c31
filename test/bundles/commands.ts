import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/** Returns the command's standard output. */
export function runReactNative(commandArguments: string[]): string {
  return execFileSync(
    'npx',
    ['--no', '--', 'react-native', ...commandArguments],
    {
      cwd: path.join(REPOSITORY_ROOT, 'app'),
      encoding: 'utf8',
    },
  );
}
