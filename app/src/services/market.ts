import type { Poster, TrendWindow } from '@foldline/contract';
import { VALUATION_INPUTS } from './edits/applyEdits';
import { hasErrorCode, ignoreError } from './errors';
import { MARKET_QUERY_KEY } from './queryClient';
import { indexById } from './records/lists';
import type { ServerData } from './records/serverData';
import type { UserContext } from './session/userContext';

const VALUATION_FIELDS = [
  ...VALUATION_INPUTS,
  'currentValueCents',
  'valueUpdatedAt',
] as const;

function hasValuationChange(previous: Poster[], next: Poster[]): boolean {
  if (previous.length !== next.length) return true;
  const previousById = indexById(previous);
  return next.some(poster => {
    const before = previousById.get(poster.id);
    return (
      before !== poster &&
      VALUATION_FIELDS.some(field => before?.[field] !== poster[field])
    );
  });
}

/** Keeps valuation and trend queries in step with the posters and the plan. */
export function createMarketService(
  { api, queryClient }: UserContext,
  serverData: ServerData,
) {
  const filter = { queryKey: MARKET_QUERY_KEY };

  serverData.posters.store.subscribe(({ data }, previous) => {
    if (data && previous.data && hasValuationChange(previous.data, data)) {
      void queryClient.invalidateQueries(filter);
    }
  });
  serverData.account.store.subscribe(({ data }, previous) => {
    if (data?.plan !== previous.data?.plan)
      void queryClient.resetQueries(filter);
  });

  return {
    /** Reloads the poster too, so that its value matches the evidence. */
    loadValuation(posterId: string) {
      serverData.reloadPoster(posterId).catch(ignoreError);
      return api.getValuation(posterId);
    },

    // A locked response means that the cached plan has lapsed. Reloading the
    // account switches the screens to their locked state.

    async loadTrend(posterId: string, window: TrendWindow) {
      const trend = await api.getTrend(posterId, window);
      if (trend.isLocked) await serverData.reloadAccount();
      return trend;
    },

    async loadRanking(window: TrendWindow, offset: number) {
      try {
        return await api.getTrendRanking(window, offset);
      } catch (error) {
        if (hasErrorCode(error, 'premium_required'))
          await serverData.reloadAccount();
        throw error;
      }
    },

    async refreshValue(posterId: string): Promise<Poster> {
      try {
        const poster = await api.refreshValue(posterId);
        await serverData.storePoster(poster);
        // New sales can change the evidence of a poster that stays unvalued.
        void queryClient.invalidateQueries(filter, { cancelRefetch: false });
        return poster;
      } catch (error) {
        // If only the response was lost, a second refresh would be refused.
        serverData.reloadPoster(posterId).catch(ignoreError);
        throw error;
      }
    },
  };
}
