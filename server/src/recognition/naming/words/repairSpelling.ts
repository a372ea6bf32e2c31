import { minBy } from 'es-toolkit';
import { toSearchKey } from '../../text/searchKey';
import type { Transcript } from '../../text/types';
import {
  MAX_WORD_LENGTH,
  spellWord,
  type Distributions,
  type Spelling,
} from './spellWord';
import { getWordCost, isCommonWord, isKnownWord } from './vocabulary';

/** All costs are negative natural logarithms of probabilities. */
const LOST_SPACE_COST = 3;
const STRAY_SPACE_COST = 2;
const CUT_LETTER_COST = 6.5;
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

/** Plain words in a row. Initials and contractions stay as read. */
const WORD_RUN =
  /(?<![\p{L}\d'’])[a-z]+(?: (?![a-z]\.)[a-z]+)*(?![\p{L}\d]|['’](?!s\b))/giu;

/** The cheapest division of the letters of `run` into words (Viterbi). */
function repairRun(run: string, distributions: Distributions): string {
  const offsets = [...run.matchAll(/\S/g)].map(match => match.index);
  const spellings: Spelling[] = [{ words: [], cost: 0 }];

  function appendWord(start: number, end: number): Spelling[] {
    const [from, to] = [offsets[start]!, offsets[end - 1]! + 1];
    const parts = run.slice(from, to).split(' ');
    const isWordStart = from === 0 || run[from - 1] === ' ';
    const isSplit = !isWordStart || (run[to] ?? ' ') !== ' ';
    const isAsRead = parts.length === 1 && !isSplit;
    if (!isAsRead && end - start > MAX_WORD_LENGTH) return [];
    // "Iron Man" and "a way" are no misreadings of "ironman" and "away".
    if (
      parts.length > 1 &&
      parts.every(part => isCommonWord(part.toLowerCase()))
    ) {
      return [];
    }
    // A split and a replaced letter together would turn any name into words.
    const { words, cost } = spellWord(
      parts.join(''),
      isSplit ? [] : distributions.slice(start, end),
    );
    if (!isAsRead && !isKnownWord(words[0]!.toLowerCase())) return [];
    const previous = spellings[start]!;
    const spacingCost =
      (isWordStart ? 0 : LOST_SPACE_COST) +
      (parts.length - 1) * STRAY_SPACE_COST;
    return [
      {
        words: [...previous.words, ...words],
        cost: previous.cost + cost + spacingCost,
      },
    ];
  }

  for (let end = 1; end <= offsets.length; end++) {
    const options = spellings.flatMap((_, start) => appendWord(start, end));
    spellings.push(
      minBy(options, ({ cost }) => cost) ?? { words: [], cost: Infinity },
    );
  }
  const { words } = spellings.at(-1)!;
  const knownLetters = words
    .filter(word => isKnownWord(word.toLowerCase()))
    .join('');
  // Mostly unknown words are names or another language, which English cannot repair.
  return knownLetters.length >= offsets.length / 2 ? words.join(' ') : run;
}

/** "OCT0BER 2O22" becomes "OCTOBER 2022". */
function repairDigits(text: string): string {
  return text
    .replace(/(?<=[a-z])0(?=[a-z])|\b0(?=[a-z]{2})/gi, 'O')
    .replace(/(?<=\d)O(?=[\dO]|\b)/gi, '0')
    .replace(/\b[Il](?=\d)|(?<=\d)[Il](?=\d|t?h|\b)/g, '1');
}

/** Restores a first or last letter that the line's box cut off. */
function completeWord(
  word: string,
  addLetter: (letter: string) => string,
): string {
  if (isKnownWord(word.toLowerCase())) return word;
  const best = minBy(
    Array.from(ALPHABET, letter => addLetter(letter).toLowerCase()),
    getWordCost,
  )!;
  return getWordCost(best) + CUT_LETTER_COST < getWordCost(word.toLowerCase())
    ? best
    : word;
}

/** Repairs lost and stray spaces, and misread, stray and cut-off letters. */
export function repairSpelling({ text, distributions }: Transcript): string {
  return repairDigits(text)
    .replace(WORD_RUN, (run: string, offset: number) =>
      repairRun(
        run,
        distributions.slice(toSearchKey(text.slice(0, offset)).length),
      ),
    )
    .replace(/^[a-z]{4,}(?= |$)/i, word =>
      completeWord(word, letter => letter + word),
    )
    .replace(/(?<=^| )[a-z]{4,}$/i, word =>
      completeWord(word, letter => word + letter),
    );
}
