import { formatCount } from '@foldline/contract';
import { Command } from 'commander';
import { subDays } from 'date-fns/subDays';
import {
  findCatalogGaps,
  type TitleCount,
} from '../services/catalog/catalogGaps';
import { formatWorkName } from '../services/catalog/findNamedWork';
import { formatTable } from './formatTable';
import { parseCountArgument } from './parseArgument';
import { runCommand } from './runCommand';

function printSection(heading: string, titles: TitleCount[]): void {
  const rows = titles.map(title => [
    String(title.userCount),
    String(title.scanCount),
    // Users typed some of these titles, and a terminal obeys control characters.
    formatWorkName(title).replace(/\p{Cc}/gu, ' '),
  ]);
  const table = formatTable(['Users', 'Scans', 'Title'], rows);
  console.log(`\n${heading}\n${rows.length > 0 ? table : 'None.'}`);
}

const command = new Command('catalog:gaps')
  .description(
    'List the titles most often scanned with no match or no sales, as counts that identify no user',
  )
  .option('--days <count>', 'how far back to count', parseCountArgument, 90)
  .option('--limit <count>', 'the most titles a list', parseCountArgument, 20)
  .action(async ({ days, limit }: { days: number; limit: number }) => {
    const gaps = await findCatalogGaps(subDays(new Date(), days), limit);
    console.log(
      `${formatCount(gaps.unmatchedScanCount, 'scan')} in the last ${formatCount(days, 'day')} matched no work of the catalog.`,
    );
    printSection(
      'Not in the catalog (a title that only one user has is never listed):',
      gaps.unlistedTitles,
    );
    printSection(
      'In the catalog, but named by hand (add a reference image):',
      gaps.unrecognizedTitles,
    );
    printSection('In the catalog, with no sales:', gaps.unsoldTitles);
  });

void runCommand(command);
