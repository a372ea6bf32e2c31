import { normalizeText } from '../../catalog/normalizeTitle';
import type { CatalogWork } from '../../catalog/types';
import type { CatalogIndex } from './CatalogIndex';
import { findNameSpans, type NameSpan } from './nameSpans';
import {
  getTerms,
  hasTerm,
  isNameWord,
  type Term,
  type Token,
} from './tokenize';
import { CONNECTORS } from './vocabulary';
import { assessWork, selectBest, type SaleContext } from './workEvidence';

export interface ListingLink {
  work: CatalogWork;
  /** The terms outside the work's name. */
  terms: Term[];
  /** True for a credit given in full, or a term after the work's name. */
  hasDescription: boolean;
  score: number;
}

const MIN_SURNAME_LENGTH = 4;
const SEQUEL_WORD =
  /^(?:\d{1,2}|3d|[ivx]{1,4}|part|episode|chapter|vol|two|three|returns)$/;
const SUBTITLE_SEPARATOR = /^[-–—:]$/;

/** The tokens that name one of the work's credits, in full or by surname. */
function findCreditTokens(tokens: Token[], work: CatalogWork): Token[] {
  if (!tokens.some(isNameWord)) return [];
  return work.credits.flatMap(credit => {
    const words = normalizeText(credit).split(' ');
    // "Elvis Presley" names a person, not the film "Elvis" and its cast.
    if (words.includes(work.titleKey)) return [];
    const surname = words.at(-1) ?? '';
    const isSurname = ({ word }: Token) =>
      word === surname || word === `${surname}s`;
    const matches = tokens.filter(
      token => words.includes(token.word) || isSurname(token),
    );
    const isDistinctive =
      surname.length >= MIN_SURNAME_LENGTH || matches.length >= words.length;
    return isDistinctive && matches.filter(isNameWord).some(isSurname)
      ? matches
      : [];
  });
}

/** False when unknown words beside the span could be part of a longer name. */
function isDelimited(
  tokens: Token[],
  { start, end }: NameSpan,
  unknownTokens: Token[],
): boolean {
  const isContent = (token: Token) => !CONNECTORS.has(token.word);
  const previousIndex = tokens.findLastIndex(
    (token, index) => index < start && isContent(token),
  );
  const nextIndex = tokens.findIndex(
    (token, index) => index >= end && isContent(token),
  );
  const isUnknown = (index: number) =>
    unknownTokens.some(token => token === tokens[index]);
  const isStartDelimited =
    !isUnknown(previousIndex) ||
    tokens
      .slice(previousIndex + 1, start + 1)
      .some(token => token.startsPhrase);
  const isEndDelimited =
    !isUnknown(nextIndex) ||
    tokens
      .slice(end, nextIndex + 1)
      .some(
        token =>
          token.startsPhrase && !SUBTITLE_SEPARATOR.test(token.separator),
      );
  return isStartDelimited && isEndDelimited;
}

function isFollowedBySequelWord(tokens: Token[], { end }: NameSpan): boolean {
  const next = tokens[end]?.word === 'and' ? tokens[end + 1] : tokens[end];
  return next !== undefined && isNameWord(next) && SEQUEL_WORD.test(next.word);
}

/** "Batman movie poster" is no evidence for "Batman: The Movie". */
function countNameWords(nameTokens: Token[]): number {
  return nameTokens.filter(
    ({ word, term }) => !CONNECTORS.has(word) && term?.type !== 'movie',
  ).length;
}

/** A longer name is less likely to occur among unknown words by chance. */
function isNameSufficient(
  nameTokens: Token[],
  unknownTokens: Token[],
  terms: Term[],
): boolean {
  if (!nameTokens.some(isNameWord)) return false;
  if (unknownTokens.length === 0) return true;
  const minWordCount = hasTerm(terms, 'movie', 'size') ? 2 : 3;
  return countNameWords(nameTokens) >= minWordCount;
}

function linkSpan(
  tokens: Token[],
  span: NameSpan,
  context: SaleContext,
  catalog: CatalogIndex,
): ListingLink[] {
  const nameTokens = tokens.slice(span.start, span.end);
  if (countNameWords(nameTokens) === 0) return [];
  const followingTokens = tokens.slice(span.end);
  const otherTokens = [...tokens.slice(0, span.start), ...followingTokens];
  const terms = getTerms(otherTokens);

  return span.works.flatMap(work => {
    const evidence = assessWork(work, terms, context);
    if (!evidence) return [];
    const creditTokens = findCreditTokens(otherTokens, work);
    const unknownTokens = otherTokens.filter(
      token => isNameWord(token) && !creditTokens.includes(token),
    );
    const hasCredit = creditTokens.length > 0;

    const isCertain = isDelimited(tokens, span, unknownTokens)
      ? hasCredit ||
        evidence.hasYearMatch ||
        (!catalog.isSeriesName(work.titleKey) &&
          isNameSufficient(nameTokens, unknownTokens, terms))
      : hasCredit && evidence.hasYearMatch;
    if (!isCertain) return [];

    return {
      work,
      terms,
      hasDescription:
        creditTokens.length > 1 ||
        followingTokens.some(({ term }) => term && term.type !== 'movie'),
      // The name's length only breaks ties.
      score:
        evidence.score + Number(hasCredit) + countNameWords(nameTokens) / 100,
    };
  });
}

/** Finds the one work that a listing names. Returns null when unsure. */
export function linkListing(
  tokens: Token[],
  context: SaleContext,
  catalog: CatalogIndex,
): ListingLink | null {
  return selectBest(
    findNameSpans(tokens, catalog)
      .filter(span => !isFollowedBySequelWord(tokens, span))
      .flatMap(span => linkSpan(tokens, span, context, catalog)),
  );
}
