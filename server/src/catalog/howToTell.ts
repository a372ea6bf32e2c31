import type { Kind } from '@foldline/contract';
import type { CatalogPrinting } from './types';

/** The years in which US film posters usually carried an NSS number. */
const NSS_YEARS = { first: 1940, last: 1984 };

const REPRODUCTION_ADVICE =
  'A later copy made for display. Look for glossy or bright white paper, fuzzy small print, a barcode or a newer copyright line.';

/** The two digits that start an NSS number, or null outside the NSS years. */
function getNssPrefix(year: number | null, kind: Kind): string | null {
  if (kind !== 'movie' || year === null) return null;
  return year >= NSS_YEARS.first && year <= NSS_YEARS.last
    ? String(year).slice(2)
    : null;
}

function describeRerelease({ year }: CatalogPrinting, kind: Kind): string {
  const nssPrefix = getNssPrefix(year, kind);
  if (nssPrefix) {
    return `Printed for a later run of the film. The number in the bottom border usually starts with R${nssPrefix}.`;
  }
  return `An official later printing. Look for ${year ?? 'a later date'} or a printing number in the small print.`;
}

function describeOriginal(printing: CatalogPrinting, kind: Kind): string {
  if (/\b(?:teaser|advance)\b/.test(printing.variantKey)) {
    return 'Issued ahead of the release. It often says “coming” or gives a date, with few credits.';
  }
  if (printing.variantKey !== '') {
    return 'A separate version. Compare the artwork, the colors and any marks in the margin.';
  }
  const nssPrefix = getNssPrefix(printing.year, kind);
  if (nssPrefix) {
    return `From the first release. The number in the bottom border usually starts with ${nssPrefix}, with no R before it.`;
  }
  return kind === 'music' || kind === 'sports'
    ? 'Printed before the event. The small print shows no later date or printing number.'
    : 'From the first printing. The small print is sharp and shows no later date.';
}

/** The catalog's advice, else general advice for the printing's type and era. */
export function getHowToTell(printing: CatalogPrinting, kind: Kind): string {
  if (printing.howToTell) return printing.howToTell;
  if (printing.type === 'reproduction') return REPRODUCTION_ADVICE;
  return printing.type === 'rerelease'
    ? describeRerelease(printing, kind)
    : describeOriginal(printing, kind);
}
