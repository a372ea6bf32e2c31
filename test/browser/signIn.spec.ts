import { INDEPENDENCE_NOTICE } from '@foldline/contract';
import { createEmail } from '../server/records';
import type { AppDriver } from './support/AppDriver';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';

async function requestCode(app: AppDriver, email: string) {
  await app.open();
  await app.tap('Sign in with e-mail');
  await app.fill('E-mail address', email);
  await app.tap('Send code');
}

test('the first screen states the independence notice', async ({
  app,
  page,
}) => {
  await app.open();
  await app.expectText(INDEPENDENCE_NOTICE);
  await checkScreen(page, 'sign-in');
});

test('a pasted code with a space signs in', async ({ app, server }) => {
  const email = createEmail();
  await requestCode(app, ` ${email.toUpperCase()} `);
  await app.expectText('Check your e-mail');
  const code = server.mailer.getLatestCode(email);

  await app.fill('6-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

  await app.expectText('No collections yet');
});

test('a wrong code shows an error and stays on the code step', async ({
  app,
  page,
  server,
}) => {
  const email = createEmail();
  await requestCode(app, email);
  await app.expectText('Check your e-mail');

  await app.fill(
    '6-digit code',
    server.mailer.getLatestCode(email) === '111111' ? '222222' : '111111',
  );

  await expect(page.getByRole('alert')).toContainText('code');
  await checkScreen(page, 'sign-in-code');
});

test('an invalid address gets an error on its field', async ({ app }) => {
  await requestCode(app, 'collector');
  await app.expectText('Enter a valid e-mail address');
});

test('a mail failure offers Retry', async ({ app, page, server }) => {
  server.mailer.failure = new Error('SMTP connection refused');
  await requestCode(app, createEmail());
  await expect(page.getByRole('alert')).toBeVisible();
  await checkScreen(page, 'sign-in-failed');

  server.mailer.failure = null;
  await app.tap('Retry');

  await app.expectText('Check your e-mail');
});

test('a revoked token returns to Sign-in', async ({ app, page, user }) => {
  await app.open(user);
  await app.expectText('No collections yet');

  await user.requestOk('DELETE', '/auth/session');
  await page.reload();

  await app.expectText('Sign in with e-mail', /^You were signed out/);
});
