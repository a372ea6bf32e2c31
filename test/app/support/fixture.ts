import { environmentManager } from '@tanstack/react-query';
import { insertWork } from '../../server/market';
import { insertPosters, type PosterFields } from '../../server/records';
import { createMatch } from '../../server/ScriptedRecognizer';
import { startTestServer, type TestServer } from '../../server/testServer';
import { startFaultProxy } from './faultProxy';
import { TestPhone } from './TestPhone';

// Without a global `window`, react-query would not run its polling timers.
environmentManager.setIsServer(() => false);

/** Registers the Jest hooks that run one server for the calling test file. */
export function setUpFixture() {
  const phones: TestPhone[] = [];
  let server: TestServer;
  let scannedWork;

  beforeAll(async () => {
    server = await startTestServer();
    scannedWork = await insertWork({ title: 'The Marrowgate Cipher' });
  });
  beforeEach(() => {
    server.recognizer.defaultResult = { matches: [createMatch(scannedWork)] };
  });
  afterEach(() => {
    phones.splice(0).forEach(phone => phone.close());
    server.reset();
  });
  afterAll(() => server.close());

  async function createPhone(): Promise<TestPhone> {
    const phone = new TestPhone(server, await startFaultProxy(server.url));
    phones.push(phone);
    await phone.session.restoreSession();
    return phone;
  }

  /** `user` is a direct API client for the same account, like a second device. */
  async function createSignedInPhone(posterRows: PosterFields[] = []) {
    const user = await server.signIn();
    const posters = await insertPosters(user.id, posterRows);
    const phone = await createPhone();
    await phone.signIn(user.email);
    return { phone, user, posterIds: posters.map(poster => poster.id) };
  }

  async function createPhoneWithTwoPosters() {
    const { phone, user, posterIds } = await createSignedInPhone([
      {},
      { title: 'Other' },
    ]);
    return { phone, user, id: posterIds[0], otherId: posterIds[1] };
  }

  return {
    get server() {
      return server;
    },
    createPhoneWithTwoPosters,
    createPhone,
    createSignedInPhone,
  };
}
