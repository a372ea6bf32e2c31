import { Linking } from 'react-native';
import {
  createCandidate,
  createEstimate,
  createPrinting,
  createSale,
  createScan,
  createValuation,
  fillField,
  press,
  renderScreen,
  replyWithError,
  screen,
} from '../../../../test/screens';

const TYPICAL_ESTIMATE = createEstimate({
  lowCents: 40_00,
  fairCents: 80_00,
  highCents: 160_00,
  compCount: 0,
  method: 'model',
  source: 'typical',
});

async function renderResult(scanFields = {}, routes = {}) {
  const scan = createScan(scanFields);
  const params = { scanId: scan.id };
  const result = await renderScreen('Result', {
    params,
    scans: [scan],
    routes,
  });
  await screen.findByRole('button', { name: 'Discard' });
  return { ...result, scan };
}

function createThinValuation(estimate, fields = {}) {
  const printings = [createPrinting({ estimate })];
  return createValuation({ printings, compCount: 0, comps: [], ...fields });
}

test('an estimate without sales leads with its range', async () => {
  await renderResult({ valuation: createThinValuation(TYPICAL_ESTIMATE) });

  expect(screen.getByText('$40 to $160')).toBeVisible();
  expect(screen.getByText('Insufficient sales data')).toBeVisible();
  expect(screen.getByText('AI estimate, low confidence')).toBeVisible();
});

test('an undated poster asks for its decade', async () => {
  const { api } = await renderResult({
    identity: { ...createScan().identity, year: null },
    valuation: createThinValuation(null),
  });

  await press('Choose the decade');
  await press('1960s', 'radio');

  expect(api.listRequests('PATCH /scans/:id')).toMatchObject([
    { body: { decade: 1960 } },
  ]);
});

test('"That’s it" confirms a name that was read from the poster', async () => {
  const candidates = [createCandidate({ workId: null, confidence: 0.42 })];
  const { api, scan } = await renderResult({ candidates });
  api.setRoutes({ 'PATCH /scans/:id': { ...scan, isMatchConfirmed: true } });
  expect(screen.getByText('Uncertain match · 42%')).toBeVisible();

  await press('That’s it');

  expect(await screen.findByText('Confirmed by you')).toBeVisible();
});

describe('no match', () => {
  const NO_MATCH = {
    status: 'failed',
    errorCode: 'no_match',
    candidates: [],
    chosenIndex: null,
    identity: null,
    valuation: null,
    prefill: { title: 'Village Fair', year: null, kind: null },
  };

  test('shows the form and Retake on one screen', async () => {
    await renderResult(NO_MATCH);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Village Fair');
    expect(screen.getByRole('button', { name: 'Retake' })).toBeVisible();
  });

  test.each(['Close', 'Retake'])(
    '%s asks before it drops a typed title',
    async name => {
      await renderResult(NO_MATCH);
      await fillField('Title', 'Harvest Fair');

      await press(name);

      expect(screen.getByText('Discard your changes?')).toBeVisible();
    },
  );

  test('asks only once when the scan is discarded', async () => {
    const { api, navigation } = await renderResult(NO_MATCH);
    api.setRoutes({ 'DELETE /scans/:id': null });
    await fillField('Title', 'Harvest Fair');

    await press('Discard');
    await press('Discard scan');

    expect(navigation.getCurrentRoute().name).not.toBe('Result');
  });
});

test('a price far below an unconfirmed original is a warning', async () => {
  const verdictInterval = { lowCents: 150_00, highCents: 400_00 };
  await renderResult({ valuation: createValuation({ verdictInterval }) });

  await fillField('Asking price', '25');

  expect(screen.getByText('Priced like a reproduction')).toBeVisible();
});

test('saving can record the asking price as a purchase', async () => {
  const { api } = await renderResult();
  await fillField('Asking price', '$150.50');

  await press('Save to a collection');
  await press('I bought it today for $150.50', 'checkbox');
  await press(/^Unsorted/, 'radio');
  await press('Save to Unsorted');
  await screen.findByText('Poster saved');

  expect(api.listRequests('PATCH /posters/:id')).toMatchObject([
    { body: { changes: { purchasePriceCents: 150_50 } } },
  ]);
});

