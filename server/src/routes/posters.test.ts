import { randomUUID } from 'node:crypto';
import {
  posterPageSchema,
  posterSchema,
  type Poster,
} from '@foldline/contract';
import { expectError } from '../../../test/server/expectError';
import {
  FOUR_SALES,
  insertSales,
  insertWork,
} from '../../../test/server/market';
import { insertPosters } from '../../../test/server/records';
import { runInParallel } from '../../../test/server/runInParallel';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import { createPosterEdit, type TestUser } from '../../../test/server/TestUser';
import { runNightlyValuation } from '../services/valuation';

const server = setUpTestServer();

beforeAll(async () => {
  await insertSales(
    await insertWork({
      title: 'Harbor of Glass',
      credits: ['Ines Calvera'],
      printings: [{ rarity: 'very_rare' }],
    }),
    FOUR_SALES,
  );
  await insertWork({
    title: 'Harbor of Glass',
    year: 2004,
    credits: ['Rex Halloran'],
  });
  await insertWork({ title: 'Night Orchard', credits: ['Otto Brandvold'] });
});

let user: TestUser;
let poster: Poster;
beforeAll(async () => {
  user = await server.signIn();
  await user.setEntitlement();
});
beforeEach(async () => {
  poster = await user.createPoster();
});

const patchPoster = (edit: unknown) =>
  user.request('PATCH', `/posters/${poster.id}`, edit);

describe('an edit', () => {
  test('changes only the fields that it names', async () => {
    const changes = {
      purchasePriceCents: 1999,
      seller: "O'Neil & $1 Sons",
      notes: 'Łódź\n🎬',
    };
    const edited = posterSchema.parse(await user.editPoster(poster, changes));
    expect(edited).toEqual({
      ...poster,
      ...changes,
      updatedAt: expect.any(String),
    });
  });

  test('keeps a price of 0 apart from no price', async () => {
    const edited = await user.editPoster(poster, { purchasePriceCents: 0 });
    expect(edited.purchasePriceCents).toBe(0);
    expect(
      (await user.editPoster(edited, { purchasePriceCents: null }))
        .purchasePriceCents,
    ).toBeNull();
  });

  test('lower-cases and de-duplicates tags', async () => {
    const edited = await user.editPoster(poster, {
      tags: ['Noir', ' noir ', '"a,b" {c}', 'NULL'],
    });
    expect(edited.tags).toEqual(['noir', '"a,b" {c}', 'null']);
  });

  test('counts characters, not UTF-16 units', async () => {
    const notes = '🎬'.repeat(2000);
    expect((await user.editPoster(poster, { notes })).notes).toBe(notes);
  });

  test('reports every invalid field and stores nothing', async () => {
    const changes = {
      title: ' ',
      year: 1850,
      purchasePriceCents: 19.99,
      purchaseDate: '2024-02-30',
      notes: 'a\0b',
    };
    const reply = await patchPoster(
      createPosterEdit(poster, { ...changes, seller: 'Valid' }),
    );
    expect(Object.keys(reply.body.error.fields ?? {})).toEqual(
      Object.keys(changes),
    );
    expect(await user.getPoster(poster.id)).toEqual(poster);
  });

  test("cannot set a field that is not the user's to edit", async () => {
    expectError(
      await patchPoster({
        ...createPosterEdit(poster, {}),
        changes: { userId: randomUUID() },
      }),
      'invalid_input',
    );
  });

  test('allows a purchase date up to today at UTC+14', async () => {
    const edit = createPosterEdit(poster, { purchaseDate: '2025-06-02' });
    server.clock.set('2025-06-01T09:59:59Z');
    expectError(await patchPoster(edit), 'invalid_input');
    server.clock.advance({ seconds: 1 });
    expect((await patchPoster(edit)).status).toBe(200);
  });

  test('of the grade revalues at once', async () => {
    expect(
      (await user.editPoster(poster, { conditionGrade: 'C10' }))
        .currentValueCents,
    ).toBe(30_822);
  });

  test("of the title drops the old work's credits, rarity and value", async () => {
    expect(
      await user.editPoster(poster, { title: 'County Fair' }),
    ).toMatchObject({
      credits: [],
      isRarityEstimated: true,
      estimate: { source: 'typical' },
    });
  });

  test.each([
    [{ title: 'Night Orchard' }, 'Otto Brandvold'],
    [{ year: 2004 }, 'Rex Halloran'],
    [{ year: 1981 }, 'Ines Calvera'],
    [{ title: 'HARBOR OF GLASS' }, 'Ines Calvera'],
  ])('to %j links to the work of %s', async (changes, credit) => {
    expect(await user.editPoster(poster, changes)).toMatchObject({
      ...changes,
      credits: [credit],
    });
  });
});

