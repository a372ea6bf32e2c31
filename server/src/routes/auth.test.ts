import { sessionSchema } from '@foldline/contract';
import { expectError } from '../../../test/server/expectError';
import { HttpClient } from '../../../test/server/HttpClient';
import { createEmail } from '../../../test/server/records';
import { runInParallel } from '../../../test/server/runInParallel';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import {
  RELAXED_RATE_LIMITS,
  startServerOn,
} from '../../../test/server/testServer';
import { findTablesContaining } from '../../../test/server/database';
import { SignInCode } from '../db/models/SignInCode';
import { queryRows } from '../db/connection';
import { Session } from '../db/models/Session';
import { removeExpiredData } from '../services/cleanUp';

const rateLimits = {
  ...RELAXED_RATE_LIMITS,
  LIMIT_CODES_PER_ADDRESS: 4,
  LIMIT_CODES_PER_CLIENT: 6,
  LIMIT_FAILURES_PER_ADDRESS: 12,
  LIMIT_FAILURES_PER_CLIENT: 16,
};
const server = setUpTestServer({ rateLimits, trustedProxies: ['loopback'] });

let email: string;
beforeEach(async () => {
  email = createEmail();
  await queryRows('DELETE FROM rate_limits');
});

const postCode = (address: string, client = server.client) =>
  client.request('POST', '/auth/code', { email: address });
const postSession = (code: string, address = email) =>
  server.client.request('POST', '/auth/session', { email: address, code });
const getWrongCode = (code: string) =>
  code === '000000' ? '000001' : '000000';
const createProxiedClient = (forwardedFor: string, url = server.url) =>
  new HttpClient(url, { 'X-Forwarded-For': forwardedFor });

async function requestCode() {
  await server.client.requestOk('POST', '/auth/code', { email });
  return server.mailer.getLatestCode(email);
}

describe('a sign-in code', () => {
  test('opens a session on a free account', async () => {
    const session = sessionSchema.parse(
      (await postSession(await requestCode())).body,
    );
    expect(Buffer.from(session.token, 'base64url')).toHaveLength(32);
    expect(session.account).toMatchObject({
      email,
      plan: 'free',
      scansThisMonth: 0,
    });
  });

  test('reaches the same account however the address is typed', async () => {
    const user = await server.signIn(email);
    await postCode(` ${email.toUpperCase()} `);
    const reply = await postSession(
      server.mailer.getLatestCode(email),
      email.toUpperCase(),
    );
    expect(reply.body).toMatchObject({ account: { id: user.id } });
  });

  test('is not sent to an invalid address', async () => {
    const reply = await postCode('one@example.com,two@example.com');
    expect(reply.body.error.fields).toEqual({
      email: 'Enter a valid e-mail address',
    });
  });

  test('works once, also for parallel requests', async () => {
    const code = await requestCode();
    const replies = await runInParallel(4, () => postSession(code));
    expect(replies.map(reply => reply.status).sort()).toEqual([
      200, 400, 400, 400,
    ]);
  });

  test('expires after 10 minutes', async () => {
    const code = await requestCode();
    server.clock.advance({ minutes: 10 });
    expectError(await postSession(code), 'invalid_code');
  });

  test('works on the fifth try', async () => {
    const code = await requestCode();
    await runInParallel(4, () => postSession(getWrongCode(code)));
    expect((await postSession(code)).status).toBe(200);
  });

  test('allows five of ten parallel tries', async () => {
    const code = await requestCode();
    await runInParallel(10, () => postSession(getWrongCode(code)));
    expect(await SignInCode.findByPk(email)).toMatchObject({ attemptCount: 5 });
    expectError(await postSession(code), 'invalid_code');
  });

  test('is checked against a hash keyed by APP_SECRET', async () => {
    const code = await requestCode();
    const otherServer = await startServerOn(server.databaseUrl, {
      appSecret: 'another secret',
      recognizer: undefined,
    });
    const reply = await otherServer.client.request('POST', '/auth/session', {
      email,
      code,
    });
    await otherServer.close();
    expectError(reply, 'invalid_code');
  });

  test('gives the same replies for a known and an unknown address', async () => {
    await server.signIn(email);
    const [knownReplies, unknownReplies] = await Promise.all(
      [email, createEmail()].map(async address =>
        [
          await postCode(address),
          await postSession(
            getWrongCode(server.mailer.getLatestCode(address)),
            address,
          ),
        ].map(({ status, body }) => ({ status, body })),
      ),
    );
    expect(knownReplies).toEqual(unknownReplies);
  });
});

