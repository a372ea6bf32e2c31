import type { GrayImage } from '../grayImage';
import { blurImage } from './blur';
import { ScratchMemory } from './scratchMemory';

export const LEVELS_PER_OCTAVE = 3;
/** Below SIFT's usual 1.6, which finds fine detail without doubling the image. */
const BASE_SIGMA = 1;
const INPUT_SIGMA = 0.5;
const MIN_OCTAVE_EDGE = 16;

const scratch = new ScratchMemory();

/** Copies of the image at one resolution, each more blurred than the last. */
export interface Octave {
  levels: GrayImage[];
  /** Input pixels per pixel of this octave. */
  pixelSize: number;
}

/** The blur of a (possibly fractional) level, in pixels of its octave. */
export function getLevelSigma(level: number): number {
  return BASE_SIGMA * 2 ** (level / LEVELS_PER_OCTAVE);
}

function increaseBlur(image: GrayImage, fromSigma: number, toSigma: number) {
  const sigma = Math.sqrt(toSigma ** 2 - fromSigma ** 2);
  return blurImage(image, sigma, scratch.allocate(image.data.length));
}

function halveImage(image: GrayImage): GrayImage {
  const width = image.width >> 1;
  const height = image.height >> 1;
  const data = scratch.allocate(width * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      data[row * width + column] =
        image.data[2 * (row * image.width + column)]!;
    }
  }
  return { data, width, height };
}

function buildLevels(base: GrayImage): GrayImage[] {
  const levels = [base];
  // An extremum is compared with the level differences above and below it.
  for (let level = 0; level < LEVELS_PER_OCTAVE + 2; level++) {
    levels.push(
      increaseBlur(
        levels[level]!,
        getLevelSigma(level),
        getLevelSigma(level + 1),
      ),
    );
  }
  return levels;
}

/** The next call overwrites the returned images. */
export function buildScaleSpace(image: GrayImage): Octave[] {
  scratch.reset();
  const maxPixelSize = Math.min(image.width, image.height) / MIN_OCTAVE_EDGE;
  const octaves: Octave[] = [];
  for (let pixelSize = 1; pixelSize <= maxPixelSize; pixelSize *= 2) {
    const previous = octaves.at(-1)?.levels[LEVELS_PER_OCTAVE];
    const base = previous
      ? halveImage(previous)
      : increaseBlur(image, INPUT_SIGMA, BASE_SIGMA);
    octaves.push({ levels: buildLevels(base), pixelSize });
  }
  return octaves;
}
