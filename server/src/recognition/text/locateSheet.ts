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
import { detectRegions, type TextRegion } from './ocr/detectRegions';
import type { LineRecognizer } from './ocr/LineRecognizer';
import type { OcrModels } from './ocr/models';
import { findTextAngle } from './ocr/textAngle';

const SURVEY_SCALE = { longEdge: 576 };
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

function selectRegions(regions: TextRegion[], area: Quad): TextRegion[] {
  return regions.filter(({ quad }) => containsPoint(area, getQuadCenter(quad)));
}

/** An outline with parallel text right above or below is part of the design. */
function isPrintedPanel(outline: Quad, regions: TextRegion[]): boolean {
  return BANDS_ABOVE_AND_BELOW.map(band => cropQuad(outline, band)).some(band =>
    selectRegions(regions, band).some(
      ({ box }) =>
        box.width > 2.5 * box.height &&
        Math.abs(Math.sin(box.angle - getQuadAngle(band))) < MAX_PARALLEL_ANGLE,
    ),
  );
}

/** Checks the outline against the text, which also tells which side is up. */
export async function locateSheet(
  models: OcrModels,
  recognizer: LineRecognizer,
  photo: RgbImage,
): Promise<SheetLocation> {
  const frame = getImageQuad(photo);
  const outline = await findSheet(photo);
  const regions = await detectRegions(models, photo, frame, SURVEY_SCALE);
  if (outline) {
    const sheet = orientQuad(
      outline,
      await findTextAngle(recognizer, selectRegions(regions, outline)),
    );
    if (!isPrintedPanel(sheet, regions))
      return { sheet, aspectRatio: estimateAspectRatio(sheet, photo) };
  }
  const upright = orientQuad(frame, await findTextAngle(recognizer, regions));
  return { sheet: upright === frame ? null : upright, aspectRatio: null };
}
