import { randomUUID } from 'node:crypto';
import { seedFilms } from '../../../../test/catalog/starterFiles';
import {
  createImportFiles,
  SALES_HEADER,
} from '../../../../test/server/importFiles';
import { createJpeg } from '../../../../test/server/photos';
import { createMatch } from '../../../../test/server/ScriptedRecognizer';
import { NOW } from '../../../../test/valuation/fixtures';
import {
  getDate,
  setUpValuationServer,
} from '../../../../test/valuation/setUpValuationServer';
import { formatWorkReport } from '../../cli/workReport';
import { queryRows } from '../../db/connection';
import { importSales } from '../sales/importSales';
import { findCatalogGaps } from './catalogGaps';
import { listCatalogImports } from './catalogImports';
import { findNamedWork } from './findNamedWork';
import { importCatalog } from './importCatalog';
import { mergeWorks } from './mergeWorks';
import { undoCatalogImport } from './undoCatalogImport';
import { countWorkRecords, loadWorkDetails } from './workDetails';

const TITLE = 'Harbor of Glass';
const DUPLICATE = 'Crystal Port';
const OPTIONS = { now: NOW };

const { server } = setUpValuationServer();
const files = createImportFiles();
beforeAll(async () => files.writeFile('art.jpg', await createJpeg(200, 300)));
afterAll(files.removeAll);

let user;
beforeEach(async () => {
  await queryRows(`DELETE FROM catalog_imports; DELETE FROM scans;
    UPDATE catalog_revision SET starter_digest = NULL`);
  user = await server.signIn();
});

/** Resolves with the id of the import. */
async function importRows(header, ...rows) {
  const options = { ...OPTIONS, kind: 'movie' };
  return (await importCatalog(files.writeCsv(header, ...rows), options))
    .importId;
}

/** Each of `sales` is `[title, dollars, "year,kind,edition"]`. */
function importSaleRows(...sales) {
  const rows = sales.map(([title, dollars, facts = '1975,,']) =>
    ['Lantern Row', randomUUID(), title, dollars, getDate(-5), facts].join(),
  );
  return importSales(
    files.writeCsv(`${SALES_HEADER},year,kind,edition`, ...rows),
    OPTIONS,
  );
}

async function listPublicTitles() {
  const works = await queryRows(
    'SELECT title FROM works WHERE owner_id IS NULL ORDER BY title',
  );
  return works.map(work => work.title);
}

