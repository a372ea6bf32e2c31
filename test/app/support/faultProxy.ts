import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

type Fault =
  | { type: 'dropRequest' | 'dropResponse' | 'noResponse' }
  | { type: 'delayResponse'; wait(): Promise<void> }
  | { type: 'respond'; status: number; body?: string };

/** Receives a request line such as "PATCH /posters/123". */
type FaultSelector = (request: string) => Fault | undefined;

async function forwardRequest(targetUrl: string, request: IncomingMessage) {
  const body = await buffer(request);
  const { authorization = '', 'content-type': contentType = '' } =
    request.headers;
  const response = await fetch(targetUrl + request.url, {
    method: request.method,
    headers: { authorization, 'content-type': contentType },
    body: body.length > 0 ? body : undefined,
  });
  return {
    status: response.status,
    headers: { 'retry-after': response.headers.get('retry-after') ?? '' },
    body: Buffer.from(await response.arrayBuffer()),
  };
}

/** A loopback proxy between one phone and the server that injects faults. */
export async function startFaultProxy(targetUrl: string) {
  const requests: string[] = [];
  let isReachable = true;
  let responseByteCount = 0;
  let selectFault: FaultSelector = () => undefined;

  async function handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ) {
    if (!isReachable) return response.destroy();
    const requestLine = `${request.method} ${request.url}`;
    requests.push(requestLine);
    const fault = selectFault(requestLine);
    if (fault?.type === 'noResponse') return;
    if (fault?.type === 'dropRequest') return response.destroy();
    if (fault?.type === 'respond')
      return response.writeHead(fault.status).end(fault.body);

    const { status, headers, body } = await forwardRequest(targetUrl, request);
    responseByteCount += body.length;
    if (fault?.type === 'dropResponse') return response.destroy();
    if (fault?.type === 'delayResponse') await fault.wait();
    return response.writeHead(status, headers).end(body);
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch(() => response.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** Applies `fault` to the next `count` requests that start with `prefix`. */
  function injectFault(prefix: string, fault: Fault, count = Infinity) {
    let remainingCount = count;
    selectFault = request =>
      request.startsWith(prefix) && remainingCount-- > 0 ? fault : undefined;
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    injectFault,
    getResponseByteCount: () => responseByteCount,
    setReachable(isNowReachable: boolean) {
      isReachable = isNowReachable;
    },
    setFaultSelector(selector: FaultSelector) {
      selectFault = selector;
    },
    clearFaults() {
      selectFault = () => undefined;
    },
    countRequests: (prefix: string) =>
      requests.filter(request => request.startsWith(prefix)).length,

    /**
     * Resolves once the server has handled the next request that starts with
     * `prefix`, with the function that delivers its response.
     */
    holdResponse: (prefix: string) =>
      new Promise<() => void>(onHandled => {
        const wait = () => new Promise<void>(release => onHandled(release));
        injectFault(prefix, { type: 'delayResponse', wait }, 1);
      }),

    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;
