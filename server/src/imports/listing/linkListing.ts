import type { CatalogIndex } from '../../catalog/CatalogIndex';
import { getNameKey, getSeriesNumber } from '../../catalog/nameKeys';
import { assessWork } from '../../catalog/resolveWork';
import type { CatalogWork } from '../../catalog/types';
import { isReleaseYear } from '../../catalog/works';
import {
  describeSale,
  hasFilmFormat,
  isReleasedBySale,
  type SaleContext,
} from './describeSale';
import {
  isDelimited,
  isFollowedByColor,
  isFollowedBySequelWord,
} from './nameBoundaries';
import { containsSpan, findNameSpans, type NameSpan } from './nameSpans';
import {
  getTerms,
  getTokensOutside,
  hasTerm,
  isNameWord,
  type Term,
  type Token,
} from './tokenize';
import { CONNECTORS, NAME_ENDINGS } from './vocabulary';
import { findCreditTokens, markCataloguedVariant } from './workTokens';

const MAX_DOUBLE_BILL_GAP_YEARS = 10;

interface ListingLink {
  work: CatalogWork;
  span: NameSpan;
  wordCount: number;
  /** The terms outside the work's name. */
  terms: Term[];
  /** True for a credit given in full, or a term after the work's name. */
  hasDescription: boolean;
  /** True when the title has nothing but the name and terms. */
  hasOnlyTerms: boolean;
  score: number;
}

interface Listing {
  tokens: Token[];
  context: SaleContext;
  catalog: CatalogIndex;
}

/** "Batman movie poster" is no evidence for "Batman: The Movie". */
export function countNameWords(nameTokens: Token[]): number {
  return nameTokens.filter(
    ({ word, term }) => !CONNECTORS.has(word) && term?.type !== 'movie',
  ).length;
}

/** A longer name is less likely to occur among unknown words by chance. */
function getMinWordCount(unknownTokens: Token[], terms: Term[]): number {
  if (unknownTokens.length === 0) return 1;
  return hasTerm(terms, 'movie', 'size') ? 2 : 3;
}

/** False for a term that may continue a name that the catalog lacks. */
function isDescriptionTerm({ term, startsPhrase }: Token): boolean {
  if (!term || term.type === 'movie') return false;
  return (
    startsPhrase || !(NAME_ENDINGS.has(term.text) || term.type === 'country')
  );
}

function linkWork(
  { tokens, context, catalog }: Listing,
  span: NameSpan,
  work: CatalogWork,
): ListingLink | null {
  if (!isReleasedBySale(work, context)) return null;
  if (work.kind !== 'movie' && isFollowedByColor(tokens, span)) return null;
  const nameTokens = tokens.slice(span.start, span.end);
  const otherTokens = markCataloguedVariant(
    getTokensOutside(tokens, span),
    work,
  );
  const creditTokens = findCreditTokens(otherTokens, work);
  const hasCredit = creditTokens.length > 0;
  const remainder = otherTokens.filter(token => !creditTokens.includes(token));
  const unknownTokens = remainder.filter(isNameWord);
  // "1917" and "Brazil" are more often terms than names.
  const mayBeTerm = !nameTokens.some(isNameWord) && unknownTokens.length > 0;
  if (mayBeTerm && tokens.slice(0, span.start).some(isNameWord)) return null;

  const hasClearEnds = isDelimited(tokens, span, unknownTokens);
  const hasSeriesNumber = work.kind !== 'movie' && isSeriesNumber(span, work);
  if (!hasClearEnds && !hasCredit && !hasSeriesNumber) return null;

  const terms = getTerms(remainder);
  const description = describeSale(terms, work, context);
  description.titleKey = nameTokens.map(token => token.word).join(' ');
  if (hasCredit && description.credits.length === 0) {
    description.credits = work.credits;
  }
  const fit = assessWork(work, description);
  // "Original Sin (2001)" is not a re-release of "Sin".
  if (!fit || fit.isRereleaseAssumed) return null;

  const wordCount = countNameWords(nameTokens);
  const isShortName = !span.works.includes(work);
  const hasYearMatch = isShortName
    ? description.year !== null && isReleaseYear(work, description.year)
    : fit.hasYearMatch;
  const isNameSufficient = isShortName
    ? wordCount > 1 && span.works.length + unknownTokens.length === 0
    : !mayBeTerm &&
      !catalog.isSeriesName(work.titleKey) &&
      wordCount >= getMinWordCount(unknownTokens, terms);
  const isCertain = hasClearEnds
    ? hasCredit || hasYearMatch || isNameSufficient
    : hasCredit && hasYearMatch;
  if (!isCertain && !hasSeriesNumber) return null;

  const hasFormatMatch = work.kind === 'movie' && hasFilmFormat(terms);
  return {
    work,
    span,
    wordCount,
    terms,
    hasDescription:
      creditTokens.length > 1 || tokens.slice(span.end).some(isDescriptionTerm),
    hasOnlyTerms: !hasCredit && unknownTokens.length === 0,
    // The format and the name's length only break ties.
    score: fit.score + Number(hasFormatMatch) / 2 + wordCount / 100,
  };
}

