import {
  computeTotals,
  isSold,
  type Collection,
  type Totals,
} from '@foldline/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { orderBy, partition } from 'es-toolkit';
import { shallow } from 'zustand/vanilla/shallow';
import {
  applyEdits,
  type EditedCollection,
  type PosterView,
} from '../edits/applyEdits';
import type { EditQueue } from '../edits/editQueue';
import { compareNewestFirst, indexById, shareById } from './lists';
import type { ServerData } from './serverData';

export interface CollectionView extends Collection, EditedCollection {
  /** In no particular order, and without sold ones. */
  posters: PosterView[];
  totals: Totals;
}

/** The user's records as screens show them: server data plus queued edits. */
export interface Records {
  /** Newest first. Unsorted comes last, and only while it has posters. */
  collections: CollectionView[];
  unsorted: CollectionView;
  /** In no particular order, sold ones included. */
  posters: PosterView[];
  /** The latest sale first. */
  soldPosters: PosterView[];
  postersById: Map<string, PosterView>;
  totals: Totals;
}

export function findCollection(records: Records, id: string) {
  return [records.unsorted, ...records.collections].find(
    collection => collection.id === id,
  );
}

function reuseIfEqual<T>(previous: T | undefined, next: T): T {
  return previous && shallow(previous, next) ? previous : next;
}

function buildCollectionView(
  collection: EditedCollection,
  posters: PosterView[],
  previous?: CollectionView,
): CollectionView {
  const totals = replaceEqualDeep(previous?.totals, computeTotals(posters));
  return reuseIfEqual(previous, {
    ...collection,
    posters: reuseIfEqual(previous?.posters, posters),
    totals,
    posterCount: totals.posterCount,
    totalCents: totals.totalCents,
  });
}

/** Whatever is unchanged since `previous` keeps its reference. */
function buildRecords(
  edited: ReturnType<typeof applyEdits>,
  previous?: Records,
): Records | undefined {
  const unsortedCollection = edited.collections.find(item => item.isUnsorted);
  if (!unsortedCollection) return undefined;

  const groups = new Map<string, PosterView[]>(
    edited.collections.map(({ id }) => [id, []]),
  );
  // As on the server, the posters of a deleted collection belong to Unsorted.
  const posters = shareById(
    previous?.posters,
    edited.posters.map(poster =>
      groups.has(poster.collectionId)
        ? poster
        : { ...poster, collectionId: unsortedCollection.id },
    ),
  );
  const [soldPosters, ownedPosters] = partition(posters, isSold);
  ownedPosters.forEach(poster => groups.get(poster.collectionId)?.push(poster));

  const buildView = (collection: EditedCollection) =>
    buildCollectionView(
      collection,
      groups.get(collection.id) ?? [],
      previous && findCollection(previous, collection.id),
    );
  const unsorted = buildView(unsortedCollection);
  const collections = edited.collections
    .filter(collection => !collection.isUnsorted)
    .sort(compareNewestFirst)
    .map(buildView);
  if (unsorted.posterCount > 0) collections.push(unsorted);

  return {
    collections: reuseIfEqual(previous?.collections, collections),
    unsorted,
    posters,
    soldPosters: reuseIfEqual(
      previous?.soldPosters,
      orderBy(soldPosters, ['soldDate', 'id'], ['desc']),
    ),
    postersById: indexById(posters),
    totals: replaceEqualDeep(previous?.totals, computeTotals(posters)),
  };
}

export function createRecordsView(
  serverData: ServerData,
  editQueue: EditQueue,
) {
  let previousInputs: unknown[] = [];
  let records: Records | undefined;

  return {
    /**
     * Undefined until both collections and posters are known. Computed once for
     * each change, however many screens read it.
     */
    getRecords(): Records | undefined {
      const collections = serverData.collections.getData();
      const posters = serverData.getPosters();
      const inputs = [collections, posters, editQueue.store.getState()];
      if (collections && posters && !shallow(inputs, previousInputs)) {
        const edits = editQueue.getQueuedEdits();
        records = buildRecords(
          applyEdits(collections, posters, edits),
          records,
        );
        previousInputs = inputs;
      }
      return records;
    },
  };
}

export type RecordsView = ReturnType<typeof createRecordsView>;
