import path from 'node:path';
import { Command, InvalidArgumentError } from 'commander';
import type { ImportReport, ProgressListener } from '../imports/report';

const PROGRESS_INTERVAL_MS = 2_000;

export interface ImportFlags {
  column?: Record<string, string>;
  sheet?: string;
  dryRun?: boolean;
}

function addColumnMapping(
  text: string,
  columns: Record<string, string> = {},
): Record<string, string> {
  const [field = '', ...headerParts] = text.split('=');
  if (headerParts.length === 0) {
    throw new InvalidArgumentError('Use FIELD=HEADER.');
  }
  return { ...columns, [field]: headerParts.join('=') };
}

/** A command with the options that both importers share. */
export function createImportCommand(name: string): Command {
  return new Command(name)
    .option('--dry-run', 'print the report and store nothing')
    .option(
      '--column <field=header>',
      'read a field from this column; repeatable',
      addColumnMapping,
    )
    .option('--sheet <name>', 'the sheet of an .xlsx workbook');
}

/** npm runs scripts in the project root and keeps the user's directory in INIT_CWD. */
export function resolveUserPath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', filePath);
}

/** Prints to stderr, and only once a run has taken a few seconds. */
export function createProgressPrinter(): ProgressListener {
  let lastPrintTime = performance.now();
  return (stage, doneCount, totalCount) => {
    if (performance.now() - lastPrintTime < PROGRESS_INTERVAL_MS) return;
    lastPrintTime = performance.now();
    const total = totalCount === undefined ? 'so far' : `of ${totalCount}`;
    console.error(`${stage}: ${doneCount} ${total}`);
  };
}

/** Sets the exit code to 1 when every row was refused and nothing changed. */
export function printReport(
  report: ImportReport & { updatedCount?: number; removedCount?: number },
  notes: string[],
  { dryRun }: ImportFlags,
): void {
  const {
    addedCount,
    updatedCount = 0,
    removedCount = 0,
    unchangedCount,
    refusedCount,
    refusals,
  } = report;
  const lines = refusals.map(
    ({ line, reason }) => `Refused line ${line}: ${reason}`,
  );
  if (refusedCount > refusals.length) {
    lines.push(`Refused ${refusedCount - refusals.length} more.`);
  }
  const updated = updatedCount > 0 ? `${updatedCount} updated, ` : '';
  lines.push(
    `${addedCount} added, ${updated}${unchangedCount} already held, ${refusedCount} refused.`,
    ...notes.map(note => `  ${note}`),
  );
  if (dryRun) lines.push('Dry run: nothing was stored.');
  console.log(lines.join('\n'));
  if (
    refusedCount > 0 &&
    addedCount + updatedCount + unchangedCount + removedCount === 0
  ) {
    process.exitCode = 1;
  }
}
