import type { ValuedWork, WorkValuationQuery } from '@foldline/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useEffect } from 'react';
import { TIMING } from '../config/timing';
import { MARKET_QUERY_KEY } from '../services/queryClient';
import { removeById } from '../services/records/lists';
import { useUserServices } from './contexts';
import { useDebouncedValue } from './useDebouncedValue';
import { usePagedResource, useResource } from './useResource';

const MAX_RECENT_COUNT = 12;

export type WorkRecord = WorkValuationQuery & { workId: string };

/** Catalog works for `text`, debounced. The last results stay while it loads. */
export function useWorkSearch(text: string) {
  const { api } = useUserServices();
  const query = useDebouncedValue(text.trim(), TIMING.suggestionDelayMs);
  const search = useInfiniteQuery({
    queryKey: [...MARKET_QUERY_KEY, 'catalog', query],
    queryFn: ({ pageParam }) => api.searchWorks({ query, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    select: ({ pages }) =>
      uniqBy(
        pages.flatMap(page => page.works),
        work => work.id,
      ),
    enabled: query !== '',
    placeholderData: query ? keepPreviousData : undefined,
  });
  return { ...usePagedResource(search), query };
}

/** The previous printing's valuation stays while another one loads. */
export function useWorkValuation({ workId, ...query }: WorkRecord) {
  const { api } = useUserServices();
  const valuation = useQuery({
    queryKey: [...MARKET_QUERY_KEY, 'work', workId, query],
    queryFn: () => api.getWorkValuation(workId, query),
    placeholderData: keepPreviousData,
  });
  return { ...useResource(valuation), isOutdated: valuation.isPlaceholderData };
}

/** The works whose pages were opened on this phone, the latest first. */
export function useRecentWorks() {
  const { recentWorks } = useUserServices().serverData;
  return {
    works: useQuery(recentWorks.options).data ?? [],
    clearWorks: () => recentWorks.updateData(() => []),
  };
}

/** Adds `work` to the recent ones, with the estimate that its page opened with. */
export function useRecordWorkView(work: ValuedWork, printingId?: string) {
  const { recentWorks } = useUserServices().serverData;
  const valuation = useWorkValuation({ workId: work.id, printingId }).data;
  const { estimate } = valuation?.printings[0] ?? work;
  useEffect(() => {
    void recentWorks.updateData(works =>
      [{ ...work, estimate }, ...removeById(works, work.id)].slice(
        0,
        MAX_RECENT_COUNT,
      ),
    );
  }, [recentWorks, work, estimate]);
}
