import { dictionary } from '@zxcvbn-ts/language-en';
import { once } from 'es-toolkit';

/** By word length. Rarer short entries are mostly fragments and abbreviations. */
const MAX_SHORT_WORD_RANKS = [0, 0, 3000, 15_000];
const ONE_LETTER_WORDS = ['a', 'i'];
const POSTER_ABBREVIATIONS =
  'jan feb mar apr aug sep sept oct nov dec mon tue tues wed thurs fri ave blvd st vs'.split(
    ' ',
  );
const MAX_COMMON_WORD_RANK = 5000;
const MIN_TRUNCATABLE_LENGTH = 8;
/** Low enough that a name such as Marrowgate is not split into two words. */
const UNKNOWN_WORD_COST = { base: 10.5, perLetter: 1.05 };

/** Each word's better frequency rank, of film subtitles and of Wikipedia. */
export const loadWordRanks = once(() => {
  const ranks = new Map(ONE_LETTER_WORDS.map(word => [word, 10]));
  for (const word of POSTER_ABBREVIATIONS)
    ranks.set(word, MAX_COMMON_WORD_RANK);
  for (const list of ['commonWords-en', 'wikipedia-en'] as const) {
    dictionary[list].forEach((word, index) => {
      if (index >= (MAX_SHORT_WORD_RANKS[word.length] ?? Infinity)) return;
      ranks.set(word, Math.min(index + 1, ranks.get(word) ?? Infinity));
    });
  }
  // The subtitles were themselves scanned, and hold "iike" for "like".
  for (const [word, rank] of ranks) {
    if (!word.startsWith('i') || rank <= MAX_COMMON_WORD_RANK) continue;
    if ((ranks.get(`l${word.slice(1)}`) ?? Infinity) < rank) ranks.delete(word);
  }
  return ranks;
});

const loadTruncatedWords = once(
  () =>
    new Set(
      [...loadWordRanks().keys()]
        .filter(
          word => word.length >= MIN_TRUNCATABLE_LENGTH && isCommonWord(word),
        )
        .flatMap(word => [word.slice(2), word.slice(0, -2)]),
    ),
);

// Each `word` below is in lower case.

export function isKnownWord(word: string): boolean {
  return loadWordRanks().has(word);
}

export function isCommonWord(word: string): boolean {
  return (loadWordRanks().get(word) ?? Infinity) <= MAX_COMMON_WORD_RANK;
}

/** True for a long common word without its first or last two letters. */
export function isTruncatedWord(word: string): boolean {
  return !isKnownWord(word) && loadTruncatedWords().has(word);
}

/** The negative log probability of `word` in English text, by Zipf's law. */
export function getWordCost(word: string): number {
  const rank = loadWordRanks().get(word);
  return rank === undefined
    ? UNKNOWN_WORD_COST.base + UNKNOWN_WORD_COST.perLetter * word.length
    : Math.log(10 * rank);
}

/** The lower-case words of `text`, without numbers and endings such as "'s". */
export function splitWords(text: string): string[] {
  return text.toLowerCase().match(/(?<![\p{L}\d'’])\p{L}+/gu) ?? [];
}