describe('while mail is down', () => {
  test('a resend fails and leaves the last code valid', async () => {
    const code = await requestCode();
    server.mailer.failure = new Error('ECONNREFUSED');
    expectError(await postCode(email), 'unavailable');
    expect((await postSession(code)).status).toBe(200);
  });

  test("failed requests do not use up the address's limit", async () => {
    server.mailer.failure = new Error('ECONNREFUSED');
    await runInParallel(4, () => postCode(email));
    server.mailer.failure = null;
    expect((await postCode(email)).status).toBe(204);
  });
});

describe('rate limits', () => {
  test('limit codes per address across clients, with Retry-After', async () => {
    await runInParallel(4, index =>
      postCode(email, createProxiedClient(`203.0.113.${index}`)),
    );
    const reply = await postCode(email);
    expectError(reply, 'rate_limited');
    expect(Number(reply.headers.get('Retry-After'))).toBeGreaterThan(3_500);
  });

  test('limit failures per address across codes', async () => {
    for (let round = 0; round < 3; round += 1) {
      const code = await requestCode();
      await runInParallel(4, () => postSession(getWrongCode(code)));
    }
    expectError(await postSession(await requestCode()), 'rate_limited');
  });

  test('limit failures per client across addresses', async () => {
    await runInParallel(16, () => postSession('123456', createEmail()));
    expectError(await postSession(await requestCode()), 'rate_limited');
  });

  test('separate the clients behind a trusted proxy', async () => {
    await runInParallel(6, () =>
      postCode(createEmail(), createProxiedClient('203.0.113.1')),
    );
    expectError(
      await postCode(email, createProxiedClient('198.51.100.9, 203.0.113.1')),
      'rate_limited',
    );
    expect(
      (await postCode(email, createProxiedClient('203.0.113.2'))).status,
    ).toBe(204);
  });

  test('count an IPv6 /64 as one client', async () => {
    await runInParallel(6, index =>
      postCode(createEmail(), createProxiedClient(`2001:db8::${index}`)),
    );
    expectError(
      await postCode(email, createProxiedClient('2001:db8::ff')),
      'rate_limited',
    );
  });

  test('ignore X-Forwarded-For from an untrusted address, and are shared between servers', async () => {
    const directServer = await startServerOn(server.databaseUrl, {
      rateLimits,
      recognizer: undefined,
    });
    await runInParallel(6, index =>
      postCode(
        createEmail(),
        createProxiedClient(`203.0.113.${index}`, directServer.url),
      ),
    );
    await directServer.close();
    expectError(await postCode(email), 'rate_limited');
  });
});

describe('a token', () => {
  test('is not stored in the clear', async () => {
    const user = await server.signIn();
    expect(await findTablesContaining(user.session.token)).toEqual([]);
  });

  test('ends after 30 days unused', async () => {
    const user = await server.signIn();
    server.clock.advance({ days: 30 });
    expectError(await user.request('GET', '/me'), 'unauthorized');
  });

  test('stays valid while it is used', async () => {
    const user = await server.signIn();
    server.clock.advance({ days: 29 });
    await user.getAccount();
    server.clock.advance({ days: 29 });
    expect((await user.request('GET', '/me')).status).toBe(200);
  });

  test('ends at sign-out on that phone only', async () => {
    const firstPhone = await server.signIn(email);
    const secondPhone = await server.signIn(email);
    await firstPhone.requestOk('DELETE', '/auth/session');
    expectError(await firstPhone.request('GET', '/me'), 'unauthorized');
    expect((await secondPhone.request('GET', '/me')).status).toBe(200);
  });
});

test('the clean-up keeps only live sessions and codes', async () => {
  await server.signIn();
  await postCode(createEmail());
  server.clock.advance({ days: 90 });
  const user = await server.signIn();
  await postCode(email);

  await removeExpiredData(server);

  expect(await Session.findAll()).toMatchObject([{ userId: user.id }]);
  expect(await SignInCode.findAll()).toMatchObject([{ email }]);
});
