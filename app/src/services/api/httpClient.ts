import axios, { AxiosError, isAxiosError, type Method } from 'axios';
import { TimeoutError } from 'es-toolkit';
import type { Timing } from '../../config/timing';
import type { Connectivity } from '../connectivity';
import type { AppServices, AuthorizedRequest } from '../device';
import { AppError, createError, hasErrorCode } from '../errors';
import { isSuccess, parseError, type ApiResponse } from './responses';

interface HttpDependencies {
  services: Pick<AppServices, 'config'>;
  timing: Timing;
  connectivity: Connectivity;
}

interface Authorization {
  token: string;
  /** Called when the server answers a request that carried `token` with 401. */
  onRefusal(token: string, error: AppError): void;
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
  { services, timing, connectivity }: HttpDependencies,
  authorization?: Authorization,
) {
  let token = authorization?.token ?? null;

  function authorizeRequest(path: string): AuthorizedRequest {
    return {
      url: services.config.apiUrl + path,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
    };
  }

  /** Tells a lost network from one dropped connection, and updates the status. */
  async function diagnoseError(error: AppError): Promise<AppError> {
    if (error.code === 'offline' && connectivity.isOnline()) {
      await connectivity.probeServer();
      if (connectivity.isOnline()) return createError('interrupted');
    } else if (hasErrorCode(error, 'timeout', 'unavailable', 'internal')) {
      void connectivity.probeServer();
    }
    return error;
  }

  /**
   * Resolves with the body of a 2xx response. Uploads and exports pass their
   * own `transport`, and so share the 401 and offline handling.
   */
  async function sendWithTransport(
    path: string,
    transport: (request: AuthorizedRequest) => Promise<ApiResponse>,
  ): Promise<string> {
    const sentToken = token;
    if (authorization && !sentToken) throw createError('unauthorized');
    try {
      const response = await transport(authorizeRequest(path));
      if (!isSuccess(response)) throw parseError(response);
      connectivity.confirmReachable();
      return response.body;
    } catch (cause) {
      const error = toTransportError(cause);
      if (sentToken && hasErrorCode(error, 'unauthorized', 'account_deleted')) {
        authorization?.onRefusal(sentToken, error);
      }
      throw await diagnoseError(error);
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

  return {
    authorizeRequest,
    sendWithTransport,
    sendRequest,
    hasToken: () => token !== null,
    /** Null makes every request fail with "unauthorized". */
    setToken(newToken: string | null) {
      token = newToken;
    },
  };
}

export type HttpClient = ReturnType<typeof createHttpClient>;
