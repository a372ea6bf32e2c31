import { Readable } from 'node:stream';
import { Command } from 'commander';
import { readSettings } from '../config/settings';
import { createRecognizer } from '../services/recognition';
import { identifyFile } from '../services/recognition/identifyFile';
import {
  formatIdentificationTable,
  type IdentificationRow,
} from './identificationTable';
import { createProgressPrinter, resolveUserPath } from './importCommand';
import { runCommand } from './runCommand';

/** Runs one photo per thread and yields the results in the order of `files`. */
async function* identifyFiles(
  files: string[],
): AsyncGenerator<IdentificationRow> {
  const settings = readSettings(['RECOGNITION_THREADS', 'OCR_MODEL_DIR']);
  const threadCount = Math.min(settings.RECOGNITION_THREADS, files.length);
  const recognizer = await createRecognizer({
    threadCount,
    ocrModelDirectory: settings.OCR_MODEL_DIR,
  });
  try {
    yield* Readable.from(files).map(
      async (file: string) => ({
        file,
        ...(await identifyFile(recognizer, resolveUserPath(file), new Date())),
      }),
      { concurrency: threadCount },
    );
  } finally {
    await recognizer.close();
  }
}

async function printIdentifications(
  files: string[],
  { json }: { json?: boolean },
): Promise<void> {
  const printProgress = createProgressPrinter();
  const rows: IdentificationRow[] = [];
  for await (const row of identifyFiles(files)) {
    rows.push(row);
    if (json) console.log(JSON.stringify(row));
    printProgress('Identifying', rows.length, files.length);
  }
  if (!json) console.log(formatIdentificationTable(rows));
  if (rows.some(({ error }) => error)) process.exitCode = 1;
}

void runCommand(
  new Command('identify')
    .description('Identify and value the poster in each photo.')
    .argument('<photos...>', 'JPEG, PNG, WebP or HEIC files')
    .option('--json', 'print one JSON line per photo instead of a table')
    .action(printIdentifications),
);
