// Each function checks the caller's access, and loads the market as they see it.
import { ASSUMED_GRADE, type WorkValuationQuery } from '@foldline/contract';
import { listPrintings } from '../../catalog/printings';
import type { CatalogPrinting } from '../../catalog/types';
import { queryPreparedRows } from '../../db/preparedQuery';
import { toEpochDay } from '../../valuation/days';
import type { Copy } from '../../valuation/types';
import type { Caller } from '../accounts/caller';
import { createNotFoundError } from '../ApiError';
import { loadWorksById } from '../catalog/catalogStore';
import { findOwnScan } from '../scans/findOwnScan';
import { getSelection } from '../scans/selection';
import {
  loadCopy,
  loadMarkets,
  type CopyInMarket,
  type StoredCopy,
} from './loadMarket';
import { SELECT_POSTER_COPIES } from './revalueStoredPosters';

export async function loadPosterCopy(
  caller: Caller,
  posterId: string,
  now: Date,
): Promise<CopyInMarket> {
  const [poster] = await queryPreparedRows<StoredCopy>(
    `${SELECT_POSTER_COPIES} WHERE id = $posterId AND user_id = $userId`,
    { posterId, userId: caller.id },
  );
  if (!poster) throw createNotFoundError('poster');
  return loadCopy(poster, now);
}

export async function loadScanCopy(
  caller: Caller,
  scanId: string,
  now: Date,
): Promise<CopyInMarket> {
  return loadCopy(getSelection(await findOwnScan(caller, scanId)), now);
}

export function createUnsignedCopy(
  printing: CatalogPrinting,
  grade = ASSUMED_GRADE,
): Copy {
  return { printing, grade, isAutographed: false, approximateYear: null };
}

/** An unsigned copy, by default of the first printing at the assumed grade. */
export async function loadWorkCopy(
  caller: Caller,
  workId: string,
  { printingId, conditionGrade }: WorkValuationQuery,
  now: Date,
): Promise<CopyInMarket> {
  const [[work], { getWorkMarket }] = await Promise.all([
    loadWorksById([workId], caller.id),
    loadMarkets([workId], [caller.id]),
  ]);
  if (!work) throw createNotFoundError('title');
  const printing = listPrintings(work).find(
    ({ id }) => printingId === undefined || id === printingId,
  );
  if (!printing) throw createNotFoundError('printing');
  return {
    copy: createUnsignedCopy(printing, conditionGrade),
    market: getWorkMarket(work, caller.id, toEpochDay(now)),
  };
}
