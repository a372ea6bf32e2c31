import type { Defect } from '../defects';
import { getLocalMean, mapChannels, type ColorPlanes } from '../planes';
import { getQuantile } from '../../statistics';

/** Colors are compared between cells this far apart. */
const PAIR_DISTANCE = 7;
const SAMPLE_STRIDE = 3;
/** In gray levels. Smaller differences in the reference are not compared. */
const MIN_DIFFERENCE = 40;
/** Artwork with fewer colorful pairs is too near monochrome to judge. */
const MIN_COLORFUL_PAIR_COUNT = 400;
/** A high quantile, since glare and shadow lower contrast in places. */
const GAIN_QUANTILE = 0.85;
/** Cameras and reference scans alone vary from about 0.6 to 1.5. */
const MAX_FADED_SATURATION = 0.48;

function createDifferenceMeter(cells: ColorPlanes) {
  const [reds, greens, blues] = mapChannels(
    channel => getLocalMean(cells[channel], 1).data,
  );
  return (first: number, second: number) => {
    const red = reds[first]! - reds[second]!;
    const green = greens[first]! - greens[second]!;
    const blue = blues[first]! - blues[second]!;
    return {
      tone: (red + green + blue) / 3,
      chroma: Math.sqrt((red - green) ** 2 + ((red + green) / 2 - blue) ** 2),
    };
  };
}

/**
 * Colored inks fade long before black, so a faded sheet has lost more contrast
 * of color than of tone. Exposure and haze lower both alike.
 */
export function findFading(
  photo: ColorPlanes,
  reference: ColorPlanes,
): Defect[] {
  const { width, height } = photo[0];
  const measureActual = createDifferenceMeter(photo);
  const measureExpected = createDifferenceMeter(reference);
  const chromaGains: number[] = [];
  const toneGains: number[] = [];
  for (const offset of [PAIR_DISTANCE, PAIR_DISTANCE * width]) {
    for (
      let index = 0;
      index + offset < width * height;
      index += SAMPLE_STRIDE
    ) {
      const actual = measureActual(index, index + offset);
      const expected = measureExpected(index, index + offset);
      if (expected.chroma > MIN_DIFFERENCE)
        chromaGains.push(actual.chroma / expected.chroma);
      if (Math.abs(expected.tone) > MIN_DIFFERENCE)
        toneGains.push(actual.tone / expected.tone);
    }
  }
  const isFaded =
    chromaGains.length >= MIN_COLORFUL_PAIR_COUNT &&
    getQuantile(chromaGains, GAIN_QUANTILE) <
      MAX_FADED_SATURATION * getQuantile(toneGains, GAIN_QUANTILE);
  return isFaded
    ? [{ type: 'fading', position: { x: 0.5, y: 0.5 }, extent: 1 }]
    : [];
}
