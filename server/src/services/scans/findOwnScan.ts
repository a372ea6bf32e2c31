import type { ScanStatus } from '@foldline/contract';
import type { Transaction } from 'sequelize';
import { Scan } from '../../db/models/Scan';
import type { Caller } from '../accounts/caller';
import { ApiError, createNotFoundError } from '../ApiError';

const STATUS_MESSAGES: Partial<Record<ScanStatus, string>> = {
  saved: 'This scan has already been saved.',
  discarded: 'This scan has been discarded.',
};

export function findOwnScan(
  caller: Caller,
  scanId: string,
  transaction?: Transaction,
): Promise<Scan> {
  return Scan.findOne({
    where: { id: scanId, userId: caller.id },
    rejectOnEmpty: createNotFoundError('scan'),
    transaction,
  });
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
