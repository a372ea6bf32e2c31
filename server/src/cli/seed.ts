import { formatCount } from '@foldline/contract';
import { Command } from 'commander';
import { seedCatalog } from '../services/catalog/seedCatalog';
import { runCommand } from './runCommand';

const command = new Command('db:seed')
  .description(
    'Load or update the starter catalog and its guide prices, keeping your own imports and merges',
  )
  .option('--dry-run', 'print the report and store nothing')
  .action(async ({ dryRun }: { dryRun?: boolean }) => {
    const report = await seedCatalog({ isDryRun: dryRun });
    if (!report) return console.log('The starter data is up to date.');
    const { addedCount, updatedCount, removedCount } = report;
    console.log(
      `${formatCount(addedCount, 'work')} added, ${updatedCount} updated, ${removedCount} removed.`,
    );
    if (dryRun) console.log('Dry run: nothing was stored.');
  });

void runCommand(command);
