import { randomUUID } from 'node:crypto';
import {
  advanceTime,
  createEstimate,
  createPoster,
  createPrinting,
  createScan,
  createValuation,
  fillField,
  press,
  renderScreen,
  replyWithError,
  screen,
} from '../../../../test/screens';

const PHOTO_URI = 'data:image/jpeg;base64,AAAA';
const CLOSE_UP_ID = randomUUID();
const ONE_SHEET = { width: 27, height: 41, unit: 'in' };
const RERELEASE_LABELS = {
  year: 1963,
  edition: 'Re-release',
  sizeLabel: 'One sheet 27x41',
};

const ORIGINAL = createPrinting({ name: 'Original' });
const REPRODUCTION = createPrinting({
  type: 'reproduction',
  name: 'Reproduction',
});
const RERELEASE = createPrinting({
  ...RERELEASE_LABELS,
  type: 'rerelease',
  name: '1963 re-release',
  estimate: createEstimate({ fairCents: 316_00 }),
});
const VALUATION = createValuation({ printings: [ORIGINAL, REPRODUCTION] });

function createCheck({ printings = VALUATION.printings, ...fields } = {}) {
  return {
    sizeOptions: [ONE_SHEET],
    sizeNote: null,
    marks: [],
    copyNumber: null,
    printings: printings.map(printing => ({
      conflict: null,
      isNew: false,
      ...printing,
    })),
    suggestedId: printings[0].id,
    ...fields,
  };
}

const RERELEASE_CHECK = createCheck({
  marks: [{ text: 'R63/214', meaning: 'The R marks a 1963 re-release.' }],
  printings: [
    { ...ORIGINAL, conflict: 'Would not show R63/214' },
    { ...RERELEASE, isNew: true },
    REPRODUCTION,
  ],
  suggestedId: RERELEASE.id,
});

async function openCheck(
  screenName,
  {
    check = createCheck(),
    closeUpCheck = RERELEASE_CHECK,
    isPrintingConfirmed = false,
    routes = {},
  } = {},
) {
  const scan = createScan({ valuation: VALUATION, isPrintingConfirmed });
  const poster = createPoster({ printingId: ORIGINAL.id, isPrintingConfirmed });
  const replyWithCheck = ({ query }) =>
    query.closeUpId ? closeUpCheck : check;
  const app = await renderScreen(screenName, {
    params: { scanId: scan.id, posterId: poster.id },
    scans: [scan],
    posters: [poster],
    routes: {
      'GET /posters/:id/valuation': VALUATION,
      'GET /scans/:id/printing-check': replyWithCheck,
      'GET /posters/:id/printing-check': replyWithCheck,
      'POST /close-ups': { id: CLOSE_UP_ID, status: 'reading' },
      'GET /close-ups/:id': { id: CLOSE_UP_ID, status: 'read' },
      ...routes,
    },
  });
  jest.spyOn(app.device.photoPicker, 'pickPhoto').mockResolvedValue(PHOTO_URI);
  await press(/(Check|Change) the printing/);
  return app;
}

async function pickCloseUp() {
  await press('Choose a close-up from the library');
  await advanceTime(1000);
}

function listBodies(api, route) {
  return api.listRequests(route).map(({ body }) => body.changes ?? body);
}

test('a close-up shows what was read and the printings that still fit', async () => {
  await openCheck('Result');

  await pickCloseUp();

  expect(
    screen.getByText('We read R63/214. The R marks a 1963 re-release.'),
  ).toBeVisible();
  expect(screen.getByRole('radio', { name: '1963 re-release' })).toBeChecked();
  expect(screen.getByText('$316')).toBeVisible();
  expect(screen.queryByRole('radio', { name: /Original/ })).toBeNull();
});

test('a printing that does not fit is a tap away, with the reason', async () => {
  await openCheck('Result', { check: RERELEASE_CHECK });

  await press('Show 1 printing that doesn’t fit');

  expect(screen.getByText(/Would not show R63\/214/)).toBeVisible();
});

test('a long list shows one printing of each type at first', async () => {
  const styles = [...'BCDEFGHIJ'].map(letter =>
    createPrinting({ name: `Style ${letter}` }),
  );
  await openCheck('Result', {
    check: createCheck({
      printings: [ORIGINAL, ...styles, RERELEASE, REPRODUCTION],
    }),
  });
  expect(screen.getAllByRole('radio')).toHaveLength(3);

  await press('Show 9 more that could fit');

  expect(screen.getAllByRole('radio')).toHaveLength(12);
});

