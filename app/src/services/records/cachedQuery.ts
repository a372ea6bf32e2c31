import {
  QueryObserver,
  queryOptions,
  replaceEqualDeep,
} from '@tanstack/react-query';
import { ignoreError } from '../errors';
import type { UserContext } from '../session/userContext';
import type { Cache } from '../storage/caches';
import { coalesceCalls } from '../tasks/scheduling';

interface CachedQueryDefinition<T> {
  name: string;
  cache: Cache<T>;
  fetchData(current: T | undefined): Promise<T>;
  /** The data until the first response. Defaults to the stored data. */
  getInitialData?(stored: T | undefined): T;
  shareData?(previous: T | undefined, next: T): T;
  getPollIntervalMs?(data: T | undefined): number | false;
}

type Update<T> = (data: T) => T;

/** A query that is active for the whole session and persisted without expiry. */
export async function loadCachedQuery<T extends object>(
  { queryClient, lifecycle }: UserContext,
  definition: CachedQueryDefinition<T>,
) {
  const { cache, fetchData, shareData = replaceEqualDeep } = definition;
  const updateLogs = new Set<Update<T>[]>();
  let storedData: T | undefined = await cache.readData().catch(() => undefined);

  /** A response may predate writes that were confirmed while it was in flight. */
  async function fetchAndReplayUpdates(): Promise<T> {
    const updates: Update<T>[] = [];
    updateLogs.add(updates);
    try {
      const fetched: T = await fetchData(getData());
      return updates.reduce((data, update) => update(data), fetched);
    } finally {
      updateLogs.delete(updates);
    }
  }

  const options = queryOptions<T>({
    queryKey: [definition.name],
    queryFn: fetchAndReplayUpdates,
    gcTime: Infinity,
    structuralSharing: (previous, next) =>
      shareData(previous as T | undefined, next as T),
  });
  const observer = new QueryObserver<T>(queryClient, {
    ...options,
    initialData: definition.getInitialData?.(storedData) ?? storedData,
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state }) => definition.getPollIntervalMs?.(state.data),
  });
  const query = observer.getCurrentQuery();
  const getData = (): T | undefined => query.state.data;

  /** Calls `listener` after each change of the data, until the session ends. */
  function onChange(listener: (data: T, previous: T | undefined) => unknown) {
    let notifiedData = getData();
    const unsubscribe = queryClient.getQueryCache().subscribe(() => {
      const previous = notifiedData;
      notifiedData = getData();
      if (notifiedData && notifiedData !== previous) {
        listener(notifiedData, previous);
      }
    });
    lifecycle.addCleanup(unsubscribe);
  }

  const persistData = coalesceCalls(async () => {
    const data = getData();
    if (!data || data === storedData) return;
    await cache.writeData(data);
    storedData = data;
  });

  return {
    /** For `useQuery`. Mounting a screen does not refetch. */
    options: { ...options, refetchOnMount: false, retryOnMount: false },
    getData,
    onChange,

    startFetching() {
      lifecycle.addCleanup(
        observer.subscribe(() => persistData().catch(ignoreError)),
      );
      persistData().catch(ignoreError);
    },

    /** Never rejects: a failure becomes the query's error. */
    async refetchData() {
      if (!lifecycle.isStopped()) await observer.refetch();
    },

    /** Applies a change that the server has confirmed, and persists it. */
    async updateData(update: Update<T>) {
      if (lifecycle.isStopped()) return;
      updateLogs.forEach(updates => updates.push(update));
      queryClient.setQueryData<T>(
        query.queryKey,
        (data?: T) => data && update(data),
        // One changed item does not make the others fresh.
        { updatedAt: query.state.dataUpdatedAt },
      );
      await persistData().catch(ignoreError);
    },
  };
}
