import type { Point, Quad } from '../types';

export interface Size {
  width: number;
  height: number;
}

/**
 * Maps (u, v) of the unit square to the image point
 * ((a·u + b·v + c) / w, (d·u + e·v + f) / w), where w = g·u + h·v + 1.
 */
export type Projection = Record<
  'a' | 'b' | 'c' | 'd' | 'e' | 'f' | 'g' | 'h',
  number
>;

export function getProjection([p0, p1, p2, p3]: Quad): Projection {
  const sumX = p0.x - p1.x + p2.x - p3.x;
  const sumY = p0.y - p1.y + p2.y - p3.y;
  const determinant =
    (p1.x - p2.x) * (p3.y - p2.y) - (p3.x - p2.x) * (p1.y - p2.y);
  const g = (sumX * (p3.y - p2.y) - (p3.x - p2.x) * sumY) / determinant;
  const h = ((p1.x - p2.x) * sumY - sumX * (p1.y - p2.y)) / determinant;
  return {
    a: p1.x - p0.x + g * p1.x,
    b: p3.x - p0.x + h * p3.x,
    c: p0.x,
    d: p1.y - p0.y + g * p1.y,
    e: p3.y - p0.y + h * p3.y,
    f: p0.y,
    g,
    h,
  };
}

export function projectPoint(
  projection: Projection,
  u: number,
  v: number,
): Point {
  const { a, b, c, d, e, f, g, h } = projection;
  const w = g * u + h * v + 1;
  return { x: (a * u + b * v + c) / w, y: (d * u + e * v + f) / w };
}

/** The part of `quad` between the given fractions, which may exceed 0 to 1. */
export function cropQuad(
  quad: Quad,
  { left = 0, top = 0, right = 1, bottom = 1 },
): Quad {
  const projection = getProjection(quad);
  return [
    projectPoint(projection, left, top),
    projectPoint(projection, right, top),
    projectPoint(projection, right, bottom),
    projectPoint(projection, left, bottom),
  ];
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** The mean lengths of opposite sides. */
export function getQuadSize([p0, p1, p2, p3]: Quad): Size {
  return {
    width: (getDistance(p0, p1) + getDistance(p3, p2)) / 2,
    height: (getDistance(p0, p3) + getDistance(p1, p2)) / 2,
  };
}

export function getImageQuad({ width, height }: Size): Quad {
  return [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: height },
    { x: 0, y: height },
  ];
}

export function mapQuad(
  [p0, p1, p2, p3]: Quad,
  transform: (corner: Point) => Point,
): Quad {
  return [transform(p0), transform(p1), transform(p2), transform(p3)];
}

/** Renumbers the corners, so that corner `quarterTurnCount` is the top left. */
export function rotateQuad(quad: Quad, quarterTurnCount: number): Quad {
  const [p0, p1, p2, p3] = quad;
  return quarterTurnCount === 0
    ? quad
    : rotateQuad([p1, p2, p3, p0], quarterTurnCount - 1);
}

export function getQuadCenter(quad: Quad): Point {
  return projectPoint(getProjection(quad), 0.5, 0.5);
}

/** The direction from the left side to the right side, in radians. */
export function getQuadAngle([p0, p1, p2, p3]: Quad): number {
  return Math.atan2(p1.y - p0.y + p2.y - p3.y, p1.x - p0.x + p2.x - p3.x);
}

/** The one of the four rotations of `quad` whose direction is nearest `angle`. */
export function orientQuad(quad: Quad, angle: number): Quad {
  const getAlignment = (rotated: Quad) =>
    Math.cos(getQuadAngle(rotated) - angle);
  return [0, 1, 2, 3]
    .map(quarterTurnCount => rotateQuad(quad, quarterTurnCount))
    .reduce((a, b) => (getAlignment(b) > getAlignment(a) ? b : a));
}

/** `quad` must be convex and clockwise. */
export function containsPoint(quad: Quad, { x, y }: Point): boolean {
  return quad.every((end, index) => {
    const start = quad.at(index - 1)!;
    return (
      (end.x - start.x) * (y - start.y) >= (end.y - start.y) * (x - start.x)
    );
  });
}

/** Where `quad` of an image of `size` lies once that image is mapped to `frame`. */
export function projectQuad(quad: Quad, size: Size, frame: Quad): Quad {
  const projection = getProjection(frame);
  return mapQuad(quad, ({ x, y }) =>
    projectPoint(projection, x / size.width, y / size.height),
  );
}

/** The inverse of `projectQuad`. */
export function unprojectQuad(quad: Quad, frame: Quad, size: Size): Quad {
  const { a, b, c, d, e, f, g, h } = getProjection(frame);
  return mapQuad(quad, ({ x, y }) => {
    const determinant = (a - g * x) * (e - h * y) - (b - h * x) * (d - g * y);
    const u = ((x - c) * (e - h * y) - (y - f) * (b - h * x)) / determinant;
    const v = ((y - f) * (a - g * x) - (x - c) * (d - g * y)) / determinant;
    return { x: u * size.width, y: v * size.height };
  });
}

export function getQuadArea(quad: Quad): number {
  const { width, height } = getQuadSize(quad);
  return width * height;
}