function isSeriesNumber({ nameKey }: NameSpan, work: CatalogWork): boolean {
  const seriesNumber = getSeriesNumber(work);
  return seriesNumber !== undefined && getNameKey(seriesNumber) === nameKey;
}

function linkSpan(listing: Listing, span: NameSpan): ListingLink[] {
  const { tokens } = listing;
  if (
    countNameWords(tokens.slice(span.start, span.end)) === 0 ||
    isFollowedBySequelWord(tokens, span)
  ) {
    return [];
  }
  const linkWorks = (works: readonly CatalogWork[]) =>
    works.flatMap(work => linkWork(listing, span, work) ?? []);
  const links = linkWorks(span.works);
  const catalogLinks = links.filter(({ work }) => work.source === 'catalog');
  if (catalogLinks.length > 0) return catalogLinks;
  return links.length > 0 ? links : linkWorks(span.shortNameWorks);
}

/** True for "Dr. No / From Russia with Love", even if its year fits only one. */
function isDoubleBill(
  { work, span }: ListingLink,
  spans: NameSpan[],
  tokens: Token[],
): boolean {
  const isJoined = (first: NameSpan, second: NameSpan) => {
    const gap = tokens
      .slice(first.end, second.start + 1)
      .flatMap(({ separator, word }) => [separator, word])
      .slice(0, -1);
    return /^(?:[/+]|and)(?:the|an?)?$/.test(gap.join(''));
  };
  // In "Vertigo / Hitchcock", the film of 2012 is too recent to be meant.
  const isContemporary = (other: CatalogWork) =>
    other !== work &&
    other.kind === 'movie' &&
    Math.abs((other.year ?? 0) - (work.year ?? 0)) <= MAX_DOUBLE_BILL_GAP_YEARS;
  return spans.some(
    other =>
      other !== span &&
      other.works.some(isContemporary) &&
      (isJoined(other, span) || isJoined(span, other)),
  );
}

/** Finds the one work that a listing names. Returns null when unsure. */
export function linkListing(
  tokens: Token[],
  context: SaleContext,
  catalog: CatalogIndex,
): ListingLink | null {
  const spans = findNameSpans(tokens, catalog);
  const links = spans.flatMap(span =>
    linkSpan({ tokens, context, catalog }, span),
  );
  // "Dracula 2000" and "Poor Things" win over "Dracula" and "Things".
  const isInLongerName = ({ span, wordCount }: ListingLink) =>
    links.some(
      other => other.wordCount > wordCount && containsSpan(other.span, span),
    );
  const [best, ...others] = links
    .filter(link => !isInLongerName(link))
    .sort((a, b) => b.score - a.score);
  const isTied = others.some(
    ({ score, work }) => score === best?.score && work !== best.work,
  );
  if (!best || isTied) return null;
  return best.work.kind === 'movie' && isDoubleBill(best, spans, tokens)
    ? null
    : best;
}
