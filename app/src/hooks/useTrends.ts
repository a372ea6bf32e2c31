import type { TrendRanking, TrendWindow } from '@foldline/contract';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { hasErrorCode } from '../services/errors';
import { MARKET_QUERY_KEY } from '../services/queryClient';
import { useUserServices } from './contexts';
import { usePagedResource, useResource } from './useResource';
import { getRecordRequest } from './useSales';
import type { WorkRecord } from './useWorks';

// A locked response means that the cached plan has lapsed. Reloading the
// account switches the screens to their locked state.

export type TrendRecord = { posterId: string } | WorkRecord;

/** Needs the premium plan. */
export function useTrend(record: TrendRecord, window: TrendWindow) {
  const { api, serverData } = useUserServices();
  const query = useQuery({
    queryKey: [...MARKET_QUERY_KEY, 'trend', record, window],
    async queryFn() {
      const { path, params } = getRecordRequest(record);
      const trend = await api.getTrend(path, { ...params, window });
      if (trend.isLocked) await serverData.reloadAccount();
      return trend;
    },
  });
  return useResource(query);
}

function mergePages({ pages }: InfiniteData<TrendRanking>) {
  // A poster whose rank changed between two requests can be on both pages.
  const rows = uniqBy(
    pages.flatMap(page => page.rows),
    row => row.posterId,
  );
  return pages[0] && { ...pages[0], rows };
}

/** Posters ranked by change, one page at a time. Needs the premium plan. */
export function useTrendRanking(window: TrendWindow, collectionId?: string) {
  const { api, editQueue, serverData } = useUserServices();
  const query = useInfiniteQuery({
    queryKey: [...MARKET_QUERY_KEY, 'ranking', window, collectionId],
    async queryFn({ pageParam: offset }) {
      if (collectionId) await editQueue.waitForCollection(collectionId);
      try {
        return await api.getTrendRanking({ window, offset, collectionId });
      } catch (error) {
        if (hasErrorCode(error, 'premium_required')) {
          await serverData.reloadAccount();
        }
        throw error;
      }
    },
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    select: mergePages,
  });
  return usePagedResource(query);
}
