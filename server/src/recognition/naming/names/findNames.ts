import { meanBy, once, sum, sumBy } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import { getShare } from '../../statistics';
import {
  PERFECT_SYMBOL_SCORE,
  type Aligner,
  type Alignment,
} from '../../text/lookup/alignment';
import { createTermMatcher } from '../../text/lookup/findCandidates';
import { getLines, type Glyph } from '../../text/lookup/glyphs';
import { toSearchKey } from '../../text/searchKey';
import { isMonthName } from '../dates';
import { loadNameLists, type NameEntry } from './nameLists';
import { createSpans, isSpannedBy, type Span } from './spans';
import { isConnective } from '../words/letterCase';
import { getWordCost, isKnownWord, splitWords } from '../words/vocabulary';

const MAX_SHORTLIST_LENGTH = 100;
const MAX_LOGO_COUNT = 20;
const MIN_LOGO_PROMINENCE = 0.6;
const MIN_LOGO_LENGTH = 6;
const MAX_SIMILAR_LENGTH_DIFFERENCE = 2;
/** A name read with less evidence, and not exactly, is taken for chance. */
const MIN_EVIDENCE = 7.5;
/** How far the evidence for a short name may exceed its alignment score. */
const MAX_EVIDENCE_OVER_SCORE = 3;
/** The words of a phrase predict each other, so all but its rarest count less. */
const FURTHER_WORD_WEIGHT = 0.4;
/** Beyond the aligner's own. Losing several letters seldom leaves English words. */
const LOST_LETTER_COSTS = { inWords: 3, other: 1.5 };
/** Matches search keys. */
const GENERIC_ENDING =
  /(?:(?:music|jazz|folk|blues|pop)?festival|auditorium|amphitheatre|ballroom|orchestra)$/;

export interface NameMatch extends NameEntry {
  spans: Span[];
  /** The log likelihood ratio of the name against ordinary English. */
  evidence: number;
  /** True when whole words spell the name without an error. */
  isExact: boolean;
  /** The letter size relative to the poster's largest, at most 1. */
  prominence: number;
}

function getBigrams(key: string): string[] {
  return Array.from(key.slice(1), (_, index) => key.slice(index, index + 2));
}

const loadLogoNames = once(() =>
  loadNameLists()
    .entries.filter(
      ({ list, key }) => list === 'performers' && key.length >= MIN_LOGO_LENGTH,
    )
    .map(entry => ({ entry, nameBigrams: getBigrams(entry.key) })),
);

/** A band's logo is often read too badly to share a trigram with its name. */
function shortlistLogos(glyphs: Glyph[]): NameEntry[] {
  const lines = getLines(
    glyphs.filter(glyph => glyph.prominence >= MIN_LOGO_PROMINENCE),
  );
  const bigrams = new Set(
    lines.flatMap(line => getBigrams(toSearchKey(line.text))),
  );
  return loadLogoNames()
    .map(({ entry, nameBigrams }) => ({
      entry,
      share: getShare(nameBigrams, bigram => bigrams.has(bigram)),
    }))
    .filter(({ share }) => share > 0)
    .sort((a, b) => b.share - a.share)
    .slice(0, MAX_LOGO_COUNT)
    .map(({ entry }) => entry);
}

/** The negative log probability of `text` as words that name nobody. */
function getPhraseCost(text: string): number {
  const unbrokenCost = getWordCost(toSearchKey(text));
  const costs = splitWords(text)
    .filter(word => !isConnective(word))
    .map(getWordCost);
  if (costs.length === 0) return 0;
  const highest = Math.max(...costs);
  return Math.min(
    unbrokenCost,
    highest + FURTHER_WORD_WEIGHT * (sum(costs) - highest),
  );
}

/** "Essen" in "essential". An unknown word may be two that lost their space. */
function isPartOfWord({ textBefore, text, textAfter }: Span): boolean {
  const [start, end] = [
    /\p{L}*$/u.exec(textBefore)![0],
    /^\p{L}*/u.exec(textAfter)![0],
  ];
  const words = splitWords(start + text + end);
  return (
    (start !== '' && isKnownWord(words[0] ?? '')) ||
    (end !== '' && isKnownWord(words.at(-1) ?? ''))
  );
}

