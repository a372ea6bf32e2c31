import type { Transaction } from 'sequelize';
import { AppliedEdit } from '../db/models/AppliedEdit';

/** A request without `editId` is never treated as a repeat. */
interface EditKey {
  userId: string;
  recordId: string;
  editId: string | undefined;
}

export async function findAppliedEdit(
  { editId, ...key }: EditKey,
  transaction: Transaction,
): Promise<AppliedEdit | null> {
  if (!editId) return null;
  return AppliedEdit.findOne({ where: { ...key, editId }, transaction });
}

export async function recordAppliedEdit(
  { editId, ...key }: EditKey,
  appliedAt: Date,
  transaction: Transaction,
): Promise<void> {
  if (!editId) return;
  await AppliedEdit.create({ ...key, editId, appliedAt }, { transaction });
}
