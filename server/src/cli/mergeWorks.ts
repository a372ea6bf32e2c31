import { formatCount } from '@foldline/contract';
import { Command } from 'commander';
import { formatWorkName } from '../services/catalog/findNamedWork';
import { mergeWorks } from '../services/catalog/mergeWorks';
import { runCommand } from './runCommand';

async function runMerge(
  duplicateName: string,
  { into, dryRun }: { into: string; dryRun?: boolean },
): Promise<void> {
  const { duplicate, keptWork, posterCount, saleCount, imageCount } =
    await mergeWorks(duplicateName, into, { isDryRun: dryRun });
  console.log(
    `Merged ${formatWorkName(duplicate)} into ${formatWorkName(keptWork)}.
  Moved ${formatCount(posterCount, 'saved poster')}, ${formatCount(saleCount, 'sale')} and ${formatCount(imageCount, 'reference image')}
  Aliases: ${keptWork.aliases.join('; ') || 'none'}`,
  );
  if (dryRun) console.log('Dry run: nothing was stored.');
}

const command = new Command('catalog:merge')
  .description(
    "Merge a duplicate into another work, keeping its sales, reference images and users' posters. A merge cannot be undone",
  )
  .argument(
    '<duplicate>',
    'the work to remove: a title, "Title (year)" or an id',
  )
  .requiredOption('--into <work>', 'the work to keep')
  .option('--dry-run', 'print the report and store nothing')
  .action(runMerge);

void runCommand(command);
