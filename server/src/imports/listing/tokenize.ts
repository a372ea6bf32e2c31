import { normalizeText } from '../../catalog/normalizeTitle';
import {
  CONNECTORS,
  FILLER_WORDS,
  JARGON,
  TERM_SOURCES,
  type TermType,
} from './vocabulary';

/** A phrase of the poster trade, such as "one sheet" or "R79". */
export interface Term {
  type: TermType;
  /** Lower-cased. */
  text: string;
  /** True for trade jargon, which is never part of a work's name. */
  isJargon: boolean;
  start: number;
  end: number;
}

export interface Token {
  /** As the title spells it. */
  text: string;
  /** As `normalizeText` gives it. */
  word: string;
  /** The punctuation between this token and the previous one. */
  separator: string;
  /** True after punctuation or a change to or from capitals. */
  startsPhrase: boolean;
  term: Term | undefined;
  /** The offset of `text` in the title. */
  start: number;
}

/** A range of token indexes; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

const TERM_TYPES = Object.keys(TERM_SOURCES) as TermType[];
const TERM_GROUPS = TERM_TYPES.map(type => `(${TERM_SOURCES[type].join('|')})`);
const TERM = new RegExp(
  `(?<![a-z0-9à-öø-ž])(?=[a-z0-9&½])(?:${TERM_GROUPS.join('|')})(?![a-z0-9à-öø-ž])`,
  'gi',
);
const WORD =
  /\d{1,3}(?:,\d{3})+\b|[\p{L}\p{N}][\p{L}\p{N}\p{M}]*(?:'\p{L}+)*|&/gu;

/** `matchAll` copies the pattern on each call, which costs more than matching. */
function findMatches(pattern: RegExp, text: string): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    matches.push(match);
  }
  return matches;
}

function findTerms(text: string): Term[] {
  return findMatches(TERM, text).map(match => ({
    type: TERM_TYPES.find((_type, index) => match[index + 1]) ?? 'remark',
    text: match[0].toLowerCase(),
    isJargon: JARGON.test(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

export function hasCaseChange(first: string, second: string): boolean {
  return /[a-z]/.test(first)
    ? /^[A-Z]{3}/.test(second)
    : /^[A-Z]{2}/.test(first) && /[a-z]/.test(second);
}

function normalizeWord(word: string): string {
  return /\W/.test(word)
    ? normalizeText(word).replaceAll(' ', '')
    : word.toLowerCase();
}

export function tokenize(title: string): Token[] {
  // Both replacements keep the offsets of `title`.
  const text = title.replace(/[‘’`]/g, "'").replace(/l@@k/gi, 'look');
  const terms = findTerms(text);
  const tokens: Token[] = [];
  let previousWord = '';
  let previousEnd = 0;
  for (const { 0: word, index } of findMatches(WORD, text)) {
    const separator = text.slice(previousEnd, index).trim();
    tokens.push({
      text: word,
      word: normalizeWord(word),
      separator,
      startsPhrase:
        /[^.']/.test(separator) || hasCaseChange(previousWord, word),
      term: terms.find(({ start, end }) => start <= index && index < end),
      start: index,
    });
    previousWord = word;
    previousEnd = index + word.length;
  }
  return tokens;
}

export function getTokenEnd(token: Token | undefined): number {
  return token ? token.start + token.text.length : 0;
}

export function createVariantTerm(tokens: Token[]): Term {
  return {
    type: 'variant',
    text: tokens.map(token => token.word).join(' '),
    isJargon: false,
    start: tokens[0]?.start ?? 0,
    end: getTokenEnd(tokens.at(-1)),
  };
}

/** An unknown word before "style" or "version" names a variant: "Circus Style". */
export function getTerms(tokens: readonly Token[]): Term[] {
  const terms: Term[] = [];
  let previous: Token | undefined;
  for (const token of tokens) {
    const { term } = token;
    if (term?.type === 'variantNoun' && previous && isNameWord(previous)) {
      terms.push(createVariantTerm([previous, token]));
    } else if (term && term !== previous?.term) {
      terms.push(term);
    }
    previous = token;
  }
  return terms;
}

export function getTokensOutside(tokens: Token[], span: Span): Token[] {
  return tokens.toSpliced(span.start, span.end - span.start);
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

/** False for terms, filler words, connectors and stock numbers such as "#12". */
export function isNameWord({ word, term, separator }: Token): boolean {
  return (
    !term &&
    !FILLER_WORDS.has(word) &&
    !CONNECTORS.has(word) &&
    !separator.endsWith('#')
  );
}
