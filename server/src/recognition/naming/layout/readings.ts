import { range, sumBy } from 'es-toolkit';
import { cropBox, getCoveredShare, isOverlapping } from '../../text/boxes';
import { isLegible, selectDistinctLines } from '../../text/layout';
import { CERTAIN_CONFIDENCE } from '../../text/ocr/readLine';
import { toSearchKey } from '../../text/searchKey';
import type { TextLine, Transcript } from '../../text/types';
import { isKnownWord, splitWords } from '../words/vocabulary';
import { getConfidence, stitchReadings } from './joinLines';

/** Below this confidence a line is dropped even if it spells English words. */
const MIN_READING_CONFIDENCE = 0.7;
const MIN_EDGE_LETTER_CONFIDENCE = 0.75;
/** Of a line's box, covered by the boxes of clearer lines. */
const MIN_MIXED_SHARE = 0.4;

/** Artwork beside a line is often read as one or two more letters. */
function trimStrayLetters(line: TextLine): TextLine {
  const { text, distributions, box } = line;
  const [head = ''] = /^[a-z]{1,2}\W* (?=\S{3})/i.exec(text) ?? [];
  const [tail = ''] = /(?<=\S{3}) \W*[a-z]{1,2}\W*$/i.exec(text) ?? [];
  const isStray = (letters: Transcript['distributions']) =>
    getConfidence(letters) < MIN_EDGE_LETTER_CONFIDENCE;
  const { length } = distributions;
  const [headEnd, tailStart] = [
    toSearchKey(head).length,
    length - toSearchKey(tail).length,
  ];
  const start = isStray(distributions.slice(0, headEnd)) ? headEnd : 0;
  const end = isStray(distributions.slice(tailStart)) ? tailStart : length;
  if (end - start === length || end <= start) return line;
  return {
    text: text.slice(
      start > 0 ? head.length : 0,
      end < length ? -tail.length : undefined,
    ),
    confidence: getConfidence(distributions.slice(start, end)),
    distributions: distributions.slice(start, end),
    box: cropBox(box, { left: start / length, right: end / length }),
  };
}

function spellsKnownWords({ text }: TextLine): boolean {
  return !/\d/.test(text) && splitWords(text).every(isKnownWord);
}

/** A lost letter does not lower OCR's confidence, so the word list decides. */
function isMisreadingOf(line: TextLine, other: TextLine): boolean {
  if (!isLegible(other) || !isOverlapping(line.box, other.box)) return false;
  const [key, otherKey] = [toSearchKey(line.text), toSearchKey(other.text)];
  const lacksInnerLetter = range(1, otherKey.length - 1).some(
    index => key === otherKey.slice(0, index) + otherKey.slice(index + 1),
  );
  return (
    Math.abs(key.length - otherKey.length) <= 1 &&
    splitWords(line.text).length === splitWords(other.text).length &&
    spellsKnownWords(other) &&
    (lacksInnerLetter || !splitWords(line.text).every(isKnownWord))
  );
}

/** A box over parts of several rows gives a doubtful mixture of their letters. */
function isMixedReading(line: TextLine, lines: TextLine[]): boolean {
  const clearerLines = lines.filter(
    other =>
      other.confidence >= CERTAIN_CONFIDENCE &&
      other.confidence > line.confidence,
  );
  return (
    (line.confidence < CERTAIN_CONFIDENCE || !spellsKnownWords(line)) &&
    sumBy(clearerLines, other => getCoveredShare(line.box, other.box)) >=
      MIN_MIXED_SHARE
  );
}

/** The likeliest reading of each region. */
export function selectReadings(lines: TextLine[]): TextLine[] {
  const readings = lines
    .map(trimStrayLetters)
    .filter(line => line.confidence >= MIN_READING_CONFIDENCE)
    .filter(
      (line, _, others) => !others.some(other => isMisreadingOf(line, other)),
    );
  return selectDistinctLines([...readings, ...stitchReadings(readings)]).filter(
    (line, _, others) => !isMixedReading(line, others),
  );
}
