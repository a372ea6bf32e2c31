import { titleSchema, type Kind, type Prefill } from '@foldline/contract';
import { getLetterSize, getReadingGap, selectDistinctLines } from './layout';
import { isMinorWord } from './lookup/terms';
import type { TextLine } from './types';
import { findYears } from './years';

const MAX_HEADLINE_LINE_COUNT = 6;
const MAX_HEADLINE_GAP = 0.7;
const MIN_HEADLINE_SIZE_RATIO = 0.6;

/** Spaces are optional throughout, because OCR drops many of them. */
const DATE =
  /(mon|tues|wednes|thurs|fri|satur|sun)day|(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sept?(ember)?|oct(ober)?|nov(ember)?|dec(ember)?)\.? ?\d|\d ?p\.?m\b/;
const VENUE =
  /ballroom|auditorium|hall\b|arena|coliseum|amphitheat|theat(er|re)\b|club|lounge|pavilion|stadium|tickets|doors/;
/** The first kind whose patterns all match wins. */
const KIND_RULES: [Kind, ...RegExp[]][] = [
  [
    'movie',
    /directed ?by|screen ?play|a ?film ?by|technicolor|panavision|cinemascope|in ?(theaters|theatres|cinemas)|motion ?picture|pictures ?(present|release)/,
  ],
  [
    'sports',
    /\bvs\b|vs\.|versus|champion|(heavy|middle|welter|light)weight|grand ?prix|olympi[cq]|world ?(cup|series)|\d ?rounds/,
  ],
  [
    'art',
    /museum|mus[eé]e|galler(y|ia)|galerie|exhibition|exposition|ausstellung|kunst|retrospective/,
  ],
  [
    'music',
    /concert|orchestra|quartet|quintet|\bjazz|(music|folk|rock|pop|blues) ?festival|\btour\b|\balbum/,
  ],
  ['music', VENUE, DATE],
  ['movie', /starring|produced ?by|coming ?soon/],
];

function isHeadlinePart(line: TextLine, largest: TextLine): boolean {
  const words = line.text.toLowerCase().match(/\p{L}+/gu) ?? [];
  return (
    getLetterSize(line) >= MIN_HEADLINE_SIZE_RATIO * getLetterSize(largest) ||
    (words.length > 0 && words.every(isMinorWord))
  );
}

/** The largest line with its neighbors of similar size, in reading order. */
function findHeadline(lines: TextLine[]): TextLine[] {
  const [largest] = lines
    .filter(({ text }) => /\p{L}{3}/u.test(text))
    .sort((a, b) => getLetterSize(b) - getLetterSize(a));
  if (!largest) return [];
  const headline = [largest];
  const findNearest = (getGap: (line: TextLine) => number) =>
    lines
      .filter(
        line =>
          !headline.includes(line) &&
          isHeadlinePart(line, largest) &&
          getGap(line) <= MAX_HEADLINE_GAP,
      )
      .sort((a, b) => getGap(a) - getGap(b))
      .at(0);
  while (headline.length < MAX_HEADLINE_LINE_COUNT) {
    const previous = findNearest(line => getReadingGap(line, headline[0]!));
    const next = findNearest(line => getReadingGap(headline.at(-1)!, line));
    if (previous) headline.unshift(previous);
    else if (next) headline.push(next);
    else break;
  }
  return headline;
}

function formatWord(word: string, index: number, words: string[]): string {
  const lowerCase = word.toLowerCase();
  const isInnerWord = index > 0 && index < words.length - 1;
  if (isInnerWord && isMinorWord(lowerCase.replace('.', ''))) return lowerCase;
  const isRomanNumeral = /^[IVX]+$/.test(word);
  const isMixedCaseName = /^(\p{Lu}\p{Ll}+){2}$/u.test(word);
  if (isRomanNumeral || isMixedCaseName) return word;
  return lowerCase.replace(/(?<![\p{L}\d'’])\p{L}/gu, letter =>
    letter.toUpperCase(),
  );
}

function formatHeadline(headline: TextLine[]): string {
  const words = headline.flatMap(({ text }) => text.split(/[\s"·]+/));
  return words
    .filter(Boolean)
    .map(formatWord)
    .join(' ')
    .replace(/[,:;-]+$/, '');
}

function findKind(lines: TextLine[]): Kind | null {
  const text = lines.map(line => line.text.toLowerCase()).join('\n');
  const rule = KIND_RULES.find(([, ...patterns]) =>
    patterns.every(pattern => pattern.test(text)),
  );
  return rule?.[0] ?? null;
}

/** Initial values for manual entry, or null when nothing useful was read. */
export function getPrefill(
  lines: TextLine[],
  currentYear: number,
): Prefill | null {
  const legibleLines = selectDistinctLines(lines).sort(
    (a, b) => getLetterSize(b) - getLetterSize(a),
  );
  const prefill = {
    title:
      titleSchema.safeParse(formatHeadline(findHeadline(legibleLines))).data ??
      null,
    year: findYears(legibleLines).find(year => year <= currentYear) ?? null,
    kind: findKind(lines),
  };
  return Object.values(prefill).some(value => value !== null) ? prefill : null;
}
