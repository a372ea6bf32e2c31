import {
  createCollection,
  createEstimate,
  createPoster,
  createPrinting,
  createSale,
  createValuation,
  createWantedPoster,
  createWork,
  fillField,
  press,
  renderScreen,
  replyWithError,
  screen,
} from '../../../../test/screens';

const work = createWork();
const collection = createCollection();
const original = createPrinting({ name: 'Original' });
const rerelease = createPrinting({
  type: 'rerelease',
  name: '1979 re-release',
  howToTell: 'The number starts with R79.',
  estimate: createEstimate({ fairCents: 60_00 }),
});

function getValuation({
  query: { printingId = original.id, conditionGrade = 'C6' },
}) {
  return createValuation({
    printings: [original, rerelease],
    printingId,
    conditionGrade,
  });
}

function renderWork({ routes, ...options } = {}) {
  return renderScreen('Work', {
    params: { work },
    collections: [collection],
    routes: {
      'GET /catalog/works/:id/valuation': getValuation,
      'POST /posters': ({ body }) => createPoster({ ...body, workId: work.id }),
      'POST /wanted-posters': ({ body }) =>
        createWantedPoster({ ...body, work }),
      'DELETE /wanted-posters/:id': {},
      ...routes,
    },
    ...options,
  });
}

const WANTED_ROUTE = {
  'GET /wanted-posters': {
    wantedPosters: [createWantedPoster({ work, printingId: original.id })],
  },
};

test('lists each printing with its value and how to tell it', async () => {
  await renderWork();

  expect(
    screen.getByRole('radio', { name: /^1979 re-release.*\$60$/ }),
  ).toBeVisible();
  expect(screen.getByText(rerelease.howToTell)).toBeVisible();
});

test.each([
  ['free', 'Trends are part of Premium'],
  ['premium', '+25.0%'],
])('on the %s plan the trend shows "%s"', async (plan, expected) => {
  await renderWork({ account: { plan } });

  expect(await screen.findByText(expected)).toBeVisible();
});

test('the list of all sales gives the reason why one was left out', async () => {
  const sales = [createSale({ reason: 'lot' })];
  await renderWork({
    routes: {
      'GET /catalog/works/:id/sales': {
        sales,
        totalCount: 1,
        nextOffset: null,
      },
    },
  });

  await press('All 4 sales');

  expect(await screen.findByText(/^Left out: /)).toBeVisible();
});

test('"I own this" adds the chosen printing at the chosen grade', async () => {
  const { api } = await renderWork({
    routes: {
      'GET /catalog/works/:id/valuation': request => ({
        ...getValuation(request),
        gradeValues: [{ grade: 'C9', fairCents: 90_00 }],
      }),
    },
  });
  await press(/^1979 re-release/, 'radio');
  await press(/C9/, 'radio');

  await press('I own this');
  await press(`Add to ${collection.name}`);

  expect(api.listRequests('POST /posters')).toMatchObject([
    {
      body: {
        manual: { workId: work.id },
        printingId: rerelease.id,
        conditionGrade: 'C9',
      },
    },
  ]);
});

test('"I own this" does not confirm the default printing', async () => {
  const { api } = await renderWork();

  await press('I own this');
  await press(`Add to ${collection.name}`);

  expect(api.listRequests('POST /posters')[0].body).not.toHaveProperty(
    'printingId',
  );
});

test('"I own this" moves a wanted poster off the want list', async () => {
  await renderWork({ routes: WANTED_ROUTE });

  await press('I own this');
  await press(`Add to ${collection.name}`);

  expect(screen.getByText('You own one')).toBeVisible();
  expect(screen.queryByText('On your want list')).toBeNull();
});

test.each([
  ['$1,200', 'Your limit $1,200'],
  ['', 'No limit'],
  ['1.200', /could mean two amounts/],
  ['0', /^Use \$1 to/],
])('"I want this" with the limit %p shows %s', async (limitText, expected) => {
  await renderWork();

  await press('I want this');
  await fillField('Most you would pay', limitText);
  await press('Add to want list');

  expect(screen.getByText(expected)).toBeVisible();
});

test('removes a poster from the want list', async () => {
  await renderWork({ routes: WANTED_ROUTE });

  await press(/On your want list/);
  await press('Remove from want list');

  expect(screen.getByRole('button', { name: 'I want this' })).toBeVisible();
});

test('an added sale can be removed without its scan or poster', async () => {
  const sale = createSale({ isOwn: true });
  const { api } = await renderWork({
    routes: {
      'GET /catalog/works/:id/valuation': createValuation({ ownSales: [sale] }),
      'DELETE /sales/:id': {},
    },
  });

  await press('Remove the $250 sale');

  expect(api.listRequests('DELETE /sales/:id')).toMatchObject([
    { line: `DELETE /sales/${sale.id}` },
  ]);
});

test('a page of sales that failed can be loaded again', async () => {
  const route = 'GET /catalog/works/:id/sales';
  const createPage = (source, nextOffset) => ({
    sales: [createSale({ source })],
    totalCount: 2,
    nextOffset,
  });
  const { api } = await renderWork({
    routes: { [route]: createPage('First House', 1) },
  });
  await press('All 4 sales');
  api.setRoutes({ [route]: replyWithError('rate_limited') });
  await press('Load more');
  api.setRoutes({ [route]: createPage('Second House', null) });

  await press('Load more');

  expect(await screen.findByText('Second House')).toBeOnTheScreen();
});

test.each(['I own this', 'I want this'])(
  '"%s" waits for the chosen printing to load',
  async name => {
    const { api } = await renderWork();
    api.setRoutes({
      'GET /catalog/works/:id/valuation': () => new Promise(() => {}),
    });

    await press(/^1979 re-release/, 'radio');

    expect(screen.getByRole('button', { name })).toBeDisabled();
  },
);
