import type { PrintingType } from '@foldline/contract';
import { normalizeText } from './normalizeTitle';
import { findSize } from './sizes';

const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'];

const ORDINAL = `${ORDINALS.join('|')}|\\d(?:st|nd|rd|th)`;
const BARE_ORDINAL = new RegExp(`^(?:${ORDINAL})$`);
const NUMBERED_PRINTING = new RegExp(
  `\\b(?:(${ORDINAL}) (?:print(?:ing)?|edition|release|issue)|[or]p ?(\\d))\\b`,
);
const REPRODUCTION =
  /\b(?:repro(?:duction)?|replica|facsimile|restrike|bootleg|commercial)\b/;
const REPRINT = /\b(?:re ?print(?:ed)?|rp)\b/;
const RERELEASE =
  /\b(?:(?:\d{4} )?re ?(?:released?|issued?)(?: \d{4})?|rr|r ?(?:19|20)?\d\ds?)\b/g;
const ORIGINAL =
  /\b(?:orig(?:inal)?(?: theatrical)?(?: (?:release|issue|print(?:ing)?|edition))?|printing 1)\b/g;
/** Text made only of these words names no variant: "US", "Regular edition". */
const NO_VARIANT =
  /^(?:\s|\b(?:usa?|u s|domestic|regular|standard|theatrical|unsigned|release|issue|edition|printing)\b)*$/;
const YEAR_OF_ORIGINAL = /\b\d{4}(?= orig)|(?<=\borig[a-z ]*)(?<!of )\b\d{4}\b/;
const YEAR = /\b(?:r ?(\d\d)|r?((?:18|19|20)\d\d))\b/;
/** "R29" is read as 2029, and "R30" as 1930. */
const CENTURY_PIVOT = 30;

/** Rewrites "second printing", "2nd" and "RP-2" as "printing 2". */
function normalizePrintingNumber(text: string): string {
  const fullText = text.replace(BARE_ORDINAL, '$& printing');
  return fullText.replace(NUMBERED_PRINTING, (_match, ordinal, digit) => {
    const word: string = ordinal ?? digit;
    return `printing ${ORDINALS.indexOf(word) + 1 || word.charAt(0)}`;
  });
}

/**
 * The key on which editions are matched: "original" (also for blank text),
 * "rerelease", "reproduction", or normalized text such as "teaser",
 * "printing 2" or "rerelease style b". A key normalizes to itself.
 */
export function normalizeEdition(text: string | null): string {
  const edition = normalizePrintingNumber(normalizeText(text ?? ''));
  if (REPRODUCTION.test(edition)) return 'reproduction';
  // The concert trade calls a genuine second printing a reprint.
  const isLaterPrinting = /\bprinting [2-9]\b/.test(edition);
  if (REPRINT.test(edition) && !isLaterPrinting) return 'reproduction';

  const withoutRerelease = edition.replace(RERELEASE, '');
  const remainder = withoutRerelease
    .replace(YEAR_OF_ORIGINAL, '')
    .replace(ORIGINAL, '')
    .replace(REPRINT, '');
  const variant = NO_VARIANT.test(remainder) ? '' : remainder;
  const prefix = withoutRerelease === edition ? '' : 'rerelease';
  return normalizeText(`${prefix} ${variant}`) || 'original';
}

/** The year that `normalizeEdition` removes from "R79" or "1979 re-release". */
export function findEditionYear(text: string | null): number | null {
  const match = text && YEAR.exec(normalizeText(text));
  if (!match || normalizeEdition(text).includes(match[0])) return null;
  const [, shortYear, fullYear] = match;
  if (fullYear) return Number(fullYear);
  return Number(shortYear) + (Number(shortYear) < CENTURY_PIVOT ? 2000 : 1900);
}

/** Teasers, styles and variants are originals; later printings are not. */
export function getPrintingType(editionKey: string): PrintingType {
  if (editionKey === 'reproduction') return 'reproduction';
  return /\b(?:rerelease|printing \d|later|anniversary)\b/.test(editionKey)
    ? 'rerelease'
    : 'original';
}

/**
 * The key on which sizes are matched, or null for blank text. "1sh",
 * "One Sheet" and `27" x 41"` give "one sheet"; "36 x 24 in" gives "24x36".
 */
export function normalizeSize(text: string | null): string | null {
  if (text === null) return null;
  return findSize(text) ?? (normalizeText(text) || null);
}

/** Upper-cases the first letter, style letters and codes such as "b2". */
function capitalizeKey(key: string): string {
  return key.replace(/^.|(?<= )[a-z]\d?(?= |$)/g, text => text.toUpperCase());
}

/** Display text that `normalizeEdition` maps back to `editionKey`. */
export function getEditionLabel(editionKey: string): string | null {
  if (editionKey === 'original') return null;
  return capitalizeKey(
    editionKey
      .replace('rerelease', 're-release')
      .replace(
        /printing ([2-9])/,
        (_match, digit) =>
          `${ORDINALS[Number(digit) - 1] ?? `${digit}th`} printing`,
      ),
  );
}

/** Display text that `normalizeSize` maps back to `sizeKey`. */
export function getSizeLabel(sizeKey: string): string {
  return capitalizeKey(sizeKey).replace(/^(\d+)x(\d+)$/, '$1 × $2 in');
}
