import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** Runs Node with TypeScript support and only the variables in `env`. */
export function startNodeProcess(args: string[], env: Record<string, string>) {
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', ...args], {
    cwd: ROOT_DIRECTORY,
    env,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  return {
    /** Standard output and standard error so far. */
    getOutput: () => output,
    kill: (signal: NodeJS.Signals) => child.kill(signal),
    exitCode: once(child, 'close').then(([code]) => code as number | null),
  };
}
