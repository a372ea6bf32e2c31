import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';

test('subscribing at the scan limit continues to the camera', async ({
  app,
  user,
}) => {
  await user.setScanCount(5);
  await app.open(user);
  await app.tap('Scan');

  await app.tapItem('Monthly', 'radio');
  await app.tap('Subscribe');

  await expect(app.getControl('Take photo')).toBeVisible();
  expect(await user.getAccount()).toMatchObject({
    plan: 'premium',
    entitlement: { productId: 'premium.monthly' },
  });
});

test.describe('Settings', () => {
  test.beforeEach(async ({ app, user }) => {
    await app.open(user);
    await app.tap('Settings', 'tab');
  });

  const OUTCOMES = [
    {
      name: 'cancelled',
      store: { purchaseOutcome: 'cancelled' },
      button: 'Subscribe',
      message: /was cancelled/,
      plan: 'free',
    },
    {
      name: 'refused',
      store: { purchaseOutcome: 'refused' },
      button: 'Subscribe',
      message: /declined/,
      plan: 'free',
    },
    {
      name: 'missing',
      store: { status: 'none' },
      button: 'Restore',
      message: /no purchase to restore/,
      plan: 'free',
    },
    {
      name: 'lapsed',
      store: { status: 'expired' },
      button: 'Restore',
      message: /has expired/,
      plan: 'free',
    },
    {
      name: 'grace-period',
      store: { status: 'grace' },
      button: 'Restore',
      message: /payment did not go through/,
      plan: 'premium',
    },
  ] as const;

  for (const { name, store, button, message, plan } of OUTCOMES) {
    test(`a ${name} purchase gets its own message`, async ({
      app,
      page,
      user,
    }) => {
      await app.tap('Get Premium');
      await app.setStoreAccount({ purchaseId: user.id, ...store });

      await app.tap(button);

      await app.expectText(message);
      await checkScreen(page, `paywall-${name}`);
      expect((await user.getAccount()).plan).toBe(plan);
    });
  }

  test('shows the account, plan and scan allowance', async ({
    app,
    page,
    user,
  }) => {
    await app.expectText(
      user.email,
      'Free',
      '0 of 5 used',
      'Scans reset',
      /^Version \d/,
      /is independent of/,
    );
    await checkScreen(page, 'settings');
  });

  test('signing out revokes the token', async ({ app, user }) => {
    await app.tap('Sign out');
    await app
      .getControl('Sign out?', 'dialog')
      .getByRole('button', { name: 'Sign out' })
      .click();

    await app.expectText('Sign in with e-mail');
    await expect
      .poll(async () => (await user.request('GET', '/me')).status)
      .toBe(401);
  });

  test('the account is deleted only after typing DELETE', async ({
    app,
    page,
    user,
  }) => {
    await app.tap('Delete account');
    await app.fill('Type DELETE to confirm', 'yes');
    await expect(app.getControl('Delete account')).toBeDisabled();

    await app.fill('Type DELETE to confirm', 'DELETE');
    await checkScreen(page, 'settings-delete');
    await app.tap('Delete account');

    await app.expectText('Your account has been deleted.');
    expect((await user.request('GET', '/me')).status).toBe(401);
  });
});
