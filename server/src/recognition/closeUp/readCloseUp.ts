import { parseMarks } from '../../catalog/marks/parseMarks';
import type { Mark } from '../../catalog/marks/types';
import { decodeImage } from '../image';
import { getImageQuad, rotateQuad } from '../sheet/quad';
import { warpQuad } from '../sheet/warp';
import { detectBoxes, getDetectionSize } from '../text/ocr/detectBoxes';
import { LineRecognizer } from '../text/ocr/LineRecognizer';
import type { OcrModels } from '../text/ocr/models';
import { findQuarterTurnCount } from '../text/ocr/textDirection';
import { createView } from '../text/ocr/view';
import { getParagraphs } from '../text/paragraphs';
import { readSmallPrint } from '../text/readSmallPrint';
import type { Quad, RgbImage } from '../types';

const DETECTION_SCALE = { longEdge: 960 };
const COLUMN_BUDGET = 7000;

async function detectText(models: OcrModels, photo: RgbImage, frame: Quad) {
  const view = createView(frame, photo);
  const image = await warpQuad(
    photo,
    frame,
    getDetectionSize(view, DETECTION_SCALE),
  );
  return {
    view,
    boxes: await detectBoxes(models, image, view, DETECTION_SCALE),
  };
}

/** The paragraphs of a close-up, whichever way up it was taken. */
async function readCloseUpText(
  bytes: Uint8Array,
  models: OcrModels,
): Promise<string[]> {
  const photo = await decodeImage(bytes);
  const recognizer = new LineRecognizer(models, photo, COLUMN_BUDGET);
  const frame = getImageQuad(photo);
  const firstPass = await detectText(models, photo, frame);
  const turnCount = await findQuarterTurnCount(
    recognizer,
    firstPass.view,
    firstPass.boxes,
  );
  const { view, boxes } =
    turnCount === 0
      ? firstPass
      : await detectText(models, photo, rotateQuad(frame, turnCount));
  return getParagraphs(await readSmallPrint(recognizer, view, boxes));
}

/** The marks in a photo of a poster's border. It runs in a worker thread. */
export async function readCloseUp(
  bytes: Uint8Array,
  models: OcrModels,
): Promise<Mark[]> {
  return parseMarks(await readCloseUpText(bytes, models));
}
