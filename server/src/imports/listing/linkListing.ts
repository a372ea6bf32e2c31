import type { CatalogIndex } from '../../catalog/CatalogIndex';
import { normalizeText } from '../../catalog/normalizeTitle';
import { assessWork } from '../../catalog/resolveWork';
import type { CatalogWork } from '../../catalog/types';
import {
  describeSale,
  isReleasedBySale,
  type SaleContext,
} from './describeSale';
import { findNameSpans, type NameSpan } from './nameSpans';
import {
  getTerms,
  hasTerm,
  isNameWord,
  type Term,
  type Token,
} from './tokenize';
import { CONNECTORS, NAME_ENDINGS } from './vocabulary';

interface ListingLink {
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

/** Also true for a possessive, whose apostrophe the token has lost. */
function isSurname({ word }: Token, surname: string): boolean {
  return word === surname || word === `${surname}s`;
}

/** The tokens that name one of the work's credits, in full or by surname. */
function findCreditTokens(tokens: Token[], work: CatalogWork): Token[] {
  const nameTokens = tokens.filter(isNameWord);
  if (nameTokens.length === 0) return [];
  return work.credits.flatMap(credit => {
    const words = normalizeText(credit).split(' ');
    const surname = words.at(-1) ?? '';
    if (!nameTokens.some(token => isSurname(token, surname))) return [];
    // "Elvis Presley" names a person, not the film "Elvis" and its cast.
    if (words.includes(work.titleKey)) return [];
    const matches = tokens.filter(
      token => words.includes(token.word) || isSurname(token, surname),
    );
    const isDistinctive =
      surname.length >= MIN_SURNAME_LENGTH || matches.length >= words.length;
    return isDistinctive ? matches : [];
  });
}

/** True when an unknown word before the span could begin a longer name. */
function hasUnknownPrefix(
  tokens: Token[],
  { start }: NameSpan,
  unknownTokens: Token[],
): boolean {
  const previous = tokens
    .slice(0, start)
    .findLast(token => !CONNECTORS.has(token.word));
  if (!previous || !unknownTokens.includes(previous)) return false;
  return !tokens
    .slice(tokens.indexOf(previous) + 1, start + 1)
    .some(token => token.startsPhrase);
}

/** True when an unknown word after the span could continue the name. */
function hasUnknownSuffix(
  tokens: Token[],
  { end }: NameSpan,
  unknownTokens: Token[],
): boolean {
  const next = tokens.slice(end).find(token => !CONNECTORS.has(token.word));
  if (!next || !unknownTokens.includes(next)) return false;
  return !tokens
    .slice(end, tokens.indexOf(next) + 1)
    .some(
      token => token.startsPhrase && !SUBTITLE_SEPARATOR.test(token.separator),
    );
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

/** False for a term that may continue a name that the catalog lacks. */
function isDescriptionTerm({ term, startsPhrase }: Token): boolean {
  if (!term || term.type === 'movie') return false;
  return startsPhrase || !NAME_ENDINGS.has(term.text);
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
    if (!isReleasedBySale(work, context)) return [];
    const creditTokens = findCreditTokens(otherTokens, work);
    const unknownTokens = otherTokens.filter(
      token => isNameWord(token) && !creditTokens.includes(token),
    );
    const hasCredit = creditTokens.length > 0;
    const evidence = assessWork(work, {
      ...describeSale(terms, work, context),
      credits: hasCredit ? work.credits : context.stated.credits,
    });
    // "Original Sin (2001)" is not a re-release of "Sin".
    if (!evidence || evidence.isRereleaseAssumed) return [];

    const isDelimited =
      !hasUnknownPrefix(tokens, span, unknownTokens) &&
      !hasUnknownSuffix(tokens, span, unknownTokens);
    const isCertain = isDelimited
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
        creditTokens.length > 1 || followingTokens.some(isDescriptionTerm),
      // The name's length only breaks ties.
      score: evidence.score + countNameWords(nameTokens) / 100,
    };
  });
}

/** Finds the one work that a listing names. Returns null when unsure. */
export function linkListing(
  tokens: Token[],
  context: SaleContext,
  catalog: CatalogIndex,
): ListingLink | null {
  const [best, ...others] = findNameSpans(tokens, catalog)
    .filter(span => !isFollowedBySequelWord(tokens, span))
    .flatMap(span => linkSpan(tokens, span, context, catalog))
    .sort((a, b) => b.score - a.score);
  const isTied = others.some(
    ({ score, work }) => score === best?.score && work !== best.work,
  );
  return best && !isTied ? best : null;
}
