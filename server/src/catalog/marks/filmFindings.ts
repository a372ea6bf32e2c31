import type { CatalogWork } from '../types';
import { isInFirstRun } from '../works';
import { interpretCopyNumber } from './editionFindings';
import type { Interpretation, MarkOfType } from './types';

/** The two-digit years of NSS numbers with a slash. */
const SLASH_YEARS = { first: 40, last: 77 };
const COPY_WARNING = 'A copy can show the same number.';

function interpretRereleaseYear(year: number, reason: string): Interpretation {
  return {
    meaning: `${reason} ${COPY_WARNING}`,
    allowsPrinting: printing =>
      printing.type === 'rerelease' && (printing.year ?? year) === year,
    description: { type: 'rerelease', printingYear: year, variantKey: '' },
  };
}

export function interpretNssNumber(
  { year, isRerelease }: { year: number; isRerelease: boolean },
  work: CatalogWork,
): Interpretation {
  if (isRerelease && year > (work.year ?? 0)) {
    return interpretRereleaseYear(year, `The R marks a ${year} re-release.`);
  }
  if (work.year === null) {
    return { meaning: `This NSS number dates from ${year}. ${COPY_WARNING}` };
  }
  if (!isRerelease && isInFirstRun(work, year)) {
    return {
      meaning: `This NSS number is from ${year} and has no R, as on the first release. ${COPY_WARNING}`,
      allowsPrinting: ({ type }) => type === 'original',
    };
  }
  if (year <= work.year) {
    return {
      meaning: `As an NSS number it means ${year}, which does not fit a film of ${work.year}. Check the title and the number.`,
    };
  }
  const hasLateOriginal = work.printings.some(
    printing => printing.type === 'original' && printing.year === year,
  );
  const reason = `This NSS number is from ${year}, after the film first came out.`;
  return hasLateOriginal
    ? { meaning: `${reason} ${COPY_WARNING}` }
    : interpretRereleaseYear(year, reason);
}

/** Null when `mark` is neither an NSS number nor a copy number. */
export function interpretNssFraction(
  mark: MarkOfType<'fraction'>,
  work: CatalogWork,
): Interpretation | null {
  const { numerator, denominator } = mark;
  const isNssNumber =
    numerator >= SLASH_YEARS.first &&
    numerator <= SLASH_YEARS.last &&
    denominator < 1000;
  if (isNssNumber) {
    return interpretNssNumber(
      { year: 1900 + numerator, isRerelease: false },
      work,
    );
  }
  return (
    interpretCopyNumber(mark) && {
      meaning:
        'This is no NSS number. Written by hand, it marks a limited-edition print, not a theater’s poster.',
    }
  );
}

/** Null when the work has only one known design. */
export function interpretStyle(
  { letter }: MarkOfType<'style'>,
  work: CatalogWork,
): Interpretation | null {
  const variantKey = `style ${letter}`;
  const styleKeys = work.printings
    .map(printing => printing.variantKey)
    .filter(key => key.startsWith('style '));
  if (styleKeys.length === 0) return null;
  const meaning = 'The letter tells this film’s designs apart.';
  if (!styleKeys.includes(variantKey)) {
    return {
      meaning,
      allowsPrinting: printing => !styleKeys.includes(printing.variantKey),
    };
  }
  return {
    meaning,
    allowsPrinting: printing =>
      printing.type !== 'original' || printing.variantKey === variantKey,
    description: { variantKey },
  };
}
