import { MAX_TAG_COUNT } from '@foldline/contract';
import { range } from 'es-toolkit';
import {
  createCollection,
  createEstimate,
  createPoster,
  fillField,
  press,
  renderScreen,
  screen,
} from '../../../../test/screens';

const collection = createCollection();
const createMember = fields =>
  createPoster({
    collectionId: collection.id,
    isPrintingConfirmed: true,
    purchasePriceCents: null,
    ...fields,
  });
const jaws = createMember({
  title: 'Jaws',
  tags: ['framed', 'hall'],
  location: 'Tube B-12',
  currentValueCents: 2000_00,
  purchasePriceCents: 1225_49,
  isPrintingConfirmed: false,
});
const alien = createMember({
  title: 'Alien',
  tags: ['hall'],
  currentValueCents: 400_00,
  estimate: createEstimate({ method: 'model', source: 'guide' }),
});

const renderCollection = (posters = [jaws, alien]) =>
  renderScreen('CollectionDetail', {
    params: { collectionId: collection.id },
    collections: [collection],
    posters,
  });

async function selectAll() {
  await press('Collection options');
  await press('Select posters');
  await press('Select all');
}

test('cost and gain keep their cents', async () => {
  await renderCollection();

  expect(screen.getByText('$1,225.49')).toBeVisible();
  expect(screen.getByText('+$774.51')).toBeVisible();
});

test('the total says what it rests on', async () => {
  await renderCollection();

  expect(
    screen.getByText(
      '$400.00 from guide or typical prices · $2,000.00 in unconfirmed printings',
    ),
  ).toBeVisible();
});

test('a sold poster is in neither the grid nor the total', async () => {
  await renderCollection([
    { ...jaws, soldPriceCents: 1, soldDate: '2020-05-01' },
    alien,
  ]);

  expect(screen.queryByText('Jaws')).toBeNull();
  expect(screen.getByText('$400.00')).toBeVisible();
});

test('the list view shows where a poster is kept', async () => {
  await renderCollection();
  await press('Show as a list');

  expect(screen.getByText(/Tube B-12$/)).toBeVisible();
});

test('Delete spares a selected poster that a filter has hidden', async () => {
  const { records } = await renderCollection();
  await selectAll();
  await press('framed', 'checkbox');
  await press('Delete');
  await press('Delete 1 poster');

  expect(records.posters).toMatchObject([{ title: 'Alien' }]);
});

test('Tag changes the common tags and keeps the others', async () => {
  const { records } = await renderCollection();
  await selectAll();
  await press('Tag');
  await press('Remove tag hall');
  await fillField('Add a tag', 'Insured');
  await press('Save tags');

  expect(records.posters.map(poster => poster.tags)).toEqual([
    ['framed', 'insured'],
    ['insured'],
  ]);
});

test('Tag changes nothing when one poster has no room', async () => {
  const { api } = await renderCollection([
    jaws,
    { ...alien, tags: range(MAX_TAG_COUNT).map(String) },
  ]);
  await selectAll();
  await press('Tag');
  await fillField('Add a tag', 'insured');
  await press('Save tags');

  expect(screen.getByText('“Alien”: Use at most 20 tags')).toBeVisible();
  expect(api.listRequests('PATCH /posters/:id')).toEqual([]);
});
