import type { Poster } from '@foldline/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { ignoreError } from '../services/errors';
import { MARKET_QUERY_KEY } from '../services/queryClient';
import type { UserServices } from '../services/session/userServices';
import { useUserServices } from './contexts';
import { useResource } from './useResource';

/** The sales and printings behind a poster's value. Needs a connection. */
export function usePosterValuation(posterId: string) {
  const { api, serverData } = useUserServices();
  const query = useQuery({
    queryKey: [...MARKET_QUERY_KEY, 'valuation', posterId],
    queryFn() {
      // Keeps the poster's value in step with the evidence.
      serverData.reloadPoster(posterId).catch(ignoreError);
      return api.getValuation(posterId);
    },
  });
  return useResource(query);
}

export async function refreshValue(
  { api, queryClient, serverData }: UserServices,
  posterId: string,
): Promise<Poster> {
  try {
    const poster = await api.refreshValue(posterId);
    await serverData.storePoster(poster);
    // New sales can change the evidence of a poster that stays unvalued.
    void queryClient.invalidateQueries(
      { queryKey: MARKET_QUERY_KEY },
      { cancelRefetch: false },
    );
    return poster;
  } catch (error) {
    // If only the response was lost, a second refresh would be refused.
    serverData.reloadPoster(posterId).catch(ignoreError);
    throw error;
  }
}

/**
 * Over the plan's limit, the error has the code "rate_limited", a message that
 * gives the wait in words, and `retryAfterSeconds`.
 */
export function useRefreshValue(posterId: string) {
  const user = useUserServices();
  return useMutation({ mutationFn: () => refreshValue(user, posterId) });
}
