import { QueryObserver, replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { ignoreError, type AppError } from '../errors';
import type { UserContext } from '../session/userContext';
import type { Cache } from '../storage/caches';
import { coalesceCalls } from '../tasks/scheduling';

interface CachedQueryOptions<T> {
  name: string;
  cache: Cache<T>;
  fetchData(): Promise<T>;
  /** The data until the first response. Defaults to the cached data. */
  getInitialData?(cached: T | undefined): T;
  shareData?(previous: T | undefined, next: T): T;
  getPollIntervalMs?(data: T | undefined): number | false;
}

interface QueryState<T> {
  data: T | undefined;
  error: AppError | null;
}

type Update<T> = (data: T) => T;

/** A query that is active for the whole session and persisted without expiry. */
export async function loadCachedQuery<T extends object>(
  { queryClient, lifecycle }: UserContext,
  options: CachedQueryOptions<T>,
) {
  const { cache, fetchData, shareData = replaceEqualDeep } = options;
  const queryKey = [options.name];
  const updateLogs = new Set<Update<T>[]>();
  let storedData: T | undefined = await cache.readData().catch(() => undefined);
  const initialData = options.getInitialData?.(storedData) ?? storedData;
  const store = createStore<QueryState<T>>(() => ({
    data: initialData,
    error: null,
  }));
  const getData = () => store.getState().data;

  /** A response may predate writes that were confirmed while it was in flight. */
  async function fetchAndReplayUpdates(): Promise<T> {
    const updates: Update<T>[] = [];
    updateLogs.add(updates);
    try {
      const fetched: T = await fetchData();
      return updates.reduce((data, update) => update(data), fetched);
    } finally {
      updateLogs.delete(updates);
    }
  }

  const persistData = coalesceCalls(async () => {
    const data = getData();
    if (!data || data === storedData) return;
    await cache.writeData(data);
    storedData = data;
  });

  const observer = new QueryObserver<T>(queryClient, {
    queryKey,
    queryFn: fetchAndReplayUpdates,
    initialData,
    initialDataUpdatedAt: 0,
    gcTime: Infinity,
    refetchInterval: query => options.getPollIntervalMs?.(query.state.data),
    notifyOnChangeProps: ['data', 'error'],
    structuralSharing: (previous, next) =>
      shareData(previous as T | undefined, next as T),
  });

  return {
    store,
    getData,

    startFetching() {
      const unsubscribe = observer.subscribe(({ data, error }) => {
        store.setState({ data, error });
        persistData().catch(ignoreError);
      });
      lifecycle.addCleanup(unsubscribe);
      persistData().catch(ignoreError);
    },

    /** Never rejects: a failure is published in `store`. */
    async refetchData() {
      if (!lifecycle.isStopped()) await observer.refetch();
    },

    /** Applies a change that the server has confirmed, and persists it. */
    async updateData(update: Update<T>) {
      if (lifecycle.isStopped()) return;
      updateLogs.forEach(updates => updates.push(update));
      queryClient.setQueryData<T>(
        queryKey,
        (data?: T) => data && update(data),
        {
          // One changed item does not make the others fresh.
          updatedAt: observer.getCurrentResult().dataUpdatedAt,
        },
      );
      await persistData().catch(ignoreError);
    },
  };
}
