import type { CatalogIndex } from '../../catalog/CatalogIndex';
import { getWordKey } from '../../catalog/nameKeys';
import type { CatalogWork } from '../../catalog/types';
import { isNameWord, type Token } from './tokenize';

/** A range of token indexes; `end` is exclusive. */
interface Span {
  start: number;
  end: number;
}

export interface NameSpan extends Span {
  works: CatalogWork[];
}

/** True between the "3" and "sheet" of "Jaws 3 sheet". */
function isInsideTerm(tokens: Token[], index: number): boolean {
  const term = tokens[index]?.term;
  return term !== undefined && index > 0 && term === tokens[index - 1]?.term;
}

/** True when `outer` is `inner` plus further words of a name. */
function isLongerName(tokens: Token[], outer: Span, inner: Span): boolean {
  return (
    outer.start <= inner.start &&
    outer.end >= inner.end &&
    [
      ...tokens.slice(outer.start, inner.start),
      ...tokens.slice(inner.end, outer.end),
    ].some(isNameWord)
  );
}

/** The runs of tokens that spell a catalog title and are not part of a longer one. */
export function findNameSpans(
  tokens: Token[],
  catalog: CatalogIndex,
): NameSpan[] {
  const wordKeys = tokens.map(token => getWordKey(token.word));
  const spans: NameSpan[] = [];
  for (let start = 0; start < tokens.length; start += 1) {
    if (!wordKeys[start] || isInsideTerm(tokens, start)) continue;
    let nameKey = '';
    for (let end = start + 1; end <= tokens.length; end += 1) {
      if (tokens[end - 1]?.term?.isJargon) break;
      if (!wordKeys[end - 1]) continue;
      nameKey += wordKeys[end - 1];
      const works = catalog.findByNameKey(nameKey);
      // The first token may be half of a word, as in "War Games".
      if (!catalog.isNamePrefix(nameKey) && end > start + 1) break;
      if (works.length > 0 && !isInsideTerm(tokens, end)) {
        spans.push({ start, end, works });
      }
    }
  }
  return spans.filter(
    span => !spans.some(other => isLongerName(tokens, other, span)),
  );
}

function isDescriptive({ term }: Token): boolean {
  return term !== undefined && (term.type === 'poster' || term.isJargon);
}

/** The words before "(Universal, 1975)" or "(1975)". */
function findNameBeforeParenthesis(tokens: Token[]): Span | null {
  const end = tokens.findIndex(
    ({ term, separator }) =>
      separator.endsWith('(') &&
      (term?.type === 'studio' || term?.type === 'year'),
  );
  const start = tokens.findIndex(token => !isDescriptive(token));
  return start >= 0 &&
    start < end &&
    !tokens.slice(start, end).some(isDescriptive)
    ? { start, end }
    : null;
}

/** The one run of words that the listing's terms leave over. */
function findRemainingWords(tokens: Token[]): Span | null {
  const firstIndex = tokens.findIndex(isNameWord);
  const end = tokens.findLastIndex(isNameWord) + 1;
  const isInterrupted = tokens
    .slice(firstIndex, end)
    .some(token => isDescriptive(token) || token.term?.type === 'year');
  if (firstIndex < 0 || isInterrupted) return null;
  // A term after a leading "The" is part of the name: "The Good Shepherd".
  const isAfterArticle = tokens[0]?.word === 'the' && firstIndex === 2;
  if (isAfterArticle && !tokens.slice(0, firstIndex).some(isDescriptive))
    return { start: 0, end };
  // "Great" and "French" can begin a name.
  const previousTermIndex = tokens
    .slice(0, firstIndex)
    .findLastIndex(({ term }) => term && term.type !== 'country');
  return { start: previousTermIndex + 1, end };
}

/** Finds the name in a listing without a catalog. Returns null when unsure. */
export function findUncataloguedName(tokens: Token[]): Span | null {
  const yearIndex = tokens.findIndex(({ term }) => term?.type === 'year');
  return (
    findNameBeforeParenthesis(tokens) ??
    findRemainingWords(tokens) ??
    findRemainingWords(tokens.slice(0, Math.max(yearIndex, 0)))
  );
}
