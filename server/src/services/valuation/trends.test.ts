import { expectError } from '../../../../test/server/expectError';
import { insertPosters } from '../../../../test/server/records';
import {
  fetchTrend,
  getDate,
  OLD_COMPS,
  setUpValuationServer,
} from '../../../../test/valuation/setUpValuationServer';
import { Poster } from '../../db/models/Poster';
import { runNightlyValuation } from '.';

const { server, addSales, addTrainingSales, signInPremium } =
  setUpValuationServer();

let user;

beforeEach(async () => {
  user = await signInPremium();
});

describe('GET /posters/{id}/trend', () => {
  let poster;

  // The fair value is $200, then $250 from 60 days ago and $300 from 10 days ago.
  beforeEach(async () => {
    await addSales([
      ...OLD_COMPS,
      { priceCents: 400_00, daysAgo: 60 },
      { priceCents: 500_00, daysAgo: 10 },
    ]);
    poster = await user.createPoster();
  });

  test('has 90 days of history right after the save', async () => {
    const { points } = await fetchTrend(user, poster, 90);
    expect(points).toHaveLength(91);
    expect(points[0]).toEqual({
      date: getDate(-90),
      lowCents: 150_00,
      fairCents: 200_00,
      highCents: 250_00,
      method: 'comps',
    });
  });

  test.each([
    [30, { percentChange: 20, changeCents: 50_00, spanDays: 30, saleCount: 1 }],
    [
      90,
      { percentChange: 50, changeCents: 100_00, spanDays: 90, saleCount: 2 },
    ],
  ])('measures the change over %d days', async (window, expected) => {
    expect(await fetchTrend(user, poster, window)).toMatchObject(expected);
  });

  test("lists the window's sales for the chart", async () => {
    expect((await fetchTrend(user, poster)).sales).toEqual([
      { soldAt: getDate(-10), adjustedCents: 500_00 },
    ]);
  });

  test('draws the sales that it counts when history starts inside the window', async () => {
    const sales = [25, 20, 15, 5].map(daysAgo => ({
      priceCents: 100_00,
      daysAgo,
    }));
    await addSales(sales, 'Newcomer');
    const newcomer = await user.createPoster({ title: 'Newcomer' });
    expect(await fetchTrend(user, newcomer)).toMatchObject({
      spanDays: 15,
      saleCount: 1,
      sales: [{ soldAt: getDate(-5) }],
    });
  });

  test.each(['active', 'expired'])(
    "equals its work's trend at the same grade, with an %s subscription",
    async status => {
      await user.setEntitlement({ status });
      expect(
        await user.requestOk(
          'GET',
          `/catalog/works/${poster.workId}/trend?conditionGrade=C8`,
        ),
      ).toEqual(await fetchTrend(user, poster));
    },
  );

  test('does not show a change of grade as a market move', async () => {
    const { currentValueCents } = await user.editPoster(poster, {
      conditionGrade: 'C3',
    });
    const { points, percentChange } = await fetchTrend(user, poster);
    expect(points.at(-1).fairCents).toBe(currentValueCents);
    expect(percentChange).toBeCloseTo(20, 1);
  });

  test("drops the original's history when the poster becomes a reproduction", async () => {
    await user.editPoster(poster, { edition: 'Reproduction' });
    expect(await fetchTrend(user, poster)).toMatchObject({
      points: [{ method: 'model' }],
      percentChange: null,
    });
  });

  test('gives a free user only the latest point', async () => {
    await user.setEntitlement({ status: 'expired' });
    expect(await fetchTrend(user, poster)).toEqual({
      isLocked: true,
      points: [
        expect.objectContaining({ date: getDate(0), fairCents: 300_00 }),
      ],
      sales: [],
      percentChange: null,
      changeCents: null,
      spanDays: null,
      saleCount: null,
    });
  });

  test('keeps recording while the user is on the free plan', async () => {
    await user.setEntitlement({ status: 'expired' });
    server.clock.advance({ days: 1 });
    await runNightlyValuation(server.clock.now());
    await user.setEntitlement();
    expect((await fetchTrend(user, poster)).points).toHaveLength(31);
  });

  test('refuses any other window', async () => {
    expectError(
      await user.request('GET', `/posters/${poster.id}/trend?window=60`),
      'invalid_input',
    );
  });
});

