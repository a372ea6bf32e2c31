import {
  createImportFiles,
  SALES_HEADER,
} from '../../../../test/server/importFiles';
import { insertPosters } from '../../../../test/server/records';
import { runInParallel } from '../../../../test/server/runInParallel';
import { waitUntil } from '../../../../test/server/waitUntil';
import { NOW } from '../../../../test/valuation/fixtures';
import {
  fetchTrend,
  fetchValuation,
  getDate,
  OLD_COMPS,
  setUpValuationServer,
} from '../../../../test/valuation/setUpValuationServer';
import { getDatabase, queryRows } from '../../db/connection';
import { Poster } from '../../db/models/Poster';
import { toIsoDate } from '../../valuation/days';
import { importSales } from '../sales/importSales';
import { undoSaleImport } from '../sales/saleImports';
import { applySalesChange, revaluePoster, runNightlyValuation } from '.';
import { loadPoints } from './loadPoints';

const { server, addSales, addTrainingSales, signInPremium } =
  setUpValuationServer();

let user;
let poster;

async function loadPointDates(posters) {
  const histories = await Promise.all(
    posters.map(({ id }) => loadPoints(id, -Infinity)),
  );
  return histories.flat().map(({ day }) => toIsoDate(day));
}

beforeEach(async () => {
  user = await signInPremium();
});

function runNightlyJob() {
  return runNightlyValuation(server.clock.now());
}

async function fetchFairValues() {
  return (await fetchTrend(user, poster)).points.map(point => point.fairCents);
}

function waitForBlockedQuery() {
  return waitUntil(async () => {
    const sessions = await queryRows(
      "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'",
    );
    return sessions.length > 0;
  });
}

describe('the nightly job', () => {
  beforeEach(async () => {
    await addSales(OLD_COMPS);
    poster = await user.createPoster();
    server.clock.advance({ days: 1 });
  });

  test('revalues without moving updatedAt', async () => {
    await addSales([{ priceCents: 400_00, daysAgo: 0 }]);
    await runNightlyJob();
    expect(await user.getPoster(poster.id)).toMatchObject({
      currentValueCents: 250_00,
      valueUpdatedAt: server.clock.now().toISOString(),
      updatedAt: poster.updatedAt,
    });
  });

  test('updates an estimated rarity without moving updatedAt', async () => {
    await addSales(Array(5).fill({ priceCents: 2_000_00 }));
    await runNightlyJob();
    expect(await user.getPoster(poster.id)).toMatchObject({
      rarity: 'rare',
      updatedAt: poster.updatedAt,
    });
  });

  test('changes nothing when it runs again', async () => {
    await runNightlyJob();
    const trend = await fetchTrend(user, poster);
    await runNightlyJob();
    expect(await fetchTrend(user, poster)).toEqual(trend);
  });

  test('adds one point per valued poster when two runs overlap', async () => {
    await addSales(
      Array(3).fill({ priceCents: 50_00, daysAgo: 0 }),
      'Sold Today',
    );
    const newPosters = await insertPosters(user.id, [
      { title: 'Unsold', year: null },
      ...Array(450).fill({ title: 'Sold Today' }),
    ]);
    await runInParallel(2, runNightlyJob);
    const dates = await loadPointDates([poster, ...newPosters]);
    expect(dates.filter(date => date === getDate(1))).toHaveLength(451);
  });

  test('fills in the nights that it missed', async () => {
    server.clock.advance({ days: 2 });
    await addSales([{ priceCents: 400_00, daysAgo: 1 }]);
    await runNightlyJob();
    expect(await fetchFairValues()).toEqual([
      ...Array(29).fill(200_00),
      250_00,
      250_00,
    ]);
  });

  test('removes points that are older than the longest window', async () => {
    await runNightlyJob();
    const [oldestDate] = await loadPointDates([poster]);
    expect(oldestDate).toBe(getDate(-89));
  });

  test('keeps the result of a concurrent edit', async () => {
    let nightlyRun;
    await getDatabase().transaction(async transaction => {
      const row = await Poster.findByPk(poster.id, { transaction });
      await row.update({ conditionGrade: 'C1' }, { transaction });
      await revaluePoster(row, server.clock.now(), transaction);
      nightlyRun = runNightlyJob();
      await waitForBlockedQuery();
    });
    await nightlyRun;
    expect((await user.getPoster(poster.id)).currentValueCents).toBe(36_99);
  });

  test('holds no poster lock while it waits for one, so it cannot deadlock', async () => {
    const posters = await insertPosters(user.id, Array(20).fill({}));
    let nightlyRun;
    await getDatabase().transaction(async transaction => {
      await Poster.findByPk(posters[10].id, { transaction, lock: true });
      nightlyRun = runNightlyJob();
      await waitForBlockedQuery();
      const lockedRows = await queryRows(
        'SELECT id FROM posters WHERE user_id = $userId FOR UPDATE NOWAIT',
        { userId: user.id },
        transaction,
      );
      expect(lockedRows).toHaveLength(21);
    });
    await nightlyRun;
  });

  test('does not rewind an edit that was made after its start time', async () => {
    await addSales([{ priceCents: 400_00, daysAgo: 0 }]);
    const editedPoster = await user.editPoster(poster, {
      conditionGrade: 'C9',
    });
    await runNightlyValuation(NOW);
    expect(await user.getPoster(poster.id)).toEqual(editedPoster);
  });
});

