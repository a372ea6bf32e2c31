import { getCreditWords } from '../../catalog/credits';
import type { CatalogWork } from '../../catalog/types';
import { createVariantTerm, isNameWord, type Token } from './tokenize';

const MIN_SURNAME_LENGTH = 4;

/** Also true for a possessive, whose apostrophe the token has lost. */
function isWord(token: Token | undefined, word: string): boolean {
  if (!token?.word.startsWith(word)) return false;
  return token.word === word || token.word === `${word}s`;
}

const wordsByCredits = new WeakMap<string[], (readonly string[])[]>();

function listCreditWords({ credits }: CatalogWork): (readonly string[])[] {
  const words = wordsByCredits.get(credits) ?? credits.map(getCreditWords);
  wordsByCredits.set(credits, words);
  return words;
}

/** The first run of tokens that spells `words`, or none. */
function findPhrase(tokens: Token[], words: readonly string[]): Token[] {
  const start = tokens.findIndex((_token, index) =>
    words.every((word, offset) => isWord(tokens[index + offset], word)),
  );
  return start < 0 ? [] : tokens.slice(start, start + words.length);
}

/** The tokens that name one of the work's credits, in full or by surname. */
export function findCreditTokens(tokens: Token[], work: CatalogWork): Token[] {
  const nameTokens = tokens.filter(isNameWord);
  if (nameTokens.length === 0) return [];
  const nameWords = nameTokens.map(token => token.word).join(' ');
  const mentionedCredits = listCreditWords(work).filter(words =>
    words.some(word => nameWords.includes(word)),
  );
  return mentionedCredits.flatMap(words => {
    // "Elvis Presley" names a person, not the film "Elvis" and its cast.
    if (words.includes(work.titleKey)) return [];
    // A full name may hold a term, as "Tom Holland" and "Larry Fine" do.
    const fullName = words.length > 1 ? findPhrase(tokens, words) : [];
    if (fullName.length > 0) return fullName;

    const surname = words.at(-1) ?? '';
    if (!nameTokens.some(token => isWord(token, surname))) return [];
    const matches = tokens.filter(
      token => words.includes(token.word) || isWord(token, surname),
    );
    const isDistinctive =
      surname.length >= MIN_SURNAME_LENGTH || matches.length >= words.length;
    return isDistinctive ? matches : [];
  });
}

/** Makes a term of a variant that only the catalog names: "Happy Birthday". */
export function markCataloguedVariant(
  tokens: Token[],
  work: CatalogWork,
): Token[] {
  for (const { variantKey, isCatalogued } of work.printings) {
    if (!isCatalogued || variantKey === '') continue;
    const phrase = findPhrase(tokens, variantKey.split(' '));
    if (!phrase.some(isNameWord)) continue;
    const term = createVariantTerm(phrase);
    return tokens.map(token =>
      phrase.includes(token) ? { ...token, term } : token,
    );
  }
  return tokens;
}
