import { act } from '@testing-library/react-native';
import {
  createEstimate,
  createPoster,
  fillField,
  press,
  renderScreen,
  screen,
} from '../../../../test/screens';

const NO_PHOTO = { imageKey: null, displayImageKey: null };
const SALE = { soldPriceCents: 300_00, soldDate: '2020-05-01' };

function renderPoster(fields = {}, options = {}) {
  const poster = createPoster(fields);
  return renderScreen('PosterDetail', {
    params: { posterId: poster.id },
    posters: [poster],
    ...options,
  });
}

test('offline, it says how firm the printing and the grade are', async () => {
  await renderPoster(
    { isPrintingConfirmed: false, gradeSource: 'assumed' },
    { isOnline: false },
  );

  expect(screen.getByText('Unconfirmed printing')).toBeVisible();
  expect(screen.getByText(/^C\d+ .*, assumed$/)).toBeVisible();
});

test.each([
  [10_000_00, 1],
  [9_999_99, 0],
])(
  'an unconfirmed original of %d cents has %d flags',
  async (fairCents, flagCount) => {
    await renderPoster({
      printingType: 'original',
      isPrintingConfirmed: false,
      currentValueCents: fairCents,
      estimate: createEstimate({ fairCents }),
    });

    expect(screen.queryAllByText('This one needs checking')).toHaveLength(
      flagCount,
    );
  },
);

test('each empty section is one row', async () => {
  await renderPoster({ ...NO_PHOTO, purchasePriceCents: null });

  expect(screen.queryByText(/^(Photos|This copy|Tags and notes)$/)).toBeNull();
  expect(
    screen.getAllByText(/^(Add photos|Describe this copy|Add tags or notes)$/),
  ).toHaveLength(3);
});

test('This copy shows what is recorded', async () => {
  await renderPoster({
    backing: 'linen',
    isSigned: true,
    signedBy: 'Lenore Quist',
    location: 'Study, drawer 3',
    ownValueCents: 3200_00,
    ownValueSource: 'Ada Roux',
    ownValueDate: '2020-03-02',
  });

  for (const text of [
    'Linen-backed',
    'Signed by Lenore Quist',
    'Study, drawer 3',
    '$3,200.00 · Ada Roux · Mar 2, 2020',
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

describe('photos added offline', () => {
  async function addReceipts() {
    const photoPicker = { pickPhotos: async () => ['file:///a', 'file:///b'] };
    const rendered = await renderPoster(NO_PHOTO, {
      isOnline: false,
      services: { photoPicker },
    });
    await press('Add photos');
    await press('Receipt', 'radio');
    await press('Choose from library');
    return rendered;
  }

  test('show at once with their label', async () => {
    await addReceipts();

    expect(
      screen.getAllByLabelText('Receipt photo, not sent yet'),
    ).toHaveLength(2);
  });

  test('are counted in the sign-out warning', async () => {
    const { navigation } = await addReceipts();
    act(() => navigation.navigate('Tabs', { screen: 'Settings' }));
    await press('Sign out');

    expect(screen.getByText(/^Not sent yet: 2 photos\./)).toBeVisible();
  });
});

test('a denied camera leads to the system’s settings', async () => {
  await renderPoster();
  await press('Add photos');
  await press('Take photo');

  expect(screen.getByText('Open settings')).toBeVisible();
});

describe('Mark as sold', () => {
  async function markAsSold(price) {
    const rendered = await renderPoster({ purchasePriceCents: 100_25 });
    await press('Mark as sold');
    await fillField('Sold for', price);
    await press('Save the sale');
    return rendered;
  }

  test('asks before closing with a typed price, and can keep it', async () => {
    await renderPoster({ purchasePriceCents: 100_00 });
    await press('Mark as sold');
    await fillField('Sold for', '300');

    await press('Close');
    await press('Keep editing');
    await press('Save the sale');

    expect(screen.getByText('Realized gain +$200.00')).toBeVisible();
  });

  test('shows the realized gain to the cent', async () => {
    await markAsSold('$1,200.50');

    expect(screen.getByText('Realized gain +$1,100.25')).toBeVisible();
  });

  test.each([
    ['', 'Enter the price'],
    ['1.200', /^This could mean two amounts/],
  ])('refuses the price %j', async (price, message) => {
    const { api } = await markAsSold(price);

    expect(screen.getByText(message)).toBeVisible();
    expect(api.listRequests('PATCH /posters/:id')).toEqual([]);
  });

  test('is undone from its toast', async () => {
    const { api } = await markAsSold('300');
    await press('Undo');

    expect(api.listRequests('PATCH /posters/:id')[1].body.changes).toEqual({
      soldPriceCents: null,
      soldDate: null,
    });
  });
});

test('an earlier sale is undone offline', async () => {
  await renderPoster(SALE, { isOnline: false });
  await press('Undo sale');

  expect(screen.getByText('Mark as sold')).toBeVisible();
});

test('a grade that is chosen offline reads as the user’s own', async () => {
  await renderPoster({ gradeSource: 'assumed' }, { isOnline: false });

  await press('Edit');
  await press(/^Condition/);
  await press(/^C4/, 'radio');
  await press('Save');

  expect(await screen.findByText(/^C4 .*, your grade$/)).toBeVisible();
});

test('a refresh that failed offline invites a retry once online', async () => {
  const { setOnline } = await renderPoster({}, { isOnline: false });
  await press('Refresh value');
  await screen.findByText(/^This needs a connection/);

  await setOnline(true);

  expect(await screen.findByText(/^You are back online/)).toBeVisible();
});
