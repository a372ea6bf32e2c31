import { getQuadSize } from '../../sheet/quad';
import { warpQuad } from '../../sheet/warp';
import type { Quad, RgbImage } from '../../types';
import type { Transcript } from '../types';
import { decodeFrames } from './decodeFrames';
import type { OcrModels } from './models';

const LINE_HEIGHT = 48;
const MIN_LINE_WIDTH = 32;
const MAX_LINE_WIDTH = 1600;

/** The recognizer's input, widened by the factor `stretch`. */
export function cropLine(
  photo: RgbImage,
  quad: Quad,
  stretch = 1,
): Promise<RgbImage> {
  const size = getQuadSize(quad);
  const width = Math.round((stretch * LINE_HEIGHT * size.width) / size.height);
  return warpQuad(photo, quad, {
    width: Math.min(Math.max(width, MIN_LINE_WIDTH), MAX_LINE_WIDTH),
    height: LINE_HEIGHT,
  });
}

export async function recognizeLine(
  models: OcrModels,
  image: RgbImage,
): Promise<Transcript> {
  return decodeFrames(await models.recognize(image), models.alphabet);
}

/** About the number of correct characters: doubtful ones count for little. */
export function scoreTranscript({ distributions }: Transcript): number {
  return distributions.reduce(
    (sum, distribution) => sum + Math.max(...Object.values(distribution)) ** 4,
    0,
  );
}
