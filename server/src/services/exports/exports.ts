import { toUtcDate } from '@foldline/contract';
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

/** Reads one snapshot, so that a concurrent move cannot drop a poster. */
function loadSections(
  caller: Caller,
  collectionId: string | null,
): Promise<ExportSection[]> {
  const isolationLevel = Transaction.ISOLATION_LEVELS.REPEATABLE_READ;
  return getDatabase().transaction({ isolationLevel }, async transaction => {
    const collections = collectionId
      ? [await getCollection(caller, collectionId, transaction)]
      : await listCollections(caller, transaction);
    const posters = await listPosters(caller, collectionId, transaction);
    return collections.map(({ id, name }) => ({
      collectionName: name,
      posters: posters.filter(poster => poster.collectionId === id),
    }));
  });
}

async function loadPhotos(
  mediaStore: MediaStore,
  sections: ExportSection[],
): Promise<ReportData['photos']> {
  const keys = sections.flatMap(section =>
    section.posters.flatMap(poster => poster.displayImageKey ?? []),
  );
  const photos: ReportData['photos'] = new Map();
  for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
    await Promise.all(
      keys.slice(start, start + READ_BATCH_SIZE).map(async key => {
        photos.set(key, await mediaStore.read(getMediaName(key, 'report')));
      }),
    );
  }
  return photos;
}

export async function exportCsv(
  context: ServiceContext,
  caller: Caller,
  collectionId: string | null = null,
): Promise<Uint8Array> {
  await context.rateLimiter.consume('LIMIT_EXPORTS_PER_USER', caller.id);
  const sections = await loadSections(caller, collectionId);
  return context.threadPools.exports.run(sections, { name: 'renderCsv' });
}

export async function exportReport(
  context: ServiceContext,
  caller: Caller,
  collectionId: string | null = null,
): Promise<Uint8Array> {
  await context.rateLimiter.consume('LIMIT_EXPORTS_PER_USER', caller.id);
  const now = context.clock.now();
  const sections = await loadSections(caller, collectionId);
  const data: ReportData = {
    collectionName: collectionId && (sections[0]?.collectionName ?? null),
    ownerEmail: (await getAccount(caller.id, now)).email,
    date: toUtcDate(now),
    sections,
    photos: await loadPhotos(context.mediaStore, sections),
  };
  return context.threadPools.exports.run(data, { name: 'renderReport' });
}
