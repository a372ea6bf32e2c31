import {
  COVER_MOTIF_RATIO,
  getCoverDesign,
  type CoverSubject,
} from '@foldline/contract';
import sharp from 'sharp';
import { breakIntoLines, drawText, measureText, shrinkToFit } from './svgText';

const COVER_MARGIN = 32;
const MAX_COVER_LINE_COUNT = 4;
const COVER_TITLE_SIZE = { min: 28, max: 48 };

/** SVG content with its origin at the top left. */
export interface Artwork {
  width: number;
  height: number;
  svg: string;
}

export async function drawPhoto(
  photo: Uint8Array,
  maxWidth: number,
  maxHeight: number,
): Promise<Artwork> {
  const size = await sharp(photo).metadata();
  const scale = Math.min(maxWidth / size.width, maxHeight / size.height);
  const width = Math.round(size.width * scale);
  const height = Math.round(size.height * scale);
  const uri = `data:image/jpeg;base64,${Buffer.from(photo).toString('base64')}`;
  return {
    width,
    height,
    svg: `<image width="${width}" height="${height}" href="${uri}"/>`,
  };
}

export function drawCover(subject: CoverSubject, height: number): Artwork {
  const { backgroundColor, textColor, viewBox, shapes } =
    getCoverDesign(subject);
  const width = (height * 2) / 3;
  const textWidth = width - 2 * COVER_MARGIN;
  const motifHeight = height * COVER_MOTIF_RATIO;
  const title = subject.title.toUpperCase();
  const largestStyle = {
    size: COVER_TITLE_SIZE.max,
    color: textColor,
    isBold: true,
  };
  const wordSizes = title
    .split(' ')
    .map(word => shrinkToFit(word, largestStyle, textWidth).size);
  const style = {
    ...largestStyle,
    size: Math.max(COVER_TITLE_SIZE.min, Math.min(...wordSizes)),
  };
  const lines = breakIntoLines(title, style, textWidth, MAX_COVER_LINE_COUNT);
  const lineHeight = style.size * 1.12;
  const textTop = (motifHeight + height - lines.length * lineHeight) / 2;
  const parts = [
    `<rect width="${width}" height="${height}" fill="${backgroundColor}"/>`,
    `<svg width="${width}" height="${motifHeight}" viewBox="${viewBox}" preserveAspectRatio="xMidYMax slice">`,
    ...shapes.map(
      ({ path, color }) =>
        `<path d="${path}" fill="${color}" fill-rule="evenodd"/>`,
    ),
    '</svg>',
    ...lines.map((line, index) =>
      drawText(
        line,
        style,
        (width - measureText(line, style)) / 2,
        textTop + (index + 0.8) * lineHeight,
      ),
    ),
  ];
  return { width, height, svg: parts.join('') };
}
