import { clamp, isEqual } from 'es-toolkit';
import { getImageQuad, getQuadSize } from '../../sheet/quad';
import { warpQuad } from '../../sheet/warp';
import type { Quad, RgbImage } from '../../types';
import type { TextBox } from '../types';
import {
  detectBoxes,
  getDetectionSize,
  type DetectionScale,
} from './detectBoxes';
import type { OcrModels } from './models';
import { joinSpacedLetters } from './regroupBoxes';
import { createView, type View } from './view';

/** The main pass takes the sheet at its own size in pixels, within these. */
const MIN_MAIN_EDGE = 704;
const MAX_MAIN_EDGE = 864;
const MIN_SPACED_HEIGHT = 0.022;
/** These find the spaced and the very large lettering that the main pass misses. */
const HEADLINE_SCALES: HeadlineScale[] = [
  { longEdge: 576, widthFactor: 0.5, minHeight: MIN_SPACED_HEIGHT },
  { longEdge: 256, minHeight: 0.06 },
];
/** These find very narrow lettering, and some that lies between the other scales. */
const CONDENSED_SCALES: HeadlineScale[] = [
  { longEdge: 384, widthFactor: 2, minHeight: 0.03 },
  { longEdge: 416, minHeight: 0.03 },
];

type HeadlineScale = DetectionScale & { minHeight: number };

export interface MainPass {
  view: View;
  /** The straightened view. */
  image: RgbImage;
  /** Large, short lines first: they tell the most for the time they take. */
  boxes: TextBox[];
}

function getPriority(box: TextBox): number {
  return box.height ** 2 / Math.sqrt(box.width);
}

export function isLongLine(box: TextBox): boolean {
  return box.width > 12 * box.height;
}

export async function runMainPass(
  models: OcrModels,
  photo: RgbImage,
  quad: Quad,
): Promise<MainPass> {
  const view = createView(quad, photo);
  const { width, height } = getQuadSize(quad);
  const scale = {
    longEdge: clamp(Math.max(width, height), MIN_MAIN_EDGE, MAX_MAIN_EDGE),
  };
  const image = isEqual(quad, getImageQuad(photo))
    ? photo
    : await warpQuad(photo, quad, getDetectionSize(view, scale));
  const boxes = await detectBoxes(models, image, view, scale);
  boxes.sort((a, b) => getPriority(b) - getPriority(a));
  return { view, image, boxes };
}

async function detectHeadlines(
  models: OcrModels,
  { view, image }: MainPass,
  scales: HeadlineScale[],
): Promise<TextBox[]> {
  const headlines = [];
  for (const scale of scales) {
    const boxes = await detectBoxes(models, image, view, scale);
    headlines.push(...boxes.filter(box => box.height >= scale.minHeight));
  }
  return headlines.filter(box => !isLongLine(box));
}

export async function runHeadlinePasses(
  models: OcrModels,
  mainPass: MainPass,
): Promise<TextBox[]> {
  return [
    ...joinSpacedLetters(mainPass.boxes).filter(
      box => box.height >= MIN_SPACED_HEIGHT && !isLongLine(box),
    ),
    ...(await detectHeadlines(models, mainPass, HEADLINE_SCALES)),
  ];
}

export async function runCondensedPasses(
  models: OcrModels,
  mainPass: MainPass,
): Promise<TextBox[]> {
  const boxes = await detectHeadlines(models, mainPass, CONDENSED_SCALES);
  return boxes.sort((a, b) => b.height - a.height);
}
