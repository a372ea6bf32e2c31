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
import type { OcrModels } from './ocr/models';
import { readRegions } from './ocr/readRegions';
import { findTextAngle } from './ocr/textAngle';
import type { TextLine } from './types';

const SURVEY_EDGE = 512;
/** The detector misses small print at low resolution and headlines at high. */
const DETECTION_EDGES = [896, 448, 224];
/** Bounds the time spent on a poster that is covered in small print. */
const COLUMN_BUDGET = 9000;
/** Border text may lie outside the outline when paper and wall look alike. */
const SHEET_MARGIN = { left: -0.03, top: -0.03, right: 1.03, bottom: 1.05 };

export interface PosterReading {
  lines: TextLine[];
  /** Null when the photo needs neither a crop nor a rotation. */
  sheet: Quad | null;
}

function selectRegions(regions: TextRegion[], area: Quad): TextRegion[] {
  return regions.filter(({ quad }) => containsPoint(area, getQuadCenter(quad)));
}

/** An outline with parallel text right above or below is part of the design. */
function isPrintedPanel(outline: Quad, regions: TextRegion[]): boolean {
  return [
    cropQuad(outline, { left: 0.1, right: 0.9, top: -0.35, bottom: 0 }),
    cropQuad(outline, { left: 0.1, right: 0.9, top: 1, bottom: 1.35 }),
  ].some(band =>
    selectRegions(regions, band).some(
      ({ box }) =>
        box.width > 2 * box.height &&
        Math.abs(Math.sin(box.angle - getQuadAngle(band))) < 0.15,
    ),
  );
}

async function locateSheet(
  models: OcrModels,
  photo: RgbImage,
): Promise<Quad | null> {
  const frame = getImageQuad(photo);
  const outline = await findSheet(photo);
  const regions = await detectRegions(models, photo, frame, SURVEY_EDGE);
  if (outline) {
    const angle = await findTextAngle(
      models,
      photo,
      selectRegions(regions, outline),
    );
    const sheet = orientQuad(outline, angle);
    if (!isPrintedPanel(sheet, regions)) return sheet;
  }
  const upright = orientQuad(
    frame,
    await findTextAngle(models, photo, regions),
  );
  return upright === frame ? null : upright;
}

/** Finds the poster in `photo`, turns it upright and reads its text. */
export async function readPoster(
  models: OcrModels,
  photo: RgbImage,
): Promise<PosterReading> {
  const sheet = await locateSheet(models, photo);
  const view = sheet ? cropQuad(sheet, SHEET_MARGIN) : getImageQuad(photo);
  const regions: TextRegion[] = [];
  for (const longEdge of DETECTION_EDGES) {
    const found = await detectRegions(models, photo, view, longEdge);
    regions.push(
      ...found.filter(
        ({ box }) => longEdge === 896 || box.height * longEdge >= 16,
      ),
    );
  }
  return {
    lines: await readRegions(models, photo, regions, COLUMN_BUDGET),
    sheet,
  };
}
