import type { Description } from '@foldline/contract';
import type { Transaction } from 'sequelize';
import { listPrintings } from '../../catalog/printings';
import type { PrintingLabels } from '../../catalog/types';
import { createFieldError } from '../ApiError';
import { loadWorksById, storeIdentities } from '../catalog/catalogStore';
import { describeIdentity } from './resolveEntries';

/** The fields of a scan or poster that a switch of printing reads. */
interface PrintingChoice {
  userId: string;
  workId: string;
  printingId: string;
  previousLabels: Record<string, PrintingLabels>;
}

export function getPrintingLabels({
  year,
  edition,
  sizeLabel,
}: PrintingLabels): PrintingLabels {
  return { year, edition, sizeLabel };
}

/**
 * Stores the printing `printingId` and returns the text to show for it. The
 * current text is kept, so that switching back restores what was typed.
 */
export async function switchPrinting(
  choice: PrintingChoice,
  description: Description,
  printingId: string,
  now: Date,
  transaction: Transaction,
): Promise<
  { labels: PrintingLabels } & Pick<PrintingChoice, 'previousLabels'>
> {
  const [work] = await loadWorksById(
    [choice.workId],
    choice.userId,
    transaction,
  );
  const printing =
    work && listPrintings(work).find(({ id }) => id === printingId);
  if (!work || !printing) {
    throw createFieldError('printingId', 'Choose one of the printings shown');
  }
  await storeIdentities([{ work, printing }], transaction);

  const { [printingId]: restoredLabels, ...previousLabels } = {
    ...choice.previousLabels,
    [choice.printingId]: getPrintingLabels(description),
  };
  return {
    labels:
      restoredLabels ??
      getPrintingLabels(describeIdentity({ work, printing }, now)),
    previousLabels,
  };
}
