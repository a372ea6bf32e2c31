import { partition, sumBy } from 'es-toolkit';
import { getBoxOffset } from './boxes';
import { getReadingGap, selectDistinctLines } from './layout';
import { toSearchKey } from './searchKey';
import type { TextLine } from './types';

/** In line heights. */
const MAX_PARAGRAPH_GAP = 1;
const MIN_LINE_CONFIDENCE = 0.7;
/** One wrong digit names another printing, so a doubtful one is not used. */
const MIN_DIGIT_PROBABILITY = 0.6;
/** Many typefaces draw these alike, which leaves no doubt about the digit. */
const LOOKALIKES_BY_DIGIT: Record<string, string> = { 0: '0o', 1: '1il' };

/** The text of `line`, with "?" for each doubtful digit. */
function maskDoubtfulDigits({ text, distributions }: TextLine): string {
  let offset = 0;
  return Array.from(text, character => {
    const probability = sumBy(
      [...(LOOKALIKES_BY_DIGIT[character] ?? character)],
      symbol => distributions[offset]?.[symbol] ?? 0,
    );
    offset += toSearchKey(character).length;
    return /\d/.test(character) && probability < MIN_DIGIT_PROBABILITY
      ? '?'
      : character;
  }).join('');
}

function areAdjacent(first: TextLine, second: TextLine): boolean {
  return (
    Math.min(getReadingGap(first, second), getReadingGap(second, first)) <=
    MAX_PARAGRAPH_GAP
  );
}

function isSameRow({ box: first }: TextLine, { box: second }: TextLine) {
  return (
    Math.abs(getBoxOffset(first, second).y) <
    Math.max(first.height, second.height) / 2
  );
}

function joinLines(lines: TextLine[]): string {
  const ordered = lines.toSorted((first, second) => {
    const offset = getBoxOffset(second.box, first.box);
    return isSameRow(first, second) ? offset.x : offset.y;
  });
  return ordered
    .map((line, index) => {
      const next = ordered[index + 1];
      return (
        maskDoubtfulDigits(line) + (next && isSameRow(line, next) ? ' ' : '\n')
      );
    })
    .join('')
    .trimEnd();
}

/** The text of each group of adjacent lines, in reading order. */
export function getParagraphs(lines: TextLine[]): string[] {
  const legibleLines = lines.filter(
    ({ confidence }) => confidence >= MIN_LINE_CONFIDENCE,
  );
  let groups: TextLine[][] = [];
  for (const line of selectDistinctLines(legibleLines)) {
    const [adjacent, others] = partition(groups, group =>
      group.some(member => areAdjacent(member, line)),
    );
    groups = [...others, [...adjacent.flat(), line]];
  }
  return groups.map(joinLines);
}
