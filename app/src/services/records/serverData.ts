import type {
  Account,
  Collection,
  Poster,
  ScanSummary,
  ValuedWork,
  WantedPoster,
} from '@foldline/contract';
import {
  DEFAULT_PREFERENCES,
  type Preferences,
} from '../../config/preferences';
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
    // Only this phone knows the last two, so a refetch keeps their data.
    loadCachedQuery<ValuedWork[]>(context, {
      name: 'recentWorks',
      cache: createSingleValueCache(storage, 'recentWorks'),
      fetchData: async current => current ?? [],
      getInitialData: cached => cached ?? [],
    }),
    loadCachedQuery<Preferences>(context, {
      name: 'preferences',
      cache: createSingleValueCache(storage, 'preferences'),
      fetchData: async current => current ?? DEFAULT_PREFERENCES,
      getInitialData: cached => ({ ...DEFAULT_PREFERENCES, ...cached }),
    }),
  ]);
  const [
    account,
    collections,
    posters,
    scans,
    wantedPosters,
    recentWorks,
    preferences,
  ] = queries;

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
    preferences,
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
