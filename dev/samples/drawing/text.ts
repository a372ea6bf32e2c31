import { getFont, type FontName } from './fonts';
import {
  applyTransform,
  drawPath,
  drawStroke,
  getPolarPoint,
  mapRange,
  SHEET_WIDTH,
  type Coordinates,
  type Markup,
} from './shapes';

/** Maps a point of the laid-out text to its position on the sheet. */
type Warp = (point: Coordinates) => Coordinates;

const ALIGNMENT_OFFSETS = { left: 0, center: 0.5, right: 1 };

interface TextOptions {
  /** Anchor position; defaults to the center of the sheet. */
  x?: number;
  align?: keyof typeof ALIGNMENT_OFFSETS;
  /** Extra space between glyphs, in sheet units. */
  tracking?: number;
  /** Scales the line horizontally to exactly this width. */
  width?: number;
  outline?: readonly [color: string, width: number];
  /** A block shadow that extends down and to the right. */
  shadow?: readonly [color: string, depth: number];
  warp?: Warp;
}

const SVG_COMMANDS = {
  moveTo: 'M',
  lineTo: 'L',
  quadraticCurveTo: 'Q',
  bezierCurveTo: 'C',
  closePath: 'Z',
};

function createTextPath(
  fontName: FontName,
  text: string,
  baseline: number,
  size: number,
  options: TextOptions,
) {
  const {
    x = SHEET_WIDTH / 2,
    align = 'center',
    tracking = 0,
    warp = point => point,
  } = options;
  const font = getFont(fontName);
  const { glyphs, positions, advanceWidth } = font.layout(text);
  const scale = size / font.unitsPerEm;
  const naturalWidth = advanceWidth * scale + tracking * (glyphs.length - 1);
  const width = options.width ?? naturalWidth;
  const stretch = width / naturalWidth;

  let cursor = x - width * ALIGNMENT_OFFSETS[align];
  let pathData = '';
  for (const [index, glyph] of glyphs.entries()) {
    const path = glyph.path.transform(
      scale * stretch,
      0,
      0,
      -scale,
      cursor,
      baseline,
    );
    for (const { command, args } of path.commands) {
      const points = mapRange(args.length / 2, pair =>
        warp([args[pair * 2] ?? 0, args[pair * 2 + 1] ?? 0]),
      );
      pathData +=
        SVG_COMMANDS[command] +
        points
          .flat()
          .map(value => value.toFixed(1))
          .join(' ');
    }
    cursor += ((positions[index]?.xAdvance ?? 0) * scale + tracking) * stretch;
  }
  return pathData;
}

/**
 * Returns a function that draws one line in the given face and color. Glyphs
 * become paths, so the output does not depend on system fonts.
 */
export function createTextDrawer(
  fontName: FontName,
  color: string,
  defaults: TextOptions = {},
) {
  return (
    text: string,
    baseline: number,
    size: number,
    overrides: TextOptions = {},
  ): Markup => {
    const options = { ...defaults, ...overrides };
    const { outline, shadow } = options;
    const pathData = createTextPath(fontName, text, baseline, size, options);
    return [
      shadow ? drawBlockShadow(pathData, ...shadow) : [],
      outline ? drawStroke(pathData, ...outline) : [],
      drawPath(pathData, color),
    ];
  };
}

function drawBlockShadow(pathData: string, color: string, depth: number) {
  return mapRange(depth, index =>
    applyTransform(
      `translate(${index + 1} ${index + 1})`,
      drawPath(pathData, color),
    ),
  );
}

/** Bends centered text on `baseline` over the top of a circle. */
export function createArchWarp(baseline: number, radius: number): Warp {
  const center: Coordinates = [SHEET_WIDTH / 2, baseline + radius];
  return ([x, y]) => {
    const degrees = (((x - center[0]) / radius) * 180) / Math.PI;
    return getPolarPoint(center, center[1] - y, degrees - 90);
  };
}

/** Draws a film's condensed credit lines, the first on `baseline`. */
export function drawBillingBlock(
  baseline: number,
  color: string,
  lines: string[],
) {
  const drawLine = createTextDrawer('billing', color, { tracking: 1.4 });
  return lines.map((line, index) =>
    drawLine(line.toUpperCase(), baseline + index * 28, 25),
  );
}
