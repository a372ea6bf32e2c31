import {
  formatCount,
  MAX_WANTED_COUNT,
  type WantedPoster,
  type WantedPosterInput,
} from '@foldline/contract';
import type { Transaction } from 'sequelize';
import { getPrintingLabel } from '../../catalog/printingLabels';
import { queryRows } from '../../db/connection';
import { queryPreparedRows } from '../../db/preparedQuery';
import type { Caller } from '../accounts/caller';
import { withUserLock } from '../accounts/users';
import { ApiError, createNotFoundError } from '../ApiError';
import { storeIdentities } from '../catalog/catalogStore';
import { loadWorkCopy } from '../valuation/loadCopies';
import { summarizeWorks } from './summarizeWorks';

interface WantedRow extends Pick<
  WantedPoster,
  'id' | 'printingId' | 'limitCents'
> {
  workId: string;
}

const COLUMNS = `id, work_id AS "workId", printing_id AS "printingId",
  limit_cents AS "limitCents"`;

function loadRows(
  caller: Caller,
  transaction?: Transaction,
): Promise<WantedRow[]> {
  return queryPreparedRows(
    `SELECT ${COLUMNS} FROM wanted_posters
     WHERE user_id = $userId ORDER BY position DESC`,
    { userId: caller.id },
    transaction,
  );
}

async function toReplies(
  caller: Caller,
  rows: WantedRow[],
  now: Date,
): Promise<WantedPoster[]> {
  const workIds = rows.map(row => row.workId);
  const worksById = await summarizeWorks(caller, workIds, now);
  return rows.flatMap(({ workId, ...row }) => {
    const work = worksById.get(workId);
    const printing = work?.printings.find(({ id }) => id === row.printingId);
    // An import moved the row after it was read.
    if (!work || !printing) return [];
    const isDefault = printing === work.printings[0];
    return {
      ...row,
      work: work.summary,
      printingLabel: isDefault
        ? null
        : getPrintingLabel(printing, work.printings),
      estimate: isDefault
        ? work.summary.estimate
        : work.estimatePrinting(printing),
    };
  });
}

export async function listWantedPosters(
  caller: Caller,
  now: Date,
): Promise<WantedPoster[]> {
  return toReplies(caller, await loadRows(caller), now);
}

/** Adds the printing to the caller's want list, or replaces its limit there. */
export async function saveWantedPoster(
  caller: Caller,
  { workId, printingId, limitCents }: WantedPosterInput,
  now: Date,
): Promise<WantedPoster> {
  const {
    copy: { printing },
    market: { work },
  } = await loadWorkCopy(caller, workId, { printingId }, now);
  const bind = {
    userId: caller.id,
    workId,
    printingId: printing.id,
    limitCents,
  };
  const rows = await withUserLock(caller.id, async transaction => {
    const updatedRows = await queryRows<WantedRow>(
      `UPDATE wanted_posters SET limit_cents = $limitCents
       WHERE user_id = $userId AND printing_id = $printingId RETURNING ${COLUMNS}`,
      bind,
      transaction,
    );
    if (updatedRows.length > 0) return updatedRows;
    if ((await loadRows(caller, transaction)).length >= MAX_WANTED_COUNT) {
      throw new ApiError(
        'quota_exceeded',
        `A want list holds up to ${formatCount(MAX_WANTED_COUNT, 'poster')}. Remove one to add another.`,
      );
    }
    await storeIdentities([{ work, printing }], transaction);
    return queryRows<WantedRow>(
      `INSERT INTO wanted_posters (user_id, work_id, printing_id, limit_cents)
       VALUES ($userId, $workId, $printingId, $limitCents) RETURNING ${COLUMNS}`,
      bind,
      transaction,
    );
  });
  const [wantedPoster] = await toReplies(caller, rows, now);
  if (!wantedPoster) throw createNotFoundError('title');
  return wantedPoster;
}

export async function deleteWantedPoster(
  caller: Caller,
  id: string,
): Promise<void> {
  const rows = await queryRows(
    'DELETE FROM wanted_posters WHERE id = $id AND user_id = $userId RETURNING id',
    { id, userId: caller.id },
  );
  if (rows.length === 0) throw createNotFoundError('wanted poster');
}
