import {
  createCollection,
  createEstimate,
  createPoster,
  createScan,
  fillField,
  press,
  renderScreen,
  screen,
} from '../../../../test/screens';

test('a new account sees the empty state and a total of $0.00', async () => {
  await renderScreen('Collections');

  expect(screen.getByText('No collections yet')).toBeVisible();
  expect(screen.getByText('$0.00')).toBeVisible();
});

test('a collection opens from its row', async () => {
  const collection = createCollection({ name: 'Film Noir' });
  const poster = createPoster({
    collectionId: collection.id,
    estimate: createEstimate(),
  });
  await renderScreen('Collections', {
    collections: [collection],
    posters: [poster],
  });

  await press('Film Noir');

  expect(screen.getByText('Harbor of Glass')).toBeVisible();
});

test('a collection created offline is sent on reconnect', async () => {
  const { api, setOnline } = await renderScreen('Collections', {
    isOnline: false,
  });
  await press('Create');
  await fillField('Name', 'Travel');
  await press('Create collection');

  await setOnline(true);

  expect(api.listRequests('POST /collections')).toMatchObject([
    { body: { name: 'Travel' } },
  ]);
});

test('Retry on the offline banner ends a stale network report', async () => {
  const { api } = await renderScreen('Collections', { isOnline: false });
  api.isReachable = true;

  await press('Retry');

  expect(screen.queryByText('You are offline')).toBeNull();
});

test('only the first of 300 collections are mounted', async () => {
  const collections = Array.from({ length: 300 }, (_, index) =>
    createCollection({ name: `Shelf ${index}` }),
  );

  await renderScreen('Collections', { collections });

  expect(screen.getAllByText(/^Shelf/).length).toBeLessThan(30);
});

test('many scans take one strip, which opens their list', async () => {
  const scans = [
    createScan(),
    createScan(),
    createScan({ isMatchUncertain: true }),
  ];
  await renderScreen('Collections', { scans, isOnline: false });

  await press('2 ready · 1 needs a look');

  expect(screen.getByText('3 scans')).toBeVisible();
});

test('a single scan opens from the strip', async () => {
  await renderScreen('Collections', { scans: [createScan()] });

  await press('Scans to review');

  expect(
    screen.getByRole('heading', { name: 'Harbor of Glass' }),
  ).toBeVisible();
});

test('only an unconfirmed original of $10,000 or more is flagged', async () => {
  const createOriginal = (currentValueCents, isPrintingConfirmed) =>
    createPoster({
      printingType: 'original',
      currentValueCents,
      isPrintingConfirmed,
    });
  await renderScreen('Collections', {
    posters: [
      createOriginal(10_000_00, false),
      createOriginal(9_999_99, false),
      createOriginal(20_000_00, true),
    ],
  });

  await press('Check');

  expect(screen.getAllByText(/\d if original$/)).toHaveLength(1);
});
