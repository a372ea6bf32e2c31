import { openPixels, readPixels } from '../image';
import type { Quad, RgbImage } from '../types';
import { estimateAspectRatio } from './aspectRatio';
import { findEdgeLines } from './edgeLines';
import { computeEdgeMap } from './edgeMap';
import { findOutlines, isFreeSide, type Outline } from './outlines';
import { getQuadArea, mapQuad, orientQuad, type Size } from './quad';

const WORKING_EDGE = 400;
const MIN_SUPPORT = 0.8;
/** The cost of a perimeter pixel without an edge. One with an edge gains 1. */
const GAP_PENALTY = 2;
const MIN_AREA_SHARE = 0.08;
/** A 20 x 60 door panel is the narrowest common format. */
const MAX_ELONGATION = 3.2;
/** How far a corner may lie outside the photo, as a share of the photo's size. */
const MAX_OVERHANG = 0.08;

function toImageQuad({ corners }: Outline, working: Size, image: Size): Quad {
  return mapQuad(corners, ({ x, y }) => ({
    x: (x / working.width + 0.5) * image.width,
    y: (y / working.height + 0.5) * image.height,
  }));
}

function isPlausibleSheet(outline: Outline, image: Size): boolean {
  const aspectRatio = estimateAspectRatio(
    toImageQuad(outline, image, image),
    image,
  );
  return (
    outline.support >= MIN_SUPPORT &&
    getQuadArea(outline.corners) >=
      MIN_AREA_SHARE * image.width * image.height &&
    Math.max(aspectRatio, 1 / aspectRatio) <= MAX_ELONGATION &&
    outline.corners.every(
      ({ x, y }) =>
        Math.max(Math.abs(x) / image.width, Math.abs(y) / image.height) <=
        0.5 + MAX_OVERHANG,
    )
  );
}

function scoreOutline({ perimeter, support }: Outline): number {
  return perimeter * (support - GAP_PENALTY * (1 - support));
}

/**
 * Posters that hang in a row share their top and bottom lines, and so form one
 * large outline. Gives the central poster of such a row, or `outline` itself.
 */
function splitRow(outline: Outline, outlines: Outline[]): Outline {
  const part = outlines.find(
    other =>
      getQuadArea(other.corners) < 0.8 * getQuadArea(outline.corners) &&
      other.sides.filter(side => outline.sides.includes(side)).length === 3 &&
      other.sides.every(
        (side, index) =>
          outline.sides.includes(side) || isFreeSide(other, index),
      ),
  );
  return part ? splitRow(part, outlines) : outline;
}

/** A scan's outlines are exactly parallel to its edges; a photo's never are. */
function isFrameInScan({ sides, corners }: Outline, image: Size): boolean {
  const offsetsX = corners.map(({ x }) => x);
  return (
    sides.every(({ normal }) => Math.abs(normal.x * normal.y) < 0.01) &&
    Math.max(...offsetsX) - Math.min(...offsetsX) > 0.8 * image.width
  );
}

/**
 * The largest well-defined rectangle around the center of the photo. It may be
 * a panel printed on the poster: only the text around it can tell.
 */
export async function findSheet(photo: RgbImage): Promise<Quad | null> {
  const image = await readPixels(
    openPixels(photo)
      .resize(WORKING_EDGE, WORKING_EDGE, { fit: 'inside' })
      .blur(0.8),
  );
  const outlines = findOutlines(findEdgeLines(computeEdgeMap(image)))
    .filter(outline => isPlausibleSheet(outline, image))
    .sort((a, b) => scoreOutline(b) - scoreOutline(a));
  const [best] = outlines;
  if (!best) return null;
  const outline = splitRow(best, outlines);
  if (isFrameInScan(outline, image)) return null;
  return orientQuad(toImageQuad(outline, image, photo), 0);
}
