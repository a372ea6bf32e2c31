import {
  createAccount,
  createCollection,
  createEstimate,
  createPoster,
  createScan,
  createTrend,
  renderScreen,
  replyWithError,
  screen,
} from '../../../test/screens';

const collection = createCollection();
const poster = createPoster({
  collectionId: collection.id,
  estimate: createEstimate(),
});
const scan = createScan();
const blurredScan = createScan({ status: 'failed', errorCode: 'blurred' });
const RECORDS = {
  collections: [collection],
  posters: [poster],
  scans: [scan, blurredScan],
};
const PREMIUM = { plan: 'premium' };

test.each([
  ['PosterDetail', 'Lantern Row Auctions', { params: { posterId: poster.id } }],
  [
    'PosterDetail',
    /25(\.0)?%/,
    { params: { posterId: poster.id }, account: PREMIUM },
  ],
  ['Processing', /Hold still/, { params: { scanId: blurredScan.id } }],
  ['ManualEntry', 'Which poster is it?', { params: { scanId: scan.id } }],
])('%s shows %s', async (name, text, options) => {
  await renderScreen(name, { ...RECORDS, ...options });

  expect((await screen.findAllByText(text))[0]).toBeVisible();
});

test.each([
  ['Trends', 'GET /trends', replyWithError('premium_required')],
  [
    'PosterDetail',
    'GET /posters/:id/trend',
    () => createTrend({ isLocked: true }),
  ],
])(
  '%s locks when %s shows that the cached plan has lapsed',
  async (name, route, reply) => {
    const account = createAccount(PREMIUM);
    const routes = {
      'GET /me': () => account,
      [route]() {
        account.plan = 'free';
        return reply();
      },
    };

    await renderScreen(name, {
      ...RECORDS,
      params: { posterId: poster.id },
      account,
      routes,
    });

    expect((await screen.findAllByText(/Premium/))[0]).toBeVisible();
  },
);
