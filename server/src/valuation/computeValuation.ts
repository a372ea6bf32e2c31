import {
  exclusionReasonSchema,
  GRADES,
  type Printing,
  type Valuation,
} from '@foldline/contract';
import { countBy } from 'es-toolkit';
import { getHowToTell } from '../catalog/howToTell';
import { getPrintingLabel, getPrintingName } from '../catalog/printingLabels';
import { listPrintings } from '../catalog/printings';
import type { CatalogPrinting } from '../catalog/types';
import { estimateValue } from './estimate';
import type { Market } from './market';
import { describeBasis } from './model/describeBasis';
import { rateRarity } from './rarity';
import { classifySales, getValuedCopy } from './selectComps';
import type { Copy, RelatedSale } from './types';
import { computeVerdictInterval } from './verdictInterval';

const MAX_LISTED_COMP_COUNT = 100;
const MAX_LISTED_EXCLUDED_COUNT = 20;

type SaleListName = 'comps' | 'olderSales' | 'excludedSales' | 'ownSales';

/** A valuation whose sales still lack their source, title and link. */
interface ComputedValuation extends Omit<Valuation, SaleListName> {
  saleLists: Record<SaleListName, RelatedSale[]>;
}

function countExclusions(related: RelatedSale[]): Valuation['exclusions'] {
  const counts = countBy(related, ({ reason }) => reason ?? 'comp');
  return exclusionReasonSchema.options
    .filter(reason => reason in counts)
    .map(reason => ({ reason, count: counts[reason] }));
}

function listSales(related: RelatedSale[]): ComputedValuation['saleLists'] {
  return {
    comps: related
      .filter(({ reason }) => reason === null)
      .slice(0, MAX_LISTED_COMP_COUNT),
    olderSales: related
      .filter(({ reason }) => reason === 'too_old')
      .slice(0, MAX_LISTED_EXCLUDED_COUNT),
    excludedSales: related
      .filter(({ reason }) => reason !== null && reason !== 'too_old')
      .slice(0, MAX_LISTED_EXCLUDED_COUNT),
    ownSales: related.filter(({ sale }) => sale.isOwn),
  };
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
    name: getPrintingName(copy.printing, printings),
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
  const related = classifySales(copy, sales, today);
  return {
    workId: work.id,
    estimate,
    conditionGrade: copy.grade,
    compCount: related.filter(({ reason }) => reason === null).length,
    isUnsignedValue: copy.isAutographed && !valuedCopy.isAutographed,
    basis:
      estimate?.method === 'model' ? describeBasis(valuedCopy, market) : null,
    verdictInterval:
      estimate && computeVerdictInterval(valuedCopy, estimate, market),
    saleLists: listSales(related),
    exclusions: countExclusions(related),
    gradeValues: GRADES.flatMap(grade => {
      const atGrade = estimateValue({ ...copy, grade }, market);
      return atGrade ? { grade, fairCents: atGrade.fairCents } : [];
    }),
    printings,
    printingId: copy.printing.id,
  };
}
