import {
  createPoster,
  press,
  renderScreen,
  replyWithError,
  screen,
} from '../../../../test/screens';

const SHARE_PATH = '/posters/:id/share';

function openPoster(status, { isPrintingConfirmed = true, ...options } = {}) {
  const poster = createPoster({ isPrintingConfirmed });
  const { imageKey } = poster;
  return renderScreen('PosterDetail', {
    params: { posterId: poster.id },
    posters: [poster],
    routes: {
      [`GET ${SHARE_PATH}`]: { status, imageKey },
      [`POST ${SHARE_PATH}`]: { status: 'waiting', imageKey },
      [`DELETE ${SHARE_PATH}`]: {},
    },
    ...options,
  });
}

test('shares artwork after the user agrees', async () => {
  await openPoster('private');
  await press('Share this artwork');
  await press('Share with everyone');
  expect(screen.getByText(/waiting for our review/)).toBeVisible();
});

test('sends nothing when the user keeps it private', async () => {
  const { api } = await openPoster('private');
  await press('Share this artwork');
  await press('Keep private');
  expect(api.listRequests(`POST ${SHARE_PATH}`)).toEqual([]);
});

test('shows a failure in the dialog', async () => {
  const { api } = await openPoster('private');
  api.setRoutes({
    [`POST ${SHARE_PATH}`]: replyWithError('invalid_state', 'Confirm it.'),
  });
  await press('Share this artwork');
  await press('Share with everyone');
  expect(screen.getByText('Confirm it.')).toBeVisible();
});

test('withdraws a waiting share with one tap', async () => {
  await openPoster('waiting');
  await press('Unshare this artwork');
  expect(screen.getByText(/Your picture is private/)).toBeVisible();
});

test('offers no sharing before the printing is confirmed', async () => {
  await openPoster('private', { isPrintingConfirmed: false });
  await screen.findByText(/Once you confirm the printing/);
  expect(screen.queryByLabelText('Share this artwork')).toBeNull();
});

test('offers no withdrawal of an imported share', async () => {
  await openPoster('imported');
  await screen.findByText(/now helps everyone/);
  expect(screen.queryByText('Withdraw')).toBeNull();
});

test('says offline that sharing needs a connection', async () => {
  await openPoster('private', { isOnline: false });
  expect(await screen.findByText('Sharing needs a connection.')).toBeVisible();
});
