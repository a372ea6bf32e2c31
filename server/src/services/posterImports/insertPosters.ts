import { randomUUID } from 'node:crypto';
import { getCollectionNameKey } from '@foldline/contract';
import { min } from 'date-fns/min';
import {
  chunk,
  compact,
  mapKeys,
  memoize,
  snakeCase,
  uniq,
  uniqBy,
  zip,
} from 'es-toolkit';
import type { CreationAttributes, Transaction } from 'sequelize';
import type { Identity } from '../../catalog/types';
import { queryRows } from '../../db/connection';
import { Collection } from '../../db/models/Collection';
import type { Poster } from '../../db/models/Poster';
import type { PlannedPoster } from '../../imports/posters/planImport';
import type { PosterRow } from '../../imports/posters/types';
import { assertCollectionQuota } from '../accounts/quotas';
import { storeIdentities } from '../catalog/catalogStore';
import { resolveEntries } from '../identity/resolveEntries';
import { toNewPosterRow } from '../posters/savePoster';
import { getTypedPosterFields } from '../posters/typedPoster';
import { revalueStoredPosters } from '../valuation/revalueStoredPosters';

/** Small enough that one batch never holds the request loop for long. */
const BATCH_SIZE = 250;

interface ImportTarget {
  importId: string;
  userId: string;
  defaultCollectionId: string;
  now: Date;
}

/** Creates the named collections that the user lacks, and notes them for an undo. */
async function ensureCollections(
  names: string[],
  { importId, userId, now }: ImportTarget,
  transaction: Transaction,
): Promise<Map<string, string>> {
  const collections = await Collection.findAll({
    where: { userId },
    transaction,
  });
  const idsByNameKey = new Map(
    collections.map(({ nameKey, id }) => [nameKey, id]),
  );
  const createdIds: string[] = [];
  for (const name of uniqBy(names, getCollectionNameKey)) {
    const nameKey = getCollectionNameKey(name);
    if (idsByNameKey.has(nameKey)) continue;
    await assertCollectionQuota(userId, transaction);
    const id = randomUUID();
    await Collection.create(
      { id, userId, name, nameKey, createdAt: now },
      { transaction },
    );
    idsByNameKey.set(nameKey, id);
    createdIds.push(id);
  }
  await queryRows(
    'UPDATE poster_imports SET created_collection_ids = $createdIds WHERE id = $importId',
    { createdIds, importId },
    transaction,
  );
  return idsByNameKey;
}

const getColumnName = memoize(snakeCase);

/** Faster than `bulkCreate`, which builds a model and escapes each value. */
async function insertPosterRows(
  posters: CreationAttributes<Poster>[],
  transaction: Transaction,
): Promise<void> {
  const rows = posters.map(poster =>
    mapKeys(poster, (_value, name) => getColumnName(name)),
  );
  const columns = uniq(rows.flatMap(Object.keys)).join(', ');
  await queryRows(
    `INSERT INTO posters (${columns})
     SELECT ${columns} FROM json_populate_recordset(NULL::posters, $rows)`,
    { rows: JSON.stringify(rows) },
    transaction,
  );
}

/** Resolves, stores and values `posters`. `transaction` holds the user's lock. */
export async function insertPosters(
  posters: PlannedPoster[],
  target: ImportTarget,
  transaction: Transaction,
): Promise<void> {
  const { importId, userId, defaultCollectionId, now } = target;
  const collectionIds = await ensureCollections(
    compact(posters.map(({ poster }) => poster.collectionName)),
    target,
    transaction,
  );

  function toTableRow(row: PosterRow, identity: Identity) {
    const {
      collectionName = '',
      addedDate,
      isDifferentWork,
      ...statedFields
    } = row;
    const fields = {
      ...getTypedPosterFields(row, identity, now),
      tags: [],
      // The sheet's own words outrank the catalog's.
      ...statedFields,
      id: randomUUID(),
      userId,
      collectionId:
        collectionIds.get(getCollectionNameKey(collectionName)) ??
        defaultCollectionId,
    };
    return {
      ...toNewPosterRow(fields, now),
      // Noon UTC falls on the same date in nearly every time zone.
      createdAt: addedDate ? min([`${addedDate}T12:00Z`, now]) : now,
    };
  }

  for (const batch of chunk(posters, BATCH_SIZE)) {
    const entries = batch.map(({ poster }) => poster);
    const identities = await resolveEntries(entries, userId, transaction);
    await storeIdentities(identities, transaction);
    const rows = zip(entries, identities).map(pair => toTableRow(...pair));
    await insertPosterRows(rows, transaction);
    const posterIds = rows.map(row => row.id);
    await queryRows(
      `INSERT INTO imported_posters (import_id, poster_id, row_key)
       SELECT $importId, * FROM unnest($posterIds::uuid[], $rowKeys::text[])`,
      { importId, posterIds, rowKeys: batch.map(({ rowKey }) => rowKey) },
      transaction,
    );
    await revalueStoredPosters(
      'WHERE id = ANY($posterIds)',
      { posterIds },
      now,
      transaction,
    );
  }
}
