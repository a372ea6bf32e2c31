import { randomUUID } from 'node:crypto';
import {
  MAX_IMPORT_BYTES,
  needsPrintingCheck,
  POSTER_COLUMNS,
} from '@foldline/contract';
import { pick, sortBy, without } from 'es-toolkit';
import { expectError } from '../../../test/server/expectError';
import { createWorkbook } from '../../../test/server/importFiles';
import {
  FOUR_SALES,
  insertSales,
  insertWork,
} from '../../../test/server/market';
import {
  applySheet,
  createConcertRows,
  createSheetForm,
  importSheet,
  uploadSheet,
} from '../../../test/server/posterImports';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import { removeUnusedImports } from '../services/posterImports/importStore';

const server = setUpTestServer();
const CSV = 'Title,Year\nHarbor of Glass,1975\nTide,1980';

let user;
beforeAll(async () => {
  await insertSales(await insertWork({ title: 'Harbor of Glass' }), FOUR_SALES);
  await insertSales(
    await insertWork({ title: 'Night Orchard' }),
    FOUR_SALES.map(sale => ({ ...sale, priceCents: 5_000_000 })),
  );
});
beforeEach(async () => {
  user = await server.signIn();
});

async function listPosters(owner = user) {
  return sortBy((await owner.requestOk('GET', '/posters')).posters, [
    'title',
    'year',
  ]);
}
const undoImport = id => user.requestOk('DELETE', `/poster-imports/${id}`);
const requestApply = (id, input = {}) =>
  user.request('POST', `/poster-imports/${id}/apply`, {
    collectionId: randomUUID(),
    ...input,
  });

