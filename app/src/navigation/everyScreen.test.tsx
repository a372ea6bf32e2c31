import {
  createCollection,
  createPoster,
  createScan,
  createWork,
  renderScreen,
  screen,
} from '../../../test/screens';

const collection = createCollection({ name: 'Noir' });
const poster = createPoster({ collectionId: collection.id });
const scan = createScan();
const failedScan = createScan({
  status: 'failed',
  errorCode: 'recognition_failed',
});
const work = createWork();
const { id: posterId, imageKey } = poster;

/** Each signed-in route, with its parameters and a text that it shows. */
const SCREENS = [
  ['Collections', undefined, 'Total estimated value'],
  ['LookUp', undefined, 'Wanted'],
  ['Trends', undefined, poster.title],
  ['Settings', undefined, 'Sign out'],
  ['Scan', undefined, /library/i],
  ['ScanReview', undefined, scan.identity.title],
  ['AddPoster', undefined, 'Title'],
  ['Import', undefined, /spreadsheet/i],
  ['Processing', { scanId: failedScan.id }, 'Discard'],
  ['Result', { scanId: scan.id }, 'Save to a collection'],
  ['ManualEntry', { scanId: scan.id }, 'Get its value'],
  ['CollectionDetail', { collectionId: collection.id }, poster.title],
  ['Search', undefined, 'Search'],
  ['Sold', undefined, /Mark as sold/],
  ['InsuranceReport', {}, /Insurance report/],
  ['Work', { work }, work.title],
  ['PosterDetail', { posterId }, 'Mark as sold'],
  ['PhotoViewer', poster, poster.title],
  ['PosterPhotos', { posterId, imageKey }, /Front/],
  ['EditPoster', { posterId }, 'Condition'],
  ['Paywall', { reason: 'settings' }, /Premium/],
];

test.each(SCREENS)('%s renders', async (name, params, expectedText) => {
  await renderScreen(name, {
    params,
    account: { plan: name === 'Paywall' ? 'free' : 'premium' },
    collections: [collection],
    posters: [poster],
    scans: [scan, failedScan],
  });

  expect((await screen.findAllByText(expectedText))[0]).toBeVisible();
});

test('the list has every signed-in route', async () => {
  const { navigation } = await renderScreen('Collections');
  const { routeNames, routes } = navigation.getRootState();

  expect(['Tabs', ...SCREENS.map(([name]) => name)].sort()).toEqual(
    [...routeNames, ...routes[0].state.routeNames].sort(),
  );
});