describe('GET /trends', () => {
  async function addPosters(titles, owner = user) {
    await insertPosters(
      owner.id,
      titles.map(title => ({ title })),
    );
    await runNightlyValuation(server.clock.now());
  }

  function fetchRanking(query = '') {
    return user.requestOk('GET', `/trends?${query}`);
  }

  beforeEach(async () => {
    await addSales(
      [...OLD_COMPS, { priceCents: 400_00, daysAgo: 60 }],
      'Early Rise',
    );
    await addSales(
      [...OLD_COMPS, { priceCents: 240_00, daysAgo: 5 }],
      'Late Rise',
    );
    await addSales([...OLD_COMPS, { priceCents: 100_00, daysAgo: 5 }], 'Fall');
    await addPosters(['Unsold', 'Fall', 'Early Rise', 'Late Rise']);
  });

  test.each([
    [30, ['Late Rise 10', 'Early Rise 0', 'Fall -25', 'Unsold null']],
    [90, ['Early Rise 25', 'Late Rise 10', 'Fall -25', 'Unsold null']],
  ])(
    'ranks by the %d-day change, posters without history last',
    async (window, expected) => {
      const { rows } = await fetchRanking(`window=${window}`);
      expect(rows.map(row => `${row.title} ${row.percentChange}`)).toEqual(
        expected,
      );
    },
  );

  test('gives each row its sparkline and sale count', async () => {
    expect((await fetchRanking()).rows[0]).toMatchObject({
      saleCount: 1,
      sparklineCents: [...Array(25).fill(200_00), ...Array(6).fill(220_00)],
    });
  });

  test('totals only market moves, not model estimates or a first value', async () => {
    await addTrainingSales(5_000_00);
    await addSales(
      OLD_COMPS.map(sale => ({ ...sale, daysAgo: 0 })),
      'First Sold Today',
    );
    await addPosters(['First Sold Today']);
    expect((await fetchRanking('window=90')).total).toEqual({
      startCents: 600_00,
      changeCents: 20_00,
      percentChange: expect.closeTo(3.33),
      expiryChangeCents: 0,
      posterCount: 3,
      saleCount: 3,
      isSample: false,
    });
  });

  test('charts the total of each day', async () => {
    const { points, rows } = await fetchRanking();
    const unsoldCents = rows.at(-1).fairCents ?? 0;
    expect(points.map(point => point.fairCents)).toEqual(
      [...Array(25).fill(650_00), ...Array(6).fill(620_00)].map(
        cents => cents + unsoldCents,
      ),
    );
  });

  test('adding a poster raises every day of the chart alike', async () => {
    const { points } = await fetchRanking();
    await addPosters(['Early Rise']);
    expect((await fetchRanking()).points).toEqual(
      points.map(point => ({ ...point, fairCents: point.fairCents + 250_00 })),
    );
  });

  test('selling a poster takes it out of every day of the chart', async () => {
    const rankingBefore = await fetchRanking();
    const poster = await user.createPoster({ title: 'Fall' });
    await user.editPoster(poster, {
      soldDate: getDate(0),
      soldPriceCents: 100_00,
    });
    expect(await fetchRanking()).toEqual(rankingBefore);
  });

  test('leaves out a poster that a spreadsheet lists as sold with no date', async () => {
    const rankingBefore = await fetchRanking();
    const { id } = await user.createPoster({ title: 'Fall' });
    await Poster.update({ soldPriceCents: 100_00 }, { where: { id } });
    expect(await fetchRanking()).toEqual(rankingBefore);
  });

  test('counts a sale once for two copies of its printing', async () => {
    await addPosters(['Late Rise']);
    expect((await fetchRanking()).total.saleCount).toBe(2);
  });

  test('attributes a change with no new sale to an expired sale', async () => {
    await addSales(
      [...OLD_COMPS, { priceCents: 400_00, daysAgo: 370 }],
      'Aging',
    );
    await addPosters(['Aging']);
    expect((await fetchRanking()).total.expiryChangeCents).toBe(-50_00);
  });

  test('covers one collection when asked', async () => {
    const { id } = await user.createCollection('Hallway');
    await user.createPoster({ title: 'Fall', collectionId: id });
    expect(await fetchRanking(`collectionId=${id}`)).toMatchObject({
      total: { changeCents: -50_00, posterCount: 1 },
      rows: [{ title: 'Fall' }],
    });
  });

  test('marks a total that rests on samples', async () => {
    await addSales(OLD_COMPS, 'Invented', true);
    await addPosters(['Invented']);
    expect((await fetchRanking()).total.isSample).toBe(true);
  });

  test('pages through every poster once', async () => {
    await addPosters(Array(50).fill('Fall'));
    const firstPage = await fetchRanking();
    const lastPage = await fetchRanking(`offset=${firstPage.nextOffset}`);
    expect(
      new Set([...firstPage.rows, ...lastPage.rows].map(row => row.posterId))
        .size,
    ).toBe(54);
    expect(lastPage).toMatchObject({ rows: { length: 4 }, nextOffset: null });
  });

  test("omits another user's posters", async () => {
    await addPosters(['Late Rise'], await server.signIn());
    expect((await fetchRanking()).rows).toHaveLength(4);
  });

  test('is locked for a free user (acceptance check 11)', async () => {
    await user.setEntitlement({ status: 'expired' });
    expectError(await user.request('GET', '/trends'), 'premium_required');
  });
});
