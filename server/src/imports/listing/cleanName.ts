import type { CatalogIndex } from '../../catalog/CatalogIndex';
import { isInFirstRun } from '../../catalog/works';
import { describeSale, hasFilmFormat, type SaleContext } from './describeSale';
import { countNameWords } from './linkListing';
import { findNameSpans } from './nameSpans';
import {
  getTerms,
  getTokensOutside,
  hasCaseChange,
  hasTerm,
  type Span,
  type Token,
} from './tokenize';
import { PROMOTIONAL_WORDS } from './vocabulary';

const PROMOTIONAL_MARK = /[~_|]|(?<!\w)\*|\*(?!\w)|!!|l@@k|poster ?!|\bw\//i;
const MAX_WORD_COUNT = 10;
/** For a title that may as well be a seller's description. */
const MAX_DOUBTFUL_WORD_COUNT = 4;
const GROUP_OF_ITEMS = /^(?:an? )?(?:\w+ )?(?:group(?:ing)?|collection) of /i;

/** Sellers set the name off in capitals: "Tom Conway FALCON'S ADVENTURE". */
function hasSellerWording(tokens: Token[]): boolean {
  return (
    tokens.length > MAX_WORD_COUNT ||
    tokens.some(
      ({ text, word }, index) =>
        PROMOTIONAL_WORDS.has(word) ||
        hasCaseChange(tokens[index - 1]?.text ?? '', text),
    )
  );
}

/** One word is a catalog title too often to mean anything. */
function containsCatalogTitle(tokens: Token[], catalog: CatalogIndex): boolean {
  return findNameSpans(tokens, catalog).some(
    ({ start, end, works, shortNameWorks }) =>
      countNameWords(tokens.slice(start, end)) > 1 &&
      countNameWords(tokens.slice(start, end)) < countNameWords(tokens) &&
      [...works, ...shortNameWorks].some(work => work.source === 'catalog'),
  );
}

/** True when a title without trade jargon is only a name, and can title a work. */
export function isCleanTitle(
  title: string,
  tokens: Token[],
  { stated, isMarketplace }: SaleContext,
  catalog: CatalogIndex,
): boolean {
  if (stated.year !== null) return true;
  if (GROUP_OF_ITEMS.test(title) || /^untitled\W*$/i.test(title)) return false;
  // A file with these columns has set the name apart from its description.
  if (stated.credits.length > 0) return true;
  if (stated.kind !== null && !isMarketplace) return true;

  // "Harbor Regatta poster" is a name, unless anyone could have written it.
  const isNamedPoster =
    !isMarketplace && hasTerm(getTerms(tokens.slice(-1)), 'poster', 'movie');
  const terms = getTerms(isNamedPoster ? tokens.slice(0, -1) : tokens);
  const isTooLong =
    (isMarketplace || isNamedPoster) &&
    countNameWords(tokens) > MAX_DOUBTFUL_WORD_COUNT;
  return !(
    isTooLong ||
    PROMOTIONAL_MARK.test(title) ||
    hasSellerWording(tokens) ||
    hasTerm(terms, 'poster', 'size', 'movie', 'print', 'reproduction') ||
    containsCatalogTitle(tokens, catalog)
  );
}

/** True when the words at `span` are surely the whole name and nothing else. */
export function isCleanListingName(
  name: string,
  tokens: Token[],
  span: Span,
  context: SaleContext,
  catalog: CatalogIndex,
): boolean {
  const nameTokens = tokens.slice(span.start, span.end);
  const terms = getTerms(getTokensOutside(tokens, span));
  // Auction houses title a mixed lot "Western Lot" or "Jaws & Other Lot".
  if (hasTerm(terms, 'studio')) return !/\bothers? lot$|\/ /i.test(name);
  if (PROMOTIONAL_MARK.test(name) || /["/]/.test(name)) return false;
  if (hasSellerWording(nameTokens)) return false;
  if (containsCatalogTitle(nameTokens, catalog)) return false;

  const { year } = describeSale(terms, null, context);
  // "Spielberg Jaws 1975" is a known film with a word added.
  const mayBeKnown = findNameSpans(nameTokens, catalog).some(({ works }) =>
    works.some(
      work =>
        work.source === 'catalog' &&
        (year === null || isInFirstRun(work, year)),
    ),
  );
  return (
    context.stated.credits.length > 0 ||
    (!mayBeKnown && (year !== null || hasFilmFormat(terms)))
  );
}
