import path from 'node:path';
import { uniq } from 'es-toolkit';
import { CatalogIndex } from '../../catalog/CatalogIndex';
import { resolveWork } from '../../catalog/resolveWork';
import { createReport } from '../report';
import { adoptWorks } from './adoptWorks';
import { describeRow } from './applyRows';
import { mergeCatalog } from './mergeCatalog';
import { readCatalogFile } from './readCatalogFile';
import {
  buildStarterWork,
  readStarterEntries,
  STARTER_DIRECTORY,
} from './starterData';

const RELEASE_1_0_CATALOG = path.join(STARTER_DIRECTORY, 'starter-catalog.csv');

// readStarterEntries throws on a row that an import would refuse.
const entries = readStarterEntries();
const works = entries.map(buildStarterWork);

test('holds 12,000 films and 1,000 other posters', () => {
  const filmCount = works.filter(work => work.kind === 'movie').length;
  expect(filmCount).toBeGreaterThanOrEqual(12_000);
  expect(works.length - filmCount).toBeGreaterThanOrEqual(1_000);
});

test('every work has a year and a guide price', () => {
  expect(
    works.filter(work => !work.year || !work.printings[0].guidePriceCents),
  ).toEqual([]);
});

test('the resolver takes no work for another', () => {
  const catalog = new CatalogIndex(works);
  const mergedWorks = works.filter((work, index) => {
    const others = catalog
      .findNamesakes(work.title)
      .filter(namesake => namesake !== work);
    return (
      others.length > 0 &&
      resolveWork(describeRow(entries[index].rows[0]), others).status !==
        'unknown'
    );
  });
  expect(mergedWorks.map(work => `${work.title} ${work.year}`)).toEqual([]);
});

test('every row with an edition is a printing of its own', () => {
  const incompleteWorks = works.filter(
    (work, index) =>
      work.printings.length <=
      entries[index].rows.filter(row => row.edition).length,
  );
  expect(incompleteWorks).toEqual([]);
});

test('covers every work of the starter catalog of release 1.0', async () => {
  const report = createReport();
  const rows = await readCatalogFile(RELEASE_1_0_CATALOG, {}, report);
  const oldWorks = uniq(mergeCatalog([], rows, report).map(row => row.work));
  expect(adoptWorks(entries, oldWorks).size).toBe(oldWorks.length);
});
