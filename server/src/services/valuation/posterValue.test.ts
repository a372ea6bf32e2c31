import { valuationSchema } from '@foldline/contract';
import { expectError } from '../../../../test/server/expectError';
import { FOUR_SALES, insertWork } from '../../../../test/server/market';
import { runInParallel } from '../../../../test/server/runInParallel';
import {
  fetchValuation,
  getDate,
  setUpValuationServer,
} from '../../../../test/valuation/setUpValuationServer';
import { queryRows } from '../../db/connection';
import { Sale } from '../../db/models/Sale';
import { applySalesChange, runNightlyValuation } from '.';

const { server, addSales, addTrainingSales } = setUpValuationServer();

let user;
let poster;

beforeEach(async () => {
  user = await server.signIn();
  poster = await user.createPoster();
});

function requestRefresh() {
  return user.request('POST', `/posters/${poster.id}/refresh-value`);
}

async function requestFailingRefresh() {
  await queryRows(
    'ALTER TABLE price_histories ADD CONSTRAINT failure CHECK (false) NOT VALID',
  );
  const reply = await requestRefresh();
  await queryRows('ALTER TABLE price_histories DROP CONSTRAINT failure');
  expectError(reply, 'internal');
}

describe('POST /posters/{id}/refresh-value', () => {
  test('values a C8 poster from C8 comps of $100 to $400 (acceptance check 6)', async () => {
    await addSales(FOUR_SALES);
    expect((await requestRefresh()).body).toMatchObject({
      currentValueCents: 250_00,
      estimate: {
        lowCents: 175_00,
        fairCents: 250_00,
        highCents: 325_00,
        compCount: 4,
        method: 'comps',
      },
    });
  });

  test('answers two comps with a model estimate (acceptance check 7)', async () => {
    await addTrainingSales(200_00);
    await applySalesChange(server.clock.now());
    await addSales(FOUR_SALES.slice(0, 2));
    expect((await requestRefresh()).body.estimate).toMatchObject({
      method: 'model',
      compCount: 2,
    });
  });

  test('estimates from two comps when they are all that the server holds', async () => {
    await addSales(FOUR_SALES.slice(0, 2));
    await applySalesChange(server.clock.now());
    const { fairCents } = (await requestRefresh()).body.estimate;
    expect(fairCents).toBeGreaterThan(100_00);
    expect(fairCents).toBeLessThan(200_00);
  });

  test('moves valueUpdatedAt but not updatedAt', async () => {
    await addSales(FOUR_SALES);
    server.clock.advance({ hours: 2 });
    expect((await requestRefresh()).body).toMatchObject({
      updatedAt: poster.updatedAt,
      valueUpdatedAt: server.clock.now().toISOString(),
    });
  });

  test.each([
    ['free', 24, 'none'],
    ['premium', 1, 'active'],
  ])(
    'allows a %s user one refresh in a rolling %d h',
    async (_plan, hours, status) => {
      await user.setEntitlement({ status });
      await requestRefresh();
      server.clock.advance({ hours, seconds: -1 });
      expectError(await requestRefresh(), 'rate_limited');
      server.clock.advance({ seconds: 1 });
      expect((await requestRefresh()).status).toBe(200);
    },
  );

  test('states the wait in a header and in words', async () => {
    await requestRefresh();
    server.clock.advance({ hours: 21 });
    const { headers, body } = await requestRefresh();
    expect(headers.get('Retry-After')).toBe('10800');
    expect(body.error.message).toBe(
      'You can refresh this value again in 3 hours.',
    );
  });

  test('lets one of several parallel refreshes through', async () => {
    const replies = await runInParallel(4, requestRefresh);
    expect(replies.map(reply => reply.status).sort()).toEqual([
      200, 429, 429, 429,
    ]);
  });

  test('is not used up by an edit or the nightly job', async () => {
    await user.editPoster(poster, { conditionGrade: 'C5' });
    await runNightlyValuation(server.clock.now());
    expect((await requestRefresh()).status).toBe(200);
  });

  test('is not used up by a failure', async () => {
    await requestFailingRefresh();
    expect((await requestRefresh()).status).toBe(200);
  });

  test('keeps the old value and date after a failure', async () => {
    await addSales(FOUR_SALES);
    const { body: valuedPoster } = await requestRefresh();
    server.clock.advance({ days: 2 });
    await addSales([{ priceCents: 900_00 }]);
    await requestFailingRefresh();
    expect(await user.getPoster(poster.id)).toEqual(valuedPoster);
  });
});

describe('GET /posters/{id}/valuation', () => {
  test('matches the contract and the stored estimate', async () => {
    await addSales(FOUR_SALES);
    const { body } = await requestRefresh();
    expect(
      valuationSchema.parse(await fetchValuation(user, poster)).estimate,
    ).toEqual(body.estimate);
  });

  test('gives each comp its sold and adjusted price', async () => {
    await addSales([{ priceCents: 900_00, grade: 'C10', daysAgo: 3 }]);
    expect((await fetchValuation(user, poster)).comps).toMatchObject([
      {
        source: 'Lantern Row Auctions',
        soldAt: getDate(-3),
        grade: 'C10',
        soldPriceCents: 900_00,
        adjustedCents: 730_00,
      },
    ]);
  });

  test.each([{ currency: 'GBP' }, { country: 'CA' }])(
    'excludes sales with %j',
    async fields => {
      await addSales(FOUR_SALES);
      await Sale.update(fields, { where: {} });
      expect((await fetchValuation(user, poster)).exclusions).toEqual([
        { reason: 'not_us', count: 4 },
      ]);
    },
  );

  test('does not take "Aliens" for "Alien"', async () => {
    await addSales(FOUR_SALES, 'Aliens');
    await user.editPoster(poster, { title: 'Alien' });
    expect(await fetchValuation(user, poster)).toMatchObject({
      compCount: 0,
      exclusions: [],
    });
  });

  test('lists the printings of a work that was catalogued after the save', async () => {
    await insertWork({
      title: poster.title,
      kind: 'music',
      printings: [{ rarity: 'rare' }, { year: 1979, edition: 'Re-release' }],
    });
    expect((await fetchValuation(user, poster)).printings).toMatchObject([
      { label: 'Original', rarity: 'rare', isRarityEstimated: false },
      { label: '1979 re-release', isRarityEstimated: true },
      { label: 'Reproduction' },
    ]);
  });
});
