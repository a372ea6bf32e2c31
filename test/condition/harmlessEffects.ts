import type { Color } from '../../server/src/recognition/condition/planes';
import {
  blendColor,
  clampToUnit,
  createNoise,
  type Effect,
} from './applyEffects';
import { createStrokeShader } from './damage';

/** The reflection of a lamp or a tube: a soft ellipse that may clip. */
export const addGlare: Effect = ({ width, height }, random) => {
  const centerX = width * random.getNumber(0.15, 0.85);
  const centerY = height * random.getNumber(0.15, 0.85);
  const length = random.getNumber(0.12, 0.35);
  const thickness = random.getNumber(0.04, 0.14);
  const angle = random.getNumber(0, Math.PI);
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const intensity = random.getNumber(0.7, 2);
  const lightColor: Color = [255, 254, random.getNumber(240, 255)];
  return (color, x, y) => {
    const along = ((x - centerX) * cosine + (y - centerY) * sine) / length;
    const across = ((y - centerY) * cosine - (x - centerX) * sine) / thickness;
    const opacity = intensity * Math.exp(-(along * along + across * across));
    blendColor(color, lightColor, clampToUnit(opacity));
  };
};

/** A hard or soft shadow of a round object, slightly warm or cool. */
export const addShadow: Effect = ({ width, height }, random) => {
  const centerX = width * random.getNumber(0, 1);
  const centerY = height * random.getNumber(0.4, 1.1);
  const radius = random.getNumber(0.12, 0.5);
  const penumbra = random.getNumber(0.01, 0.12);
  const density = random.getNumber(0.25, 0.55);
  const tint = random.getNumber(-0.06, 0.06);
  return (color, x, y) => {
    const depth = radius - Math.sqrt((x - centerX) ** 2 + (y - centerY) ** 2);
    const loss = density * clampToUnit(depth / penumbra);
    color[0] *= 1 - loss * (1 - tint);
    color[1] *= 1 - loss;
    color[2] *= 1 - loss * (1 + tint);
  };
};

/** Folds in halves, thirds or quarters, a little off position and askew. */
export const addFactoryFolds: Effect = (
  { width, height, paperColor },
  random,
) => {
  const createFold = (x: number, y: number, angle: number) => {
    const opacity = random.getNumber(0.25, 0.6);
    const halfWidth = random.getNumber(0.0012, 0.0024);
    const offset = random.getNumber(-0.008, 0.008);
    const getNoise = createNoise(random, 25);
    return createStrokeShader(
      {
        start: { x, y },
        angle: angle + random.getNumber(-0.008, 0.008),
        length: 1,
        getOffset: () => offset,
        getHalfWidth: () => halfWidth,
        getOpacity: distance => opacity * (1 + 0.8 * getNoise(distance)),
        shadowOpacity: random.getNumber(0.1, 0.3),
      },
      paperColor,
    );
  };
  const shares = random.pickItem([
    [1 / 2],
    [1 / 3, 2 / 3],
    [1 / 4, 1 / 2, 3 / 4],
  ]);
  const shaders = [
    createFold(width / 2, 0, Math.PI / 2),
    ...shares.map(share => createFold(0, share * height, 0)),
  ];
  return (color, x, y) => {
    for (const shader of shaders) shader(color, x, y);
  };
};
