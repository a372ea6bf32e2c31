import {
  CONNECTORS,
  FILLER_WORDS,
  TERM_SOURCES,
  type TermType,
} from './vocabulary';

/** A phrase of the poster trade, such as "one sheet" or "R79". */
export interface Term {
  type: TermType;
  /** Lower-cased. */
  text: string;
  start: number;
  end: number;
}

export interface Token {
  /** As `normalizeText` gives it. */
  word: string;
  /** The punctuation between this token and the previous one. */
  separator: string;
  /** True after punctuation or a change to or from capitals. */
  startsPhrase: boolean;
  term: Term | undefined;
}

const TERM_TYPES = Object.keys(TERM_SOURCES) as TermType[];
const TERM_GROUPS = TERM_TYPES.map(
  type => `(?<${type}>${TERM_SOURCES[type].join('|')})`,
);
const TERM = new RegExp(
  `(?<![a-z0-9])(?:${TERM_GROUPS.join('|')})(?![a-z0-9])`,
  'gi',
);
const WORD = /[\p{L}\p{N}]+(?:'\p{L}+)*|&/gu;

function findTerms(text: string): Term[] {
  return Array.from(text.matchAll(TERM), match => ({
    type: TERM_TYPES.find(type => match.groups?.[type]) ?? 'remark',
    text: match[0].toLowerCase(),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

function hasCaseChange(first: string, second: string): boolean {
  return /^[A-Z]{2,} .*[a-z]|[a-z].* [A-Z]{3,}$/.test(`${first} ${second}`);
}

export function tokenize(title: string): Token[] {
  const text = title
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[‘’`]/g, "'")
    .replace(/l@@k/gi, 'look');
  const terms = findTerms(text);
  const tokens: Token[] = [];
  let previousWord = '';
  let previousEnd = 0;
  for (const { 0: word, index } of text.matchAll(WORD)) {
    const separator = text.slice(previousEnd, index).trim();
    tokens.push({
      word: word === '&' ? 'and' : word.toLowerCase().replaceAll("'", ''),
      separator,
      startsPhrase:
        /[^.']/.test(separator) || hasCaseChange(previousWord, word),
      term: terms.find(({ start, end }) => start <= index && index < end),
    });
    previousWord = word;
    previousEnd = index + word.length;
  }
  return tokens;
}

export function getTerms(tokens: readonly Token[]): Term[] {
  const terms: Term[] = [];
  for (const { term } of tokens) {
    if (term && term !== terms.at(-1)) terms.push(term);
  }
  return terms;
}

export function hasTerm(terms: readonly Term[], ...types: TermType[]): boolean {
  return terms.some(term => types.includes(term.type));
}

export function joinTerms(terms: readonly Term[], type: TermType): string {
  return terms
    .filter(term => term.type === type)
    .map(term => term.text)
    .join(' ');
}

/** False for terms, sales talk, connectors and stock numbers such as "#12". */
export function isNameWord({ word, term, separator }: Token): boolean {
  return (
    !term &&
    !FILLER_WORDS.has(word) &&
    !CONNECTORS.has(word) &&
    !separator.endsWith('#')
  );
}
