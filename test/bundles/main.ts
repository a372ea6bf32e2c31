// Builds every release artifact that needs no platform SDK. Command-line
// arguments, such as --max-workers=1, are passed to Metro.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAutolinking } from './checkAutolinking';
import { checkPhoneBundle } from './checkPhoneBundle';
import { checkServerBuild } from './checkServerBuild';

const metroArguments = process.argv.slice(2);
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'foldline-bundles-'));

try {
  console.log(`autolinking: ${checkAutolinking()}`);
  for (const platform of ['ios', 'android'] as const) {
    const summary = checkPhoneBundle({
      platform,
      outputDirectory,
      metroArguments,
    });
    console.log(`${platform}: ${summary}`);
  }
  console.log(`server: ${checkServerBuild()}`);
  console.log('No build contains a file from dev/ or test/.');
} finally {
  rmSync(outputDirectory, { recursive: true });
}
