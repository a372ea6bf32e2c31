import type { TrendRanking, TrendWindow } from '@foldline/contract';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import { hasErrorCode } from '../services/errors';
import { MARKET_QUERY_KEY } from '../services/queryClient';
import { useUserServices } from './contexts';
import { useResource } from './useResource';

// A locked response means that the cached plan has lapsed. Reloading the
// account switches the screens to their locked state.

/** Needs the premium plan. */
export function usePosterTrend(posterId: string, window: TrendWindow) {
  const { api, serverData } = useUserServices();
  const query = useQuery({
    queryKey: [...MARKET_QUERY_KEY, 'trend', posterId, window],
    async queryFn() {
      const trend = await api.getTrend(posterId, window);
      if (trend.isLocked) await serverData.reloadAccount();
      return trend;
    },
  });
  return useResource(query);
}

function mergePages({ pages }: InfiniteData<TrendRanking>) {
  // A poster whose rank changed between two requests can be on both pages.
  const rows = new Map(
    pages.flatMap(page => page.rows).map(row => [row.posterId, row]),
  );
  return pages[0] && { total: pages[0].total, rows: [...rows.values()] };
}

/** Posters ranked by change, one page at a time. Needs the premium plan. */
export function useTrendRanking(window: TrendWindow) {
  const { api, serverData } = useUserServices();
  const query = useInfiniteQuery({
    queryKey: [...MARKET_QUERY_KEY, 'ranking', window],
    queryFn: ({ pageParam }) =>
      api.getTrendRanking(window, pageParam).catch(async error => {
        if (hasErrorCode(error, 'premium_required')) {
          await serverData.reloadAccount();
        }
        throw error;
      }),
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    select: mergePages,
  });
  const canLoadMore = query.hasNextPage && !query.isFetching;

  return {
    ...useResource(query),
    isLoadingMore: query.isFetchingNextPage,
    hasLoadMoreFailed: query.isFetchNextPageError,
    loadMore() {
      if (canLoadMore) void query.fetchNextPage();
    },
  };
}