describe('updatedAt', () => {
  test('lets one of several parallel edits win', async () => {
    const replies = await runInParallel(4, index =>
      patchPoster(createPosterEdit(poster, { notes: `Phone ${index}` })),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([
      200, 409, 409, 409,
    ]);
    expect(await user.getPoster(poster.id)).toEqual(
      replies.find(reply => reply.status === 200)?.body,
    );
  });

  test('increases while the clock stands still', async () => {
    server.clock.set(poster.updatedAt);
    const edited = await user.editPoster(
      await user.editPoster(poster, { notes: 'One' }),
      { notes: 'Two' },
    );
    expect(Date.parse(edited.updatedAt) - Date.parse(poster.updatedAt)).toBe(2);
  });

  test('is not moved by the nightly job or a refresh', async () => {
    server.clock.advance({ days: 1 });
    await runNightlyValuation(server.clock.now());
    await user.requestOk('POST', `/posters/${poster.id}/refresh-value`);
    expect(await user.getPoster(poster.id)).toMatchObject({
      updatedAt: poster.updatedAt,
      valueUpdatedAt: server.clock.now().toISOString(),
    });
  });
});

describe('a repeated edit id', () => {
  test('gets the first reply', async () => {
    const edit = createPosterEdit(poster, { notes: 'Framed' });
    const [firstReply, secondReply] = await runInParallel(2, () =>
      patchPoster(edit),
    );
    expect(secondReply).toMatchObject({ status: 200, body: firstReply.body });
  });

  test("does not let the next edit overwrite another phone's", async () => {
    const edit = createPosterEdit(poster, { notes: 'First phone' });
    await patchPoster(edit);
    await user.editPoster(await user.getPoster(poster.id), {
      notes: 'Second phone',
    });

    const repeated = posterSchema.parse((await patchPoster(edit)).body);
    expectError(
      await patchPoster(
        createPosterEdit(repeated, { notes: 'First phone again' }),
      ),
      'edit_conflict',
    );
    expect((await user.getPoster(poster.id)).notes).toBe('Second phone');
  });
});

describe('a delete', () => {
  test('can be repeated with its edit id', async () => {
    const path = `/posters/${poster.id}?editId=${randomUUID()}&baseUpdatedAt=${poster.updatedAt}`;
    const replies = await runInParallel(2, () => user.request('DELETE', path));
    expect(replies.map(reply => reply.status)).toEqual([204, 204]);
    expectError(
      await user.request('GET', `/posters/${poster.id}`),
      'not_found',
    );
  });

  test('conflicts with a later edit', async () => {
    await user.editPoster(poster, { notes: 'Keep' });
    expectError(
      await user.request(
        'DELETE',
        `/posters/${poster.id}?baseUpdatedAt=${poster.updatedAt}`,
      ),
      'edit_conflict',
    );
  });
});

test('GET /posters pages through every poster once', async () => {
  const collector = await server.signIn();
  const rows = await insertPosters(collector.id, Array(501).fill({}));
  const firstPage = posterPageSchema.parse(
    await collector.requestOk('GET', '/posters'),
  );
  const lastPage = posterPageSchema.parse(
    await collector.requestOk('GET', `/posters?cursor=${firstPage.nextCursor}`),
  );
  expect(
    [...firstPage.posters, ...lastPage.posters].map(({ id }) => id),
  ).toEqual(rows.map(({ id }) => id).sort());
  expect(lastPage).toMatchObject({ posters: [{}], nextCursor: null });
});
