import { randomUUID } from 'node:crypto';
import {
  createAccount,
  createPoster,
  fillField,
  press,
  renderScreen,
  replyWithError,
  screen,
} from '../../../../test/screens';

async function signIn() {
  await press('Sign in with e-mail');
  await fillField('E-mail address', 'ada@example.com');
  await press('Send code');
  await fillField('6-digit code', '123 456');
}

test('a pasted code leads to Collections', async () => {
  await renderScreen('SignIn');

  await signIn();

  expect(await screen.findByText('No collections yet')).toBeVisible();
});

describe('a 401 while a form is open', () => {
  async function expireSessionWhileEditing() {
    const poster = createPoster();
    const { api, records, setOnline } = await renderScreen('EditPoster', {
      params: { posterId: poster.id },
      posters: [poster],
      routes: { 'GET /me': replyWithError('unauthorized') },
      isOnline: false,
    });
    await fillField('Notes', 'Half a sentence');
    await setOnline(true);
    api.setRoutes({ 'GET /me': records.account });
    return api;
  }

  test('hides the form behind Sign-in', async () => {
    await expireSessionWhileEditing();

    expect(screen.getByText(/^You were signed out/)).toBeVisible();
    expect(screen.queryByDisplayValue('Half a sentence')).toBeNull();
  });

  test('the same user returns to the form and can save it', async () => {
    const api = await expireSessionWhileEditing();

    await signIn();
    await press('Save');

    expect(api.listRequests('PATCH /posters/:id')).toMatchObject([
      { body: { changes: { notes: 'Half a sentence' } } },
    ]);
  });

  test('another user does not get the form', async () => {
    const api = await expireSessionWhileEditing();
    const account = createAccount({ id: randomUUID() });
    api.setRoutes({
      'POST /auth/session': { token: 'other', account },
      'GET /me': account,
    });

    await signIn();

    expect(screen.getByRole('heading', { name: 'Collections' })).toBeVisible();
    expect(
      screen.queryByDisplayValue('Half a sentence', {
        includeHiddenElements: true,
      }),
    ).toBeNull();
  });
});
