import type { CatalogIndex } from '../../catalog/CatalogIndex';
import { splitYearSuffix } from '../../catalog/description';
import type { CatalogWork } from '../../catalog/types';
import { findCaptionName } from './captionName';
import { isCleanListingName, isCleanTitle } from './cleanName';
import type { SaleContext } from './describeSale';
import { linkListing } from './linkListing';
import { sliceName } from './spellName';
import {
  getTerms,
  getTokensOutside,
  hasTerm,
  tokenize,
  type Term,
  type Token,
} from './tokenize';
import { findUncataloguedName } from './uncataloguedName';

export interface ParsedTitle {
  /** Null when the listing does not make the work's name clear. */
  name: string | null;
  /** True when `name` is certain enough to title a new work. */
  isNameClean: boolean;
  /** The catalog work that was found among a listing's words. */
  work: CatalogWork | null;
  /** False when the title is just the name of a work. */
  isListing: boolean;
  /** The terms outside the work's name. */
  terms: Term[];
}

/** The length of ") " or ", ". */
const MAX_SEPARATOR_LENGTH = 2;

/** True for "1961 original", and false for "Original Sin (2001)". */
function hasOriginalBesideYear(terms: Term[]): boolean {
  return terms.some((term, index) => {
    const next = terms[index + 1];
    if (!next || next.start - term.end > MAX_SEPARATOR_LENGTH) return false;
    return hasTerm([term, next], 'original') && hasTerm([term, next], 'year');
  });
}

/** "Original Sin" and "Salem's Lot" hold terms too, but are only names. */
function hasListingWording(terms: Term[]): boolean {
  return (
    terms.some(term => term.isJargon) ||
    hasOriginalBesideYear(terms) ||
    (hasTerm(terms, 'studio', 'year') && hasTerm(terms, 'size')) ||
    (terms.some(term => term.text.startsWith('poster')) &&
      hasTerm(
        terms,
        'movie',
        'original',
        'reproduction',
        'signed',
        'merchandise',
      ))
  );
}

function createBareName(name: string, terms: Term[] = []): ParsedTitle {
  return { name, isNameClean: true, work: null, isListing: false, terms };
}

function parseUnlinkedListing(
  title: string,
  tokens: Token[],
  context: SaleContext,
  catalog: CatalogIndex,
): ParsedTitle {
  const span = findUncataloguedName(tokens);
  const name = span ? sliceName(title, tokens, span) : '';
  return {
    name: name || null,
    isNameClean:
      span !== null && isCleanListingName(name, tokens, span, context, catalog),
    work: null,
    isListing: true,
    terms: getTerms(span ? getTokensOutside(tokens, span) : tokens),
  };
}

/** An auction house or a dealer that states the artist titles a lot with its name. */
function isCaption({ stated, isMarketplace }: SaleContext): boolean {
  return !isMarketplace && stated.kind !== 'movie' && stated.credits.length > 0;
}

function parseCaption(
  title: string,
  tokens: Token[],
  { stated }: SaleContext,
): ParsedTitle | null {
  const span = findCaptionName(tokens, stated.credits);
  if (
    !span ||
    hasListingWording(getTerms(tokens.slice(span.start, span.end)))
  ) {
    return null;
  }
  const terms = getTerms(tokens.slice(span.end));
  return createBareName(sliceName(title, tokens, span), terms);
}

/** Splits a sale's title into the name of a work and the terms around it. */
export function parseTitle(
  title: string,
  context: SaleContext,
  catalog: CatalogIndex,
): ParsedTitle {
  const name = splitYearSuffix(title).title;
  // Only the catalog can say that a final year is part of a name.
  const isKnownName = catalog
    .findNamesakes(title)
    .some(work => name === title || work.source === 'catalog');
  if (isKnownName) return createBareName(title);

  // "Jaws (1975)" is still just a name.
  const tokens = tokenize(title);
  const yearTerms = name === title ? [] : getTerms(tokens.slice(-1));
  const bareName = createBareName(name, yearTerms);
  if (name !== title && catalog.findNamesakes(name).length > 0) return bareName;

  const caption = isCaption(context) && parseCaption(title, tokens, context);
  if (caption) return caption;

  const link = linkListing(tokens, context, catalog);
  if (link) {
    const { work, span, terms, hasDescription, hasOnlyTerms } = link;
    const isListing =
      hasListingWording(terms) || (hasDescription && !isCaption(context));
    if (isListing || (hasDescription && hasOnlyTerms)) {
      return {
        name: sliceName(title, tokens, span),
        isNameClean: true,
        work,
        isListing,
        terms,
      };
    }
  }
  return hasListingWording(getTerms(tokens))
    ? parseUnlinkedListing(title, tokens, context, catalog)
    : {
        ...bareName,
        isNameClean: isCleanTitle(title, tokens, context, catalog),
      };
}