describe('an import of older sales', () => {
  const files = createImportFiles();
  afterAll(files.removeAll);

  function importOlderSale() {
    const filePath = files.writeCsv(
      `${SALES_HEADER},year,condition`,
      `Lantern Row Auctions,1,Harbor of Glass,400,${getDate(-200)},1975,C8`,
    );
    return importSales(filePath, { now: NOW });
  }

  test('rebuilds the history instead of showing a market move', async () => {
    await addSales(OLD_COMPS);
    poster = await user.createPoster();
    await importOlderSale();
    expect(await fetchFairValues()).toEqual(Array(31).fill(250_00));
  });

  test('restores the history when it is undone', async () => {
    await addSales(OLD_COMPS);
    const { importId } = await importOlderSale();
    poster = await user.createPoster();
    await undoSaleImport(importId, NOW);
    expect(await fetchFairValues()).toEqual(Array(31).fill(200_00));
  });

  test('falls back on the model when its third comp is undone', async () => {
    await addSales(OLD_COMPS.slice(1));
    const { importId } = await importOlderSale();
    poster = await user.createPoster();
    await undoSaleImport(importId, NOW);
    expect(poster.currentValueCents).toBe(300_00);
    expect((await user.getPoster(poster.id)).estimate.method).toBe('model');
  });
});

describe('a poster that the model valued yesterday', () => {
  beforeEach(async () => {
    await addTrainingSales(200_00);
    await addSales([{ priceCents: 200_00, daysAgo: 3_000 }]);
    await applySalesChange(NOW);
    poster = await user.createPoster({ kind: 'movie' });
    server.clock.advance({ days: 1 });
  });

  test('follows a refit without showing a market move', async () => {
    await addTrainingSales(900_00);
    await applySalesChange(server.clock.now());
    const { points, percentChange } = await fetchTrend(user, poster);
    expect(points[1].fairCents).not.toBe(points[0].fairCents);
    expect(percentChange).toBeNull();
  });

  test('keeps its model points in a rebuild', async () => {
    await queryRows('DELETE FROM sales WHERE title = $title', {
      title: poster.title,
    });
    await user.requestOk('POST', `/posters/${poster.id}/refresh-value`);
    expect(await fetchFairValues()).toEqual([
      poster.currentValueCents,
      expect.any(Number),
    ]);
  });

  test('loses its model points when its grade changes', async () => {
    const { currentValueCents } = await user.editPoster(poster, {
      conditionGrade: 'C4',
    });
    expect(await fetchFairValues()).toEqual([currentValueCents]);
  });

  test('stops using a fit that another process removed', async () => {
    await queryRows('DELETE FROM price_model_fits');
    expect((await fetchValuation(user, poster)).basis).not.toContain(
      'sales of other movie posters',
    );
  });
});
