import {
  addDays,
  toUtcDate,
  type Poster,
  type Trend,
  type Valuation,
} from '@foldline/contract';
import { queryRows } from '../../server/src/db/connection';
import { getJobStates } from '../server/jobs';
import { insertSales } from '../server/market';
import { setUpTestServer } from '../server/setUpTestServer';
import type { TestUser } from '../server/TestUser';
import { waitUntil } from '../server/waitUntil';
import { NOW } from './fixtures';

type SaleFields = Parameters<typeof insertSales>[1];

/** Gives each test of a Jest file a server with no sales or posters, at `NOW`. */
export function setUpValuationServer() {
  const server = setUpTestServer();
  // The worker runs the nightly job at start, which would race the first test.
  beforeAll(() =>
    waitUntil(async () =>
      (await getJobStates('nightly-valuation')).includes('completed'),
    ),
  );
  beforeEach(async () => {
    server.clock.set(NOW);
    await queryRows(
      'DELETE FROM posters; DELETE FROM own_sales; DELETE FROM sale_imports; DELETE FROM works; DELETE FROM price_model_fits',
    );
  });

  /** The default title and year are those of `TestUser.createPoster`. */
  const addSales = (
    sales: SaleFields,
    title = 'Harbor of Glass',
    isSample = false,
  ) =>
    insertSales({ title, year: 1975, kind: 'movie' }, sales, {
      now: server.clock.now(),
      isSample,
    });

  return {
    server,
    addSales,
    /** Enough sales of other films to fit a model. Refits nothing. */
    async addTrainingSales(priceCents: number): Promise<void> {
      for (let index = 0; index < 6; index += 1) {
        const sales = [20, 200, 400, 600].map(daysAgo => ({
          priceCents: priceCents + index * daysAgo,
          daysAgo,
        }));
        await addSales(sales, `Feature ${index}`);
      }
    },
    async signInPremium(): Promise<TestUser> {
      const user = await server.signIn();
      await user.setEntitlement();
      return user;
    },
  };
}

/** The UTC date `dayOffset` days after `NOW`. */
export function getDate(dayOffset: number): string {
  return addDays(toUtcDate(NOW), dayOffset);
}

export function fetchTrend(
  user: TestUser,
  { id }: Poster,
  window = 30,
): Promise<Trend> {
  return user.requestOk('GET', `/posters/${id}/trend?window=${window}`);
}

export function fetchValuation(
  user: TestUser,
  { id }: Poster,
): Promise<Valuation> {
  return user.requestOk('GET', `/posters/${id}/valuation`);
}

/** Three comps that give a fair value of $200 on each of the last 90 days. */
export const OLD_COMPS: SaleFields = [100_00, 200_00, 300_00].map(
  priceCents => ({ priceCents, daysAgo: 120 }),
);
