import {
  createScan,
  doubleTap,
  fillField,
  press,
  renderScreen,
  screen,
} from '../../../../test/screens';

function renderResult(options) {
  const scan = createScan();
  return renderScreen('Result', {
    params: { scanId: scan.id },
    scans: [scan],
    ...options,
  });
}

test('shows the match and its confidence', async () => {
  await renderResult();

  expect(
    await screen.findByRole('heading', { name: 'Harbor of Glass' }),
  ).toBeVisible();
  expect(screen.getByText(/94%/)).toBeVisible();
});

test('saving to a new collection opens it with the poster', async () => {
  await renderResult();

  await press('Save to a collection');
  await fillField('Collection name', 'Vintage Movie');
  await press('Save to new collection');

  expect(
    await screen.findByRole('heading', { name: 'Vintage Movie' }),
  ).toBeVisible();
  expect(screen.getByText('Harbor of Glass')).toBeVisible();
});

test('a double tap on "Save to new collection" saves once', async () => {
  const { api } = await renderResult();
  await press('Save to a collection');
  await fillField('Collection name', 'Vintage Movie');

  await doubleTap('Save to new collection');

  expect(await screen.findByText('Poster saved')).toBeVisible();
  expect(api.listRequests('POST /posters')).toHaveLength(1);
});

test('the error of an offline save ends with the outage', async () => {
  const { setOnline } = await renderResult();
  await press('Save to a collection');
  await press('Unsorted', 'radio');
  await setOnline(false);
  await press('Save to Unsorted');
  expect(screen.getByText(/needs a connection/)).toBeVisible();

  await setOnline(true);

  expect(screen.queryByText(/needs a connection/)).toBeNull();
  expect(screen.getByText(/back online/)).toBeVisible();
});
