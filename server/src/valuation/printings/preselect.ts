import { ASSUMED_GRADE, type Printing } from '@foldline/contract';
import type { PrintingHints } from '../../recognition/types';
import { adjustPrice } from '../compsRule';
import { estimateValue } from '../estimate';
import { getMarketItem, type Market } from '../market';
import { isInCompWindow, selectMatchingSales } from '../selectComps';
import { getMedian } from '../statistics';
import type { Subject } from '../types';
import { describePrinting } from './describePrinting';
import { getKnownOptions } from './knownOptions';
import {
  applyPrinting,
  compareOptions,
  createOption,
  type PrintingOption,
} from './options';
import { selectByBorder, selectByShape } from './photoHints';
import { createReproductionOption } from './reproduction';

export interface Preselection {
  printing: Printing;
  /** What in the photo led to `printing`, or null when sales alone did. */
  evidence: string | null;
}

const STANDARD_SIZE_KEYS = [null, 'one sheet'];

function getPopularity(
  option: PrintingOption,
  subject: Subject,
  market: Market,
) {
  const item = getMarketItem(applyPrinting(subject, option), market);
  const sales = selectMatchingSales(item, market.sales);
  const isUnsold = sales.length === 0;
  const medianCents = isUnsold
    ? Number.MAX_SAFE_INTEGER
    : getMedian(sales.map(sale => adjustPrice(sale, ASSUMED_GRADE)));
  return {
    option,
    compCount: sales.filter(sale => isInCompWindow(sale, market.today)).length,
    saleCount: sales.length,
    // Without a sale, these must not win merely by being the cheapest.
    isUnsoldReproduction: isUnsold && option.type === 'reproduction',
    isUnsoldOddSize: isUnsold && !STANDARD_SIZE_KEYS.includes(option.sizeKey),
    priceCents:
      estimateValue(item, ASSUMED_GRADE, market)?.fairCents ?? medianCents,
  };
}

/** The most sold in the comp window, then at any date, then the cheapest. */
function selectMostSold(
  options: readonly PrintingOption[],
  subject: Subject,
  market: Market,
): PrintingOption {
  const [best] = options
    .map(option => getPopularity(option, subject, market))
    .sort(
      (a, b) =>
        b.compCount - a.compCount ||
        b.saleCount - a.saleCount ||
        Number(a.isUnsoldReproduction) - Number(b.isUnsoldReproduction) ||
        Number(a.isUnsoldOddSize) - Number(b.isUnsoldOddSize) ||
        a.priceCents - b.priceCents ||
        compareOptions(a.option, b.option),
    );
  if (!best) throw new RangeError('options must not be empty');
  return best.option;
}

/** Unlike `listOptions`, takes the subject as a work rather than as a printing. */
function listCandidates(subject: Subject, market: Market): PrintingOption[] {
  const options = getKnownOptions(getMarketItem(subject, market), market);
  if (options.length === 0) options.push(createOption(subject));
  if (!options.some(option => option.type === 'reproduction')) {
    options.push(
      createReproductionOption(market.work ? null : createOption(subject)),
    );
  }
  return options;
}

/** Chooses by the photo's border text and shape, then by sales. */
export function choosePrinting(
  subject: Subject,
  hints: PrintingHints | null,
  market: Market,
  now: Date,
): Preselection {
  const options = listCandidates(subject, market);
  const byBorder = hints ? selectByBorder(options, hints, market) : [];
  const beforeShape = byBorder.length > 0 ? byBorder : options;
  const byShape = selectByShape(beforeShape, hints?.aspectRatio ?? null);
  const option = selectMostSold(byShape, subject, market);

  const sentences = [];
  const fitsBorder =
    byBorder.length > 0 && (hints?.type ?? option.type) === option.type;
  if (fitsBorder && hints?.borderText) {
    sentences.push(`The border reads “${hints.borderText}”.`);
  }
  if (
    byShape.length < beforeShape.length &&
    option.type !== 'reproduction' &&
    option.sizeLabel
  ) {
    sentences.push(`The sheet’s shape fits this size (${option.sizeLabel}).`);
  }
  return {
    printing: describePrinting(option, options, subject, market, now),
    evidence: sentences.join(' ') || null,
  };
}