describe('a preview', () => {
  test('describes a workbook and adds nothing', async () => {
    const workbook = await createWorkbook([
      { sheet: 'Shows', data: createConcertRows(3) },
    ]);
    expect(await uploadSheet(user, workbook, 'Zoë’s.xlsx')).toMatchObject({
      fileName: 'Zoë’s.xlsx',
      rowCount: 3,
      firstPoster: {
        title: 'Pale Antenna, Portland',
        kind: 'music',
        year: 1981,
        location: 'B-12',
      },
    });
    expect(await listPosters()).toEqual([]);
  });

  test('follows changed columns', async () => {
    const { id } = await uploadSheet(user, CSV);
    const { firstPoster } = await user.requestOk(
      'POST',
      `/poster-imports/${id}/preview`,
      {
        columns: [{ header: 'Year', field: 'title' }],
      },
    );
    expect(firstPoster.title).toBe('Harbor of Glass, 1975');
  });

  test.each([
    ['bytes', Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a')],
    ['rows', `Title\n${'Tide\n'.repeat(10_001)}`],
  ])('refuses too many %s', async (_name, content) => {
    expectError(
      await user.request('POST', '/poster-imports', createSheetForm(content)),
      'too_large',
    );
  });

  test('expires after a day, unlike an applied import', async () => {
    const preview = await uploadSheet(user, CSV);
    const applied = await importSheet(user, CSV);
    await removeUnusedImports(
      new Date(Date.parse(applied.appliedAt) + 25 * 3_600_000),
    );
    expectError(await requestApply(preview.id), 'not_found');
    expect(await user.requestOk('GET', '/poster-imports')).toEqual({
      imports: [applied],
    });
  });
});

describe('applying', () => {
  test('values each row by the printing that it names', async () => {
    await importSheet(
      user,
      'Title,Year,Printing\nHarbor of Glass,1975,\nHarbor of Glass,1999,Reprint',
    );
    expect(await listPosters()).toMatchObject([
      {
        printingType: 'original',
        isPrintingConfirmed: false,
        estimate: { compCount: 4 },
      },
      { printingType: 'reproduction', isPrintingConfirmed: true, year: 1999 },
    ]);
  });

  test('flags an unconfirmed original of $10,000 or more', async () => {
    await importSheet(user, `${CSV}\nNight Orchard,1975`);
    expect((await listPosters()).filter(needsPrintingCheck)).toMatchObject([
      { title: 'Night Orchard' },
    ]);
  });

  test('needs and uses no scan', async () => {
    await user.setScanCount(5);
    expect(await importSheet(user, CSV)).toMatchObject({ addedCount: 2 });
    expect((await user.getAccount()).scansThisMonth).toBe(5);
  });

  test('honors a collection column', async () => {
    await user.createCollection('Noir');
    const { id } = await user.createCollection('Rest');
    await importSheet(
      user,
      'Title,Collection\nA,noir\nB,Rock\nC,ROCK\nD,\nE,Unsorted',
      { collectionId: id },
    );
    const collections = await user.listCollections();
    expect(
      Object.fromEntries(
        collections.map(item => [item.name, item.posterCount]),
      ),
    ).toEqual({
      Noir: 1,
      Rock: 2,
      Rest: 1,
      Unsorted: 1,
    });
  });

  test('twice at once adds the rows once', async () => {
    const { id } = await uploadSheet(user, CSV);
    await Promise.all([applySheet(user, id), applySheet(user, id)]);
    await applySheet(user, id);
    expect(await listPosters()).toHaveLength(2);
  });

  test.each([
    ['without a title column', { header: 'Title', field: 'notes' }],
    ['with an unknown header', { header: 'Band', field: 'title' }],
  ])('%s is refused', async (_name, column) => {
    const { id } = await uploadSheet(user, CSV);
    expectError(await requestApply(id, { columns: [column] }), 'invalid_input');
  });
});

describe('importing rows again', () => {
  beforeEach(() => importSheet(user, CSV));

  test('warns', async () => {
    expect(await uploadSheet(user, CSV)).toMatchObject({
      duplicateCount: 2,
      warnings: ['You already imported 2 rows of this file.'],
    });
  });

  test('can add only the new rows and further copies', async () => {
    const applied = await importSheet(user, `${CSV}\nTide,1980\nDune,1984`, {
      skipDuplicates: true,
    });
    expect(applied.addedCount).toBe(2);
  });
});

describe('an undo', () => {
  test('keeps edited posters and those of other origins', async () => {
    const { id } = await importSheet(user, CSV);
    await user.editPoster((await listPosters())[0], { notes: 'Framed' });
    await user.addPoster({ manual: { title: 'Typed' } });
    expect(await undoImport(id)).toEqual({ removedCount: 1, keptCount: 1 });
    expect(await listPosters()).toMatchObject([
      { title: 'Harbor of Glass' },
      { title: 'Typed' },
    ]);
  });

  test('removes only the collections that the import created', async () => {
    await user.createCollection('Noir');
    await undoImport(
      (await importSheet(user, 'Title,Collection\nA,Noir\nB,Rock')).id,
    );
    expect(await user.listCollections()).toMatchObject([
      { name: 'Noir' },
      { name: 'Unsorted' },
    ]);
  });

  test('can be repeated', async () => {
    const { id } = await importSheet(user, CSV);
    await undoImport(id);
    expect(await undoImport(id)).toEqual({ removedCount: 2, keptCount: 0 });
  });

  test('is not reversed by a late apply', async () => {
    const { id } = await importSheet(user, CSV);
    await undoImport(id);
    expectError(await requestApply(id), 'invalid_state');
  });
});

describe("Foldline's own export", () => {
  test.each(['csv', 'xlsx'])('comes back whole from %s', async extension => {
    const { id: collectionId } = await user.createCollection('=Best');
    const manual = { title: 'Harbor of Glass', year: 1975, edition: 'Teaser' };
    await user.editPoster(
      await user.addPoster({ collectionId, manual, conditionGrade: 'C8' }),
      {
        purchasePriceCents: 122_549,
        purchaseDate: '2020-01-02',
        seller: '@seller',
        tags: ['+noir', 'red, white'],
        notes: '- pinholes\n\n"Łódź",  🎬',
        backing: 'board',
        restoration: 'None',
        frame: 'No',
        signedBy: 'Lenore Quist',
        copyNumber: '4/50',
        measuredSize: '27 x 40.5',
        location: '-',
        ownValueCents: 320_000,
        ownValueSource: 'Marlow Appraisals',
        ownValueDate: '2021-03-01',
        soldPriceCents: 350_000,
        soldDate: '2022-05-02',
      },
    );
    await user.addPoster({ manual: { title: 'Harbor of Glass', year: 1982 } });
    await user.addPoster({
      manual: {
        title: 'Harbor of Glass',
        kind: 'movie',
        year: 2010,
        isDifferentWork: true,
      },
    });
    await user.editPoster(
      await user.addPoster({ manual: { title: '=1+1 (1999)', kind: 'art' } }),
      { decade: 1960 },
    );
    const otherUser = await server.signIn();

    await importSheet(
      otherUser,
      await user.requestOk('GET', `/exports/posters.${extension}`),
    );

    const fields = [
      ...without(Object.keys(POSTER_COLUMNS), 'collectionId', 'createdAt'),
      'printingType',
      'currentValueCents',
    ];
    const readRecords = async owner => ({
      posters: (await listPosters(owner)).map(poster => pick(poster, fields)),
      collections: (await owner.listCollections()).map(item =>
        pick(item, ['name', 'posterCount']),
      ),
    });
    expect(await readRecords(otherUser)).toEqual(await readRecords(user));
  });

  test('warns an account that still has posters', async () => {
    await user.addPoster();
    const csv = await user.requestOk('GET', '/exports/posters.csv');
    expect((await uploadSheet(user, csv)).warnings).toEqual([
      expect.stringContaining('added again'),
    ]);
  });

  test('of release 1.0 comes back whole', async () => {
    await importSheet(
      user,
      '\uFEFFCollection,Title,Kind,Year,Printing,Size,Credits,Rarity,Condition,Purchase price (USD),Purchase date,Seller,Estimated fair value (USD),Low estimate (USD),High estimate (USD),Basis,Valued on,Tags,Notes,Added on\r\n' +
        "Noir,Harbor of Glass,Movie,1975,Original,,Ines Calvera; Rex Halloran,Rare (estimated),C8,19.99,2020-01-02,'@seller,250.00,175.00,325.00,4 comparable sales,2023-05-01,noir; gift,'- pinholes,2023-04-01\r\n",
    );
    expect(await listPosters()).toMatchObject([
      {
        edition: null,
        isPrintingConfirmed: false,
        sizeLabel: null,
        credits: ['Ines Calvera', 'Rex Halloran'],
        conditionGrade: 'C8',
        purchasePriceCents: 1999,
        purchaseDate: '2020-01-02',
        seller: '@seller',
        tags: ['noir', 'gift'],
        notes: '- pinholes',
        currentValueCents: 25_000,
        createdAt: '2023-04-01T12:00:00.000Z',
      },
    ]);
  });
});
