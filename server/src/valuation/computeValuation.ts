import { GRADES, type Printing, type Valuation } from '@foldline/contract';
import { getHowToTell } from '../catalog/howToTell';
import { getPrintingLabel } from '../catalog/printingLabels';
import { listPrintings } from '../catalog/printings';
import type { CatalogPrinting } from '../catalog/types';
import { estimateValue } from './estimate';
import type { Market } from './market';
import { describeBasis } from './model/describeBasis';
import { rateRarity } from './rarity';
import {
  countExclusions,
  getValuedCopy,
  isInCompWindow,
  selectMatchingSales,
} from './selectComps';
import type { Copy, SaleRecord } from './types';

const MAX_LISTED_COMP_COUNT = 100;
const MAX_LISTED_OLDER_SALE_COUNT = 20;

/** A valuation whose sales still lack their source, title and link. */
interface ComputedValuation extends Omit<Valuation, 'comps' | 'olderSales'> {
  comps: SaleRecord[];
  olderSales: SaleRecord[];
}

/** Labels the copy's printing among `printings`, and values the copy. */
function describePrinting(
  copy: Copy,
  printings: readonly CatalogPrinting[],
  market: Market,
  now: Date,
): Printing {
  const { id, type, year, edition, sizeLabel } = copy.printing;
  const estimate = estimateValue(copy, market);
  return {
    id,
    type,
    label: getPrintingLabel(copy.printing, printings),
    year,
    edition,
    sizeLabel,
    ...rateRarity(copy, market),
    howToTell: getHowToTell(copy.printing, market.work.kind),
    estimate: estimate && { ...estimate, computedAt: now.toISOString() },
  };
}

/** Values `copy`, and a like copy of each other printing of its work. */
export function computeValuation(
  copy: Copy,
  market: Market,
  now: Date,
): ComputedValuation {
  const { work, sales, today } = market;
  const printings = listPrintings(work).map((printing, _index, all) =>
    describePrinting({ ...copy, printing }, all, market, now),
  );
  const estimate =
    printings.find(({ id }) => id === copy.printing.id)?.estimate ?? null;

  const valuedCopy = getValuedCopy(copy, sales, today);
  const newestFirst = selectMatchingSales(valuedCopy, sales).reverse();
  const comps = newestFirst.filter(sale => isInCompWindow(sale, today));
  return {
    workId: work.id,
    estimate,
    conditionGrade: copy.grade,
    compCount: comps.length,
    isUnsignedValue: copy.isAutographed && !valuedCopy.isAutographed,
    basis:
      estimate?.method === 'model' ? describeBasis(valuedCopy, market) : null,
    comps: comps.slice(0, MAX_LISTED_COMP_COUNT),
    olderSales: newestFirst
      .slice(comps.length)
      .slice(0, MAX_LISTED_OLDER_SALE_COUNT),
    exclusions: countExclusions(valuedCopy, sales, today),
    gradeValues: GRADES.flatMap(grade => {
      const atGrade = estimateValue({ ...copy, grade }, market);
      return atGrade ? { grade, fairCents: atGrade.fairCents } : [];
    }),
    printings,
    printingId: copy.printing.id,
  };
}
