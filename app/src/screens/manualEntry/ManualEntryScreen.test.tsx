import {
  advanceTime,
  createCandidate,
  createPrinting,
  createScan,
  createValuation,
  fillField,
  press,
  renderScreen,
  screen,
} from '../../../../test/screens';

const { workId, ...WORK } = createCandidate({ title: 'King Kong', year: 1933 });

async function renderManualEntry(scanFields = {}) {
  const scan = createScan(scanFields);
  const { api } = await renderScreen('Result', {
    params: { scanId: scan.id },
    scans: [scan],
    routes: { 'GET /catalog/works': { works: [{ ...WORK, id: workId }] } },
  });
  await press('Not this poster');
  return async function submitEntry() {
    await press('Get its value');
    return api.listRequests('PATCH /scans/:id')[0]?.body.manual;
  };
}

async function chooseSuggestion() {
  await fillField('Title', 'king k');
  await advanceTime(1_000);
  await press(/^King Kong/);
}

test('a rejected match fills in nothing', async () => {
  await renderManualEntry();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('a suggestion fills in its year and kind', async () => {
  const submitEntry = await renderManualEntry();

  await chooseSuggestion();

  expect(await submitEntry()).toMatchObject({
    year: 1933,
    kind: 'movie',
    workId,
  });
});

test('a suggestion keeps a year and kind that were typed', async () => {
  const submitEntry = await renderManualEntry();
  await fillField('Year', '1976');
  await press('Art', 'radio');

  await chooseSuggestion();

  expect(await submitEntry()).toMatchObject({ year: 1976, kind: 'art' });
});

test('reopening an entry keeps its confirmed printing', async () => {
  const submitEntry = await renderManualEntry({
    chosenIndex: null,
    isPrintingConfirmed: true,
    identity: { ...createScan().identity, edition: 'Reproduction' },
  });

  expect(await submitEntry()).toMatchObject({ edition: 'Reproduction' });
});

test('a year before 1890 is refused beside its field', async () => {
  const submitEntry = await renderManualEntry();
  await fillField('Title', 'Village Fair');
  await fillField('Year', '1850');

  expect(await submitEntry()).toBeUndefined();
  expect(screen.getByText(/^Use 1890 to/)).toBeVisible();
});

test('correcting a name that was read keeps the reproduction that its marks showed', async () => {
  const edition = 'Reproduction';
  const submitEntry = await renderManualEntry({
    candidates: [createCandidate({ workId: null })],
    identity: { ...createScan().identity, edition },
    valuation: createValuation({
      printings: [createPrinting({ type: 'reproduction', edition })],
    }),
  });

  await fillField('Title', 'Village Fair');

  expect(await submitEntry()).toMatchObject({ edition });
});
