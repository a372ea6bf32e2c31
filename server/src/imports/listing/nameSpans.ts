import type { CatalogIndex, NameEntry } from '../../catalog/CatalogIndex';
import { getNameKey, getWordKey } from '../../catalog/nameKeys';
import { isNameWord, type Span, type Token } from './tokenize';

export interface NameSpan extends Span, NameEntry {
  nameKey: string;
}

/** True between the "3" and "sheet" of "Jaws 3 sheet". */
function isInsideTerm(tokens: Token[], index: number): boolean {
  const term = tokens[index]?.term;
  return term !== undefined && index > 0 && term === tokens[index - 1]?.term;
}

export function containsSpan(outer: Span, inner: Span): boolean {
  return outer.start <= inner.start && outer.end >= inner.end;
}

/** True when `outer` is `inner` plus further words of a name. */
function isLongerName(tokens: Token[], outer: Span, inner: Span): boolean {
  return (
    containsSpan(outer, inner) &&
    [
      ...tokens.slice(outer.start, inner.start),
      ...tokens.slice(inner.end, outer.end),
    ].some(isNameWord)
  );
}

/** In "Rocky V D/S", the "D" belongs to a term and does not make "V" an initial. */
function getTokenKey(
  { text, word, term }: Token,
  index: number,
  tokens: Token[],
) {
  if (term?.isJargon) return '';
  // "8½" is several words of a name key.
  if (/[¼-¾⅐-⅞]/.test(text)) return getNameKey(text);
  const previous = index > 0 ? tokens[index - 1] : undefined;
  const next = tokens[index + 1];
  return getWordKey(
    word,
    previous?.term === term ? previous?.word : undefined,
    next?.term === term ? next?.word : undefined,
  );
}

/** The runs of tokens that spell a catalog title and are not part of a longer one. */
export function findNameSpans(
  tokens: Token[],
  catalog: CatalogIndex,
): NameSpan[] {
  const wordKeys = tokens.map(getTokenKey);
  const spans: NameSpan[] = [];
  // After the last word of a name come only terms.
  const lastNameIndex = tokens.findLastIndex(isNameWord);
  const lastStart = lastNameIndex < 0 ? tokens.length - 1 : lastNameIndex;
  for (let start = 0; start <= lastStart; start += 1) {
    if (!wordKeys[start] || isInsideTerm(tokens, start)) continue;
    let prefix = '';
    for (let end = start + 1; end <= tokens.length; end += 1) {
      const token = tokens[end - 1];
      const wordKey = wordKeys[end - 1];
      if (token?.term?.isJargon) break;
      if (!wordKey && token?.word !== 'a') continue;
      prefix += wordKey;
      // A final "A" is no article: "Easy A".
      const nameKey = wordKey ? prefix : `${prefix}a`;
      const entry = catalog.findNameEntry(nameKey);
      // The first token may be half of a word, as in "War Games".
      if (!entry && wordKey && end > start + 1) break;
      if (!entry || isInsideTerm(tokens, end)) continue;
      const { works, shortNameWorks } = entry;
      if (works.length + shortNameWorks.length > 0) {
        spans.push({ start, end, nameKey, works, shortNameWorks });
      }
    }
  }
  return spans.filter(
    span =>
      !spans.some(other => other !== span && isLongerName(tokens, other, span)),
  );
}
