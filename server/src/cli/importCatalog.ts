import { formatCount, KINDS, type Kind } from '@foldline/contract';
import { Option } from 'commander';
import { readSettings } from '../config/settings';
import { listCatalogImports } from '../services/catalog/catalogImports';
import { importCatalog } from '../services/catalog/importCatalog';
import { undoCatalogImport } from '../services/catalog/undoCatalogImport';
import { formatCatalogNotes } from './catalogNotes';
import {
  createImportCommand,
  createProgressPrinter,
  printReport,
  resolveUserPath,
  type ImportFlags,
} from './importCommand';
import { parseIdArgument } from './parseArgument';
import { runCommand } from './runCommand';

interface CatalogFlags extends ImportFlags {
  kind?: Kind;
  exactTitles?: boolean;
  list?: boolean;
  undo?: number;
}

async function runImport(file: string, flags: CatalogFlags): Promise<void> {
  const report = await importCatalog(resolveUserPath(file), {
    columns: flags.column,
    sheet: flags.sheet,
    kind: flags.kind,
    hasExactTitles: flags.exactTitles,
    isDryRun: flags.dryRun,
    threadCount: readSettings(['RECOGNITION_THREADS']).RECOGNITION_THREADS,
    onProgress: createProgressPrinter(),
  });
  printReport(report, formatCatalogNotes(report), flags);
  if (report.importId !== null) {
    console.log(
      `To take this import back: npm run catalog:import -- --undo ${report.importId}`,
    );
  }
}

async function printImports(): Promise<void> {
  const catalogImports = await listCatalogImports();
  if (catalogImports.length === 0) console.log('No catalog has been imported.');
  for (const { id, createdAt, workCount, fileName } of catalogImports) {
    const works = formatCount(workCount, 'work');
    console.log([id, createdAt.toISOString(), works, fileName].join('\t'));
  }
}

async function runUndo(importId: number, isDryRun?: boolean): Promise<void> {
  const { removedWorkCount, keptWorkCount, removedImageCount } =
    await undoCatalogImport(importId, { isDryRun });
  console.log(
    `Removed ${formatCount(removedWorkCount, 'work')} and ${formatCount(removedImageCount, 'reference image')}. Users keep their posters.
Restored ${formatCount(keptWorkCount, 'work')} that the starter data or another import also lists.`,
  );
  if (isDryRun) console.log('Dry run: nothing was changed.');
}

function runAction(file: string | undefined, flags: CatalogFlags) {
  const { list, undo, dryRun } = flags;
  if ([file, list, undo].filter(action => action !== undefined).length !== 1) {
    throw new Error('Give exactly one of a file, --list and --undo.');
  }
  if (file !== undefined) return runImport(file, flags);
  return undo === undefined ? printImports() : runUndo(undo, dryRun);
}

const command = createImportCommand('catalog:import')
  .description(
    'Add works, printings, guide prices and reference images to the catalog, or list or undo earlier imports',
  )
  .argument('[file]', 'a CSV or .xlsx table, or a JSON film list')
  .addOption(
    new Option('--kind <kind>', 'the kind of rows that name none').choices(
      KINDS,
    ),
  )
  .option(
    '--exact-titles',
    'never take a new title for another name of a stored work',
  )
  .option('--list', 'list earlier imports')
  .option(
    '--undo <id>',
    "revert an import, keeping users' posters",
    parseIdArgument,
  )
  .action(runAction);

void runCommand(command);
