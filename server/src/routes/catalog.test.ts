import { expectError } from '../../../test/server/expectError';
import { createImportFiles } from '../../../test/server/importFiles';
import {
  FOUR_SALES,
  insertSales,
  insertWork,
} from '../../../test/server/market';
import { createJpeg } from '../../../test/server/photos';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import { importCatalog } from '../services/catalog/importCatalog';

const server = setUpTestServer();
const files = createImportFiles();
let user;

beforeAll(async () => {
  files.writeFile('jaws.jpg', await createJpeg(200, 300));
  const sequels = Array.from({ length: 12 }, (_, index) => `Rocky ${index}`);
  await importCatalog(
    files.writeCsv(
      'title,image',
      'The Jaws of Death',
      'In the Jaws of Hell',
      'Jaws,jaws.jpg',
      'Casablanca',
      'Amélie',
      '%',
      ...sequels,
    ),
    { kind: 'movie' },
  );
  user = await server.signIn();
});
afterAll(files.removeAll);

async function requestWorks(query) {
  return (
    await user.requestOk(
      'GET',
      `/catalog/works?query=${encodeURIComponent(query)}`,
    )
  ).works;
}

test.each([
  ['JAWS', ['Jaws', 'The Jaws of Death', 'In the Jaws of Hell']],
  ['ca', ['Casablanca']],
  ['ame', ['Amélie']],
  ['casblanca', ['Casablanca']],
  ['jwas', ['Jaws', 'In the Jaws of Hell', 'The Jaws of Death']],
  ['%', ['%']],
  ['_', []],
  ['\\', []],
])('suggests for %p the titles %j', async (query, expected) => {
  expect((await requestWorks(query)).map(work => work.title)).toEqual(expected);
});

test('suggests at most ten works', async () => {
  expect(await requestWorks('rocky')).toHaveLength(10);
});

test('serves the remaining works on the next page', async () => {
  expect(
    await user.requestOk('GET', '/catalog/works?query=rocky&offset=10'),
  ).toMatchObject({ works: { length: 2 }, nextOffset: null });
});

test('finds a work that only a later sales import names, with its estimate', async () => {
  await insertSales(
    { title: 'Zephyr Line', year: 1975, kind: 'movie' },
    FOUR_SALES,
  );
  expect(await requestWorks('zephyr')).toMatchObject([
    { title: 'Zephyr Line', estimate: { method: 'comps', compCount: 4 } },
  ]);
});

test('omits a title that only another user typed', async () => {
  await (await server.signIn()).createPoster({ title: 'Quill Family Reunion' });
  await insertWork({ title: 'Quill' });
  expect(await requestWorks('quill')).toMatchObject([{ title: 'Quill' }]);
});

test('refuses a blank query', async () => {
  expectError(
    await user.request('GET', '/catalog/works?query=%20'),
    'invalid_input',
  );
});

test('serves the thumbnail of a reference image', async () => {
  const [work] = await requestWorks('Jaws');
  const reply = await user.request(
    'GET',
    `/catalog/works/${work.id}/thumbnail`,
  );
  expect(reply.headers.get('Content-Type')).toBe('image/jpeg');
  expect(reply.body.toString('hex', 0, 3)).toBe('ffd8ff');
});

test('a work without a reference image has no thumbnail', async () => {
  const [work] = await requestWorks('Casablanca');
  expectError(
    await user.request('GET', `/catalog/works/${work.id}/thumbnail`),
    'not_found',
  );
});
