import { cropQuad } from '../sheet/quad';
import { warpQuad } from '../sheet/warp';
import type { Quad, RgbImage } from '../types';
import { detectBoxes, getDetectionSize } from './ocr/detectBoxes';
import { LineRecognizer } from './ocr/LineRecognizer';
import type { OcrModels } from './ocr/models';
import { createView } from './ocr/view';
import { MAX_SMALL_PRINT_HEIGHT } from './printingHints';
import { readSmallPrint } from './readSmallPrint';
import type { TextLine } from './types';

/** Reaches past the sheet, since a reference image may lack its margins. */
const BORDER_STRIP = { top: 0.94, bottom: 1.065 };
const DETECTION_SCALE = { longEdge: 1248 };
const COLUMN_BUDGET = 2000;
const PREVIEW_SIZE = { width: 192, height: 48 };
/** The margin must start within this share of the strip. */
const PREVIEW_SHARE = 0.8;
const MIN_PAPER_LEVEL = 110;
const MIN_PAPER_ROW_COUNT = 5;

function isPaperRow({ data, width }: RgbImage, row: number): boolean {
  let paperCount = 0;
  for (let index = row * width; index < (row + 1) * width; index++) {
    const [red, green, blue] = [
      data[index * 3]!,
      data[index * 3 + 1]!,
      data[index * 3 + 2]!,
    ];
    const darkest = Math.min(red, green, blue);
    if (darkest >= Math.max(MIN_PAPER_LEVEL, 0.6 * Math.max(red, green, blue)))
      paperCount++;
  }
  return paperCount >= 0.8 * width;
}

/** Where the paper margin starts, as a share of `strip`. Null without one. */
async function findMarginTop(
  photo: RgbImage,
  strip: Quad,
): Promise<number | null> {
  const preview = await warpQuad(
    photo,
    cropQuad(strip, { bottom: PREVIEW_SHARE }),
    PREVIEW_SIZE,
  );
  const rows = Array.from({ length: preview.height }, (_, row) =>
    isPaperRow(preview, row),
  );
  if (rows.filter(Boolean).length < MIN_PAPER_ROW_COUNT) return null;
  return (PREVIEW_SHARE * rows.indexOf(true)) / rows.length;
}

/** The small print in the bottom margin. Skips OCR when there is no margin. */
export async function readBorder(
  models: OcrModels,
  photo: RgbImage,
  sheet: Quad,
): Promise<TextLine[]> {
  const strip = cropQuad(sheet, BORDER_STRIP);
  const marginTop = await findMarginTop(photo, strip);
  if (marginTop === null) return [];
  const { width, height } = createView(sheet, photo);
  const view = {
    quad: strip,
    width,
    height: height * (BORDER_STRIP.bottom - BORDER_STRIP.top),
  };
  const image = await warpQuad(
    photo,
    strip,
    getDetectionSize(view, DETECTION_SCALE),
  );
  // A film's credits lie right above the margin, and would use up the budget.
  const boxes = (
    await detectBoxes(models, image, view, DETECTION_SCALE)
  ).filter(
    box =>
      box.height <= MAX_SMALL_PRINT_HEIGHT &&
      box.center.y >= marginTop * view.height,
  );
  return readSmallPrint(
    new LineRecognizer(models, photo, COLUMN_BUDGET),
    view,
    boxes,
  );
}
