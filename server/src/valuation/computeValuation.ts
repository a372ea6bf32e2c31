import { GRADES, type Valuation } from '@foldline/contract';
import { estimateValue } from './estimate';
import { getMarketItem, type Market } from './market';
import { describeBasis } from './model/describeBasis';
import { describePrinting } from './printings/describePrinting';
import { listOptions } from './printings/listOptions';
import { applyPrinting } from './printings/options';
import {
  countExclusions,
  isInCompWindow,
  selectMatchingSales,
} from './selectComps';
import type { SaleRecord, Subject } from './types';

const MAX_LISTED_COMP_COUNT = 100;
const MAX_LISTED_OLDER_SALE_COUNT = 20;

/** A valuation whose sales still lack their source, title and link. */
interface ComputedValuation extends Omit<Valuation, 'comps' | 'olderSales'> {
  comps: SaleRecord[];
  olderSales: SaleRecord[];
}

/** Values the printing with `printingId` or, failing that, the subject's own. */
export function computeValuation(
  subject: Subject,
  market: Market,
  now: Date,
  printingId?: string | null,
): ComputedValuation {
  const { options, ownOption } = listOptions(subject, market);
  const option = options.find(({ id }) => id === printingId) ?? ownOption;
  const printings = options.map(entry =>
    describePrinting(entry, options, subject, market, now),
  );

  const item = getMarketItem(applyPrinting(subject, option), market);
  const newestFirst = selectMatchingSales(item, market.sales).reverse();
  const comps = newestFirst.filter(sale => isInCompWindow(sale, market.today));
  const estimate =
    printings.find(({ id }) => id === option.id)?.estimate ?? null;
  return {
    estimate,
    conditionGrade: subject.conditionGrade,
    compCount: comps.length,
    basis:
      estimate?.method === 'model'
        ? describeBasis(item, subject.credits, market)
        : null,
    comps: comps.slice(0, MAX_LISTED_COMP_COUNT),
    olderSales: newestFirst
      .slice(comps.length)
      .slice(0, MAX_LISTED_OLDER_SALE_COUNT),
    exclusions: countExclusions(item, market.sales, market.today),
    gradeValues: GRADES.flatMap(grade => {
      const atGrade = estimateValue(item, grade, market);
      return atGrade ? { grade, fairCents: atGrade.fairCents } : [];
    }),
    printings,
    printingId: option.id,
  };
}
