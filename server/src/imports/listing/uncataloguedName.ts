import { isNameWord, type Span, type Token } from './tokenize';
import { NAME_ENDINGS, PROMOTIONAL_WORDS, type TermType } from './vocabulary';

/** The types of term that also begin names: "Poor Things", "French Kiss". */
const NAME_BEGINNINGS: TermType[] = ['country', 'grade', 'otherMedium', 'year'];

function isDescriptive({ term }: Token): boolean {
  return term !== undefined && (term.type === 'poster' || term.isJargon);
}

function isYear({ term }: Token): boolean {
  return term?.type === 'year';
}

/** The words before "(Universal, 1975)" or "(1975)". */
export function findNameBeforeParenthesis(tokens: Token[]): Span | null {
  const end = tokens.findIndex(
    ({ term, separator }) =>
      separator.endsWith('(') &&
      (term?.type === 'studio' || term?.type === 'year'),
  );
  const start = tokens.findIndex(
    token => !isDescriptive(token) && !PROMOTIONAL_WORDS.has(token.word),
  );
  return start >= 0 &&
    start < end &&
    !tokens.slice(start, end).some(isDescriptive)
    ? { start, end }
    : null;
}

/** The words before the year: "Salem's Lot 1979", "Death Race 2000 1975". */
function findNameBeforeYear(tokens: Token[]): Span | null {
  const start = tokens.findIndex(({ word, term }) =>
    term
      ? !term.isJargon && NAME_BEGINNINGS.includes(term.type)
      : !PROMOTIONAL_WORDS.has(word),
  );
  const descriptionIndex = tokens.findIndex(
    (token, index) =>
      index > start &&
      (isDescriptive(token) || token.term?.type === 'original'),
  );
  const yearIndex = tokens.slice(0, descriptionIndex).findLastIndex(isYear);
  if (descriptionIndex < 0 || yearIndex <= start) return null;
  const lastIndex = tokens
    .slice(0, yearIndex)
    .findLastIndex(
      token =>
        isNameWord(token) ||
        isYear(token) ||
        NAME_ENDINGS.has(token.term?.text ?? ''),
    );
  return lastIndex >= start ? { start, end: lastIndex + 1 } : null;
}

/** The one run of words that the listing's terms leave over. */
function findRemainingWords(tokens: Token[]): Span | null {
  const firstIndex = tokens.findIndex(isNameWord);
  const end = tokens.findLastIndex(isNameWord) + 1;
  const isInterrupted = tokens
    .slice(firstIndex, end)
    .some(token => isDescriptive(token) || isYear(token));
  if (firstIndex < 0 || isInterrupted) return null;
  // A term after a leading "The" is part of the name: "The Good Shepherd".
  const isAfterArticle = tokens[0]?.word === 'the' && firstIndex === 2;
  if (isAfterArticle && !tokens.slice(0, firstIndex).some(isDescriptive))
    return { start: 0, end };
  // "Great" and "French" can begin a name.
  const previousIndex = tokens
    .slice(0, firstIndex)
    .findLastIndex(({ word, term }) =>
      term ? term.type !== 'country' : PROMOTIONAL_WORDS.has(word),
    );
  return { start: previousIndex + 1, end };
}

/** Finds the name in a listing without a catalog. Returns null when unsure. */
export function findUncataloguedName(tokens: Token[]): Span | null {
  return (
    findNameBeforeParenthesis(tokens) ??
    findNameBeforeYear(tokens) ??
    findRemainingWords(tokens) ??
    findRemainingWords(tokens.slice(0, Math.max(tokens.findIndex(isYear), 0)))
  );
}
