import type { ErrorBody } from '@foldline/contract';

export interface HttpReply<Body> {
  status: number;
  headers: Headers;
  /** Parsed JSON, or else a Buffer. */
  body: Body;
}

export class HttpClient {
  constructor(
    readonly baseUrl: string,
    readonly headers: Record<string, string> = {},
  ) {}

  /** Sends FormData as multipart, a string as raw JSON, and the rest as JSON. */
  async request<Body = ErrorBody>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<HttpReply<Body>> {
    const isForm = body instanceof FormData;
    const response = await fetch(this.baseUrl + path, {
      method: method.toUpperCase(),
      headers: isForm
        ? this.headers
        : { 'Content-Type': 'application/json', ...this.headers },
      body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  /** Returns the body, and throws unless the status is 2xx. */
  async requestOk<Body>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<Body> {
    const reply = await this.request<Body>(method, path, body);
    if (reply.status >= 300) {
      throw new Error(
        `${method} ${path} gave ${reply.status}: ${JSON.stringify(reply.body)}`,
      );
    }
    return reply.body;
  }
}
