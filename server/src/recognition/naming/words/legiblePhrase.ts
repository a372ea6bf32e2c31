import { dropRightWhile, dropWhile, maxBy, sumBy } from 'es-toolkit';
import { toSearchKey } from '../../text/searchKey';
import type { Transcript } from '../../text/types';
import { getBlockText, type Block } from '../layout/blocks';
import { getConfidence } from '../layout/joinLines';
import type { Row } from '../layout/rows';
import { isConnective } from './letterCase';
import {
  getWordCost,
  isKnownWord,
  isTruncatedWord,
  splitWords,
} from './vocabulary';

const MIN_KNOWN_WORD_CONFIDENCE = 0.78;
/** For each letter of a word that the word list cannot check. */
const MIN_UNCHECKED_LETTER_CONFIDENCE = 0.8;
/** Noise spells a rarer word of one or two letters too often. */
const MAX_SHORT_WORD_COST = 8;
const ABBREVIATION = /^(dr|mr|ms|st|mt|jr|vs|tv|dj|ny|uk|ii|iv|x)$/i;
const ARTICLE = /^(the|an?)$/i;
const MIN_PHRASE_LENGTH = 8;
/** Doubtful words that make up most of a headline are probably a name. */
const MIN_NAME_AREA_SHARE = 0.5;
const MIN_NAME_LENGTH = 3;
const MIN_SUBJECT_SHARE = 0.8;

interface Word {
  text: string;
  area: number;
  isLegible: boolean;
}

function getArea(words: Word[]): number {
  return sumBy(words, word => word.area);
}

function isInWordList(text: string): boolean {
  const words = splitWords(text);
  if (words.length === 0 || /[/\\|#]/.test(text)) return false;
  return text.length <= 2
    ? getWordCost(words[0]!) <= MAX_SHORT_WORD_COST
    : words.every(isKnownWord);
}

/** What is left of a longer word or a number, however clearly it was read. */
function isWordFragment(text: string): boolean {
  return (
    isTruncatedWord(text.toLowerCase()) ||
    (/^[a-z]{1,2}$/i.test(text) && !ABBREVIATION.test(text))
  );
}

function isLegibleWord(
  text: string,
  letters: Transcript['distributions'],
): boolean {
  if (letters.length === 0) return true;
  if (isInWordList(text))
    return getConfidence(letters) >= MIN_KNOWN_WORD_CONFIDENCE;
  return (
    !isWordFragment(text) &&
    letters.every(
      letter => getConfidence([letter]) >= MIN_UNCHECKED_LETTER_CONFIDENCE,
    )
  );
}

function listWords({ text, distributions, letterSize }: Row): Word[] {
  let offset = 0;
  return text.split(' ').map(word => {
    const letters = distributions.slice(
      offset,
      (offset += toSearchKey(word).length),
    );
    return {
      text: word,
      area: letterSize * letters.length,
      isLegible: isLegibleWord(word, letters),
    };
  });
}

/** Splits at each illegible word, and at a missing one, as in "the of". */
function splitIntoRuns(words: Word[]): Word[][] {
  const runs: Word[][] = [[]];
  for (const [index, word] of words.entries()) {
    const followsMissingWord =
      /^the$/i.test(words[index - 1]?.text ?? '') &&
      /^(of|and|for|to)$/i.test(word.text);
    if (!word.isLegible || followsMissingWord) runs.push([]);
    else runs.at(-1)!.push(word);
  }
  return runs;
}

/** Leaves out the connectives that led to the words around `run`. */
function joinWords(run: Word[]): string {
  const texts = dropRightWhile(
    run.map(word => word.text),
    text => isConnective(text.toLowerCase()),
  );
  return dropWhile(
    texts,
    text => isConnective(text.toLowerCase()) && !ARTICLE.test(text),
  ).join(' ');
}

/**
 * The text of `slogan`, or its largest unbroken part without an illegible word.
 * A search for sold prices finds a shortened slogan, but not a misread one.
 */
export function getLegiblePhrase(slogan: Block): string {
  const words = slogan.flatMap(listWords);
  const runs = splitIntoRuns(words);
  const largest = maxBy(
    runs.filter(run => toSearchKey(joinWords(run)).length >= MIN_PHRASE_LENGTH),
    getArea,
  );
  const nameWords = words.filter(
    word => !word.isLegible && word.text.length >= MIN_NAME_LENGTH,
  );
  const isName = getArea(nameWords) > MIN_NAME_AREA_SHARE * getArea(words);
  if (!largest || runs.length === 1 || isName) return getBlockText(slogan);
  // One short word in much larger type is the subject of the words after it.
  const [first = []] = runs;
  const hasSubject =
    first !== largest &&
    first.length === 1 &&
    getArea(first) >= MIN_SUBJECT_SHARE * getArea(largest);
  return (hasSubject ? [first, largest] : [largest]).map(joinWords).join(', ');
}
