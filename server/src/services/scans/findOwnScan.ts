import type { ScanStatus } from '@foldline/contract';
import type { Transaction } from 'sequelize';
import { Scan } from '../../db/models/Scan';
import { queryModels } from '../../db/queryModels';
import type { Caller } from '../accounts/caller';
import { ApiError, createNotFoundError } from '../ApiError';

const STATUS_MESSAGES: Partial<Record<ScanStatus, string>> = {
  saved: 'This scan has already been saved.',
  discarded: 'This scan has been discarded.',
};

export async function findOwnScan(
  caller: Caller,
  scanId: string,
  transaction?: Transaction,
): Promise<Scan> {
  const [scan] = await queryModels(
    Scan,
    'WHERE id = $scanId AND user_id = $userId',
    { scanId, userId: caller.id },
    transaction,
  );
  if (!scan) throw createNotFoundError('scan');
  return scan;
}

export function createScanStatusError({ status }: Scan): ApiError {
  return new ApiError(
    'invalid_state',
    STATUS_MESSAGES[status] ?? "This photo hasn't been identified yet.",
  );
}

export function assertIdentified(scan: Scan): void {
  if (scan.status !== 'identified') throw createScanStatusError(scan);
}
