// OCR drops some spaces, so these patterns rarely rely on word boundaries.
// "?" stands for a doubtful digit, and no number may touch one.
import type { Mark, MarkOfType } from './types';

type SeriesMark = MarkOfType<'series_number'>;

/** "R72/210". The R is not the last letter of a title. */
const RERELEASE_NUMBER =
  /(?<![A-Z])R[ .-]{0,2}([4-9]\d) ?[/-] ?\d{1,3}(?![\d?/])/g;
/** From mid-1977: "780012", "R820106". */
const SLASHLESS_NUMBER =
  /((?<![A-Z])R[ .-]{0,2})?(?<![\d?#/])(7[7-9]|[89]\d)0[0-2]\d\d(?![\d?/])/g;
/** Not part of a date such as "6/14/69" or a size such as "13 3/16". */
const FRACTION = /(?<![\d?/$])(\d{1,4}) ?\/ ?(\d{1,4})(?![\d?/])/g;
/** The recognizer has no © and reads it as C, @, O or nothing. */
const COPYRIGHT_YEARS =
  /(?:(?:copyright|copr\.?)\s*\(?[c©@o0?]?\)?|(?<![a-z\d])\(?[co0?]\)?|[©@])\s*(?:(?:19|20)\d\d ?[,&-] ?)*((?:19|20)\d\d)(?![\d?])/gi;
const OWNER_TERM = String.raw`all ?rights|inc\b|corp|ltd|llc|co\.|company|pictures|studio|productions|entertainment|enterprises|publi|press|prints|posters|graphics|editions|presents|bill ?graham|family ?dog`;
const STREET_TERM = String.raw`street|\bst\b|\bave|blvd|road|\brd\b|drive|broadway|plaza`;
/** A year before a company's name, and not a house number or a founding year. */
const YEAR_BEFORE_OWNER = new RegExp(
  String.raw`(?<![\w?#$/-]|(?:since|est\.?|established|founded|no\.?|box) )((?:19|20)\d\d)(?![^\d\n]{0,25}(?:${STREET_TERM}))(?=(?:(?!\n\n)[^\d?]){1,40}?(?:${OWNER_TERM}))`,
  'gi',
);
/** Two groups of digits, between guard bars that OCR may read as characters. */
const BARCODE =
  /(?<![\d?])(?:[\d?][ |lI"'!]{0,3})?[\d?]{5,7}[ |lI"'!]{0,3}[\d?]{5,7}(?:[ |lI"'!]{0,3}\d)?(?![\d?])/g;
const LIST_OF_YEARS = /^(?:(?:19|20)\d\d ?)+$/;
const FIRST_BARCODE_YEAR = 1974;

const PRINTING_SUFFIX = String.raw`(?: ?\( ?(\d) ?\)?| ?-(?:[OR]P-?)?(\d))?(?![\d?])`;
const SERIES_NUMBER = new RegExp(
  String.raw`(?<![A-Z])(BGP|BG|FD|NR)[ #.-]{0,3}(\d{1,3})${PRINTING_SUFFIX}`,
  'g',
);
/** "No. 26-3", on a poster that names its series in words. */
const BARE_SERIES_NUMBER = new RegExp(
  String.raw`(?:N[o0]\.?|#) ?(\d{1,3})${PRINTING_SUFFIX}`,
  'gi',
);
const SERIES_NAMES = {
  FD: /family\s*dog/i,
  BG: /bill\s*graham(?!\s*(?:presents|civic))/i,
  NR: /neon\s*rose/i,
};

export function findBarcodes(text: string): Mark[] {
  return [...text.matchAll(BARCODE)]
    .map(([digits]) => digits.replace(/[^\d?]+/g, ' '))
    .filter(
      digits => !LIST_OF_YEARS.test(digits) && !/(?:\?.*){3}/.test(digits),
    )
    .map(digits => ({
      type: 'barcode',
      text: digits,
      year: FIRST_BARCODE_YEAR,
    }));
}

export function findNssNumbers(text: string): Mark[] {
  const createMark = (quote: string, year = '', prefix = ''): Mark => ({
    type: 'nss_number',
    text: quote,
    year: 1900 + Number(year),
    isRerelease: prefix !== '',
  });
  const slashless = text.replace(BARCODE, '\n').matchAll(SLASHLESS_NUMBER);
  return [
    ...Array.from(text.matchAll(RERELEASE_NUMBER), ([quote, year]) =>
      createMark(quote, year, 'R'),
    ),
    ...Array.from(slashless, ([quote, prefix, year]) =>
      createMark(quote, year, prefix),
    ),
  ];
}

export function findFractions(text: string): Mark[] {
  const matches = text.replace(RERELEASE_NUMBER, '\n').matchAll(FRACTION);
  return Array.from(matches, ([, numerator, denominator]) => ({
    type: 'fraction',
    text: `${numerator}/${denominator}`,
    numerator: Number(numerator),
    denominator: Number(denominator),
  }));
}

export function findCopyrights(text: string): Mark[] {
  const findMarks = (pattern: RegExp, prefix: string): Mark[] =>
    Array.from(text.matchAll(pattern), ([, year]) => ({
      type: 'copyright',
      text: prefix + year,
      year: Number(year),
    }));
  // The quote has a © only where one was read.
  return [
    ...findMarks(COPYRIGHT_YEARS, '© '),
    ...findMarks(YEAR_BEFORE_OWNER, ''),
  ];
}

export function findSeriesNumbers(text: string): SeriesMark[] {
  const createMark = (
    quote: string,
    [series, number, bracketed, suffix = bracketed]: string[],
  ): SeriesMark => ({
    type: 'series_number',
    text: quote.trim(),
    code: `${series}-${Number(number)}`,
    printingNumber: suffix ? Number(suffix) : null,
  });
  const marks = Array.from(text.matchAll(SERIES_NUMBER), match =>
    createMark(match[0], match.slice(1)),
  );
  const [namedSeries] =
    Object.entries(SERIES_NAMES).find(([, name]) => name.test(text)) ?? [];
  if (marks.length > 0 || !namedSeries) return marks;
  return Array.from(text.matchAll(BARE_SERIES_NUMBER), match =>
    createMark(match[0], [namedSeries, ...match.slice(1)]),
  );
}
