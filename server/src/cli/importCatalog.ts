import { formatCount, KINDS, type Kind } from '@foldline/contract';
import { Option } from 'commander';
import { readSettings } from '../config/settings';
import { importCatalog } from '../services/catalog/importCatalog';
import {
  createImportCommand,
  createProgressPrinter,
  printReport,
  resolveUserPath,
  type ImportFlags,
} from './importCommand';
import { runCommand } from './runCommand';

async function runImport(
  file: string,
  flags: ImportFlags & { kind?: Kind },
): Promise<void> {
  const report = await importCatalog(resolveUserPath(file), {
    columns: flags.column,
    sheet: flags.sheet,
    kind: flags.kind,
    isDryRun: flags.dryRun,
    threadCount: readSettings(['RECOGNITION_THREADS']).RECOGNITION_THREADS,
    onProgress: createProgressPrinter(),
  });
  printReport(
    report,
    [
      formatCount(report.addedWorkCount, 'new work'),
      formatCount(report.addedImageCount, 'new reference image'),
      `${formatCount(report.relinkedSaleCount, 'sale')} linked anew`,
    ],
    flags,
  );
}

const command = createImportCommand('catalog:import')
  .description('Add works, printings and reference images to the catalog')
  .argument('<file>', 'a CSV or .xlsx table, or a JSON film list')
  .addOption(
    new Option('--kind <kind>', 'the kind of rows that name none').choices(
      KINDS,
    ),
  )
  .action(runImport);

void runCommand(command);
