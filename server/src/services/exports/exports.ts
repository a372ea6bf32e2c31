import {
  isSold,
  listPhotos,
  type ExportQuery,
  type IsoDate,
  type ReportQuery,
} from '@foldline/contract';
import { chunk, groupBy } from 'es-toolkit';
import { Transaction } from 'sequelize';
import { getDatabase } from '../../db/connection';
import { getAccount } from '../accounts/accounts';
import type { Caller } from '../accounts/caller';
import { getCollection, listCollections } from '../collections/readCollections';
import type { ServiceContext } from '../context';
import type { MediaStore } from '../images/mediaStore';
import { getMediaName } from '../images/variants';
import { listPosters } from '../posters/readPosters';
import type { ExportSection, ReportData } from './types';

const READ_BATCH_SIZE = 16;
/** Above this, a report embeds smaller copies so that it can still be mailed. */
const MAX_SHARP_PHOTO_COUNT = 250;

function createLocalDateFormatter(timeZone: string) {
  // The Swedish format is YYYY-MM-DD.
  const format = new Intl.DateTimeFormat('sv-SE', { timeZone });
  return (instant: string | Date): IsoDate => format.format(new Date(instant));
}

/** Reads one snapshot, so that a concurrent move cannot drop a poster. */
async function loadSections(
  { rateLimiter }: ServiceContext,
  caller: Caller,
  { collectionId, timeZone }: ExportQuery,
): Promise<ExportSection[]> {
  await rateLimiter.consume('LIMIT_EXPORTS_PER_USER', caller.id);
  const toLocalDate = createLocalDateFormatter(timeZone);
  const isolationLevel = Transaction.ISOLATION_LEVELS.REPEATABLE_READ;
  return getDatabase().transaction({ isolationLevel }, async transaction => {
    const collections = collectionId
      ? [await getCollection(caller, collectionId, transaction)]
      : await listCollections(caller, transaction);
    const posters = await listPosters(
      caller,
      collectionId ?? null,
      transaction,
    );
    const postersByCollection = groupBy(posters, poster => poster.collectionId);
    return collections.map(({ id, name }) => ({
      collectionName: name,
      posters: (postersByCollection[id] ?? []).map(poster => ({
        ...poster,
        addedDate: toLocalDate(poster.createdAt),
        valuedDate: poster.valueUpdatedAt && toLocalDate(poster.valueUpdatedAt),
      })),
    }));
  });
}

async function loadPhotos(
  mediaStore: MediaStore,
  sections: ExportSection[],
): Promise<ReportData['photos']> {
  const photos = sections.flatMap(section =>
    section.posters.flatMap(listPhotos),
  );
  const isLongReport = photos.length > MAX_SHARP_PHOTO_COUNT;
  const bytesByKey: ReportData['photos'] = new Map();
  for (const batch of chunk(photos, READ_BATCH_SIZE)) {
    await Promise.all(
      batch.map(async ({ displayImageKey: key, label }) => {
        // A receipt or a detail must stay legible.
        const variant =
          isLongReport && label === 'front' ? 'report' : 'thumbnail';
        bytesByKey.set(key, await mediaStore.read(getMediaName(key, variant)));
      }),
    );
  }
  return bytesByKey;
}

export async function exportSpreadsheet(
  context: ServiceContext,
  caller: Caller,
  query: ExportQuery,
  renderer: 'renderCsv' | 'renderWorkbook',
): Promise<Uint8Array> {
  const sections = await loadSections(context, caller, query);
  return context.threadPools.exports.run(sections, { name: renderer });
}

export async function exportReport(
  context: ServiceContext,
  caller: Caller,
  query: ReportQuery,
): Promise<Uint8Array> {
  const now = context.clock.now();
  const allSections = await loadSections(context, caller, query);
  const sections = allSections.map(section => ({
    ...section,
    posters: section.posters.filter(poster => !isSold(poster)),
  }));
  const data: ReportData = {
    collectionName: (query.collectionId && sections[0]?.collectionName) ?? null,
    owner: await getAccount(caller.id, now),
    date: createLocalDateFormatter(query.timeZone)(now),
    includeNotes: query.includeNotes,
    sections,
    photos: await loadPhotos(context.mediaStore, sections),
  };
  return context.threadPools.exports.run(data, { name: 'renderReport' });
}
