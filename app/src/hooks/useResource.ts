import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import type { AppError } from '../services/errors';

/** What every reading hook returns. */
export interface Resource<T> {
  data: T | undefined;
  /** True while there is neither data nor an error. */
  isLoading: boolean;
  /** Set only when there is no data to show. Its code may be "offline". */
  error: AppError | null;
  /** For Retry and pull to refresh. Never rejects. */
  refetch(): Promise<void>;
  /** True while a `refetch` call runs, but not during background refetches. */
  isRefetching: boolean;
}

interface ResourceSource<T> {
  data: T | undefined;
  error: AppError | null;
  refetch(): Promise<unknown>;
}

export function useResource<T>(source: ResourceSource<T>): Resource<T> {
  const { data, refetch: refetchSource } = source;
  const [isRefetching, setIsRefetching] = useState(false);
  const refetch = useCallback(async () => {
    setIsRefetching(true);
    await refetchSource();
    setIsRefetching(false);
  }, [refetchSource]);

  const hasData = data !== undefined;
  const error = hasData ? null : source.error;
  return { data, isLoading: !hasData && !error, error, refetch, isRefetching };
}

export interface PagedResource<T> extends Resource<T> {
  isLoadingMore: boolean;
  hasMore: boolean;
  loadMore(): void;
  /** Undefined after a failure, which the list's resizing would otherwise repeat. */
  onEndReached?(): void;
}

export function usePagedResource<T>(
  query: UseInfiniteQueryResult<T>,
): PagedResource<T> {
  function loadMore() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }
  return {
    ...useResource(query),
    isLoadingMore: query.isFetchingNextPage,
    hasMore: query.hasNextPage,
    loadMore,
    onEndReached: query.isFetchNextPageError ? undefined : loadMore,
  };
}
