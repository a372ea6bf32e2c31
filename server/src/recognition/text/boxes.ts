import type { Point, Quad } from '../types';
import type { TextBox } from './types';

export function getBoxQuad({ center, width, height, angle }: TextBox): Quad {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const getCorner = (u: number, v: number) => ({
    x: center.x + u * width * cos - v * height * sin,
    y: center.y + u * width * sin + v * height * cos,
  });
  return [
    getCorner(-0.5, -0.5),
    getCorner(0.5, -0.5),
    getCorner(0.5, 0.5),
    getCorner(-0.5, 0.5),
  ];
}

/** How far the ends of an arched line lie below its middle, in line heights. */
export function getSag({ width, height, curvature = 0 }: TextBox): number {
  return (curvature * (width / 2) ** 2) / height;
}

/** The part of `box` between the given fractions, which may exceed 0 to 1. */
export function cropBox(
  box: TextBox,
  { left = 0, top = 0, right = 1, bottom = 1 },
): TextBox {
  const { center, width, height, angle, curvature = 0 } = box;
  const along = (width * (left + right - 1)) / 2;
  const across = (height * (top + bottom - 1)) / 2 + curvature * along ** 2;
  return {
    center: {
      x: center.x + along * Math.cos(angle) - across * Math.sin(angle),
      y: center.y + along * Math.sin(angle) + across * Math.cos(angle),
    },
    width: width * (right - left),
    height: height * (bottom - top),
    angle: angle + Math.atan(2 * curvature * along),
    curvature,
  };
}

/** The same region, to be read in the opposite direction. */
export function reverseBox(box: TextBox): TextBox {
  const { angle, curvature = 0 } = box;
  return {
    ...box,
    angle: angle - Math.sign(angle || 1) * Math.PI,
    curvature: -curvature,
  };
}

/** From the center of `a` to that of `b`, along and across the wider box. */
export function getBoxOffset(a: TextBox, b: TextBox): Point {
  const { angle } = a.width > b.width ? a : b;
  const [dx, dy] = [b.center.x - a.center.x, b.center.y - a.center.y];
  return {
    x: dx * Math.cos(angle) + dy * Math.sin(angle),
    y: dy * Math.cos(angle) - dx * Math.sin(angle),
  };
}

/** The share of `box` that `cover` overlaps, taking the two as parallel. */
export function getCoveredShare(box: TextBox, cover: TextBox): number {
  const offset = getBoxOffset(box, cover);
  const getShare = (side: 'width' | 'height', distance: number) => {
    const overlap = (box[side] + cover[side]) / 2 - Math.abs(distance);
    return Math.max(0, Math.min(overlap, box[side], cover[side])) / box[side];
  };
  return getShare('width', offset.x) * getShare('height', offset.y);
}

/** True for a small row that lies in the top or bottom margin of a tall one's box. */
export function isInMargin(a: TextBox, b: TextBox): boolean {
  return Math.abs(getBoxOffset(a, b).y) > 0.27 * Math.max(a.height, b.height);
}

/** True when both boxes hold the same lettering. */
export function isOverlapping(a: TextBox, b: TextBox): boolean {
  return (
    Math.max(getCoveredShare(a, b), getCoveredShare(b, a)) > 0.7 &&
    !isInMargin(a, b)
  );
}

/** True when both are rows, and `lower` lies below `upper`. */
export function isStacked(upper: TextBox, lower: TextBox): boolean {
  const offset = getBoxOffset(upper, lower);
  const height = Math.max(upper.height, lower.height);
  return (
    offset.y >= height / 2 &&
    Math.abs(offset.x) < Math.max(upper.width, lower.width) / 2 &&
    Math.min(upper.width, lower.width) > 1.3 * height
  );
}
