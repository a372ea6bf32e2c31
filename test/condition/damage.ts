import type { Color } from '../../server/src/recognition/condition/planes';
import type { Random } from '../../dev/samples/random';
import type { Point } from '../../server/src/recognition/types';
import {
  blendColor,
  clampToUnit,
  createNoise,
  type Effect,
  type Shader,
  type Surface,
} from './applyEffects';

const BLACK: Color = [0, 0, 0];

interface Stroke {
  start: Point;
  angle: number;
  length: number;
  /** Each is a function of the distance from `start`. */
  getOffset: (distance: number) => number;
  getHalfWidth: (distance: number) => number;
  getOpacity: (distance: number) => number;
  shadowOpacity: number;
}

/** A line of exposed paper fibers with the shadow of its ridge on one side. */
export function createStrokeShader(stroke: Stroke, paperColor: Color): Shader {
  const { start, length, shadowOpacity } = stroke;
  const cosine = Math.cos(stroke.angle);
  const sine = Math.sin(stroke.angle);
  return (color, x, y) => {
    const along = (x - start.x) * cosine + (y - start.y) * sine;
    const across = (y - start.y) * cosine - (x - start.x) * sine;
    if (along < -0.01 || along > length || Math.abs(across) > 0.05) return;
    const position =
      (across - stroke.getOffset(along)) / stroke.getHalfWidth(along);
    if (Math.abs(position) > 4) return;
    blendColor(
      color,
      BLACK,
      shadowOpacity * Math.exp(-((position - 1.5) ** 2)),
    );
    blendColor(
      color,
      paperColor,
      clampToUnit(stroke.getOpacity(along) * Math.exp(-(position ** 2))),
    );
  };
}

/** A point on a side of the sheet, and the direction into the sheet. */
function pickEdgePoint({ width, height }: Surface, random: Random) {
  const share = random.getNumber(0.12, 0.88);
  return random.pickItem([
    { start: { x: share * width, y: 0 }, angle: Math.PI / 2 },
    { start: { x: share * width, y: height }, angle: -Math.PI / 2 },
    { start: { x: 0, y: share * height }, angle: 0 },
    { start: { x: width, y: share * height }, angle: Math.PI },
  ]);
}

function pickPoint(
  { width, height }: Surface,
  random: Random,
  inset: number,
): Point {
  return {
    x: width * random.getNumber(inset, 1 - inset),
    y: height * random.getNumber(inset, 1 - inset),
  };
}

/** A slightly bent line along which the ink has cracked unevenly. */
const addCrease: Effect = (surface, random) => {
  const center = pickPoint(surface, random, 0.2);
  const angle = random.getNumber(0, Math.PI);
  const length = random.getNumber(0.25, 0.8);
  const bend = random.getNumber(-0.02, 0.02);
  const halfWidth = random.getNumber(0.0012, 0.0026);
  const opacity = random.getNumber(0.35, 0.75);
  const getNoise = createNoise(random, 25);
  return createStrokeShader(
    {
      start: {
        x: center.x - (Math.cos(angle) * length) / 2,
        y: center.y - (Math.sin(angle) * length) / 2,
      },
      angle,
      length,
      getOffset: distance => bend * Math.sin((Math.PI * distance) / length),
      getHalfWidth: () => halfWidth,
      getOpacity: distance => opacity * (1 + 0.8 * getNoise(distance)),
      shadowOpacity: random.getNumber(0.1, 0.3),
    },
    surface.paperColor,
  );
};

/** A ragged line of varying width that starts at an edge. */
const addTear: Effect = (surface, random) => {
  const { start, angle } = pickEdgePoint(surface, random);
  const roughness = random.getNumber(0.006, 0.016);
  const halfWidth = random.getNumber(0.0018, 0.004);
  const getPathNoise = createNoise(random, 22);
  const getWidthNoise = createNoise(random, 40);
  return createStrokeShader(
    {
      start,
      angle: angle + random.getNumber(-0.7, 0.7),
      length: random.getNumber(0.1, 0.3),
      getOffset: distance => roughness * getPathNoise(distance),
      getHalfWidth: distance => halfWidth * (1 + 0.5 * getWidthNoise(distance)),
      getOpacity: () => 1,
      shadowOpacity: random.getNumber(0.25, 0.65),
    },
    surface.paperColor,
  );
};

