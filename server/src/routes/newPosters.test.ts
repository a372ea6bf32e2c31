import { randomUUID } from 'node:crypto';
import { posterSchema, type Valuation } from '@foldline/contract';
import { expectError } from '../../../test/server/expectError';
import {
  FOUR_SALES,
  insertSales,
  insertWork,
} from '../../../test/server/market';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import type { TestUser } from '../../../test/server/TestUser';

const server = setUpTestServer();
const manual = { title: 'harbor of glass', year: 1975 };

let user: TestUser;
beforeAll(async () => {
  await insertSales(await insertWork({ title: 'Harbor of Glass' }), FOUR_SALES);
  user = await server.signIn();
});

test('a typed poster is a valued, unconfirmed original without a photo', async () => {
  expect(posterSchema.parse(await user.addPoster({ manual }))).toMatchObject({
    title: 'Harbor of Glass',
    imageKey: null,
    displayImageKey: null,
    printingType: 'original',
    isPrintingConfirmed: false,
    gradeSource: 'assumed',
    estimate: { method: 'comps', compCount: 4 },
  });
});

test('a typed poster uses no scan', async () => {
  await user.setScanCount(5);
  await user.addPoster({ manual });
  expect((await user.getAccount()).scansThisMonth).toBe(5);
});

test('a repeated id returns the first poster', async () => {
  const poster = await user.addPoster({ manual });
  expect(
    await user.addPoster({ id: poster.id, manual: { title: 'Other' } }),
  ).toEqual(poster);
});

test('a photo, grade and printing are stored', async () => {
  const { id } = await user.addPoster({ manual });
  const { printings } = await user.requestOk<Valuation>(
    'GET',
    `/posters/${id}/valuation`,
  );
  const fields = {
    imageKey: await user.uploadImage(),
    conditionGrade: 'C8',
    printingId: printings.at(-1)?.id,
  } as const;
  expect(await user.addPoster({ manual, ...fields })).toMatchObject({
    ...fields,
    gradeSource: 'user',
    printingType: 'reproduction',
    isPrintingConfirmed: true,
  });
});

test.each(['id', 'imageKey', 'collectionId'] as const)(
  "another user's %s gives 404",
  async field => {
    const otherUser = await server.signIn();
    const poster = await otherUser.addPoster({
      manual,
      imageKey: await otherUser.uploadImage(),
    });
    const body = {
      id: randomUUID(),
      collectionId: randomUUID(),
      manual,
      [field]: poster[field],
    };
    expectError(await user.request('POST', '/posters', body), 'not_found');
  },
);

test('an invalid entry names its field', async () => {
  const { body } = await user.request('POST', '/posters', {
    id: randomUUID(),
    collectionId: randomUUID(),
    manual: { title: 'Harbor of Glass', kind: 'film' },
  });
  expect(Object.keys(body.error.fields)).toEqual([
    expect.stringContaining('kind'),
  ]);
});

test('the location, own value and sale are editable', async () => {
  const changes = {
    location: 'Study, drawer 3',
    ownValueCents: 320_000,
    ownValueSource: 'Marlow Appraisals',
    ownValueDate: '2020-03-01',
    soldPriceCents: 350_000,
    soldDate: '2021-05-02',
  };
  expect(
    await user.editPoster(await user.addPoster({ manual }), changes),
  ).toMatchObject(changes);
});

test('the report includes a poster without a photo', async () => {
  await user.addPoster({ manual });
  expect((await user.request('GET', '/exports/report.pdf')).status).toBe(200);
});
