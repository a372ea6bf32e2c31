import { randomUUID } from 'node:crypto';
import { MAX_OWN_SALES_PER_WORK, valuationSchema } from '@foldline/contract';
import { expectError } from '../../../test/server/expectError';
import {
  createImportFiles,
  SALES_HEADER,
} from '../../../test/server/importFiles';
import { FOUR_SALES, insertWork } from '../../../test/server/market';
import { runInParallel } from '../../../test/server/runInParallel';
import { NOW } from '../../../test/valuation/fixtures';
import { createSaleBody } from '../../../test/valuation/ownSales';
import {
  fetchTrend,
  fetchValuation,
  getDate,
  setUpValuationServer,
} from '../../../test/valuation/setUpValuationServer';
import { queryRows } from '../db/connection';
import { OwnSale } from '../db/models/OwnSale';
import { importSales } from '../services/sales/importSales';
import { undoSaleImport } from '../services/sales/saleImports';
import { runNightlyValuation } from '../services/valuation';

const { server, addSales, addTrainingSales, signInPremium } =
  setUpValuationServer();
const files = createImportFiles();
afterAll(files.removeAll);

let user;
let poster;

beforeEach(async () => {
  user = await signInPremium();
  poster = await user.createPoster({ kind: 'movie' });
});

function addOwnSale(fields = {}) {
  return user.requestOk(
    'POST',
    '/sales',
    createSaleBody({ posterId: poster.id, ...fields }),
  );
}

/** At C8 these give a fair value of $200, from $150 to $300. */
async function addThreeSales(fields = {}) {
  await addOwnSale({ ...fields, soldPriceCents: 100_00 });
  await addOwnSale({ ...fields, soldPriceCents: 200_00 });
  return addOwnSale({ ...fields, soldPriceCents: 400_00 });
}

async function fetchEstimate({ id } = poster) {
  return (await user.getPoster(id)).estimate;
}

function importSale(sourceItemId = '1') {
  const filePath = files.writeCsv(
    `${SALES_HEADER},year`,
    `Lantern Row Auctions,${sourceItemId},Harbor of Glass,100,${getDate(-10)},1975`,
  );
  return importSales(filePath, { now: NOW });
}

describe('POST /sales', () => {
  test("three sales give each of the user's copies the spec's formula", async () => {
    const otherCopy = await user.createPoster({ kind: 'movie' });
    await addThreeSales();
    expect(await fetchEstimate(otherCopy)).toMatchObject({
      method: 'comps',
      lowCents: 150_00,
      fairCents: 200_00,
      highCents: 300_00,
      ownCompCount: 3,
    });
  });

  test('replies with the sale marked as their own', async () => {
    const { id, valuation } = await addOwnSale({ url: 'example.com/lot/7' });
    const sale = {
      id,
      isOwn: true,
      source: 'Flea market',
      url: 'https://example.com/lot/7',
    };
    expect(valuationSchema.parse(valuation)).toMatchObject({
      comps: [sale],
      ownSales: [sale],
    });
  });

  test("a scan's sales value the poster that is saved from it", async () => {
    const scan = await user.editScan((await user.runScan()).id, {
      manual: { title: 'County Fair' },
    });
    await addThreeSales({ posterId: undefined, scanId: scan.id });
    const saved = await user.requestOk('POST', '/posters', {
      scanId: scan.id,
      collectionId: poster.collectionId,
    });
    expect(saved.currentValueCents).toBe(200_00);
  });

  test('stores a repeated id once', async () => {
    const id = randomUUID();
    await runInParallel(3, () => addOwnSale({ id }));
    expect((await fetchEstimate()).compCount).toBe(1);
  });

  test('does not move updatedAt', async () => {
    await addOwnSale();
    expect((await user.getPoster(poster.id)).updatedAt).toBe(poster.updatedAt);
  });

  test('counts at once a sale dated today east of Greenwich', async () => {
    const { valuation } = await addOwnSale({ soldAt: getDate(1) });
    expect(valuation.comps).toMatchObject([{ soldAt: getDate(1) }]);
  });

  test('rebuilds the history instead of showing a market move', async () => {
    await addThreeSales({ soldAt: getDate(-120) });
    expect((await fetchTrend(user, poster)).percentChange).toBe(0);
  });

  test('refuses a sale beyond the quota of one title', async () => {
    const { id } = await addOwnSale();
    const row = (await OwnSale.findByPk(id)).get();
    await OwnSale.bulkCreate(
      Array.from({ length: MAX_OWN_SALES_PER_WORK - 1 }, () => ({
        ...row,
        id: randomUUID(),
      })),
    );
    const body = createSaleBody({ posterId: poster.id });
    expectError(await user.request('POST', '/sales', body), 'quota_exceeded');
  });
});

