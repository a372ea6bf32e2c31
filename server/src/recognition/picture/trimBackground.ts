import { decodeImage, encodeJpeg } from '../image';
import { findSheet } from '../sheet/findSheet';
import {
  containsPoint,
  cropQuad,
  getImageQuad,
  getQuadArea,
  projectQuad,
} from '../sheet/quad';
import { straightenSheet } from '../sheet/warp';
import type { Quad, RgbImage } from '../types';
import type { PictureMatch } from './detection';
import {
  createPrintComparer,
  MIN_PRINT_SIMILARITY,
} from './verification/finePrint';

/** Takes in the cells on the outline itself, which any two photos share. */
const OUTLINE_ZONE = { left: -0.06, top: -0.04, right: 1.06, bottom: 1.04 };
const MAX_AGREEING_SHARE = 0.08;
const MAX_STRAY_CELL_COUNT = 2;
const MIN_TEXTURED_CELL_COUNT = 15;
/** A plain area around a larger outline is taken for the paper's margin. */
const MAX_AREA_SHARE_ON_PLAIN = 0.7;

/** True when the photo lacks what the reference shows around `outline`. */
async function isOnBackground(
  photo: RgbImage,
  match: PictureMatch,
  outline: Quad,
): Promise<boolean> {
  const { comparePrint, getCellCenter } = await createPrintComparer(
    photo,
    match,
  );
  const zone = cropQuad(outline, OUTLINE_ZONE);
  const outerCells = [...(await comparePrint(match))].filter(
    ([index]) => !containsPoint(zone, getCellCenter(index)),
  );
  const agreeingCells = outerCells.filter(
    ([, { similarity }]) => similarity >= MIN_PRINT_SIMILARITY,
  );
  return (
    agreeingCells.length <=
      Math.max(MAX_STRAY_CELL_COUNT, MAX_AGREEING_SHARE * outerCells.length) &&
    (outerCells.length >= MIN_TEXTURED_CELL_COUNT ||
      getQuadArea(outline) <= MAX_AREA_SHARE_ON_PLAIN * getQuadArea(match.quad))
  );
}

/**
 * When the reference is itself a photo of the sheet on a floor or a wall, crops
 * the match and its thumbnail to the sheet. The reference alone cannot tell a
 * sheet from a printed panel, so this is not done at import.
 */
export async function trimBackground(
  photo: RgbImage,
  match: PictureMatch,
): Promise<PictureMatch> {
  const image = await decodeImage(match.reference.thumbnail);
  const outline = await findSheet(image);
  if (!outline) return match;
  const quad = projectQuad(outline, image, match.quad);
  const photoZone = cropQuad(getImageQuad(photo), OUTLINE_ZONE);
  const isSheet =
    quad.every(corner => containsPoint(photoZone, corner)) &&
    (await isOnBackground(photo, match, quad));
  if (!isSheet) return match;
  const thumbnail = await encodeJpeg(
    await straightenSheet(image, outline, Infinity),
  );
  return {
    ...match,
    quad,
    visibleShare: 1,
    reference: { ...match.reference, thumbnail },
  };
}