/** An irregular tint from yellow to gray-brown, with or without a tide line. */
const addStain: Effect = (surface, random) => {
  const center = pickPoint(surface, random, 0.1);
  const radiusX = random.getNumber(0.05, 0.13);
  const radiusY = random.getNumber(0.05, 0.13);
  const density = random.getNumber(0.3, 0.6);
  const redShare = random.getNumber(0.2, 0.55);
  const edgeWidth = random.getNumber(0.04, 0.3);
  const tideDensity = random.pickItem([0, 0.1, 0.2]);
  const getOutlineNoise = createNoise(random, 1.2);
  const getDensityNoise = createNoise(random, 14);
  return (color, x, y) => {
    const offsetX = (x - center.x) / radiusX;
    const offsetY = (y - center.y) / radiusY;
    if (Math.abs(offsetX) > 1.6 || Math.abs(offsetY) > 1.6) return;
    const outline =
      1 + 0.25 * (getOutlineNoise(offsetX) + getOutlineNoise(offsetY + 9));
    const depth = outline - Math.hypot(offsetX, offsetY);
    const absorption =
      density *
        clampToUnit(depth / edgeWidth) *
        (1 + 0.4 * getDensityNoise(x) * getDensityNoise(y + 3)) +
      tideDensity * Math.exp(-(((depth - 0.04) / 0.04) ** 2));
    color[0] *= 1 - absorption * redShare;
    color[1] *= 1 - absorption * (redShare + 0.25);
    color[2] *= 1 - absorption;
  };
};

/** Fills a ragged corner with the color of the photo just outside it. */
const removeCorner: Effect = (surface, random) => {
  const sideX = random.pickItem([0, 1]);
  const sideY = random.pickItem([0, 1]);
  const cornerX = sideX * surface.width;
  const cornerY = sideY * surface.height;
  const lengthX = random.getNumber(0.05, 0.14);
  const lengthY = random.getNumber(0.05, 0.14);
  const fiberOpacity = random.getNumber(0, 0.9);
  const getNoise = createNoise(random, 30);
  const background = surface.getPhotoColor(
    cornerX + (sideX - 0.5) * 0.025,
    cornerY + (sideY - 0.5) * 0.025,
  );
  return (color, x, y) => {
    const distanceX = Math.abs(x - cornerX);
    const distanceY = Math.abs(y - cornerY);
    const position = distanceX / lengthX + distanceY / lengthY;
    if (position > 1.3) return;
    const depth =
      (1 + 0.12 * getNoise(distanceX - distanceY) - position) / 0.025;
    blendColor(color, background, clampToUnit(depth));
    blendColor(
      color,
      surface.paperColor,
      fiberOpacity * Math.exp(-(depth ** 2)),
    );
  };
};

/** Sunlight bleaches yellow and magenta ink much faster than cyan and black. */
const addFading: Effect = ({ paperColor, width }, random) => {
  const strength = random.getNumber(0.5, 0.9);
  const unevenness = random.getNumber(-0.2, 0.2);
  return (color, x) => {
    const loss = strength + unevenness * (x / width - 0.5);
    const withoutColorInk = Math.max(color[0], color[1], color[2]);
    color[0] += (withoutColorInk - color[0]) * loss * 0.25;
    color[1] += (withoutColorInk - color[1]) * loss * 0.9;
    color[2] += (withoutColorInk - color[2]) * loss;
    blendColor(color, paperColor, loss * 0.25);
  };
};

/** Keyed by the type of finding that each should give. */
export const DAMAGE_EFFECTS = {
  crease: addCrease,
  tear: addTear,
  stain: addStain,
  missing_corner: removeCorner,
  fading: addFading,
};

export type DamageType = keyof typeof DAMAGE_EFFECTS;
