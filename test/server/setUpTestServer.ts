import type { ServerOptions } from '../../server/src/startServer';
import { startTestServer, type TestServer } from './testServer';

/** One server for a Jest file. The result is filled in before the first test. */
export function setUpTestServer(
  overrides?: Partial<ServerOptions>,
): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(overrides));
  });
  afterEach(() => server.reset());
  afterAll(() => server.close());
  return server;
}
