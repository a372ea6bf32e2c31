import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';

/** Longer than the 60 s for which common proxies reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const REQUEST_TIMEOUT_MS = 120_000;
const IDLE_CHECK_INTERVAL_MS = 100;

interface HttpServer {
  url: string;
  /** Finishes the requests in flight, and aborts them after `timeoutMs`. */
  stop(timeoutMs: number): Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  host: string,
  port: number,
): Promise<HttpServer> {
  const server = createServer(
    {
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
      requestTimeout: REQUEST_TIMEOUT_MS,
    },
    listener,
  );
  await once(server.listen(port, host), 'listening').catch((cause: Error) => {
    throw new Error(`Cannot listen on HOST and PORT: ${cause.message}`, {
      cause,
    });
  });
  const address = server.address() as AddressInfo;

  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${address.port}`,
    async stop(timeoutMs) {
      // server.close() alone leaves busy keep-alive connections open.
      server.prependListener('request', (_request, response) =>
        response.setHeader('Connection', 'close'),
      );
      const idleTimer = setInterval(
        () => server.closeIdleConnections(),
        IDLE_CHECK_INTERVAL_MS,
      );
      const abortTimer = setTimeout(
        () => server.closeAllConnections(),
        timeoutMs,
      );
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(abortTimer);
    },
  };
}
