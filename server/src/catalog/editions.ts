import type { PrintingType } from '@foldline/contract';
import { cacheResults } from './cacheResults';
import * as vocabulary from './editionVocabulary';
import { normalizeText } from './normalizeTitle';
import { DIMENSIONS, findSize, FORMAT_NAME } from './sizes';

/** What the text of an edition states about the printing. */
export interface Edition {
  /** Null when the text does not say, as with "Teaser" or "Signed". */
  type: PrintingType | null;
  variantKey: string;
  /** From "R79" or "1979 re-release". */
  year: number | null;
  /** From "US one sheet". */
  sizeKey: string | null;
  /** True for "Original?" and "Probably a reprint". */
  isUncertain: boolean;
}

function createWordPattern(source: string, flags = ''): RegExp {
  return new RegExp(`\\b(?:${source})\\b`, flags);
}

const REPRODUCTION = createWordPattern(vocabulary.REPRODUCTION);
/** In a listing these may describe an original: "nice copy", "modern print". */
const COPY = /(?:^|, )(?:(?:a )?copy|modern(?: print| poster)?)(?:,|$)/;
const REPRINT = createWordPattern(vocabulary.REPRINT);
const RERELEASE = createWordPattern(vocabulary.RERELEASE);
const ORIGINAL = createWordPattern(vocabulary.ORIGINAL);
const LATER_PRINTING = /\b(?:printing [2-9]|later printing|anniversary)\b/;
const VARIANT = createWordPattern(vocabulary.VARIANT, 'g');
const COPY_TERM = createWordPattern(vocabulary.COPY_TERM);
const UNCERTAINTY = createWordPattern(vocabulary.UNCERTAINTY);
const FILLER = createWordPattern(vocabulary.FILLER, 'g');
const PLAIN_VERSION = new RegExp(
  `^(?:(?:${vocabulary.FILLER}|${vocabulary.ORIGINAL}|${vocabulary.COPY_TERM}) )?(?:version|style)$`,
);

const SIZE = new RegExp(`${FORMAT_NAME.source}|${DIMENSIONS.source}`, 'gi');
const PHRASE_SEPARATOR = /[,;()·|]|\s[-–—/]\s/;
const DENIAL = createWordPattern(
  `${vocabulary.DENIAL}|facsimile signature`,
  'g',
);
/** A signer's name may hold any word, such as "French". */
const SIGNER = /(?<=\b(?:signed|autographed|inscribed)) by .*/;
/** Where and when one copy was bought or treated says nothing of its printing. */
const PROVENANCE =
  /\b(?:bought|purchased|acquired|inherited|gift(?:ed)?)\b.*|(?<=(?:signed|autographed|restored|backed|framed)) (?:in|at) .*/i;
const BARE_ORDINAL = new RegExp(`^(?:${vocabulary.ORDINAL})$`);
const NUMBERED_PRINTING = createWordPattern(
  `(${vocabulary.ORDINAL}) (?:print(?:ing)?|edition|release|issue|run)|[or]p ?(\\d)`,
);
const YEAR = /\b(?:r ?(\d\d)|r?((?:18|19|20)\d\d))\b/;
const EDITION_SIZE = /\d+ ?\/ ?\d{4}\b|\bof \d{4}\b/gi;
/** "R29" is read as 2029, and "R30" as 1930. */
const CENTURY_PIVOT = 30;

/** Rewrites "second printing", "2nd" and "RP-2" as "printing 2". */
function normalizePrintingNumber(text: string): string {
  const fullText = text.replace(BARE_ORDINAL, '$& printing');
  return fullText.replace(NUMBERED_PRINTING, (_match, ordinal, digit) => {
    const word: string = ordinal ?? digit;
    return `printing ${vocabulary.ORDINALS.indexOf(word) + 1 || word.charAt(0)}`;
  });
}

function normalizePhrase(phrase: string): string {
  return normalizePrintingNumber(normalizeText(phrase.replace(SIZE, ' ')))
    .replace(DENIAL, '')
    .replace(SIGNER, '')
    .replace(/\b([a-f]) style\b/, 'style $1')
    .replace(/\banniv\b/, 'anniversary');
}

function findType(text: string): PrintingType | null {
  if (REPRODUCTION.test(text)) return 'reproduction';
  // The concert trade calls a genuine second printing a reprint.
  if (RERELEASE.test(text) || LATER_PRINTING.test(text)) return 'rerelease';
  if (REPRINT.test(text)) return 'reproduction';
  if (ORIGINAL.test(text)) return 'original';
  return COPY.test(text) ? 'reproduction' : null;
}

function findKnownVariants(text: string): string[] {
  return (text.match(VARIANT) ?? [])
    .filter(name => !PLAIN_VERSION.test(name))
    .map(name => vocabulary.VARIANT_SYNONYMS[name] ?? name);
}

/**
 * A phrase of unknown words names a variant ("Kraft paper"), unless it follows
 * the printing's type or format, where it is a remark ("Original, from Bob").
 */
function findVariantKey(phrases: string[]): string {
  const names: string[] = [];
  let isPrintingStated = false;
  for (const phrase of phrases) {
    const text = normalizePhrase(phrase);
    isPrintingStated ||= findType(text) !== null || findSize(phrase) !== null;
    if (!isPrintingStated && !COPY_TERM.test(text)) {
      names.push(text.replace(VARIANT, '').replace(FILLER, ''));
    }
    names.push(...findKnownVariants(text));
  }
  return normalizeText([...new Set(names)].join(' '));
}

function findYear(text: string): number | null {
  const [, shortYear, fullYear] =
    YEAR.exec(normalizeText(text.replace(EDITION_SIZE, ''))) ?? [];
  if (fullYear) return Number(fullYear);
  if (!shortYear) return null;
  return Number(shortYear) + (Number(shortYear) < CENTURY_PIVOT ? 2000 : 1900);
}

const parseEditionText = cacheResults((text): Edition => {
  const phrases = text.split(PHRASE_SEPARATOR);
  const shortPhrases = phrases.map(phrase => phrase.replace(PROVENANCE, ''));
  // The year in "Signed 1998" is not the printing's.
  const printingPhrases = shortPhrases.filter(phrase => {
    const words = normalizePhrase(phrase);
    return findType(words) !== null || !COPY_TERM.test(words);
  });
  return {
    type: findType(phrases.map(normalizePhrase).join(', ')),
    variantKey: findVariantKey(shortPhrases),
    year: findYear(printingPhrases.join(', ')),
    sizeKey: findSize(text),
    isUncertain: text.includes('?') || UNCERTAINTY.test(normalizeText(text)),
  };
});

export function parseEdition(text: string | null): Readonly<Edition> {
  return parseEditionText(text ?? '');
}
