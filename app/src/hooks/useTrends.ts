import type { TrendRanking, TrendWindow } from '@foldline/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import { MARKET_QUERY_KEY } from '../services/queryClient';
import { useUserServices } from './contexts';
import { useAccount } from './useAccount';
import { useResource } from './useResource';

/** While another window loads, `data` is kept and `isPreviousWindow` is true. */
export function usePosterTrend(posterId: string, window: TrendWindow) {
  const { api } = useUserServices();
  const query = useQuery({
    queryKey: [...MARKET_QUERY_KEY, 'trend', posterId, window],
    queryFn: () => api.getTrend(posterId, window),
    placeholderData: keepPreviousData,
  });
  return { ...useResource(query), isPreviousWindow: query.isPlaceholderData };
}

function mergePages({ pages }: InfiniteData<TrendRanking>) {
  // A poster whose rank changed between two requests can be on both pages.
  const rows = new Map(
    pages.flatMap(page => page.rows).map(row => [row.posterId, row]),
  );
  return pages[0] && { total: pages[0].total, rows: [...rows.values()] };
}

/**
 * Posters ranked by change. Pass `loadMore` to `onEndReached`. For a free user
 * `isLocked` is true and nothing loads, so check it before `isLoading`.
 */
export function useTrendRanking(window: TrendWindow) {
  const { api } = useUserServices();
  const { isPremium } = useAccount();
  const query = useInfiniteQuery({
    queryKey: [...MARKET_QUERY_KEY, 'ranking', window],
    queryFn: ({ pageParam }) => api.getTrendRanking(window, pageParam),
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    select: mergePages,
    enabled: isPremium,
    placeholderData: keepPreviousData,
  });
  const canLoadMore = query.hasNextPage && !query.isFetching;

  return {
    ...useResource(query),
    isLocked: !isPremium || query.error?.code === 'premium_required',
    isPreviousWindow: query.isPlaceholderData,
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      if (canLoadMore) void query.fetchNextPage();
    },
  };
}
