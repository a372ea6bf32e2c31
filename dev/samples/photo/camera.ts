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

/** Returns a function that maps a point through a 3x3 homography. */
export function createProjection(homography: Matrix) {
  const getRow = (index: number) => ({
    x: homography.get(index, 0),
    y: homography.get(index, 1),
    offset: homography.get(index, 2),
  });
  const [xRow, yRow, depthRow] = [getRow(0), getRow(1), getRow(2)];
  return (x: number, y: number): Point => {
    const depth = depthRow.x * x + depthRow.y * y + depthRow.offset;
    return {
      x: (xRow.x * x + xRow.y * y + xRow.offset) / depth,
      y: (yRow.x * x + yRow.y * y + yRow.offset) / depth,
    };
  };
}
