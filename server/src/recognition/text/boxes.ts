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

/** True when one box covers most of the other. */
export function isOverlapping(a: TextBox, b: TextBox): boolean {
  return Math.max(getCoveredShare(a, b), getCoveredShare(b, a)) > 0.7;
}
