import { QueryClient } from '@tanstack/react-query';
import type { Timing } from '../config/timing';
import type { Connectivity } from './connectivity';
import { hasErrorCode, type AppError } from './errors';
import { getRetryDelayMs } from './tasks/scheduling';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: AppError;
  }
}

const MAX_QUERY_RETRY_COUNT = 2;

/** The key prefix of valuations and trends. */
export const MARKET_QUERY_KEY = ['market'] as const;

export const SCANS_QUERY_KEY = ['scan'] as const;
export const getScanQueryKey = (id: string) =>
  [...SCANS_QUERY_KEY, id] as const;

export const getShareQueryKey = (id: string) => ['share', id] as const;

export const getImageQueryKey = (fileName?: string) =>
  ['image', fileName] as const;

export function createQueryClient(connectivity: Connectivity, timing: Timing) {
  // With "always", a call made offline fails at once with a message for the
  // user. The default would pause it behind a spinner.
  const networkMode = 'always';
  return new QueryClient({
    defaultOptions: {
      mutations: { networkMode },
      queries: {
        networkMode,
        staleTime: timing.staleTimeMs,
        retry: (retryIndex, error) =>
          retryIndex < MAX_QUERY_RETRY_COUNT &&
          connectivity.isOnline() &&
          hasErrorCode(error, 'interrupted', 'unavailable', 'internal'),
        retryDelay: (retryIndex, error) =>
          getRetryDelayMs(timing, retryIndex, error),
      },
    },
  });
}
