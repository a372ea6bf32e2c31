import type { Estimate, ValuedWork } from '@foldline/contract';
import { listPrintings } from '../../catalog/printings';
import type { CatalogPrinting } from '../../catalog/types';
import { toEpochDay } from '../../valuation/days';
import { estimateValue } from '../../valuation/estimate';
import type { Caller } from '../accounts/caller';
import { loadWorksById } from '../catalog/catalogStore';
import { findWorkIdsWithReferences } from '../recognition/references';
import { createUnsignedCopy } from '../valuation/loadCopies';
import { loadMarkets } from '../valuation/loadMarket';

interface SummarizedWork {
  summary: ValuedWork;
  /** The default printing first. */
  printings: CatalogPrinting[];
  /** At the assumed grade. */
  estimatePrinting(printing: CatalogPrinting): Estimate | null;
}

/** By id, those of `workIds` that exist and that the caller may see. */
export async function summarizeWorks(
  caller: Caller,
  workIds: string[],
  now: Date,
): Promise<Map<string, SummarizedWork>> {
  if (workIds.length === 0) return new Map();
  const [works, { getWorkMarket }, illustratedIds] = await Promise.all([
    loadWorksById(workIds, caller.id),
    loadMarkets(workIds, [caller.id]),
    findWorkIdsWithReferences(workIds),
  ]);
  return new Map(
    works.map(work => {
      const { id, title, kind, year, credits } = work;
      const market = getWorkMarket(work, caller.id, toEpochDay(now));
      const printings = listPrintings(work);
      function estimatePrinting(printing: CatalogPrinting) {
        const estimate = estimateValue(createUnsignedCopy(printing), market);
        return estimate && { ...estimate, computedAt: now.toISOString() };
      }
      const summary = {
        id,
        title,
        kind,
        year,
        credits,
        hasThumbnail: illustratedIds.has(id),
        estimate: estimatePrinting(printings[0]!),
      };
      return [id, { summary, printings, estimatePrinting }];
    }),
  );
}