test('a change that fails while Save waits for it stops the save', async () => {
  let failChange;
  const { api } = await renderResult(
    {},
    {
      'PATCH /scans/:id': () =>
        new Promise(resolve => {
          failChange = () => resolve(replyWithError('internal')());
        }),
    },
  );
  await press(/^Condition/);
  await press(/^C4/, 'radio');
  await press('Save to a collection');
  await press(/^Unsorted/, 'radio');
  await press('Save to Unsorted');

  failChange();

  expect(await screen.findByText(/nothing was saved/)).toBeOnTheScreen();
  expect(api.listRequests('POST /posters')).toEqual([]);
});

test('"Find sold prices" opens a search in the browser', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderResult();

  await press('Find sold prices');
  await press(/^eBay/, 'link');

  expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('LH_Sold=1'));
});

test('"Add a sale" sends the typed price for this scan', async () => {
  const { api, scan } = await renderResult(
    {},
    {
      'POST /sales': ({ body }) => ({
        id: body.id,
        valuation: createValuation(),
      }),
    },
  );

  await press('Add a sale');
  await fillField('Sold for', '1,400');
  await press('Add this sale');

  expect(api.listRequests('POST /sales')).toMatchObject([
    { body: { scanId: scan.id, soldPriceCents: 1_400_00, source: 'eBay' } },
  ]);
});

test('an added sale can be removed', async () => {
  const sale = createSale({ isOwn: true });
  const { api } = await renderResult(
    { valuation: createValuation({ ownSales: [sale] }) },
    { 'DELETE /sales/:id': {} },
  );

  await press('Add a sale');
  await press('Remove the $250 sale');

  expect(api.listRequests('DELETE /sales/:id')).toMatchObject([
    { line: `DELETE /sales/${sale.id}` },
  ]);
});

test('a sale that was left out shows its listing title', async () => {
  const sales = [createSale({ title: 'Lot of 3 posters', reason: 'lot' })];
  await renderResult(
    {
      valuation: createValuation({ exclusions: [{ reason: 'lot', count: 1 }] }),
    },
    { 'GET /scans/:id/sales': { sales, totalCount: 1, nextOffset: null } },
  );

  await press(/How we got this/);
  await press(/^Several posters sold together/);

  expect(await screen.findByText('Lot of 3 posters')).toBeOnTheScreen();
});

test.each([/^Condition/, /How we got this/])(
  'the sheet behind %s marks an AI estimate at another grade as approximate',
  async buttonName => {
    const gradeValues = [{ grade: 'C9', fairCents: 120_00 }];
    await renderResult({
      valuation: createThinValuation(TYPICAL_ESTIMATE, { gradeValues }),
    });

    await press(buttonName);

    expect(screen.getByText('≈ $120')).toBeOnTheScreen();
  },
);

test.each([
  ['the same price keeps its id', '95', 1],
  ['another price gets a new id', '950', 2],
])(
  'a failed sale sent again with %s',
  async (_name, price, expectedIdCount) => {
    const { api } = await renderResult(
      {},
      { 'POST /sales': replyWithError('unavailable') },
    );
    await press('Add a sale');
    await fillField('Sold for', '95');
    await press('Add this sale');

    await fillField('Sold for', price);
    await press('Add this sale');

    const ids = api.listRequests('POST /sales').map(({ body }) => body.id);
    expect(ids).toHaveLength(2);
    expect(new Set(ids).size).toBe(expectedIdCount);
  },
);

test('a third sale that does not count says why and keeps the form open', async () => {
  await renderResult(
    { valuation: createThinValuation(TYPICAL_ESTIMATE, { compCount: 2 }) },
    {
      'POST /sales': ({ body: { id } }) => ({
        id,
        valuation: createValuation({
          ownSales: [createSale({ id, reason: 'too_old' })],
        }),
      }),
    },
  );

  await press('Add a sale');
  await fillField('Sold for', '95');
  await press('Add the third sale');

  expect(await screen.findByText(/^Added, but left out/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sold for')).toBeOnTheScreen();
});
