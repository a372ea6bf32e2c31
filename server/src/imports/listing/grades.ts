import type { Grade } from '@foldline/contract';

// The scales are model-labelled: the trade has no common standard, and one
// word means different grades at different sellers.
type Scale = Record<string, number>;

const AUCTION_SCALE: Scale = {
  mint: 10,
  'near mint/mint': 9,
  'near mint': 9,
  'very fine/near mint': 9,
  excellent: 8,
  'very fine': 8,
  'very fine-': 7,
  'fine/very fine': 7,
  fine: 6,
  'fine-': 5,
  'very good/fine': 5,
  'very good': 4,
  good: 3,
  fair: 2,
  poor: 1,
};

const EMOVIEPOSTER_SCALE: Scale = {
  'near mint': 9,
  fine: 9,
  'very good/fine': 8,
  'very good': 7,
  'good/very good': 6,
  good: 5,
  'fair/good': 4,
  fair: 3,
  'poor/fair': 2,
  poor: 1,
};

const SELLER_SCALE: Scale = {
  mint: 9,
  'near mint': 9,
  excellent: 8,
  'very fine': 8,
  fine: 7,
  'very good': 6,
  good: 5,
  fair: 3,
  poor: 2,
  damaged: 2,
};

const LETTER_SCALE: Scale = {
  'A+': 10,
  A: 9,
  'A-': 8,
  'B+': 7,
  B: 6,
  'B-': 5,
  'C+': 4,
  C: 4,
  'C-': 3,
  D: 2,
};

/** The lowest CGC number of C1, C2 and so on up to C10. */
const CGC_THRESHOLDS = [0.5, 1, 2, 3.5, 5, 6, 7, 8, 9, 9.8];

const ABBREVIATIONS: Record<string, string> = {
  nm: 'near mint',
  vf: 'very fine',
  vg: 'very good',
  fn: 'fine',
  ex: 'excellent',
  exc: 'excellent',
};

const WORD =
  'near[ -]mint|very[ -](?:fine|good)|mint|excellent|fine|good|fair|poor|damaged|nm|vf|vg|fn|exc?';
const SIGNED_WORD = String.raw`(?:${WORD})\b(?:\+|-(?![a-z0-9]))?`;

/** Regular expression source for "Very Fine+" or "good to very good". */
export const GRADE_WORDS = `${SIGNED_WORD}(?:(?: ?/ ?| to |-)${SIGNED_WORD})?`;
/** Regular expression source for "C8" or "CGC 9.4". */
export const GRADE_NUMBER = String.raw`c-?(?:10|[1-9])\b|cgc(?: graded?)? ?(?:10|\d(?:\.\d)?)\b`;

const GRADE_WORDS_PATTERN = new RegExp(String.raw`(?<!\bnot )\b${GRADE_WORDS}`);
const GRADE_NUMBER_PATTERN = new RegExp(String.raw`\b(?:${GRADE_NUMBER})`);
// A letter must end the text or a phrase, so "A few tears" is not grade A.
const LETTER_PATTERN =
  /^(?:(?:condition|cond\.?|grade):? )?([a-d](?:[+-](?!\w)|(?=$| ?[:;,./(])))/;

function selectScale(source: string): Scale {
  if (/heritage|\bha\.com|prop ?store/i.test(source)) return AUCTION_SCALE;
  return /e-?movie ?poster/i.test(source) ? EMOVIEPOSTER_SCALE : SELLER_SCALE;
}

function readNumberGrade(text: string): number | undefined {
  const match = GRADE_NUMBER_PATTERN.exec(text)?.[0];
  if (!match) return undefined;
  const value = Number(match.replace(/^\D+/, ''));
  return match.startsWith('cgc')
    ? CGC_THRESHOLDS.filter(threshold => value >= threshold).length
    : value;
}

function readLetterGrade(text: string): number | undefined {
  return LETTER_SCALE[LETTER_PATTERN.exec(text)?.[1]?.toUpperCase() ?? ''];
}

/** A split grade that the scale lacks takes the lower of its halves. */
function readWordGrade(text: string, scale: Scale): number | undefined {
  const halves = GRADE_WORDS_PATTERN.exec(text)?.[0]
    .replace(/(near|very)-/g, '$1 ')
    .replace(/[a-z]+/g, word => ABBREVIATIONS[word] ?? word)
    .split(/ ?\/ ?| to |-(?=[a-z])/);
  if (!halves) return undefined;
  const grades = halves.flatMap(
    half => scale[half] ?? scale[half.replace(/[+-]$/, '')] ?? [],
  );
  return scale[halves.join('/')] ?? grades.sort((a, b) => a - b)[0];
}

/** Reads a grade on the scale of `source`. "Used" and "New" are not grades. */
export function parseGrade(
  conditionText: string,
  source: string,
): Grade | null {
  if (conditionText === '') return null;
  const text = conditionText.toLowerCase().replace(/[−–]/g, '-');
  const number =
    readNumberGrade(text) ??
    readLetterGrade(text) ??
    readWordGrade(text, selectScale(source));
  return number ? (`C${number}` as Grade) : null;
}
