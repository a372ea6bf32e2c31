import { meanBy, sumBy } from 'es-toolkit';
import { isOverlapping } from '../../text/boxes';
import { getLines, type Glyph } from '../../text/lookup/glyphs';
import { getTextOffsets } from '../../text/searchKey';
import type { TextBox, TextLine } from '../../text/types';

export interface Region {
  box: TextBox;
}

/** The part of one line that spells a name. */
export interface Span extends Region {
  text: string;
  /** The rest of the line. */
  textBefore: string;
  textAfter: string;
}

function createSpan(line: TextLine, first: number, last: number): Span {
  const { text, box, distributions } = line;
  const offsets = getTextOffsets(text);
  const [start, end] = [offsets[first]!, offsets[last]! + 1];
  const pitch = box.width / distributions.length;
  const shift = (pitch * (first + last + 1) - box.width) / 2;
  return {
    box: {
      ...box,
      center: {
        x: box.center.x + shift * Math.cos(box.angle),
        y: box.center.y + shift * Math.sin(box.angle),
      },
      width: pitch * (last - first + 1),
    },
    text: text.slice(start, end),
    textBefore: text.slice(0, start),
    textAfter: text.slice(end),
  };
}

export function createSpans(glyphs: Glyph[]): Span[] {
  return getLines(glyphs).map(line => {
    const positions = glyphs
      .filter(glyph => glyph.line === line)
      .map(glyph => glyph.position);
    return createSpan(line, positions[0]!, positions.at(-1)!);
  });
}

/**
 * The share of the length of `regions` that `spans` take up. It goes by position,
 * since a name may come from another reading of the same lettering.
 */
export function getSpannedShare(regions: Region[], spans: Region[]): number {
  const getSpannedWidth = ({ box }: Region) => {
    const overlapping = spans.filter(
      span =>
        isOverlapping(span.box, box) &&
        Math.abs(Math.log(span.box.height / box.height)) < Math.log(2),
    );
    return Math.min(
      box.width,
      sumBy(overlapping, span => span.box.width),
    );
  };
  return (
    sumBy(regions, getSpannedWidth) / sumBy(regions, ({ box }) => box.width)
  );
}

export function getTypeHeight(regions: Region[]): number {
  return meanBy(regions, ({ box }) => box.height);
}

/** True when `spans` take up most of `regions`. */
export function isSpannedBy(regions: Region[], spans: Region[]): boolean {
  return getSpannedShare(regions, spans) > 0.55;
}
