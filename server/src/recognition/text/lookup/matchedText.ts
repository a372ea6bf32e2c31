import { getTextOffsets } from '../searchKey';
import type { TextLine } from '../types';
import { getLines, type Glyph } from './glyphs';
import { isTitleRead } from './matchTitle';
import type { TextEvidence } from './textEvidence';

/** About three letters. */
const MIN_QUOTED_TITLE_SCORE = 6;
const MIN_QUOTED_CREDIT_WEIGHT = 0.5;
const MAX_QUOTE_COUNT = 4;

function quoteLine(line: TextLine, glyphs: Glyph[]): string {
  const positions = glyphs
    .filter(glyph => glyph.line === line)
    .map(glyph => glyph.position);
  const offsets = getTextOffsets(line.text);
  return line.text.slice(
    offsets[Math.min(...positions)],
    offsets[Math.max(...positions)]! + 1,
  );
}

/** The text that `glyphs` were read from, as it was read. */
function quoteGlyphs(glyphs: Glyph[]): string {
  return getLines(glyphs)
    .map(line => quoteLine(line, glyphs))
    .join(' ');
}

/** The poster's own words that matched, not the catalog's. */
export function getMatchedText({ title, credits }: TextEvidence): string[] {
  const isTitleQuoted =
    title.score >= MIN_QUOTED_TITLE_SCORE || isTitleRead(title);
  const names = credits
    .filter(({ weight }) => weight >= MIN_QUOTED_CREDIT_WEIGHT)
    .map(({ glyphs }) => glyphs);
  return [...(isTitleQuoted ? title.phrases : []), ...names]
    .slice(0, MAX_QUOTE_COUNT)
    .map(quoteGlyphs);
}
