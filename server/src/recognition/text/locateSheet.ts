import { difference, sumBy } from 'es-toolkit';
import { findSheet } from '../sheet/findSheet';
import {
  containsPoint,
  cropQuad,
  getImageQuad,
  getQuadAngle,
  getQuadCenter,
  orientQuad,
} from '../sheet/quad';
import type { Quad, RgbImage } from '../types';
import { detectBoxes } from './ocr/detectBoxes';
import type { OcrModels } from './ocr/models';
import { createView, getPhotoQuad, type View } from './ocr/view';
import type { TextBox } from './types';

const SURVEY_SCALE = { longEdge: 416 };
const BANDS_ABOVE_AND_BELOW = [
  { left: 0.1, right: 0.9, top: -0.35, bottom: 0 },
  { left: 0.1, right: 0.9, top: 1, bottom: 1.35 },
];
/** In radians. */
const MAX_PARALLEL_ANGLE = 0.12;
/** In long edges of the photo. The middle one of five posters has a fifth of the text. */
const OUTER_LETTERING = { minLength: 0.8, minShare: 0.85 };

function selectBoxes(view: View, boxes: TextBox[], area: Quad): TextBox[] {
  return boxes.filter(box =>
    containsPoint(area, getQuadCenter(getPhotoQuad(view, box))),
  );
}

function isParallelLine(box: TextBox, area: Quad): boolean {
  const skew = Math.abs(Math.sin(box.angle - getQuadAngle(area)));
  return box.width > 2.5 * box.height && skew < MAX_PARALLEL_ANGLE;
}

/** An outline with parallel text right above or below is part of the design. */
function isPrintedPanel(outline: Quad, view: View, boxes: TextBox[]): boolean {
  return BANDS_ABOVE_AND_BELOW.map(band => cropQuad(outline, band)).some(band =>
    selectBoxes(view, boxes, band).some(box => isParallelLine(box, band)),
  );
}

/** A grid of portraits or a film strip has an outline too, but little lettering. */
function lacksLettering(outline: Quad, view: View, boxes: TextBox[]): boolean {
  const getLength = (lines: TextBox[]) => sumBy(lines, box => box.width);
  const outerLength = getLength(
    difference(boxes, selectBoxes(view, boxes, outline)),
  );
  return (
    outerLength >= OUTER_LETTERING.minLength &&
    outerLength >= OUTER_LETTERING.minShare * getLength(boxes)
  );
}

/**
 * The edges of the sheet, with its text running along the top one way or the
 * other. Null when no outline was found or the text contradicts it.
 */
export async function locateSheet(
  models: OcrModels,
  photo: RgbImage,
): Promise<Quad | null> {
  const outline = await findSheet(photo);
  if (!outline) return null;
  const view = createView(getImageQuad(photo), photo);
  const boxes = await detectBoxes(models, photo, view, SURVEY_SCALE);
  const isSideways =
    sumBy(boxes, ({ width, angle }) => width * Math.cos(2 * angle)) < 0;
  const sheet = orientQuad(outline, isSideways ? Math.PI / 2 : 0);
  const isArtwork =
    isPrintedPanel(sheet, view, boxes) || lacksLettering(sheet, view, boxes);
  return isArtwork ? null : orientQuad(outline, 0);
}
