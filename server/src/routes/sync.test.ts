import {
  applyPosterSyncPage,
  posterSyncPageSchema,
  type Poster,
  type PosterSyncPage,
} from '@foldline/contract';
import { FOUR_SALES, insertSales } from '../../../test/server/market';
import { insertPosters } from '../../../test/server/records';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import type { TestUser } from '../../../test/server/TestUser';
import { getDatabase, queryRows } from '../db/connection';
import { runNightlyValuation } from '../services/valuation';

const server = setUpTestServer({ recognizer: undefined });

let user: TestUser;
/** The client's state. */
let posters: Poster[];
let cursor: string;

beforeEach(async () => {
  await queryRows('DELETE FROM posters');
  user = await server.signIn();
  posters = [];
  cursor = '';
});

async function syncPage(): Promise<PosterSyncPage> {
  const page = posterSyncPageSchema.parse(
    await user.requestOk('GET', `/sync/posters?cursor=${cursor}`),
  );
  posters = applyPosterSyncPage(posters, page);
  cursor = page.cursor;
  return page;
}

async function syncAllPages(): Promise<void> {
  if ((await syncPage()).hasMore) await syncAllPages();
}

async function insertSyncedPosters(posterCount: number): Promise<Poster[]> {
  await insertPosters(user.id, Array(posterCount).fill({}));
  await syncAllPages();
  return posters;
}

async function insertValuedPoster(title: string): Promise<void> {
  await insertSales({ title, year: 1975 }, FOUR_SALES);
  await insertPosters(user.id, [{ title }]);
  await runNightlyValuation(server.clock.now());
  await syncAllPages();
}

describe('a sync', () => {
  test('sends under 1 KB when nothing changed', async () => {
    await insertSyncedPosters(3);

    const page = await syncPage();

    expect(page).toMatchObject({ isReset: false, posters: [], deletedIds: [] });
    expect(JSON.stringify(page).length).toBeLessThan(1_000);
  });

  test('sends only the edited poster', async () => {
    const [poster] = await insertSyncedPosters(3);
    const edited = await user.editPoster(poster, { notes: 'Framed' });

    expect((await syncPage()).posters).toEqual([edited]);
  });

  test('removes a deleted poster', async () => {
    const [deleted, kept] = await insertSyncedPosters(2);
    await user.requestOk('DELETE', `/posters/${deleted.id}`);

    await syncPage();

    expect(posters).toEqual([kept]);
  });

  test("sends the move of a deleted collection's poster", async () => {
    const { id: collectionId } = await user.createCollection('Noir');
    await insertPosters(user.id, [{ collectionId }]);
    await syncPage();
    await user.requestOk('DELETE', `/collections/${collectionId}`);

    await syncPage();

    const [unsorted] = await user.listCollections();
    expect(posters[0].collectionId).toBe(unsorted.id);
  });

  test('sends a changed value', async () => {
    await insertValuedPoster('Salt Flats');
    await insertSales({ title: 'Salt Flats', year: 1975 }, [
      { priceCents: 50_000 },
    ]);
    await runNightlyValuation(server.clock.now());

    await syncPage();

    expect(posters[0].currentValueCents).toBe(30_000);
  });

  test('dates an unchanged value without sending its poster', async () => {
    await insertValuedPoster('Night Orchard');
    server.clock.advance({ days: 1 });
    await runNightlyValuation(server.clock.now());

    expect((await syncPage()).posters).toEqual([]);
    expect(posters).toEqual([await user.getPoster(posters[0].id)]);
  });

  test('sends a change that began first and committed last', async () => {
    const [slow, fast] = await insertSyncedPosters(2);
    await getDatabase().transaction(async transaction => {
      await queryRows(
        "UPDATE posters SET notes = 'Slow' WHERE id = $id",
        { id: slow.id },
        transaction,
      );
      await user.editPoster(fast, { notes: 'Fast' });
      await syncPage();
    });

    expect((await syncPage()).posters).toMatchObject([{ notes: 'Slow' }]);
  });

  test('pages through more than 500 changes', async () => {
    await insertSyncedPosters(501);
    await queryRows("UPDATE posters SET notes = 'Moved house'");

    await syncAllPages();

    expect(posters.map(({ notes }) => notes)).toEqual(
      Array(501).fill('Moved house'),
    );
  });

  test('catches up on a deletion between two pages of the previous sync', async () => {
    await insertPosters(user.id, Array(501).fill({}));
    await syncPage();
    const deletedId = posters[0].id;
    await user.requestOk('DELETE', `/posters/${deletedId}`);
    await syncAllPages();

    expect((await syncPage()).deletedIds).toEqual([deletedId]);
  });

  test("leaves out another user's changes", async () => {
    await syncPage();
    await insertPosters((await server.signIn()).id, [{}]);

    expect(await syncPage()).toMatchObject({ posters: [], deletedIds: [] });
  });
});

test.each<[string, () => Promise<unknown>]>([
  ['is damaged', async () => (cursor = cursor.slice(1))],
  ["is another user's", async () => (user = await server.signIn())],
  [
    'predates a migration',
    () => queryRows("INSERT INTO migrations VALUES ('999-later')"),
  ],
  [
    'is older than 60 days',
    async () => {
      server.clock.advance({ days: 61 });
      user = await server.signIn(user.email);
    },
  ],
])('a cursor that %s starts a full list', async (_name, invalidateCursor) => {
  await insertSyncedPosters(1);
  await queryRows('DELETE FROM posters');
  await invalidateCursor();

  expect((await syncPage()).isReset).toBe(true);
  expect(posters).toEqual([]);
});

test("each table that refers to posters has a track_poster_child trigger, unless a poster's reply ignores it", async () => {
  const untrackedTables = await queryRows<{ name: string }>(
    `SELECT conrelid::regclass::text AS name FROM pg_constraint
     WHERE confrelid = 'posters'::regclass AND conrelid NOT IN (
       SELECT tgrelid FROM pg_trigger WHERE tgfoid = 'track_poster_child'::regproc
     ) ORDER BY name`,
  );

  expect(untrackedTables.map(({ name }) => name)).toEqual([
    'imported_posters',
    'price_histories',
    'shared_artworks',
  ]);
});
