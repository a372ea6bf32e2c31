import sharp from 'sharp';
import { expectError } from '../../../test/server/expectError';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();
let user;

beforeAll(async () => {
  user = await server.signIn();
});

async function fetchCardMetadata(path) {
  return sharp(await user.requestOk('GET', `${path}/card.jpg`)).metadata();
}

test("a poster's card is a JPEG, also with markup and other scripts in its title", async () => {
  const { id } = await user.createPoster({ title: '</svg> & "七人の侍" שלום' });
  expect(await fetchCardMetadata(`/posters/${id}`)).toMatchObject({
    format: 'jpeg',
    width: 1080,
  });
});

test('a scan has a card before it is saved', async () => {
  const { id } = await user.runScan();
  await user.editScan(id, { manual: { title: 'Tide' } });
  expect(await fetchCardMetadata(`/scans/${id}`)).toMatchObject({
    format: 'jpeg',
  });
});

test('a scan with no identification has no card', async () => {
  const { id } = await user.runScan();
  expectError(
    await user.request('GET', `/scans/${id}/card.jpg`),
    'invalid_state',
  );
});