test('looking at another printing changes nothing', async () => {
  const { api } = await openCheck('Result');

  await press(/Reproduction/, 'radio');

  expect(listBodies(api, 'PATCH /scans/:id')).toEqual([]);
});

test('a scan switches to a revealed printing, and Undo restores the unconfirmed one', async () => {
  const { api } = await openCheck('Result', { check: RERELEASE_CHECK });

  await press('It’s the 1963 re-release');
  await press('Undo');

  expect(listBodies(api, 'PATCH /scans/:id')).toEqual([
    {
      printingId: RERELEASE.id,
      newPrinting: RERELEASE_LABELS,
      isPrintingConfirmed: true,
    },
    { printingId: ORIGINAL.id, isPrintingConfirmed: false },
  ]);
});

test('a failed switch says so and keeps the sheet open', async () => {
  await openCheck('Result', {
    routes: { 'PATCH /scans/:id': replyWithError('invalid_state', 'Not now.') },
  });

  await press('It’s the original');

  expect(screen.getByText('Not now.')).toBeVisible();
  expect(screen.getByText('Which printing is it?')).toBeVisible();
});

test('a poster’s switch and its Undo wait in the queue while offline', async () => {
  const { api, setOnline } = await openCheck('PosterDetail');
  await setOnline(false);
  await press(/Reproduction/, 'radio');
  await press('It’s a reproduction');
  expect(screen.getByText('Printing confirmed by you')).toBeVisible();

  await press('Undo');
  await setOnline(true);
  await advanceTime(5000);

  expect(listBodies(api, 'PATCH /posters/:id')).toEqual([
    { printingId: REPRODUCTION.id, isPrintingConfirmed: true },
    { printingId: ORIGINAL.id, isPrintingConfirmed: false },
  ]);
});

test('"Not sure" takes back a confirmation', async () => {
  const { api } = await openCheck('PosterDetail', {
    isPrintingConfirmed: true,
  });

  await press('Not sure');

  expect(listBodies(api, 'PATCH /posters/:id')).toEqual([
    { isPrintingConfirmed: false },
  ]);
});

test('a size chip is checked, and not kept as a measurement', async () => {
  const { api } = await openCheck('Result');

  await press('27×41 inches', 'checkbox');
  await press('Not sure');

  expect(
    api.listRequests('GET /scans/:id/printing-check').at(-1).query,
  ).toEqual({ width: '27', height: '41', unit: 'in' });
  expect(listBodies(api, 'PATCH /scans/:id')).toEqual([]);
});

test('a typed size and a copy number are kept, even when not sure', async () => {
  const { api } = await openCheck('Result', {
    check: createCheck({ copyNumber: '48/200' }),
  });
  await press('Other size', 'checkbox');
  await fillField('Width', '68,5');
  await fillField('Height', '104');
  await press('Centimeters', 'radio');

  await press('Not sure');

  expect(listBodies(api, 'PATCH /scans/:id')).toEqual([
    {
      measuredSize: '68.5 x 104 cm',
      copyNumber: '48/200',
      isPrintingConfirmed: false,
    },
  ]);
});

test('an impossible edge gets a message', async () => {
  await openCheck('Result');
  await press('Other size', 'checkbox');

  await fillField('Width', '2700');

  expect(screen.getByText('Use 1 to 999')).toBeVisible();
});

test('a close-up with no marks says what to try', async () => {
  await openCheck('Result', { closeUpCheck: createCheck() });

  await pickCloseUp();

  expect(screen.getByText(/We found no number/)).toBeVisible();
});

test('a refused close-up can be sent again', async () => {
  const { api } = await openCheck('Result', {
    routes: {
      'POST /close-ups': replyWithError('rate_limited', 'Too many tries.'),
    },
  });
  await pickCloseUp();
  api.setRoutes({ 'POST /close-ups': { id: CLOSE_UP_ID, status: 'read' } });

  await press('Retry');

  expect(await screen.findByText('R63/214')).toBeVisible();
});

test('a close-up can be taken with the camera', async () => {
  const { device } = await openCheck('Result');
  jest.spyOn(device.camera, 'requestPermission').mockResolvedValue(true);
  jest.spyOn(device.photoPicker, 'takePhoto').mockResolvedValue(PHOTO_URI);

  await press('Take a close-up');

  expect(await screen.findByText('R63/214')).toBeVisible();
});

test('a denied camera leads to the system settings', async () => {
  await openCheck('Result');

  await press('Take a close-up');

  expect(screen.getByRole('button', { name: 'Settings' })).toBeVisible();
});