/** "Augnst" is no misreading of Augusta, nor "Vorlandia" of Orlando. */
function isOtherWord({ key, list, spans }: NameMatch): boolean {
  const text = spans.map(span => span.text).join(' ');
  const isPlace = list === 'cities' || list === 'destinations';
  return (
    toSearchKey(text) !== key &&
    (isMonthName(text) ||
      (isPlace && isMonthName(key.slice(0, -1))) ||
      (isPlace && /\p{L}$/u.test(spans[0]!.textBefore)))
  );
}

/** Any "Music Festival" aligns well with a listed one, whatever comes before it. */
function sharesOnlyEnding({ key, spans }: NameMatch): boolean {
  const ending = GENERIC_ENDING.exec(key)?.[0];
  if (!ending) return false;
  const readKey = toSearchKey(spans.map(span => span.text).join(''));
  const start = key.slice(0, -ending.length);
  return distance(start, readKey.slice(0, -ending.length)) > start.length / 2;
}

/** The negative log probability that OCR gives `text` for the name of `key`. */
function getMisreadingCost(
  key: string,
  text: string,
  { score, glyphs }: Alignment,
): number {
  const lostLetterCount = Math.max(0, key.length - glyphs.length);
  const lostLetterCost =
    lostLetterCount > 1 && splitWords(text).every(isKnownWord)
      ? LOST_LETTER_COSTS.inWords
      : LOST_LETTER_COSTS.other;
  return (
    sumBy(glyphs, glyph => Math.max(...glyph.symbolScores)) -
    score +
    lostLetterCount * lostLetterCost
  );
}

function createMatch(entry: NameEntry, alignment: Alignment): NameMatch {
  const { score, glyphs } = alignment;
  const spans = createSpans(glyphs);
  const text = spans.map(span => span.text).join(' ');
  const digitCost =
    PERFECT_SYMBOL_SCORE * (entry.key.match(/\d/g)?.length ?? 0);
  return {
    ...entry,
    spans,
    evidence: Math.min(
      getPhraseCost(text) +
        digitCost -
        getMisreadingCost(entry.key, text, alignment),
      score + MAX_EVIDENCE_OVER_SCORE,
    ),
    isExact:
      toSearchKey(text) === entry.key &&
      glyphs[0]!.isWordStart &&
      glyphs.at(-1)!.isWordEnd,
    prominence: meanBy(glyphs, glyph => glyph.prominence),
  };
}

/** "Denver" is no city in "John Denver", but "Boston" stays a city and a band. */
function isExplainedBy(match: NameMatch, better: NameMatch): boolean {
  const isOtherMeaning = better.key === match.key && better.list !== match.list;
  const extraLength = better.key.length - match.key.length;
  const isAsGood =
    Math.abs(extraLength) > MAX_SIMILAR_LENGTH_DIFFERENCE
      ? extraLength > 0
      : better.isExact || !match.isExact;
  return !isOtherMeaning && isAsGood && isSpannedBy(match.spans, better.spans);
}

/** The listed names that the poster may spell, with the best evidence first. */
export function findNames(glyphs: Glyph[], align: Aligner): NameMatch[] {
  const { entries, index } = loadNameLists();
  const shortlist = createTermMatcher(glyphs, align)(
    index,
    MAX_SHORTLIST_LENGTH,
  ).flatMap(({ workIndexes }) =>
    Array.from(workIndexes, entryIndex => entries[entryIndex]!),
  );
  const matches = [...new Set([...shortlist, ...shortlistLogos(glyphs)])]
    .filter(({ key }) => align(key).score > 0)
    .map(entry => createMatch(entry, align(entry.key)))
    .filter(match => match.isExact || match.evidence >= MIN_EVIDENCE)
    .filter(match => !match.spans.some(isPartOfWord) && !isOtherWord(match))
    .filter(match => !sharesOnlyEnding(match))
    .sort((a, b) => b.evidence - a.evidence);
  const distinct: NameMatch[] = [];
  for (const match of matches) {
    if (!distinct.some(better => isExplainedBy(match, better)))
      distinct.push(match);
  }
  return distinct;
}
