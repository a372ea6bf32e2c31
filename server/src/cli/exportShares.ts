import { formatCount } from '@foldline/contract';
import { Command } from 'commander';
import { readSettings } from '../config/settings';
import { createDiskMediaStore } from '../services/images/mediaStore';
import { exportShares } from '../services/sharing/exportShares';
import { resolveUserPath } from './importCommand';
import { runCommand } from './runCommand';

async function runExport(
  directory: string,
  flags: { new?: boolean; dryRun?: boolean },
): Promise<void> {
  const { MEDIA_DIR } = readSettings(['MEDIA_DIR']);
  const { artworkCount, saleCount, catalogFile, salesFile } =
    await exportShares(
      resolveUserPath(directory),
      await createDiskMediaStore(MEDIA_DIR),
      { isNewOnly: flags.new, isDryRun: flags.dryRun },
    );
  console.log(
    `Waiting for review: ${formatCount(artworkCount, 'image')} and ${formatCount(saleCount, 'sale')}.`,
  );
  if (flags.dryRun) console.log('Dry run: nothing was written.');
  if (!catalogFile && !salesFile) return;
  console.log('Correct or delete rows as needed, then run:');
  if (catalogFile) console.log(`  npm run catalog:import -- "${catalogFile}"`);
  if (salesFile) console.log(`  npm run sales:import -- "${salesFile}"`);
}

const command = new Command('shared:export')
  .description(
    'Write the artwork and sales that users chose to share as catalog and sales files, with no user in them',
  )
  .argument('<directory>', 'a new or empty directory')
  .option('--new', 'leave out what an earlier export held')
  .option('--dry-run', 'count what is waiting and write nothing')
  .action(runExport);

void runCommand(command);
