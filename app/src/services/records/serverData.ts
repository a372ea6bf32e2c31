import type {
  Account,
  Collection,
  Poster,
  ScanSummary,
} from '@foldline/contract';
import type { Api } from '../api/endpoints';
import { ignoreNotFound } from '../errors';
import type { UserContext } from '../session/userContext';
import { createPosterCache, createSingleValueCache } from '../storage/caches';
import { loadCachedQuery } from './cachedQuery';
import { removeById, shareById, upsertById } from './lists';

async function fetchAllPosters(api: Api): Promise<Poster[]> {
  const posters: Poster[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.getPosterPage(cursor);
    posters.push(...page.posters);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return posters;
}

function upsertUnlessOlder(posters: Poster[], poster: Poster): Poster[] {
  const current = posters.find(({ id }) => id === poster.id);
  const isOlder = current && poster.updatedAt < current.updatedAt;
  return isOlder ? posters : upsertById(posters, poster);
}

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
    loadCachedQuery<Poster[]>(context, {
      name: 'posters',
      cache: createPosterCache(storage),
      fetchData: () => fetchAllPosters(api),
      shareData: shareById,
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
  ]);
  const [account, collections, posters, scans] = queries;

  const storeAccount = (latest: Account) => account.updateData(() => latest);
  const storePoster = (poster: Poster) =>
    posters.updateData(items => upsertUnlessOlder(items, poster));
  const removePoster = (id: string) =>
    posters.updateData(items => removeById(items, id));

  return {
    account,
    collections,
    posters,
    scans,
    storeAccount,
    storePoster,
    removePoster,
    getAccount: () => account.getData() ?? knownAccount,
    getPosters: posters.getData,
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
