import type { CatalogIndex } from '../../catalog/CatalogIndex';
import type { CatalogWork } from '../../catalog/types';
import type { SaleContext } from './describeSale';
import { linkListing } from './linkListing';
import { findUncataloguedName } from './nameSpans';
import { getTerms, hasTerm, tokenize, type Term, type Token } from './tokenize';

export interface ParsedTitle {
  /** Null when the listing does not make the work's name clear. */
  name: string | null;
  /** The catalog work that was found among a listing's words. */
  work: CatalogWork | null;
  /** False when the title is just the name of a work. */
  isListing: boolean;
  /** The terms outside the work's name. */
  terms: Term[];
}

const YEAR_SUFFIX = /(?<=\S) ?\((?:18|19|20)\d\d\)$/;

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

function parseUnlinkedListing(tokens: Token[]): ParsedTitle {
  const span = findUncataloguedName(tokens);
  const nameTokens = span ? tokens.slice(span.start, span.end) : [];
  return {
    name: span && nameTokens.map(token => token.text).join(' '),
    work: null,
    isListing: true,
    terms: getTerms(tokens.filter(token => !nameTokens.includes(token))),
  };
}

/** Splits a sale's title into the name of a work and the terms around it. */
export function parseTitle(
  title: string,
  context: SaleContext,
  catalog: CatalogIndex,
): ParsedTitle {
  if (catalog.findNamesakes(title).length > 0) {
    return { name: title, work: null, isListing: false, terms: [] };
  }

  // "Jaws (1975)" is still just a name.
  const tokens = tokenize(title);
  const name = title.replace(YEAR_SUFFIX, '');
  const yearTerms = name === title ? [] : getTerms(tokens.slice(-1));
  const bareName = { name, work: null, isListing: false, terms: yearTerms };
  if (name !== title && catalog.findNamesakes(name).length > 0) return bareName;

  const link = linkListing(tokens, context, catalog);
  if (link && (link.hasDescription || hasListingWording(link.terms))) {
    const { work, terms } = link;
    return { name: work.title, work, isListing: true, terms };
  }
  return hasListingWording(getTerms(tokens))
    ? parseUnlinkedListing(tokens)
    : bareName;
}
