import { sortBy, sumBy } from 'es-toolkit';
import type { Transcript } from '../../text/types';
import { getWordCost, isCommonWord, isKnownWord } from './vocabulary';

/** Costs are negative natural logarithms of probabilities. */
const MISREAD_LETTER_COST = 1;
/** Assumed where OCR did not consider a letter that looks like the one it read. */
const LOOKALIKE_PROBABILITY = 0.02;
const LOOKALIKE_GROUPS = 'ef il it odq cg ce uv vy rp ar hn mn uw'.split(' ');
const MIN_REPAIRED_LENGTH = 3;
const MIN_LONG_WORD_LENGTH = 7;
const MAX_PAIRED_REPLACEMENTS = 2;
const MAX_STRAY_LETTER_CONFIDENCE = 0.9;
export const MAX_WORD_LENGTH = 16;

export type Distributions = Transcript['distributions'];

export interface Spelling {
  words: string[];
  cost: number;
}

interface Replacement {
  index: number;
  /** Empty for a deletion. */
  letter: string;
  cost: number;
}

/** The letters that `letter` may be a misreading of, with their odds against it. */
function getAlternatives(
  letter: string,
  distribution: Distributions[number],
  isWordKnown: boolean,
): [string, number][] {
  const lookalikes = isWordKnown
    ? []
    : LOOKALIKE_GROUPS.filter(group => group.includes(letter)).join('');
  const probabilities = { ...distribution };
  for (const other of lookalikes) {
    probabilities[other] = (distribution[other] ?? 0) + LOOKALIKE_PROBABILITY;
  }
  return Object.entries(probabilities)
    .filter(([other]) => other !== letter && /[a-z]/.test(other))
    .map(([other, probability]) => [
      other,
      probability / (distribution[letter] ?? 1),
    ]);
}

function listReplacements(
  word: string,
  distributions: Distributions,
): Replacement[] {
  const isWordKnown = isKnownWord(word);
  return distributions.flatMap((distribution, index) =>
    getAlternatives(word[index]!, distribution, isWordKnown).map(
      ([letter, odds]) => ({
        index,
        letter,
        cost: MISREAD_LETTER_COST - Math.log(odds),
      }),
    ),
  );
}

/** A quotation mark or artwork beside a word is read as a doubtful letter. */
function listEdgeDeletions(
  word: string,
  distributions: Distributions,
): Replacement[] {
  return [0, word.length - 1].flatMap(index => {
    const confidence = distributions[index]?.[word[index]!] ?? 1;
    return confidence < MAX_STRAY_LETTER_CONFIDENCE
      ? {
          index,
          letter: '',
          cost: MISREAD_LETTER_COST - Math.log(1 - confidence),
        }
      : [];
  });
}

/** The sets of replacements to try. Only a long unknown word may need two. */
function listRepairs(
  word: string,
  distributions: Distributions,
): Replacement[][] {
  const replacements = listReplacements(word, distributions);
  if (isKnownWord(word) || word.length < MIN_LONG_WORD_LENGTH)
    return replacements.map(replacement => [replacement]);
  const likeliest = sortBy(replacements, ['cost']).slice(
    0,
    MAX_PAIRED_REPLACEMENTS,
  );
  return [
    ...[...replacements, ...listEdgeDeletions(word, distributions)].map(
      replacement => [replacement],
    ),
    ...likeliest.flatMap(first =>
      replacements
        .filter(second => second.index !== first.index)
        .map(second => [first, second]),
    ),
  ];
}

/** `text` as one word: as it was read, or with its cheapest repair. */
export function spellWord(
  text: string,
  distributions: Distributions,
): Spelling {
  const word = text.toLowerCase();
  let best = { words: [text], cost: getWordCost(word) };
  if (
    word.length < MIN_REPAIRED_LENGTH ||
    word.length > MAX_WORD_LENGTH ||
    isCommonWord(word)
  )
    return best;
  for (const replacements of listRepairs(word, distributions)) {
    const letters = [...word];
    for (const { index, letter } of replacements) letters[index] = letter;
    const repaired = letters.join('');
    if (!isKnownWord(repaired)) continue;
    const cost =
      getWordCost(repaired) +
      sumBy(replacements, replacement => replacement.cost);
    if (cost < best.cost) best = { words: [repaired], cost };
  }
  return best;
}
