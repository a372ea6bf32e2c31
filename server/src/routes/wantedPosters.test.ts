import { MAX_WANTED_COUNT } from '@foldline/contract';
import { expectError } from '../../../test/server/expectError';
import {
  FOUR_SALES,
  insertSales,
  insertWork,
} from '../../../test/server/market';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import { queryRows } from '../db/connection';

const server = setUpTestServer();
let user;
let work;

beforeAll(async () => {
  work = await insertWork({ title: 'Harbor of Glass' });
  await insertSales(
    work,
    FOUR_SALES.map(sale => ({ ...sale, grade: 'C6' })),
  );
});
beforeEach(async () => {
  user = await server.signIn();
});

const saveWanted = (fields = {}) =>
  user.requestOk('POST', '/wanted-posters', { workId: work.id, ...fields });
const listWanted = async () =>
  (await user.requestOk('GET', '/wanted-posters')).wantedPosters;

test('lists a wanted poster with its limit and estimate', async () => {
  await saveWanted({ limitCents: 300_00 });
  expect(await listWanted()).toMatchObject([
    {
      work: { title: 'Harbor of Glass' },
      limitCents: 300_00,
      estimate: { fairCents: 250_00 },
    },
  ]);
});

test('a wanted poster is in no total', async () => {
  await saveWanted();
  expect(await user.listCollections()).toMatchObject([
    { posterCount: 0, totalCents: 0 },
  ]);
});

test('saving a printing again replaces its limit', async () => {
  const { id } = await saveWanted({ limitCents: 300_00 });
  await saveWanted();
  expect(await listWanted()).toMatchObject([{ id, limitCents: null }]);
});

test('accepts a printing that was not stored before', async () => {
  const { printings } = await user.requestOk(
    'GET',
    `/catalog/works/${work.id}/valuation`,
  );
  await saveWanted({ printingId: printings.at(-1).id });
  expect(await listWanted()).toMatchObject([{ printingLabel: 'Reproduction' }]);
});

test('removes a wanted poster', async () => {
  const { id } = await saveWanted();
  await user.requestOk('DELETE', `/wanted-posters/${id}`);
  expect(await listWanted()).toEqual([]);
});

test('refuses a poster beyond the quota', async () => {
  const { id } = await saveWanted();
  await queryRows(
    `INSERT INTO wanted_posters (user_id, work_id, printing_id)
     SELECT user_id, work_id, printing_id
     FROM wanted_posters, generate_series(2, ${MAX_WANTED_COUNT}) WHERE id = $id`,
    { id },
  );
  const { id: workId } = await insertWork({ title: 'One More' });
  expectError(
    await user.request('POST', '/wanted-posters', { workId }),
    'quota_exceeded',
  );
});

test('follows a typed title to the work that the catalog gains', async () => {
  const { workId } = await user.createPoster({ title: 'Tidewater' });
  await saveWanted({ workId });
  const { id } = await insertWork({ title: 'Tidewater' });
  expect(await listWanted()).toMatchObject([{ work: { id } }]);
});

test('deleting the account removes a wanted poster of a typed title', async () => {
  const { workId } = await user.createPoster({ title: 'Private Joke' });
  const { id } = await saveWanted({ workId });
  await user.requestOk('DELETE', '/account');
  expect(
    await queryRows('SELECT id FROM wanted_posters WHERE id = $id', { id }),
  ).toEqual([]);
});
