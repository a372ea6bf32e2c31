import { ERROR_STATUS } from '@foldline/contract';

export const STUB_API_URL = 'https://api.foldline.test';

/** The API's error response for `code`, as a route handler. */
export function replyWithError(code, message = `The error ${code}.`) {
  return () =>
    Response.json({ error: { code, message } }, { status: ERROR_STATUS[code] });
}

/** "GET /posters/:id" gives a pattern with the named group `id`. */
function compileRoute(route: string): RegExp {
  return new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
}

/** Answers every `fetch` of the app from a table of routes. Opens no socket. */
export class StubApi {
  isReachable = true;
  private readonly routes = [];
  private readonly requests = [];

  /**
   * Keys look like "GET /posters/:id". A value is a JSON body, or a function of
   * `{params, query, body}` that returns a body or a Response. Later routes win.
   */
  setRoutes(routes: Record<string, unknown>) {
    for (const [route, reply] of Object.entries(routes)) {
      this.routes.unshift({ pattern: compileRoute(route), reply });
    }
  }

  /** The `{query, body}` of each request that matched `route`, oldest first. */
  listRequests(route: string) {
    return this.requests.filter(({ line }) => compileRoute(route).test(line));
  }

  async handleRequest(request: Request): Promise<Response> {
    if (!this.isReachable) throw new TypeError('Network request failed');
    const url = new URL(request.url);
    const line = `${request.method} ${url.pathname}`;
    const query = Object.fromEntries(url.searchParams);
    const isJson = request.headers.get('Content-Type')?.includes('json');
    const body = isJson ? JSON.parse(await request.text()) : undefined;
    this.requests.push({ line, query, body });

    const route = this.routes.find(({ pattern }) => pattern.test(line));
    if (!route) return replyWithError('not_found', `No stub for ${line}`)();
    const params = route.pattern.exec(line).groups;
    const reply =
      typeof route.reply === 'function'
        ? await route.reply({ params, query, body })
        : route.reply;
    return reply instanceof Response ? reply : Response.json(reply ?? {});
  }
}

/** Replaces `fetch`, except for the data URIs that stand for files. */
export function installStubApi(): StubApi {
  const api = new StubApi();
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (input, init) =>
      String(input).startsWith('data:')
        ? new Response(input)
        : api.handleRequest(new Request(input, init)),
    );
  return api;
}
