import { formatCount } from '@foldline/contract';
import { InvalidArgumentError, Option } from 'commander';
import type { SalesFileOptions } from '../imports/sales/salesFormat';
import { DATE_ORDERS } from '../imports/values/date';
import { DECIMAL_MARKS } from '../imports/values/price';
import { importSales } from '../services/sales/importSales';
import { listSaleImports, undoSaleImport } from '../services/sales/saleImports';
import { formatSaleNotes } from '../services/sales/saleNotes';
import {
  createImportCommand,
  createProgressPrinter,
  printReport,
  resolveUserPath,
  type ImportFlags,
} from './importCommand';
import { parseDateArgument, parseIdArgument } from './parseArgument';
import { runCommand } from './runCommand';

interface SalesFlags
  extends
    ImportFlags,
    Pick<SalesFileOptions, 'source' | 'soldAt' | 'dateOrder' | 'decimalMark'> {
  premium?: number;
  originals?: boolean;
  sample?: boolean;
  report?: string;
  list?: boolean;
  undo?: number;
}

function parsePercent(text: string): number {
  const percent = Number(/^(\d+(?:\.\d+)?)%?$/.exec(text)?.[1]);
  // 0.25 is refused because it could mean 25% or a quarter of a percent.
  if (percent === 0 || (percent >= 1 && percent <= 100)) return percent;
  throw new InvalidArgumentError('Use 0, or a percentage from 1 to 100.');
}

async function runImport(file: string, flags: SalesFlags): Promise<void> {
  const filePath = resolveUserPath(file);
  const reportPath = flags.report && resolveUserPath(flags.report);
  if (reportPath === filePath) {
    throw new Error('--report would overwrite the file to import.');
  }
  const report = await importSales(filePath, {
    ...flags,
    reportPath,
    columns: flags.column,
    premiumPercent: flags.premium,
    isVouched: flags.originals,
    isSample: flags.sample,
    isDryRun: flags.dryRun,
    onProgress: createProgressPrinter(),
  });
  const { removedCount, unreadColumnNames } = report;
  const notes = formatSaleNotes(report.noteCounts);
  if (removedCount > 0) {
    notes.push(
      `Removed ${formatCount(removedCount, 'stored sale')} that this file shows as not sold`,
    );
  }
  if (unreadColumnNames.length > 0) {
    notes.push(`Columns not read: ${unreadColumnNames.join(', ')}`);
  }
  printReport(report, notes, flags);
  console.log(
    reportPath
      ? `The result of each row is in ${reportPath}`
      : 'For the result of each row, add --report FILE.',
  );
  if (report.importId !== null) {
    console.log(
      `To take this import back: npm run sales:import -- --undo ${report.importId}`,
    );
  }
}

async function printImports(): Promise<void> {
  const saleImports = await listSaleImports();
  if (saleImports.length === 0) console.log('No sales have been imported.');
  for (const { id, createdAt, saleCount, isSample, fileName } of saleImports) {
    const sales = formatCount(saleCount, isSample ? 'sample sale' : 'sale');
    console.log([id, createdAt.toISOString(), sales, fileName].join('\t'));
  }
}

async function runUndo(importId: number, isDryRun = false): Promise<void> {
  const { removedCount, keptCount } = await undoSaleImport(
    importId,
    new Date(),
    isDryRun,
  );
  console.log(`Removed ${formatCount(removedCount, 'sale')}.`);
  if (keptCount > 0) {
    console.log(
      `Kept ${formatCount(keptCount, 'sale')} that another import also holds.`,
    );
  }
  if (isDryRun) console.log('Dry run: nothing was changed.');
}

function runAction(file: string | undefined, flags: SalesFlags): Promise<void> {
  const actions = [file, flags.list, flags.undo].filter(
    action => action !== undefined,
  );
  if (actions.length !== 1) {
    throw new Error('Give exactly one of a file, --list and --undo.');
  }
  if (file !== undefined) return runImport(file, flags);
  return flags.undo === undefined
    ? printImports()
    : runUndo(flags.undo, flags.dryRun);
}

const command = createImportCommand('sales:import')
  .description('Import completed sales, or list or undo earlier imports')
  .argument(
    '[file]',
    'a CSV or .xlsx table, or an export of eBay, Terapeak, Etsy or Shopify',
  )
  .option('--source <name>', 'the source of rows that name none')
  .option(
    '--sold-at <date>',
    'the date of rows that have none',
    parseDateArgument,
  )
  .option('--premium <percent>', "the buyer's premium to add", parsePercent)
  .addOption(
    new Option('--date-order <order>', 'how to read 01/02/2026').choices(
      DATE_ORDERS,
    ),
  )
  .addOption(
    new Option('--decimal-mark <mark>', 'the mark before cents').choices(
      DECIMAL_MARKS,
    ),
  )
  .option(
    '--originals',
    'vouch that listings are originals unless they say otherwise',
  )
  .option('--sample', 'mark the sales as invented sample data')
  .option('--report <file>', 'write the result of each row to this CSV file')
  .option('--list', 'list earlier imports')
  .option(
    '--undo <id>',
    'revert an import, keeping the sales that another also holds',
    parseIdArgument,
  )
  .action(runAction);

void runCommand(command);
