// Text is drawn as glyph outlines, so a card needs no font on the host and no
// user's text reaches the SVG as markup.
import { sumBy } from 'es-toolkit';
import { openFont, splitIntoRuns } from '../exports/report/fonts';
import type { TextStyle } from '../exports/report/theme';
import { wrapText } from '../exports/report/wrapText';

function layOutGlyphs(line: string, { size, isBold }: TextStyle) {
  return splitIntoRuns(line, isBold).flatMap(({ fontPath, text }) => {
    const font = openFont(fontPath);
    const { glyphs, positions } = font.layout(text);
    return glyphs.map((glyph, index) => ({
      glyph,
      position: positions[index]!,
      scale: size / font.unitsPerEm,
    }));
  });
}

export function measureText(line: string, style: TextStyle): number {
  return sumBy(
    layOutGlyphs(line, style),
    ({ position, scale }) => position.xAdvance * scale,
  );
}

export function drawText(
  line: string,
  style: TextStyle,
  left: number,
  baseline: number,
): string {
  let x = left;
  const paths = layOutGlyphs(line, style).map(({ glyph, position, scale }) => {
    const origin = `${x + position.xOffset * scale} ${baseline - position.yOffset * scale}`;
    x += position.xAdvance * scale;
    return `<path transform="translate(${origin}) scale(${scale} ${-scale})" d="${glyph.path.toSVG()}"/>`;
  });
  return `<g fill="${style.color}">${paths.join('')}</g>`;
}

/** Text beyond `maxLineCount` is replaced by an ellipsis, which may overhang. */
export function breakIntoLines(
  text: string,
  style: TextStyle,
  width: number,
  maxLineCount = Infinity,
): string[] {
  const lines = wrapText(text, line => measureText(line, style), width);
  if (lines.length <= maxLineCount) return lines;
  return [...lines.slice(0, maxLineCount - 1), `${lines[maxLineCount - 1]}…`];
}

/** `style`, made smaller where `line` would be wider than `width`. */
export function shrinkToFit(
  line: string,
  style: TextStyle,
  width: number,
): TextStyle {
  const ratio = Math.min(1, width / measureText(line, style));
  return { ...style, size: Math.floor(style.size * ratio) };
}
