import { Matrix } from 'ml-matrix';
import type { Random } from '../random';

export const PHOTO_WIDTH = 1200;
export const PHOTO_HEIGHT = 1600;
const FOCAL_LENGTH_PIXELS = 1700;

export interface Point {
  x: number;
  y: number;
}

/** Clockwise from the top left. */
export type Corners = [Point, Point, Point, Point];

/** Returns the 3x3 rotation in the plane of two axes (0 = x, 1 = y, 2 = z). */
function createRotation(
  firstAxis: number,
  secondAxis: number,
  degrees: number,
) {
  const radians = (degrees * Math.PI) / 180;
  return Matrix.eye(3)
    .set(firstAxis, firstAxis, Math.cos(radians))
    .set(firstAxis, secondAxis, -Math.sin(radians))
    .set(secondAxis, firstAxis, Math.sin(radians))
    .set(secondAxis, secondAxis, Math.cos(radians));
}

/**
 * Returns the homography from poster pixels to photo pixels for a pinhole
 * camera at a random angle. The scale at the poster's center is about 1.
 */
export function createHomography(
  random: Random,
  width: number,
  height: number,
) {
  const yaw = random.pickItem([-1, 1]) * random.getNumber(9, 22);
  const pose = createRotation(0, 1, random.getNumber(-3, 3))
    .mmul(createRotation(1, 2, random.getNumber(-7, 7)))
    .mmul(createRotation(0, 2, yaw))
    // The poster lies in z = 0, so the translation replaces the z column.
    .setColumn(2, [
      random.getNumber(-20, 20),
      random.getNumber(-30, 10),
      FOCAL_LENGTH_PIXELS,
    ]);
  const intrinsics = new Matrix([
    [FOCAL_LENGTH_PIXELS, 0, PHOTO_WIDTH / 2],
    [0, FOCAL_LENGTH_PIXELS, PHOTO_HEIGHT / 2],
    [0, 0, 1],
  ]);
  const centering = Matrix.eye(3).setColumn(2, [-width / 2, -height / 2, 1]);
  return intrinsics.mmul(pose).mmul(centering);
}

export function projectPoint(matrix: Matrix, x: number, y: number): Point {
  const depth = matrix.get(2, 0) * x + matrix.get(2, 1) * y + matrix.get(2, 2);
  return {
    x: (matrix.get(0, 0) * x + matrix.get(0, 1) * y + matrix.get(0, 2)) / depth,
    y: (matrix.get(1, 0) * x + matrix.get(1, 1) * y + matrix.get(1, 2)) / depth,
  };
}
