import { inverse, Matrix } from 'ml-matrix';
import { createProjection } from '../../dev/samples/photo/camera';
import { createRandom, type Random } from '../../dev/samples/random';
import type { Color } from '../../server/src/recognition/condition/planes';
import {
  getProjection,
  getQuadSize,
  projectPoint,
} from '../../server/src/recognition/sheet/quad';
import type { Quad, RgbImage } from '../../server/src/recognition/types';

/** The sheet in its own plane, where its long edge is 1. */
export interface Surface {
  width: number;
  height: number;
  /** The color of bare paper under the photo's light. */
  paperColor: Color;
  getPhotoColor: (x: number, y: number) => Color;
}

/** Changes `color`, the pixel at (x, y) of the surface, in place. */
export type Shader = (color: Color, x: number, y: number) => void;
export type Effect = (surface: Surface, random: Random) => Shader;

export function blendColor(color: Color, target: Color, opacity: number): void {
  color[0] += (target[0] - color[0]) * opacity;
  color[1] += (target[1] - color[1]) * opacity;
  color[2] += (target[2] - color[2]) * opacity;
}

export function clampToUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}

/** Three octaves of value noise, from about -1 to 1. */
export function createNoise(random: Random, frequency: number) {
  const values = Array.from({ length: 256 }, () => random.getNumber(-1, 1));
  const sampleOctave = (position: number) => {
    const index = Math.floor(position);
    const start = values[index & 255]!;
    return start + (values[(index + 1) & 255]! - start) * (position - index);
  };
  return (position: number) =>
    0.7 * sampleOctave(position * frequency) +
    0.3 * sampleOctave(position * frequency * 2.7 + 80) +
    0.15 * sampleOctave(position * frequency * 7.1 + 160);
}

function readColor(
  { data, width, height }: RgbImage,
  x: number,
  y: number,
): Color {
  const column = Math.round(clampToUnit(x / width) * (width - 1));
  const row = Math.round(clampToUnit(y / height) * (height - 1));
  const offset = (row * width + column) * 3;
  return [data[offset]!, data[offset + 1]!, data[offset + 2]!];
}

/** A slightly warm gray as bright as the photo's 97th percentile. */
function estimatePaperColor({ data }: RgbImage): Color {
  const samples = Uint8Array.from(
    { length: data.length / 101 },
    (_, index) => data[index * 101]!,
  ).sort();
  const level = samples[Math.floor(samples.length * 0.97)]!;
  return [level, level * 0.98, level * 0.93];
}

function createSurface(photo: RgbImage, sheet: Quad): Surface {
  const size = getQuadSize(sheet);
  const width = Math.min(1, size.width / size.height);
  const height = Math.min(1, size.height / size.width);
  return {
    width,
    height,
    paperColor: estimatePaperColor(photo),
    getPhotoColor: (x, y) => {
      const point = projectPoint(getProjection(sheet), x / width, y / height);
      return readColor(photo, point.x, point.y);
    },
  };
}

/**
 * Draws `effects` in the plane of `sheet` on a copy of `photo`. With the same
 * `seed`, a longer list adds to what its prefix draws.
 */
export function applyEffects(
  photo: RgbImage,
  sheet: Quad,
  effects: Effect[],
  seed: string | number,
): RgbImage {
  const surface = createSurface(photo, sheet);
  const random = createRandom(seed);
  const shaders = effects.map(effect => effect(surface, random));
  const { a, b, c, d, e, f, g, h } = getProjection(sheet);
  const projectToSheet = createProjection(
    inverse(Matrix.from1DArray(3, 3, [a, b, c, d, e, f, g, h, 1])),
  );
  const data = new Uint8ClampedArray(photo.data);
  for (let row = 0; row < photo.height; row++) {
    for (let column = 0; column < photo.width; column++) {
      const { x, y } = projectToSheet(column + 0.5, row + 0.5);
      if (x < 0 || y < 0 || x > 1 || y > 1) continue;
      const offset = (row * photo.width + column) * 3;
      const color: Color = [
        data[offset]!,
        data[offset + 1]!,
        data[offset + 2]!,
      ];
      for (const shader of shaders) {
        shader(color, x * surface.width, y * surface.height);
      }
      data[offset] = color[0];
      data[offset + 1] = color[1];
      data[offset + 2] = color[2];
    }
  }
  return { ...photo, data: new Uint8Array(data.buffer) };
}
