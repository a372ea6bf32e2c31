import { useMutation, useQuery } from '@tanstack/react-query';
import { MARKET_QUERY_KEY } from '../services/queryClient';
import { useUserServices } from './contexts';
import { useResource } from './useResource';

/** The sales and printings behind a poster's value. Needs a connection. */
export function usePosterValuation(posterId: string) {
  const { market } = useUserServices();
  const query = useQuery({
    queryKey: [...MARKET_QUERY_KEY, 'valuation', posterId],
    queryFn: () => market.loadValuation(posterId),
  });
  return useResource(query);
}

/**
 * Over the plan's limit, the error has the code "rate_limited", a message that
 * gives the wait in words, and `retryAfterSeconds`.
 */
export function useRefreshValue(posterId: string) {
  const { market } = useUserServices();
  return useMutation({ mutationFn: () => market.refreshValue(posterId) });
}
