import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { createSmtpMailer } from './mailer';

// smtp-server warns that its built-in certificate is public.
jest.spyOn(console, 'error').mockImplementation(() => {});

/** Sends one message with a password, and reports the logins that arrived. */
async function sendWithPassword(options: SMTPServerOptions, query = '') {
  const logins: { isEncrypted: boolean }[] = [];
  const smtpServer = new SMTPServer({
    ...options,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ username }, session, callback) {
      logins.push({ isEncrypted: session.secure });
      callback(null, { user: username });
    },
    onData: (stream, _session, callback) => stream.resume().on('end', callback),
  });
  // A client that refuses the certificate drops the connection.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  const [{ status }] = await Promise.allSettled([
    createSmtpMailer(
      `smtp://foldline:hunter2@127.0.0.1:${port}${query}`,
      'codes@example.com',
    ).send({
      to: 'maren@example.com',
      subject: 'Code',
      text: '123456',
    }),
  ]);
  await new Promise<void>(resolve => smtpServer.close(resolve));
  return { status, logins };
}

test('withholds the password from a server without STARTTLS', async () => {
  expect(await sendWithPassword({ disabledCommands: ['STARTTLS'] })).toEqual({
    status: 'rejected',
    logins: [],
  });
});

test('withholds the password from a server with an untrusted certificate', async () => {
  expect(await sendWithPassword({})).toEqual({
    status: 'rejected',
    logins: [],
  });
});

test('sends the password after STARTTLS', async () => {
  expect(await sendWithPassword({}, '?tls.rejectUnauthorized=false')).toEqual({
    status: 'fulfilled',
    logins: [{ isEncrypted: true }],
  });
});
