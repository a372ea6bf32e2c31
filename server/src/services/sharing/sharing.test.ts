import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expectError } from '../../../../test/server/expectError';
import { createImportFiles } from '../../../../test/server/importFiles';
import { insertWork } from '../../../../test/server/market';
import { createJpeg } from '../../../../test/server/photos';
import { NOW } from '../../../../test/valuation/fixtures';
import {
  fetchValuation,
  getDate,
  setUpValuationServer,
} from '../../../../test/valuation/setUpValuationServer';
import { queryRows } from '../../db/connection';
import { importCatalog } from '../catalog/importCatalog';
import { importSales } from '../sales/importSales';
import { exportShares } from './exportShares';

const NOTHING = { artworkCount: 0, saleCount: 0 };

const { server } = setUpValuationServer();
const files = createImportFiles();
afterAll(files.removeAll);

let user;
beforeEach(async () => {
  await queryRows('DELETE FROM exported_shares');
  user = await server.signIn();
  server.recognizer.defaultResult = {
    straightenedJpeg: await createJpeg(200, 300),
  };
});

async function createRecords(entry = {}, saleFields = {}) {
  const poster = await user.editPoster(await user.createPoster(entry), {
    isPrintingConfirmed: true,
    notes: 'From my grandmother',
  });
  const { id: saleId } = await user.requestOk('POST', '/sales', {
    id: randomUUID(),
    posterId: poster.id,
    soldPriceCents: 125_50,
    soldAt: getDate(-5),
    source: 'eBay',
    conditionGrade: 'C8',
    ...saleFields,
  });
  const sharePaths = [`/posters/${poster.id}/share`, `/sales/${saleId}/share`];
  const requestBoth = method =>
    Promise.all(sharePaths.map(sharePath => user.requestOk(method, sharePath)));
  return { poster, saleId, sharePaths, requestBoth };
}

async function shareRecords(...args) {
  const records = await createRecords(...args);
  await records.requestBoth('POST');
  return records;
}

function runExport(options?) {
  const directory = path.join(files.directory, randomUUID());
  return exportShares(directory, server.mediaStore, options);
}

async function importExport({ catalogFile, salesFile }) {
  return [
    await importCatalog(catalogFile, { now: NOW }),
    await importSales(salesFile, { now: NOW }),
  ];
}

test('nothing is shared by default', async () => {
  await createRecords();
  expect(await runExport()).toMatchObject(NOTHING);
});

test('a poster with an unconfirmed printing cannot be shared', async () => {
  const { id } = await user.createPoster();
  expectError(
    await user.request('POST', `/posters/${id}/share`),
    'invalid_state',
  );
});

test('a photo that was not cut down to the poster cannot be shared', async () => {
  server.recognizer.defaultResult = {};
  const { sharePaths } = await createRecords();
  expectError(await user.request('POST', sharePaths[0]), 'invalid_state');
});

test('the export holds nothing of the user', async () => {
  const { poster } = await shareRecords(
    { edition: 'Original, framed, signed by Aunt Edna' },
    { url: 'https://shop.example/itm/12?buyer=grandmother#grandmother' },
  );
  const { catalogFile, salesFile } = await runExport();
  const text = [
    readFileSync(catalogFile),
    readFileSync(salesFile),
    ...readdirSync(path.dirname(catalogFile), { recursive: true }),
  ].join();
  const { id, imageKey, displayImageKey } = poster;
  const secrets = [user.id, user.email, id, imageKey, displayImageKey];
  expect(text).toContain('https://shop.example/itm/12');
  expect(text).not.toMatch(RegExp([...secrets, 'grandm|Edna'].join('|'), 'i'));
});

test('typed text stays text in a spreadsheet', async () => {
  await shareRecords({}, { source: '=1+1' });
  expect(readFileSync((await runExport()).salesFile, 'utf8')).toContain(
    "\n'=1+1,",
  );
});

test('nothing reaches another user before the import', async () => {
  await shareRecords();
  await runExport();
  const other = await server.signIn();
  expect(
    (await other.requestOk('GET', '/catalog/works?query=Harbor')).works,
  ).toEqual([]);
  const valuation = await fetchValuation(other, await other.createPoster());
  expect(valuation.comps).toEqual([]);
});

test('isNewOnly leaves out what was exported, but not by a dry run', async () => {
  await shareRecords();
  await runExport({ isDryRun: true });
  expect((await runExport({ isNewOnly: true })).saleCount).toBe(1);
  expect(await runExport({ isNewOnly: true })).toMatchObject(NOTHING);
});

test('an export overwrites no file', async () => {
  files.writeFile('catalog.csv', 'reviewed');
  await expect(
    exportShares(files.directory, server.mediaStore),
  ).rejects.toThrow('is not empty');
});

describe('what is still waiting', () => {
  test.each([
    ['withdrawing', ({ requestBoth }) => requestBoth('DELETE')],
    [
      'deleting the poster',
      ({ poster }) => user.requestOk('DELETE', `/posters/${poster.id}`),
    ],
    ['deleting the account', () => user.requestOk('DELETE', '/account')],
  ])('is removed by %s', async (_name, removeShares) => {
    await removeShares(await shareRecords());
    expect(await runExport()).toMatchObject(NOTHING);
  });

  test('loses a sale that is deleted', async () => {
    const { saleId } = await shareRecords();
    await user.requestOk('DELETE', `/sales/${saleId}`);
    expect(await runExport()).toMatchObject({ artworkCount: 1, saleCount: 0 });
  });

  test('is refused by the importers when withdrawn after the export', async () => {
    const { requestBoth } = await shareRecords();
    const exported = await runExport();
    await requestBoth('DELETE');
    const report = {
      addedCount: 0,
      refusals: [{ reason: expect.stringContaining('withdrawn') }],
    };
    expect(await importExport(exported)).toMatchObject([report, report]);
  });
});

describe('after the import', () => {
  test('nothing waits, and nothing can be withdrawn', async () => {
    const { sharePaths } = await shareRecords();
    await importExport(await runExport());
    expect(await runExport()).toMatchObject(NOTHING);
    for (const sharePath of sharePaths) {
      expectError(await user.request('DELETE', sharePath), 'invalid_state');
    }
  });

  test.each([
    ['a film', {}],
    ['a re-release', { year: 1982, sizeLabel: 'Insert' }],
    ['a reproduction', { edition: 'Reprint' }],
    [
      'an unlisted concert',
      { title: 'Photo Finish, Reno 1975', kind: 'music' },
    ],
  ])('a sale of %s counts once for each user', async (_name, entry) => {
    await insertWork({ title: 'Harbor of Glass' });
    const { poster } = await shareRecords(entry);
    await importExport(await runExport());
    const other = await server.signIn();
    const valuations = [
      await fetchValuation(user, poster),
      await fetchValuation(other, await other.createPoster(entry)),
    ];
    expect(valuations.map(valuation => valuation.comps)).toMatchObject([
      [{ soldPriceCents: 125_50, grade: 'C8', isOwn: true }],
      [{ soldPriceCents: 125_50, grade: 'C8', isOwn: false }],
    ]);
  });
});
