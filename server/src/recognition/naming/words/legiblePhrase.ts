import { dropRightWhile, maxBy, sumBy } from 'es-toolkit';
import { toSearchKey } from '../../text/searchKey';
import { getBlockText, type Block } from '../layout/blocks';
import { getConfidence } from '../layout/joinLines';
import type { Row } from '../layout/rows';
import { isConnective } from './letterCase';
import { getWordCost, isKnownWord, splitWords } from './vocabulary';

/** The least confidence of a word, by how far the word list can vouch for it. */
const MIN_CONFIDENCES = { known: 0.78, unknown: 0.95 };
/** Noise spells a rarer word of one or two letters too often. */
const MAX_SHORT_WORD_COST = 8;
const MIN_PHRASE_LENGTH = 8;
/** Doubtful words that make up most of a headline are probably a name. */
const MIN_KEPT_AREA_SHARE = 0.5;

interface Word {
  text: string;
  area: number;
  isLegible: boolean;
}

function getArea(words: Word[]): number {
  return sumBy(words, word => word.area);
}

function isVouchedFor(text: string): boolean {
  const words = splitWords(text);
  if (words.length === 0 || /[/\\|#]/.test(text)) return false;
  return text.length <= 2
    ? getWordCost(words[0]!) <= MAX_SHORT_WORD_COST
    : words.every(isKnownWord);
}

function listWords({ text, distributions, letterSize }: Row): Word[] {
  let offset = 0;
  return text.split(' ').map(word => {
    const letters = distributions.slice(
      offset,
      (offset += toSearchKey(word).length),
    );
    const minConfidence =
      MIN_CONFIDENCES[isVouchedFor(word) ? 'known' : 'unknown'];
    return {
      text: word,
      area: letterSize * letters.length,
      isLegible:
        letters.length === 0 || getConfidence(letters) >= minConfidence,
    };
  });
}

/**
 * The text of `slogan`, or its largest unbroken part without an illegible word.
 * A search for sold prices finds a shortened slogan, but not a misread one.
 */
export function getLegiblePhrase(slogan: Block): string {
  const words = slogan.flatMap(listWords);
  const runs: Word[][] = [[]];
  for (const word of words) {
    if (word.isLegible) runs.at(-1)!.push(word);
    else runs.push([]);
  }
  const largest = maxBy(runs, getArea)!;
  const phrase = dropRightWhile(largest, word =>
    isConnective(word.text.toLowerCase()),
  )
    .map(word => word.text)
    .join(' ');
  const isShortened =
    runs.length > 1 &&
    getArea(largest) >= MIN_KEPT_AREA_SHARE * getArea(words) &&
    toSearchKey(phrase).length >= MIN_PHRASE_LENGTH;
  return isShortened ? phrase : getBlockText(slogan);
}
