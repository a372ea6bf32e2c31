import {
  createCollection,
  createEstimate,
  createPoster,
  createTrendRanking,
  press,
  renderScreen,
  screen,
} from '../../../../test/screens';
import { applyRecords } from './applyRecords';

const collection = createCollection();
const poster = createPoster({
  estimate: createEstimate(),
  collectionId: collection.id,
});
const otherPoster = createPoster({ title: 'Tide', estimate: createEstimate() });

function renderTrends(options) {
  return renderScreen('Trends', {
    account: { plan: 'premium' },
    collections: [collection],
    posters: [poster],
    ...options,
  });
}

test('leads with the chart of the total', async () => {
  await renderTrends();

  expect(
    await screen.findByLabelText(/The total went from \$200.00 .* to \$250.00/),
  ).toBeVisible();
});

test('asks for the trend of the chosen collection', async () => {
  const { api } = await renderTrends();

  await press('Showing: All collections');
  await press(collection.name, 'radio');

  expect(api.listRequests('GET /trends').at(-1).query.collectionId).toBe(
    collection.id,
  );
});

test('a change with no new sale is not called a market change', async () => {
  const ranking = createTrendRanking([poster]);
  Object.assign(ranking.total, { saleCount: 0, expiryChangeCents: 50_00 });
  ranking.rows[0].saleCount = 0;

  await renderTrends({ routes: { 'GET /trends': ranking } });

  expect(await screen.findByText('No new sale; an old one left')).toBeVisible();
  expect(screen.queryByText(/Market change/)).toBeNull();
});

test('a row marks an AI estimate', async () => {
  await renderTrends({
    posters: [createPoster({ estimate: createEstimate({ method: 'model' }) })],
  });

  expect(await screen.findByText('AI estimate')).toBeVisible();
});

test.each([
  ['Trends', undefined],
  ['Paywall', { reason: 'trends' }],
])(
  "%s previews a free user's own poster without its figures",
  async (name, params) => {
    await renderScreen(name, {
      params,
      collections: [collection],
      posters: [poster],
    });

    expect(await screen.findByText(poster.title)).toBeVisible();
    expect(screen.queryByText(/\$250|%/)).toBeNull();
  },
);

describe('unsent edits', () => {
  const ranking = createTrendRanking([poster, otherPoster]);
  const applyPosters = (...posters) =>
    applyRecords(ranking, new Map(posters.map(item => [item.id, item])));

  test('an edited title shows in its row', () => {
    const { rows } = applyPosters({ ...poster, title: 'Renamed' }, otherPoster);
    expect(rows[0].poster.title).toBe('Renamed');
  });

  test.each([
    ['deleted', []],
    ['sold', [{ ...otherPoster, soldDate: '2024-03-23' }]],
  ])(
    'a %s poster leaves the rows, the total and the chart',
    (_name, others) => {
      const { points } = createTrendRanking([poster]);
      expect(applyPosters(poster, ...others)).toMatchObject({
        rows: [{ poster }],
        total: { changeCents: 50_00, percentChange: 25, posterCount: 1 },
        points,
      });
    },
  );
});
