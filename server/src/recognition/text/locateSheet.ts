import { estimateAspectRatio } from '../sheet/aspectRatio';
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
import type { LineRecognizer } from './ocr/LineRecognizer';
import type { OcrModels } from './ocr/models';
import { findTextAngle } from './ocr/textAngle';
import { createView, getPhotoQuad, type View } from './ocr/view';
import type { TextBox } from './types';

const SURVEY_SCALE = { longEdge: 512 };
const BANDS_ABOVE_AND_BELOW = [
  { left: 0.1, right: 0.9, top: -0.35, bottom: 0 },
  { left: 0.1, right: 0.9, top: 1, bottom: 1.35 },
];
/** In radians. */
const MAX_PARALLEL_ANGLE = 0.12;

export interface SheetLocation {
  /** Upright. Null when the photo needs neither a crop nor a rotation. */
  sheet: Quad | null;
  /** Null unless the edges of the sheet were found. */
  aspectRatio: number | null;
}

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

/** Checks the outline against the text, which also tells which side is up. */
export async function locateSheet(
  models: OcrModels,
  recognizer: LineRecognizer,
  photo: RgbImage,
): Promise<SheetLocation> {
  const view = createView(getImageQuad(photo), photo);
  const outline = await findSheet(photo);
  const boxes = await detectBoxes(models, photo, view, SURVEY_SCALE);
  const innerBoxes = outline ? selectBoxes(view, boxes, outline) : [];
  const angle = await findTextAngle(
    recognizer,
    view,
    innerBoxes.length > 0 ? innerBoxes : boxes,
  );
  const sheet = outline && orientQuad(outline, angle);
  if (sheet && !isPrintedPanel(sheet, view, boxes)) {
    return { sheet, aspectRatio: estimateAspectRatio(sheet, photo) };
  }
  const upright = orientQuad(view.quad, angle);
  return { sheet: upright === view.quad ? null : upright, aspectRatio: null };
}
