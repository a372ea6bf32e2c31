import { seedCatalog } from '../../server/src/services/catalog/seedCatalog';
import type { createImportFiles } from '../server/importFiles';
import { NOW } from '../valuation/fixtures';

/** Writes starter data with these CSV rows into `files`, and loads it. */
export function seedFilms(
  files: ReturnType<typeof createImportFiles>,
  films: string[],
  {
    printings = [] as string[],
    printingTitles = [] as string[],
    isDryRun = false,
  } = {},
) {
  const writeRows = (fileName: string, ...lines: string[]) =>
    files.writeFile(fileName, lines.join('\n'));
  writeRows('films/all.csv', 'title,year,guide_price,aliases', ...films);
  writeRows('posters/all.csv', 'title,kind,year');
  writeRows(
    'printings.csv',
    'title,kind,work_year,year,edition,guide_price,rarity',
    ...printings,
  );
  writeRows(
    'printing-titles.csv',
    'title,work_year,year,edition,aliases',
    ...printingTitles,
  );
  return seedCatalog({ directory: files.directory, isDryRun, now: NOW });
}
