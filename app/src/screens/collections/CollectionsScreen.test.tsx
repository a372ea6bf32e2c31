import {
  createCollection,
  createEstimate,
  createPoster,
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
