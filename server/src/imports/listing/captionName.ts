import { getCreditWords } from '../../catalog/credits';
import { isNameWord, type Span, type Token } from './tokenize';
import type { TermType } from './vocabulary';

/** What an art lot's caption states after the name. */
const DETAIL_TYPES: TermType[] = [
  'year',
  'size',
  'remark',
  'fraction',
  'signed',
  'print',
  'variant',
];

function isDetail(token: Token): boolean {
  if (token.term) return DETAIL_TYPES.includes(token.term.type);
  return (
    /^(?:c|ca|on|image|sheet|each|printed|irregular|dimensions)$/.test(
      token.word,
    ) ||
    (!isNameWord(token) && !token.separator.endsWith('#'))
  );
}

/** The number of leading tokens that spell one of `credits`. */
function countArtistTokens(tokens: Token[], credits: string[]): number {
  const words = credits
    .map(getCreditWords)
    .find(name => name.every((word, index) => tokens[index]?.word === word));
  return words?.length ?? 0;
}

/**
 * Finds the name in a caption such as `ANDY WARHOL, "MAO", 1972, SILKSCREEN`.
 * Returns null when the title is not a name followed by such details.
 */
export function findCaptionName(
  tokens: Token[],
  credits: string[],
): Span | null {
  const lastNameIndex = tokens.findLastIndex(token => !isDetail(token));
  const detailIndex = tokens.findIndex(
    ({ separator }, index) => index > lastNameIndex && /[,;"”]/.test(separator),
  );
  const isYearOfDate =
    tokens[detailIndex]?.term?.type === 'year' &&
    /^\d\d?$/.test(tokens[detailIndex - 1]?.word ?? '');
  const hasDetails =
    detailIndex > 0 &&
    !isYearOfDate &&
    tokens.slice(detailIndex).some(token => token.term);
  const end = hasDetails ? detailIndex : tokens.length;

  const artistCount = countArtistTokens(tokens, credits);
  const separator = artistCount > 0 ? tokens[artistCount]?.separator : '';
  // "Andy Warhol, New York" is a portrait of him.
  const isAfterArtist = (hasDetails ? /["“,;:–-]/ : /["“]/).test(
    separator ?? '',
  );
  if (!hasDetails && !isAfterArtist) return null;
  const start = isAfterArtist ? artistCount : 0;
  const hasOpenQuote = tokens
    .slice(start + 1, end)
    .some(token => /["“”[]/.test(token.separator));
  return start < end && !hasOpenQuote ? { start, end } : null;
}
