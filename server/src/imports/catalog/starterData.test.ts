import path from 'node:path';
import { uniq } from 'es-toolkit';
import { CatalogIndex } from '../../catalog/CatalogIndex';
import { parseDescription } from '../../catalog/description';
import { preselectPrinting } from '../../catalog/preselect';
import { resolveUserIdentity } from '../../catalog/resolveIdentity';
import { resolvePrinting } from '../../catalog/resolvePrinting';
import { resolveWork } from '../../catalog/resolveWork';
import { readSale } from '../listing/readSale';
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

describe('a title that only one release has', () => {
  const catalog = new CatalogIndex(works);
  const TEASER = { type: 'original', variantKey: 'teaser' };

  test.each([
    [{ title: 'Revenge of the Jedi' }, TEASER],
    [{ title: 'Revenge of the Jedi', edition: 'Recalled' }, TEASER],
    [
      { title: 'Revenge of the Jedi', edition: 'Reprint' },
      { type: 'reproduction' },
    ],
    [{ title: 'Return of the Jedi' }, { type: 'original', variantKey: '' }],
    [
      { title: 'The Vanishing Body', year: 1934 },
      { type: 'rerelease', year: 1953 },
    ],
    [{ title: 'Lo squalo' }, { variantKey: 'foreign' }],
    [{ title: 'Lo squalo', edition: 'Italian' }, { variantKey: 'italian' }],
  ])('typed as %j gives %j', (entry, expected) => {
    const namesakes = structuredClone(catalog.findNamesakes(entry.title));
    expect(
      resolveUserIdentity(parseDescription(entry), namesakes, 'user').printing,
    ).toMatchObject(expected);
  });

  test.each([
    'Revenge of the Jedi',
    'REVENGE OF THE JEDI 1982 original one sheet',
  ])('in the sale %p gives that release', title => {
    const sale = {
      source: 'eBay',
      title,
      credits: [],
      soldAt: '2026-06-01',
      conditionText: null,
      statedFacts: {},
    };
    const { work, description } = readSale(sale, catalog).match;
    expect(resolvePrinting(work, description)).toMatchObject(TEASER);
  });

  test('on a scanned poster preselects that release', () => {
    const printedTitle = 'Revenge of the Jedi';
    const [work] = catalog.findNamesakes(printedTitle);
    const hints = { aspectRatio: null, marks: [], printedTitle };
    expect(preselectPrinting(work, hints, null, 2026).printing).toMatchObject(
      TEASER,
    );
  });
});
