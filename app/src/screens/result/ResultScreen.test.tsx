import {
  createScan,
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
