import { MATCH_CONFIDENCE } from '@foldline/contract';
import { renderSamplePoster, renderWallPhoto } from '../../../../dev/samples';
import { createTestDatabase } from '../../../../test/server/database';
import { createImportFiles } from '../../../../test/server/importFiles';
import { startServerOn } from '../../../../test/server/testServer';
import { importCatalog } from '../catalog/importCatalog';
import { createRecognizer } from '../recognition';
import { exportShares } from './exportShares';

/** Not printed on the poster, so that only its artwork can give a match. */
const TITLE = 'Autumn Tour Print';

const files = createImportFiles();
let database, recognizer, server;

beforeAll(async () => {
  database = await createTestDatabase();
  recognizer = await createRecognizer({ threadCount: 1 });
  server = await startServerOn(database.url, { recognizer });
});
afterAll(async () => {
  await server.close();
  await recognizer.close();
  await database.drop();
  files.removeAll();
});

test('a shared photo, once imported, gives another user’s photo a firm match', async () => {
  const artwork = await renderSamplePoster('copper-heron-society', 1200);
  const owner = await server.signIn();
  const poster = await owner.createPoster({
    photo: (await renderWallPhoto(artwork, 'first wall')).jpeg,
    title: TITLE,
    kind: 'music',
    edition: 'Original',
  });
  await owner.requestOk('POST', `/posters/${poster.id}/share`);

  const exported = await exportShares(files.directory, server.mediaStore);
  await importCatalog(exported.catalogFile);

  const buyer = await server.signIn();
  const photo = await renderWallPhoto(artwork, 'second wall');
  const [best] = (await buyer.runScan(photo.jpeg)).candidates;
  expect(best.title).toBe(TITLE);
  expect(best.confidence).toBeGreaterThanOrEqual(MATCH_CONFIDENCE);
});
