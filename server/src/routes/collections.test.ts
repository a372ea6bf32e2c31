import { randomUUID } from 'node:crypto';
import {
  collectionSchema,
  computeTotals,
  type Collection,
  type PosterPage,
} from '@foldline/contract';
import { parse } from 'csv-parse/sync';
import { expectError } from '../../../test/server/expectError';
import { FOUR_SALES, insertSales } from '../../../test/server/market';
import { insertPosters } from '../../../test/server/records';
import { runInParallel } from '../../../test/server/runInParallel';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import type { TestUser } from '../../../test/server/TestUser';
import { runNightlyValuation } from '../services/valuation';

const server = setUpTestServer();

let user: TestUser;
let unsorted: Collection;
let collection: Collection;
beforeEach(async () => {
  user = await server.signIn();
  [unsorted] = await user.listCollections();
  collection = await user.createCollection('Café Noir');
});

const postCollection = (name: string, id: string = randomUUID()) =>
  user.request('POST', '/collections', { id, name });
const renameCollection = (id: string, name: string, editId = randomUUID()) =>
  user.request('PATCH', `/collections/${id}`, { editId, changes: { name } });
const deleteCollection = () =>
  user.requestOk('DELETE', `/collections/${collection.id}`);
const listPosters = async () =>
  (await user.requestOk<PosterPage>('GET', '/posters')).posters;

describe('a name', () => {
  test.each(['CAFÉ NOIR', ' cafe\u0301 noir '])(
    'such as "%s" is taken',
    async name => {
      expectError(await postCollection(name), 'name_taken');
    },
  );

  test('is taken for a rename too', async () => {
    const other = await user.createCollection('Jazz');
    expectError(await renameCollection(other.id, 'café noir'), 'name_taken');
  });

  test('can change its case', async () => {
    expect(
      collectionSchema.parse(
        (await renameCollection(collection.id, 'CAFÉ NOIR')).body,
      ).name,
    ).toBe('CAFÉ NOIR');
  });

  test('is free for another user', async () => {
    const otherUser = await server.signIn();
    expect((await otherUser.createCollection('Café Noir')).name).toBe(
      'Café Noir',
    );
  });
});

describe('a repeated', () => {
  test('create makes one collection', async () => {
    const id = randomUUID();
    const replies = await runInParallel(3, () => postCollection('Jazz', id));
    expect(replies.map(reply => reply.status)).toEqual([200, 200, 200]);
    expect(await user.listCollections()).toHaveLength(3);
  });

  test('rename does not undo a later one', async () => {
    const editId = randomUUID();
    await renameCollection(collection.id, 'First', editId);
    await renameCollection(collection.id, 'Second');
    expect(
      await renameCollection(collection.id, 'First', editId),
    ).toMatchObject({ status: 200, body: { name: 'Second' } });
  });

  test('delete succeeds', async () => {
    const path = `/collections/${collection.id}?editId=${randomUUID()}`;
    const replies = await runInParallel(2, () => user.request('DELETE', path));
    expect(replies.map(reply => reply.status)).toEqual([204, 204]);
  });
});

describe('Unsorted', () => {
  test('has a reserved name', async () => {
    expectError(await postCollection('unsorted'), 'invalid_input');
  });

  test('cannot be renamed or deleted', async () => {
    expectError(await renameCollection(unsorted.id, 'Inbox'), 'invalid_state');
    expectError(
      await user.request('DELETE', `/collections/${unsorted.id}`),
      'invalid_state',
    );
  });

  test("takes a deleted collection's posters, with updatedAt unchanged", async () => {
    await insertPosters(
      user.id,
      Array(2).fill({ collectionId: collection.id }),
    );
    const posters = await listPosters();
    await deleteCollection();
    expect(await listPosters()).toEqual(
      posters.map(poster => ({ ...poster, collectionId: unsorted.id })),
    );
  });

  test('takes a move into a collection that has gone', async () => {
    await insertPosters(user.id, [
      { collectionId: (await user.createCollection('Jazz')).id },
    ]);
    const [poster] = await listPosters();
    await deleteCollection();
    expect(
      (await user.editPoster(poster, { collectionId: collection.id }))
        .collectionId,
    ).toBe(unsorted.id);
  });

  test('takes every save that races with the deletion', async () => {
    const scans = await runInParallel(4, async () =>
      user.editScan((await user.runScan()).id, { manual: { title: 'Tide' } }),
    );
    const saveScan = ({ id }: { id: string }) =>
      user.saveScan(id, collection.id);
    await Promise.all([
      ...scans.slice(0, 2).map(saveScan),
      deleteCollection(),
      ...scans.slice(2).map(saveScan),
    ]);
    expect(await user.listCollections()).toMatchObject([
      { isUnsorted: true, posterCount: 4 },
    ]);
  });
});

describe('totals and exports', () => {
  beforeAll(() =>
    insertSales({ title: 'Harbor of Glass', year: 1975 }, FOUR_SALES),
  );

  beforeEach(async () => {
    const fields = {
      collectionId: collection.id,
      tags: ['noir', 'framed', 'gift'],
    };
    await insertPosters(user.id, [
      fields,
      fields,
      { ...fields, title: 'Unvalued', year: null },
      {},
    ]);
    await runNightlyValuation(server.clock.now());
  });

  async function readExportedValues(query = '') {
    const csv = await user.requestOk<Buffer>(
      'GET',
      `/exports/posters.csv${query}`,
    );
    return parse<Record<string, string>>(csv, { bom: true, columns: true }).map(
      row => row['Estimated fair value (USD)'],
    );
  }

  test('agree with several tags and repeated valuations', async () => {
    server.clock.advance({ days: 1 });
    await runNightlyValuation(server.clock.now());
    expect(await user.listCollections()).toMatchObject([
      { posterCount: 3, totalCents: 50_000 },
      { posterCount: 1, totalCents: 25_000 },
    ]);
    expect(computeTotals(await listPosters())).toMatchObject({
      totalCents: 75_000,
      unvaluedCount: 1,
    });
    expect(await readExportedValues()).toEqual([
      '250.00',
      '250.00',
      '',
      '250.00',
    ]);
  });

  test('can cover one collection', async () => {
    expect(await readExportedValues(`?collectionId=${unsorted.id}`)).toEqual([
      '250.00',
    ]);
  });

  test('give a free user a PDF download with the photo', async () => {
    await user.createPoster();
    const { headers, body } = await user.request<Buffer>(
      'GET',
      '/exports/report.pdf',
    );
    expect(headers.get('Content-Type')).toBe('application/pdf');
    expect(headers.get('Content-Disposition')).toMatch(
      /^attachment; filename="?foldline-report.pdf/,
    );
    expect(body.toString('latin1')).toMatch(/^%PDF-.*\/DCTDecode.*%%EOF\n$/s);
  });
});