describe('merging two works', () => {
  const mergeDuplicate = options =>
    mergeWorks(DUPLICATE, TITLE, { ...OPTIONS, ...options });
  const importBoth = () =>
    importRows('title,year', `${TITLE},1975`, `${DUPLICATE},1975`);

  test('values a poster of the duplicate from the sales of both', async () => {
    await importBoth();
    await importSaleRows([TITLE, 100], [TITLE, 200], [DUPLICATE, 300]);
    const poster = await user.createPoster({ title: DUPLICATE });
    const { keptWork } = await mergeDuplicate();
    expect(await user.getPoster(poster.id)).toMatchObject({
      workId: keptWork.id,
      title: DUPLICATE,
      updatedAt: poster.updatedAt,
      estimate: { compCount: 3 },
    });
  });

  test('keeps a printing that only one user typed private', async () => {
    await importBoth();
    const edition = 'Kraft paper';
    const { id } = await user.createPoster({ title: DUPLICATE, edition });
    await mergeDuplicate();
    const { printingId } = await user.getPoster(id);
    expect(
      await queryRows('SELECT * FROM printings WHERE id = $printingId', {
        printingId,
      }),
    ).toMatchObject([{ owner_id: user.id, edition }]);
  });

  test('keeps the reference images, and the title as an alias', async () => {
    await importRows(
      'title,year,image',
      `${TITLE},1975,`,
      `${DUPLICATE},1975,art.jpg`,
    );
    await mergeDuplicate();
    const work = await findNamedWork(DUPLICATE);
    expect({ ...work, ...(await countWorkRecords(work.id)) }).toMatchObject({
      title: TITLE,
      imageCount: 1,
    });
  });

  test('takes from the duplicate only what the kept work lacks', async () => {
    await importRows(
      'title,year,guide_price,rarity',
      `${TITLE},1975,500,`,
      `${DUPLICATE},1985,20,rare`,
    );
    await mergeDuplicate();
    expect((await findNamedWork(TITLE)).printings).toMatchObject([
      { year: 1975, guidePriceCents: 500_00, rarity: 'rare' },
    ]);
  });

  test('makes a duplicate of a re-release year that re-release', async () => {
    await importRows(
      'title,year,edition',
      `${TITLE},1975,`,
      `${TITLE},1982,Re-release`,
      `${DUPLICATE},1982,`,
    );
    const { id } = await user.createPoster({ title: DUPLICATE, year: 1982 });
    await mergeDuplicate();
    expect((await user.getPoster(id)).printingType).toBe('rerelease');
  });

  test('holds for later sales that state another year and kind', async () => {
    await importSaleRows(
      [TITLE, 100, '2008,art,'],
      [DUPLICATE, 200, '2009,music,'],
    );
    await mergeDuplicate();
    await importSaleRows([DUPLICATE, 300, '2009,music,']);
    const poster = await user.createPoster({ year: 2008, kind: 'art' });
    expect(poster.estimate.compCount).toBe(3);
  });

  test('holds when the same file is imported again', async () => {
    const rows = ['title,year', `${TITLE},1975`, `${DUPLICATE},1985`];
    await importRows(...rows);
    await mergeDuplicate();
    await importRows(...rows);
    expect(await listPublicTitles()).toEqual([TITLE]);
  });

  test('holds when newer starter data still lists both', async () => {
    await seedFilms(files, [`${TITLE},1975,100,`, `${DUPLICATE},1975,50,`]);
    await mergeDuplicate();
    await seedFilms(files, [`${TITLE},1975,120,`, `${DUPLICATE},1975,60,`]);
    expect(await findNamedWork(DUPLICATE)).toMatchObject({
      title: TITLE,
      printings: [{ guidePriceCents: 120_00 }],
    });
  });

  test('changes nothing in a dry run', async () => {
    await importBoth();
    await mergeDuplicate({ isDryRun: true });
    expect(await listPublicTitles()).toEqual([DUPLICATE, TITLE]);
  });

  test('refuses to merge a work into itself', async () => {
    await importBoth();
    await expect(mergeWorks(TITLE, `${TITLE} (1975)`)).rejects.toThrow(
      'already mean one work',
    );
  });
});

describe('undoing a catalog import', () => {
  test('leaves each user their poster, as a private title', async () => {
    const importId = await importRows('title,year', `${TITLE},1975`);
    const other = await server.signIn();
    await user.createPoster({ edition: 'Kraft paper' });
    await other.createPoster({ edition: 'Reprint' });
    await undoCatalogImport(importId, OPTIONS);
    expect(
      await queryRows(`
        SELECT works.owner_id, printings.edition FROM posters
        JOIN printings ON printings.id = printing_id
        JOIN works ON works.id = posters.work_id ORDER BY 2`),
    ).toEqual([
      { owner_id: user.id, edition: 'Kraft paper' },
      { owner_id: other.id, edition: 'Reproduction' },
    ]);
  });

  test('keeps the comps of a poster whose work has sales', async () => {
    const importId = await importRows('title,year', `${TITLE},1975`);
    await importSaleRows([TITLE, 100], [TITLE, 200], [TITLE, 300]);
    const { id } = await user.createPoster();
    await undoCatalogImport(importId, OPTIONS);
    expect((await user.getPoster(id)).estimate.compCount).toBe(3);
  });

  test('restores a starter work that it changed', async () => {
    await seedFilms(files, [`${TITLE},1975,100,`]);
    const work = await findNamedWork(TITLE);
    const importId = await importRows(
      'title,year,us_year,edition,guide_price,rarity,credits,aliases',
      `${TITLE},1975,1977,,900,rare,Mara Voss,${DUPLICATE}`,
      `${TITLE},1982,,Re-release,50,,,`,
    );
    await undoCatalogImport(importId, OPTIONS);
    expect(await findNamedWork(TITLE)).toEqual(work);
  });

  test('clears a size that it filled in', async () => {
    await importRows('title,year,kind', `${TITLE},1975,art`);
    const importId = await importRows(
      'title,year,kind,size',
      `${TITLE},1975,art,18x24`,
    );
    await undoCatalogImport(importId, OPTIONS);
    expect((await findNamedWork(TITLE)).printings).toMatchObject([
      { sizeKey: null },
    ]);
  });

  test('keeps a work and image that a later file also held', async () => {
    const rows = ['title,year,image', `${TITLE},1975,art.jpg`];
    const importId = await importRows(...rows, `${DUPLICATE},1975,art.jpg`);
    await importRows(...rows);
    expect(await undoCatalogImport(importId, OPTIONS)).toEqual({
      removedWorkCount: 1,
      keptWorkCount: 1,
      removedImageCount: 1,
    });
  });

  test('removes a file that was imported twice', async () => {
    const importId = await importRows('title,year', `${TITLE},1975`);
    await importRows('title,year', `${TITLE},1975`);
    await undoCatalogImport(importId, OPTIONS);
    expect(await listPublicTitles()).toEqual([]);
  });

  test('changes nothing in a dry run', async () => {
    const id = await importRows('title,year', `${TITLE},1975`);
    await undoCatalogImport(id, { isDryRun: true });
    expect(await listCatalogImports()).toMatchObject([{ id, workCount: 1 }]);
  });

  test('refuses an unknown id', async () => {
    await expect(undoCatalogImport(999)).rejects.toThrow('See --list');
  });
});

