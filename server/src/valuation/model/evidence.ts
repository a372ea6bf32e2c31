import { isPlainOriginal, isSameRelease } from '../../catalog/printings';
import type { CatalogPrinting, Identity } from '../../catalog/types';
import type { EpochDay } from '../days';
import type { Copy, SaleRecord, WorkSales } from '../types';
import {
  groupByPrinting,
  isLearnable,
  isReproduction,
  type SoldPrinting,
} from './soldPrintings';

export const MAX_PRINTING_SALE_COUNT = 20;

/** What is known about one printing on `day`. */
export interface Evidence {
  identity: Identity;
  day: EpochDay;
  /** Of any age, oldest first. */
  printingSales: SaleRecord[];
  otherPrintings: SoldPrinting[];
}

/**
 * The other sizes of the printing's release, else the regular originals, else
 * all, so that several foreign variants cannot outvote the one sheet.
 */
export function selectClosestPrintings(
  printing: CatalogPrinting,
  others: SoldPrinting[],
): SoldPrinting[] {
  const groups = [
    others.filter(({ identity }) => isSameRelease(identity.printing, printing)),
    others.filter(({ identity }) => isPlainOriginal(identity.printing)),
  ];
  return groups.find(group => group.length > 0) ?? others;
}

/** Never takes a reproduction's sale for a genuine printing, or the reverse. */
export function gatherEvidence(
  { printing, approximateYear }: Copy,
  workSales: WorkSales,
  day: EpochDay,
): Evidence {
  const year = workSales.work.year ?? approximateYear;
  const work = { ...workSales.work, year };
  const toDatedIdentity = (other: CatalogPrinting): Identity => ({
    work,
    printing:
      other.type === 'original'
        ? { ...other, year: other.year ?? year }
        : other,
  });
  const identity = toDatedIdentity(printing);
  const soldPrintings = groupByPrinting(
    workSales.sales.filter(isLearnable),
  ).filter(sold => isReproduction(sold.identity) === isReproduction(identity));
  const same = soldPrintings.find(
    sold => sold.identity.printing.id === printing.id,
  );
  const others = selectClosestPrintings(
    printing,
    soldPrintings.filter(sold => sold !== same),
  );
  return {
    identity,
    day,
    printingSales: same?.sales.slice(-MAX_PRINTING_SALE_COUNT) ?? [],
    otherPrintings: others.map(sold => ({
      identity: toDatedIdentity(sold.identity.printing),
      sales: sold.sales.slice(-MAX_PRINTING_SALE_COUNT),
    })),
  };
}

export function hasWorkSales(evidence: Evidence): boolean {
  return evidence.printingSales.length + evidence.otherPrintings.length > 0;
}
