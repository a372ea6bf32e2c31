import {
  createCollection,
  createPoster,
  fillField,
  press,
  renderScreen,
  replyWithError,
  screen,
} from '../../../../test/screens';

const renderForm = routes =>
  renderScreen('AddPoster', {
    routes,
    account: { scansThisMonth: 5 },
    collections: [createCollection({ name: 'Noir' })],
    services: {
      photoPicker: { pickPhoto: async () => 'data:image/jpeg;base64,' },
    },
  });

async function submitTitle(title) {
  await fillField('Title', title);
  await press('Add to a collection');
  await press('Add to Noir');
}

test('a typed poster is added without a photo and opens', async () => {
  const { api } = await renderForm();
  await press('Condition: Choose');
  await press('C8 Very fine', 'radio');

  await submitTitle('Pale Antenna');

  expect(api.listRequests('POST /posters')).toMatchObject([
    {
      body: {
        manual: { title: 'Pale Antenna' },
        conditionGrade: 'C8',
        imageKey: null,
      },
    },
  ]);
  expect(
    await screen.findByRole('heading', { name: 'Pale Antenna' }),
  ).toBeVisible();
});

test('a chosen photo is uploaded and starts no scan', async () => {
  const { api } = await renderForm();
  await press('Choose photo');

  await submitTitle('Pale Antenna');

  expect(api.listRequests('POST /posters')).toMatchObject([
    { body: { imageKey: expect.any(String) } },
  ]);
  expect(api.listRequests('POST /scans')).toEqual([]);
});

test('a title is required', async () => {
  await renderForm();

  await press('Add to a collection');

  expect(screen.getByText('Enter a title')).toBeVisible();
});

test('a retry sends the same id', async () => {
  const { api } = await renderForm({
    'POST /posters': replyWithError('unavailable'),
  });
  await submitTitle('Pale Antenna');

  await press('Add to Noir');

  const [first, second] = api.listRequests('POST /posters');
  expect(second.body.id).toBe(first.body.id);
});

test('closing asks before typed text is lost', async () => {
  await renderForm();
  await fillField('Title', 'Pale');

  await press('Close');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('a retry into another collection moves the poster of the first attempt', async () => {
  const [first, second] = ['Noir', 'Western'].map(name =>
    createCollection({ name }),
  );
  const { api } = await renderScreen('AddPoster', {
    params: { collectionId: first.id },
    collections: [first, second],
    routes: { 'POST /posters': replyWithError('unavailable') },
  });
  await submitTitle('Pale Antenna');
  api.setRoutes({
    'POST /posters': ({ body }) =>
      createPoster({ id: body.id, collectionId: first.id }),
  });

  await press(/^Western/, 'radio');
  await press('Add to Western');

  expect(api.listRequests('PATCH /posters/:id')).toMatchObject([
    { body: { changes: { collectionId: second.id } } },
  ]);
});
