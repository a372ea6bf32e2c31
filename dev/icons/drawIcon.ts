import { colors } from '../../app/src/styles/tokens';

/** Both values are fractions of the icon's edge. */
export interface IconLayout {
  markHeight: number;
  /** Null omits the background. */
  cornerRadius: number | null;
}

// The shapes of BrandMark.tsx, which Node cannot import.
const MARK_WIDTH = 36;
const MARK_HEIGHT = 48;
const MARK_SHAPES = `
  <path d="M18 3v42M3 24h30" stroke-width="1.25" stroke-opacity="0.35"/>
  <rect x="2" y="2" width="32" height="44" rx="5" stroke-width="3"/>
  <path d="M8.5 32l7-8 5 4 7-12" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>`;

/** Returns a square SVG document whose edge is `size` pixels. */
export function drawIcon(
  { markHeight, cornerRadius }: IconLayout,
  size: number,
): string {
  const background =
    cornerRadius === null
      ? ''
      : `<rect width="${size}" height="${size}" rx="${cornerRadius * size}" fill="${colors.ink}"/>`;
  const transform = [
    `translate(${size / 2} ${size / 2})`,
    `scale(${(markHeight * size) / MARK_HEIGHT})`,
    `translate(${-MARK_WIDTH / 2} ${-MARK_HEIGHT / 2})`,
  ].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    ${background}
    <g transform="${transform}" fill="none" stroke="${colors.accentOnInk}">${MARK_SHAPES}</g>
  </svg>`;
}