describe('an own sale', () => {
  test('revalues the poster when it is deleted', async () => {
    const { id } = await addThreeSales();
    await user.requestOk('DELETE', `/sales/${id}`);
    expect(await fetchEstimate()).toMatchObject({
      method: 'model',
      compCount: 2,
    });
  });

  test("changes nothing in another user's valuation, even after a refit", async () => {
    await addTrainingSales(50_00);
    await addSales([{ priceCents: 50_00 }]);
    await runNightlyValuation(NOW);
    const stranger = await server.signIn();
    const strangerPoster = await stranger.createPoster({ kind: 'movie' });
    const valuation = await fetchValuation(stranger, strangerPoster);
    await addThreeSales();
    await runNightlyValuation(NOW);
    expect(await fetchValuation(stranger, strangerPoster)).toEqual(valuation);
    expect(await stranger.getPoster(strangerPoster.id)).toEqual(strangerPoster);
  });

  test('follows its typed title into an import and out of it again', async () => {
    await addThreeSales();
    const { importId } = await importSale();
    expect((await fetchEstimate()).compCount).toBe(4);
    await undoSaleImport(importId, NOW);
    expect((await fetchEstimate()).compCount).toBe(3);
  });

  test('counts once after it was shared and imported', async () => {
    const { id } = await addOwnSale();
    await importSale(id);
    expect((await fetchValuation(user, poster)).comps).toMatchObject([
      { id, isOwn: true },
    ]);
  });

  test.each([
    [{ title: 'Harbour of Glass' }, 3],
    [{ year: 1961 }, 3],
    [{ title: 'County Fair' }, 0],
    [{ edition: 'Reproduction' }, 0],
  ])('after the edit %j leaves %d comps', async (changes, compCount) => {
    await addThreeSales();
    expect((await user.editPoster(poster, changes)).estimate.compCount).toBe(
      compCount,
    );
  });

  test("follows a scan's corrected title", async () => {
    const { id: scanId } = await user.editScan((await user.runScan()).id, {
      manual: { title: 'Fagles' },
    });
    await addOwnSale({ posterId: undefined, scanId });
    const scan = await user.editScan(scanId, { manual: { title: 'Eagles' } });
    expect(scan.valuation.compCount).toBe(1);
  });

  test('goes with the account', async () => {
    await addOwnSale();
    await user.requestOk('DELETE', '/account');
    expect(await queryRows('SELECT id FROM own_sales')).toEqual([]);
  });
});

describe('the sales of a work', () => {
  beforeEach(() =>
    addSales([
      ...FOUR_SALES,
      ...Array(60).fill({ priceCents: 30_00, sizeLabel: 'Lobby card' }),
    ]),
  );

  test('are bounded in a valuation, with the title and reason of those left out', async () => {
    expect((await fetchValuation(user, poster)).excludedSales).toMatchObject(
      Array(20).fill({ title: 'Harbor of Glass', reason: 'other_size' }),
    );
  });

  test('can all be read page by page', async () => {
    const path = `/posters/${poster.id}/sales`;
    const first = await user.requestOk('GET', path);
    const second = await user.requestOk(
      'GET',
      `${path}?offset=${first.nextOffset}`,
    );
    expect(
      new Set([...first.sales, ...second.sales].map(sale => sale.id)).size,
    ).toBe(64);
    expect(second.nextOffset).toBeNull();
  });

  test('can be filtered', async () => {
    const { workId } = await user.getPoster(poster.id);
    const pages = await Promise.all(
      ['comps', 'left_out', 'lot'].map(filter =>
        user.requestOk(
          'GET',
          `/catalog/works/${workId}/sales?filter=${filter}`,
        ),
      ),
    );
    expect(pages.map(page => page.totalCount)).toEqual([4, 60, 0]);
  });
});

describe('GET /catalog/works/{id}/valuation', () => {
  let path;
  beforeEach(async () => {
    const work = await insertWork({
      title: 'Night Orchard',
      year: 1956,
      printings: [
        { guidePriceCents: 800_00 },
        { year: 1963, edition: 'Re-release' },
      ],
    });
    path = `/catalog/works/${work.id}/valuation`;
  });

  test('values the original one sheet at C6 by default', async () => {
    const { estimate, printings, printingId } = await user.requestOk(
      'GET',
      path,
    );
    expect(estimate).toMatchObject({ fairCents: 800_00, source: 'guide' });
    expect(printings[0]).toMatchObject({
      id: printingId,
      name: 'Original',
      sizeLabel: 'One sheet 27x41',
    });
  });

  test('values a printing that is not stored, at a given grade', async () => {
    const reproduction = (await user.requestOk('GET', path)).printings.at(-1);
    const { estimate } = await user.requestOk(
      'GET',
      `${path}?printingId=${reproduction.id}&conditionGrade=C8`,
    );
    expect(estimate).toMatchObject({ fairCents: 20_00, source: 'typical' });
  });

  test("refuses another work's printing", async () => {
    expectError(
      await user.request('GET', `${path}?printingId=${poster.printingId}`),
      'not_found',
    );
  });
});

test('a typical price makes no trend', async () => {
  server.clock.advance({ days: 2 });
  await runNightlyValuation(server.clock.now());
  expect((await fetchTrend(user, poster)).percentChange).toBeNull();
});
