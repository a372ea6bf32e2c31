import type { Printing } from '@foldline/contract';
import { getSizeInches } from '../../catalog/printingKeys';
import type { PrintingHints } from '../../recognition/types';
import { getMarketItem, type Market } from '../market';
import { isInCompWindow, selectMatchingSales } from '../selectComps';
import type { Subject } from '../types';
import { describePrintings } from './describePrintings';
import { getKnownOptions, isYearAllowed } from './knownOptions';
import {
  applyPrinting,
  compareOptions,
  createOption,
  type PrintingOption,
} from './options';
import { createReproductionOption } from './reproduction';

export interface Preselection {
  printing: Printing;
  /** What in the photo led to `printing`, or null when sales alone did. */
  evidence: string | null;
}

/** Allows for perspective, trimming and the half inch that copies vary by. */
const MAX_LOG_ASPECT_ERROR = 0.07;

/** A copyright notice can be dated the year before or after the printing. */
const COPYRIGHT_YEAR_TOLERANCE = 1;

function selectByYear(
  options: PrintingOption[],
  year: number,
): PrintingOption[] {
  const ofYear = options.filter(option => option.year === year);
  if (ofYear.length > 0) return ofYear;
  return options.filter(
    option =>
      option.year !== null &&
      Math.abs(option.year - year) <= COPYRIGHT_YEAR_TOLERANCE,
  );
}

/** The options that fit the border text. Empty when it decides nothing. */
function selectByBorder(
  options: PrintingOption[],
  hints: PrintingHints,
  market: Market,
): PrintingOption[] {
  const year = isYearAllowed(hints.year, market) ? hints.year : null;
  if (hints.type === null && year === null) return [];
  const ofType = options.filter(
    option => hints.type === null || option.type === hints.type,
  );
  const ofYear = year === null ? ofType : selectByYear(ofType, year);
  if (ofYear.length > 0) return ofYear;
  if (hints.type === 'rerelease') {
    return [createOption({ year, edition: 'Re-release', sizeLabel: null })];
  }
  if (hints.type !== null) return ofType;
  // A date that no known printing has, after the work's own, marks a reprint.
  const workYear = market.work?.year ?? Infinity;
  return year !== null && year > workYear + COPYRIGHT_YEAR_TOLERANCE
    ? options.filter(option => option.type === 'reproduction')
    : [];
}

/** Whether the option's size has this shape, or null when that is unknown. */
function hasAspectRatio(option: PrintingOption, ratio: number): boolean | null {
  const inches = option.sizeKey === null ? null : getSizeInches(option.sizeKey);
  if (!inches) return null;
  const expected = Math.log(inches.width / inches.height);
  // A key such as "24x36" has its short edge first, whatever the orientation.
  const isNamedFormat = !/^\d/.test(option.sizeKey ?? '');
  const observed = isNamedFormat ? Math.log(ratio) : -Math.abs(Math.log(ratio));
  return Math.abs(observed - expected) <= MAX_LOG_ASPECT_ERROR;
}

/**
 * Drops the genuine printings whose shape differs from the photo's. A
 * reproduction can have any shape, so shape never argues for or against one.
 */
function selectByShape(
  options: PrintingOption[],
  ratio: number | null,
): PrintingOption[] {
  if (ratio === null) return options;
  const genuine = options.filter(option => option.type !== 'reproduction');
  if (!genuine.some(option => hasAspectRatio(option, ratio))) return options;
  return options.filter(
    option =>
      option.type === 'reproduction' || hasAspectRatio(option, ratio) !== false,
  );
}

/** The most sold in the comp window, then at any date, then the cheapest. */
function selectMostSold(
  printings: Printing[],
  subject: Subject,
  market: Market,
): Printing {
  const [best] = printings
    .map(printing => {
      const item = getMarketItem(applyPrinting(subject, printing), market);
      const sales = selectMatchingSales(item, market.sales);
      return {
        printing,
        compCount: sales.filter(sale => isInCompWindow(sale, market.today))
          .length,
        saleCount: sales.length,
        // Every work offers Reproduction, so it must not win by default.
        isUnsoldReproduction:
          printing.type === 'reproduction' && sales.length === 0,
        fairCents: printing.estimate?.fairCents ?? Number.MAX_SAFE_INTEGER,
      };
    })
    .sort(
      (a, b) =>
        b.compCount - a.compCount ||
        b.saleCount - a.saleCount ||
        Number(a.isUnsoldReproduction) - Number(b.isUnsoldReproduction) ||
        a.fairCents - b.fairCents,
    );
  if (!best) throw new RangeError('printings must not be empty');
  return best.printing;
}

function describeBorder({ borderText, year }: PrintingHints): string | null {
  if (borderText) return `The border reads “${borderText}”.`;
  return year === null ? null : `The border is dated ${year}.`;
}

/** Chooses by the photo's border text and shape, then by sales. */
export function choosePrinting(
  subject: Subject,
  hints: PrintingHints | null,
  market: Market,
  now: Date,
): Preselection {
  const options = getKnownOptions(getMarketItem(subject, market), market);
  if (options.length === 0) options.push(createOption(subject));
  if (!options.some(option => option.type === 'reproduction')) {
    options.push(
      createReproductionOption(market.work ? null : createOption(subject)),
    );
  }
  options.sort(compareOptions);

  const byBorder = hints ? selectByBorder(options, hints, market) : [];
  const beforeShape = byBorder.length > 0 ? byBorder : options;
  const candidates = selectByShape(beforeShape, hints?.aspectRatio ?? null);
  const printing = selectMostSold(
    describePrintings(
      [...new Set([...options, ...candidates])],
      subject,
      market,
      now,
    ).filter(({ id }) => candidates.some(candidate => candidate.id === id)),
    subject,
    market,
  );

  const isShapeEvidence =
    candidates.length < beforeShape.length &&
    printing.type !== 'reproduction' &&
    printing.sizeLabel !== null;
  const sentences = [
    hints && byBorder.length > 0 && describeBorder(hints),
    isShapeEvidence &&
      `The sheet’s shape fits this size (${printing.sizeLabel}).`,
  ];
  return { printing, evidence: sentences.filter(Boolean).join(' ') || null };
}
