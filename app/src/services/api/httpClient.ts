import axios, { AxiosError, isAxiosError, type Method } from 'axios';
import { TimeoutError } from 'es-toolkit';
import type { AuthorizedRequest } from '../device';
import { AppError, createError, hasErrorCode } from '../errors';
import type { AppContext } from '../session/userContext';
import { isSuccess, parseError, type ApiResponse } from './responses';

interface Authorization {
  token: string;
  onUnauthorized(): void;
}

interface RequestOptions {
  params?: object;
  data?: object;
}

function toTransportError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const isTimeout =
    error instanceof TimeoutError ||
    (isAxiosError(error) && error.code === AxiosError.ETIMEDOUT);
  // No `cause`: an axios error holds the Authorization header.
  return createError(isTimeout ? 'timeout' : 'offline');
}

export function createHttpClient(
  { services, timing, connectivity }: AppContext,
  authorization?: Authorization,
) {
  function authorizeRequest(path: string): AuthorizedRequest {
    return {
      url: services.config.apiUrl + path,
      headers: authorization
        ? { Authorization: `Bearer ${authorization.token}` }
        : {},
    };
  }

  /**
   * Resolves with the body of a 2xx response. Uploads and exports pass their
   * own `transport`, and so share the 401 and offline handling.
   */
  async function sendWithTransport(
    path: string,
    transport: (request: AuthorizedRequest) => Promise<ApiResponse>,
  ): Promise<string> {
    if (!connectivity.isConnected()) throw createError('offline');
    try {
      const response = await transport(authorizeRequest(path));
      if (!isSuccess(response)) throw parseError(response);
      connectivity.markReachable();
      return response.body;
    } catch (cause) {
      const error = toTransportError(cause);
      if (error.code === 'unauthorized') authorization?.onUnauthorized();
      if (
        hasErrorCode(error, 'offline', 'timeout', 'unavailable', 'internal')
      ) {
        void connectivity.probeServer();
      }
      throw error;
    }
  }

  function sendRequest(method: Method, path: string, input?: RequestOptions) {
    return sendWithTransport(path, async request => {
      const { status, data, headers } = await axios.request<string>({
        ...request,
        ...input,
        method,
        timeout: timing.requestTimeoutMs,
        responseType: 'text',
        validateStatus: () => true,
        transitional: { clarifyTimeoutError: true },
      });
      const retryAfterSeconds = Number(headers['retry-after']) || undefined;
      return { status, body: data, retryAfterSeconds };
    });
  }

  return { authorizeRequest, sendWithTransport, sendRequest };
}

export type HttpClient = ReturnType<typeof createHttpClient>;
