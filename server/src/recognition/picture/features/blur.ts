import type { GrayImage } from '../grayImage';
import { ScratchMemory } from './scratchMemory';

const KERNEL_RADIUS = 4;
const DETAIL_SIGMA = 0.8;
const BACKGROUND_SIGMA = 2;

const scratch = new ScratchMemory();

/** The weights at distances 0 to KERNEL_RADIUS. */
function createKernel(sigma: number): Float64Array {
  const weights = Float64Array.from(
    { length: KERNEL_RADIUS + 1 },
    (_, distance) => Math.exp(-(distance ** 2) / (2 * sigma ** 2)),
  );
  const total = 2 * weights.reduce((sum, weight) => sum + weight) - 1;
  return weights.map(weight => weight / total);
}

/**
 * Convolves each row and writes it as a column, so that two calls blur both
 * axes. The nine samples slide through local variables, which reads each pixel
 * once instead of nine times.
 */
function convolveAndTranspose(
  image: GrayImage,
  kernel: Float64Array,
  output: Float32Array,
): GrayImage {
  const { data, width, height } = image;
  const weight0 = kernel[0]!;
  const weight1 = kernel[1]!;
  const weight2 = kernel[2]!;
  const weight3 = kernel[3]!;
  const weight4 = kernel[4]!;
  for (let row = 0; row < height; row++) {
    const first = row * width;
    const last = first + width - 1;
    let center = data[first]!;
    let left1 = center;
    let left2 = center;
    let left3 = center;
    let left4 = center;
    let right1 = data[first + 1]!;
    let right2 = data[first + 2]!;
    let right3 = data[first + 3]!;
    for (let column = 0; column < width; column++) {
      const right4 = data[Math.min(first + column + KERNEL_RADIUS, last)]!;
      output[column * height + row] =
        weight0 * center +
        weight1 * (left1 + right1) +
        weight2 * (left2 + right2) +
        weight3 * (left3 + right3) +
        weight4 * (left4 + right4);
      left4 = left3;
      left3 = left2;
      left2 = left1;
      left1 = center;
      center = right1;
      right1 = right2;
      right2 = right3;
      right3 = right4;
    }
  }
  return { data: output, width: height, height: width };
}

/** Gaussian blur. The kernel is wide enough for a `sigma` of up to 2. */
export function blurImage(
  image: GrayImage,
  sigma: number,
  output: Float32Array = new Float32Array(image.data.length),
): GrayImage {
  const kernel = createKernel(sigma);
  scratch.reset();
  const transposed = convolveAndTranspose(
    image,
    kernel,
    scratch.allocate(output.length),
  );
  return convolveAndTranspose(transposed, kernel, output);
}

/** Keeps fine lines, and drops noise and the gradual light of a reflection. */
export function extractDetail(image: GrayImage): GrayImage {
  const detail = blurImage(image, DETAIL_SIGMA);
  const background = blurImage(detail, BACKGROUND_SIGMA).data;
  for (let offset = 0; offset < background.length; offset++) {
    detail.data[offset]! -= background[offset]!;
  }
  return detail;
}
