import { cropBox } from '../../text/boxes';
import { selectDistinctLines } from '../../text/layout';
import { toSearchKey } from '../../text/searchKey';
import type { TextLine, Transcript } from '../../text/types';
import { getConfidence, stitchReadings } from './joinLines';

/** Below this confidence a line is dropped even if it spells English words. */
const MIN_READING_CONFIDENCE = 0.7;
const MIN_EDGE_LETTER_CONFIDENCE = 0.75;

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

/** The likeliest reading of each region. */
export function selectReadings(lines: TextLine[]): TextLine[] {
  const readings = lines
    .map(trimStrayLetters)
    .filter(line => line.confidence >= MIN_READING_CONFIDENCE);
  return selectDistinctLines([...readings, ...stitchReadings(readings)]);
}
