import {
  advanceTime,
  createEstimate,
  createWantedPoster,
  createWork,
  fillField,
  press,
  renderScreen,
  screen,
} from '../../../../test/screens';

const work = createWork({
  title: 'King Kong',
  estimate: createEstimate({ method: 'model', source: 'guide' }),
});
const SEARCH_ROUTE = { 'GET /catalog/works': { works: [work] } };

async function searchFor(text) {
  await fillField('Search the catalog', text);
  await advanceTime(300);
}

function renderWantList(fields) {
  const wantedPosters = [createWantedPoster(fields)];
  return renderScreen('LookUp', {
    routes: { 'GET /wanted-posters': { wantedPosters } },
  });
}

test('a result shows its value and marks an AI estimate', async () => {
  await renderScreen('LookUp', { routes: SEARCH_ROUTE });

  await searchFor('kign kong');

  expect(await screen.findByText('≈ $250')).toBeVisible();
  expect(screen.getByText('AI estimate')).toBeVisible();
});

test('a search with no result offers a scan', async () => {
  await renderScreen('LookUp');

  await searchFor('xylophone');

  expect(
    await screen.findByRole('button', { name: 'Scan a poster' }),
  ).toBeVisible();
});

test('an opened work is listed as recently viewed', async () => {
  await renderScreen('LookUp', { routes: SEARCH_ROUTE });
  await searchFor('king kong');
  await press(/King Kong/);
  await press('Back');

  await press('Clear search');

  expect(screen.getByText('Recently viewed')).toBeVisible();
  expect(screen.getByText('King Kong')).toBeVisible();
});

test.each([
  ['within the limit', { limitCents: 300_00 }, 1],
  ['above the limit', { limitCents: 200_00 }, 0],
  ['from a guide price', { limitCents: 300_00, estimate: work.estimate }, 0],
])(
  'a wanted poster valued %s has the right "In reach" badges',
  async (_name, fields, expectedCount) => {
    await renderWantList(fields);

    await screen.findByText(/Your limit/);

    expect(screen.queryAllByText('In reach')).toHaveLength(expectedCount);
  },
);

test("a wanted poster's page shows its last known value offline", async () => {
  const { setOnline } = await renderWantList({
    printingLabel: 'Teaser',
    estimate: createEstimate({ fairCents: 222_00 }),
  });
  await setOnline(false);

  await press(/Harbor of Glass/);

  expect(await screen.findByText(/^Teaser · C6 .* As of /)).toBeVisible();
  expect(screen.getByText('$222')).toBeVisible();
});

test('the want list is readable after a restart without a connection', async () => {
  const { device } = await renderWantList({ limitCents: 300_00 });
  screen.unmount();

  await renderScreen('LookUp', {
    isOnline: false,
    services: { storage: device.storage },
  });

  expect(screen.getByText('1975 · Your limit $300')).toBeVisible();
});
