import type {
  Account,
  Collection,
  Poster,
  ScanSummary,
  ValuedWork,
  WantedPoster,
} from '@foldline/contract';
import { ignoreNotFound } from '../errors';
import type { UserContext } from '../session/userContext';
import {
  createPosterCache,
  createSingleValueCache,
  type SyncedPosters,
} from '../storage/caches';
import { loadCachedQuery } from './cachedQuery';
import { removeById } from './lists';
import { sharePosters, syncPosters, upsertUnlessOlder } from './posterSync';

/** The last known server state, without queued edits. */
export async function loadServerData(
  context: UserContext,
  knownAccount: Account,
) {
  const { api, storage } = context;
  const queries = await Promise.all([
    loadCachedQuery<Account>(context, {
      name: 'account',
      cache: createSingleValueCache(storage, 'account'),
      fetchData: api.getAccount,
      getInitialData: () => knownAccount,
    }),
    loadCachedQuery<Collection[]>(context, {
      name: 'collections',
      cache: createSingleValueCache(storage, 'collections'),
      fetchData: api.listCollections,
    }),
    loadCachedQuery<SyncedPosters>(context, {
      name: 'posters',
      cache: createPosterCache(storage),
      fetchData: current => syncPosters(api, current),
      shareData: sharePosters,
    }),
    loadCachedQuery<ScanSummary[]>(context, {
      name: 'scans',
      cache: createSingleValueCache(storage, 'scans'),
      fetchData: api.listScans,
      getInitialData: cached => cached ?? [],
      getPollIntervalMs: items =>
        items?.some(scan => scan.status === 'identifying')
          ? context.timing.scanListPollIntervalMs
          : false,
    }),
    loadCachedQuery<WantedPoster[]>(context, {
      name: 'wantedPosters',
      cache: createSingleValueCache(storage, 'wantedPosters'),
      fetchData: api.listWantedPosters,
    }),
    // Only this phone knows them, so a refetch keeps the list.
    loadCachedQuery<ValuedWork[]>(context, {
      name: 'recentWorks',
      cache: createSingleValueCache(storage, 'recentWorks'),
      fetchData: async current => current ?? [],
      getInitialData: cached => cached ?? [],
    }),
  ]);
  const [account, collections, posters, scans, wantedPosters, recentWorks] =
    queries;

  const storeAccount = (latest: Account) => account.updateData(() => latest);
  const updatePosters = (update: (items: Poster[]) => Poster[]) =>
    posters.updateData(data => ({ ...data, posters: update(data.posters) }));
  const storePoster = (poster: Poster) =>
    updatePosters(items => upsertUnlessOlder(items, poster));
  const removePoster = (id: string) =>
    updatePosters(items => removeById(items, id));

  return {
    account,
    collections,
    posters,
    scans,
    wantedPosters,
    recentWorks,
    storeAccount,
    storePoster,
    removePoster,
    getAccount: () => account.getData() ?? knownAccount,
    getPosters: () => posters.getData()?.posters,
    startFetching: () => queries.forEach(query => query.startFetching()),

    async refetchAll() {
      await Promise.all(queries.map(query => query.refetchData()));
    },

    async reloadAccount(): Promise<Account> {
      const latest = await api.getAccount();
      void storeAccount(latest);
      return latest;
    },

    async reloadPoster(id: string) {
      const poster = await api.getPoster(id).catch(ignoreNotFound);
      await (poster ? storePoster(poster) : removePoster(id));
    },
  };
}

export type ServerData = Awaited<ReturnType<typeof loadServerData>>;