describe('showing a work', () => {
  const showWork = async name =>
    formatWorkReport(
      await loadWorkDetails(name, { printingNumber: 1, grade: 'C6', now: NOW }),
      50,
    );

  test('gives its value, and why a sale is no comp', async () => {
    await seedFilms(files, [`${TITLE},1975,150,`]);
    await importSaleRows(...[100, 200, 300].map(dollars => [TITLE, dollars]), [
      TITLE,
      9,
      '1975,,Reprint',
    ]);
    const report = await showWork('harbor of glass');
    expect(report).toMatch(/1\* +Original.*\$150 +\$200 .* 3 comps/);
    expect(report).toMatch(/\$9\.00 .* Reproductions +Lantern Row/);
  });

  test('asks for the year of a title that remakes share', async () => {
    await importRows('title,year', `${TITLE},1975`, `${TITLE},2005`);
    await expect(showWork(TITLE)).rejects.toThrow(/\(1975\).*\(2005\)/);
  });

  test('neither finds nor suggests a title that a user typed', async () => {
    await user.createPoster();
    await expect(showWork(TITLE)).rejects.toThrow(/There is no work ".*"\.$/);
  });
});

describe('the catalog gaps', () => {
  const findGaps = () => findCatalogGaps(new Date(0), 20);

  test('count but never name a title that only one user has', async () => {
    await user.createPoster();
    await user.createPoster();
    expect(await findGaps()).toEqual({
      unlistedTitles: [],
      unrecognizedTitles: [],
      unsoldTitles: [],
      unmatchedScanCount: 2,
    });
  });

  test('name a title of two users, without a year that one gave', async () => {
    await user.createPoster();
    await (await server.signIn()).createPoster({ year: null });
    expect((await findGaps()).unlistedTitles).toEqual([
      { title: TITLE, year: null, scanCount: 2, userCount: 2 },
    ]);
  });

  test('list a catalog work that had to be typed', async () => {
    await importRows('title,year', `${TITLE},1975`);
    await user.createPoster();
    expect((await findGaps()).unrecognizedTitles).toMatchObject([
      { title: TITLE },
    ]);
  });

  test('list only the matched works that have no sales', async () => {
    await importRows('title,year', `${TITLE},1975`, `${DUPLICATE},1975`);
    await importSaleRows([DUPLICATE, 100]);
    for (const title of [TITLE, DUPLICATE]) {
      const matches = [createMatch(await findNamedWork(title))];
      server.recognizer.queuedResults.push({ matches });
      await user.runScan();
    }
    expect(await findGaps()).toMatchObject({
      unrecognizedTitles: [],
      unsoldTitles: [{ title: TITLE, year: 1975, scanCount: 1 }],
    });
  });
});
