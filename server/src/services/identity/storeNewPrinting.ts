import type { NewPrinting } from '@foldline/contract';
import type { Transaction } from 'sequelize';
import { parseDescription } from '../../catalog/description';
import { resolvePrinting } from '../../catalog/resolvePrinting';
import { createNotFoundError } from '../ApiError';
import { loadWorksById, storeIdentities } from '../catalog/catalogStore';

/** Adds the printing that `labels` describe, for that user alone. Returns its id. */
export async function storeNewPrinting(
  { userId, workId }: { userId: string; workId: string },
  labels: NewPrinting,
  transaction: Transaction,
): Promise<string> {
  const [work] = await loadWorksById([workId], userId, transaction);
  if (!work) throw createNotFoundError('title');
  const description = parseDescription({
    title: work.title,
    kind: work.kind,
    ...labels,
  });
  const printing = resolvePrinting(work, description, userId);
  await storeIdentities([{ work, printing }], transaction);
  return printing.id;
}
