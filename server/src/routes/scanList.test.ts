import {
  FOUR_SALES,
  insertSales,
  insertWork,
} from '../../../test/server/market';
import { createMatch } from '../../../test/server/ScriptedRecognizer';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

let work;
let user;
beforeAll(async () => {
  work = await insertWork({ title: 'Harbor of Glass' });
  await insertSales(work, FOUR_SALES);
});
beforeEach(async () => {
  user = await server.signIn();
});

function runScan(confidence) {
  server.recognizer.queuedResults.push({
    matches: [createMatch(work, confidence)],
  });
  return user.runScan();
}
const listScans = async () => (await user.requestOk('GET', '/scans')).scans;

test('a listed scan has its value', async () => {
  await runScan(0.9);
  expect(await listScans()).toMatchObject([
    { estimate: { fairCents: 25_000, compCount: 4 } },
  ]);
});

test.each([
  [0.49, true],
  [0.5, false],
])(
  'a confidence of %s is listed as uncertain: %s',
  async (confidence, isMatchUncertain) => {
    await runScan(confidence);
    expect(await listScans()).toMatchObject([{ isMatchUncertain }]);
  },
);

test('a match that the user confirmed is no longer uncertain', async () => {
  await user.editScan((await runScan(0.3)).id, { chosenIndex: 0 });
  expect(await listScans()).toMatchObject([{ isMatchUncertain: false }]);
});
