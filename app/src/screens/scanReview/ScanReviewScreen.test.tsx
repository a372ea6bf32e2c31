import {
  createCollection,
  createScan,
  press,
  renderScreen,
  replyWithError,
  screen,
} from '../../../../test/screens';

const renderReview = (scans, options) =>
  renderScreen('ScanReview', {
    scans,
    collections: [createCollection({ name: 'Noir' })],
    ...options,
  });

const createDoubtfulScans = () => [
  createScan({ isMatchUncertain: true }),
  createScan({ status: 'failed', errorCode: 'no_match', identity: null }),
];

test('a scan shows its value, also offline', async () => {
  await renderReview([createScan()], { isOnline: false });

  expect(screen.getByText('$250')).toBeVisible();
  expect(screen.getByText('if original')).toBeVisible();
});

test('Save all opens the collection with every poster', async () => {
  const { api } = await renderReview([createScan(), createScan()]);

  await press('Save all');
  await press('Save to Noir');

  expect(await screen.findByRole('heading', { name: 'Noir' })).toBeVisible();
  expect(api.listRequests('POST /posters')).toHaveLength(2);
});

test('uncertain and unmatched scans stay in the list, marked', async () => {
  const readyScan = createScan();
  const { api } = await renderReview([readyScan, ...createDoubtfulScans()]);

  await press('Save 1 ready');
  await press('Save to Noir');

  expect(api.listRequests('POST /posters')).toMatchObject([
    { body: { scanId: readyScan.id } },
  ]);
  expect(screen.getByText('Uncertain match')).toBeVisible();
  expect(screen.getByText('Needs a title')).toBeVisible();
});

test('a failed save is shown', async () => {
  await renderReview([createScan()], {
    routes: { 'POST /posters': replyWithError('quota_exceeded', 'No room.') },
  });

  await press('Save all');
  await press('Save to Noir');

  expect(screen.getByText('No room.')).toBeVisible();
});

test('saving one scan from its result returns to the list', async () => {
  await renderReview(createDoubtfulScans());

  await press('Uncertain match');
  await press('Save to a collection');
  await press('Save to Noir');

  expect(await screen.findByText('1 scan')).toBeVisible();
});

test('only the first of 100 scans are mounted', async () => {
  await renderReview(
    Array.from({ length: 100 }, () => createScan()),
    { isOnline: false },
  );

  expect(screen.getAllByText('Harbor of Glass').length).toBeLessThan(30);
});
