import {
  applyTransform,
  createOutline,
  createTextDrawer,
  defineGradient,
  defineRadialGradient,
  drawBillingBlock,
  drawCircle,
  drawMargin,
  drawPath,
  drawRays,
  drawRect,
  drawRidge,
  drawSpeckles,
  drawStar,
  drawStroke,
  drawSymmetric,
  getPolarPoint,
  mapRange,
} from '../drawing';
import type { Random } from '../random';
import type { SampleDesign } from '../types';

const IRON = '#1d1a24';
const STEEL = '#3b3a4c';
const BRASS = '#e9b44c';
const RED = '#b8322a';
const CREAM = '#f8ecd0';
const drawTitle = createTextDrawer('slab', CREAM, { shadow: [RED, 6] });
const drawCredit = createTextDrawer('geometricBold', BRASS, { tracking: 3 });

function drawSmoke(random: Random) {
  const puffs = mapRange(26, index => ({
    x: 400 + index ** 1.9 * 0.9 + random.getNumber(-12, 12),
    y: 290 - Math.sqrt(index) * 44 + random.getNumber(-index, index) * 1.6,
    radius: 38 + index * random.getNumber(1, 2.2),
  }));
  return [
    puffs.map(({ x, y, radius }) =>
      drawCircle(x + 6, y + 12, radius, '#d9917a'),
    ),
    puffs.map(({ x, y, radius }) => drawCircle(x, y, radius - 4, CREAM)),
  ];
}

function drawTrack() {
  return [
    mapRange(9, index => {
      const halfWidth = 130 + index ** 1.5 * 8;
      return drawRect(
        [400 - halfWidth, 806 + index ** 1.5 * 5.6, 2 * halfWidth, 5 + index],
        '#4a2420',
      );
    }),
    drawSymmetric(400, drawPath('M306 800h8L180 960h-26Z', CREAM)),
  ];
}

/** The left half, seen from the front. */
function drawLocomotiveSide() {
  return [
    drawPath('M400 492Q300 492 236 522v16h14V770H400Z', RED),
    drawPath('M400 480Q300 480 226 516v20Q300 502 400 502Z', IRON),
    drawPath('M264 552q20-20 40 0v52h-40Z', '#ffdf8e'),
    drawRect([276, 730, 30, 110], IRON),
    drawRect([236, 690, 164, 12], IRON),
    drawRect([320, 700, 80, 90], IRON),
    drawCircle(262, 742, 38, createOutline(BRASS, 7, STEEL)),
    drawStar([262, 742], 19, BRASS),
    drawPath('M401 300H316l-14 30 68 100v90h31Z', IRON),
    drawStroke('M304 330H400', BRASS, 7),
    drawPath('M401 796H244L196 884 401 928Z', IRON),
    mapRange(7, index =>
      drawStroke(
        `M${400 - index * 25} 802L${400 - index * 33} ${924 - index * 7}`,
        RED,
        12,
      ),
    ),
    drawRect([218, 780, 183, 24], BRASS),
    drawStroke('M228 780V640', IRON, 4),
    drawPath('M226 640q-30 14-62 12q30 26 62 26Z', CREAM),
  ];
}

function drawBoiler() {
  return [
    drawCircle(400, 640, 112, createOutline(BRASS, 8, IRON)),
    drawCircle(400, 640, 80, STEEL),
    mapRange(24, index =>
      drawCircle(...getPolarPoint([400, 640], 94, index * 15), 3.5, BRASS),
    ),
    drawCircle(400, 640, 34, createOutline(BRASS, 6, RED)),
    drawStar([400, 640], 21, BRASS),
    drawPath('M350 540V448l50-24 50 24v92Z', createOutline(BRASS, 6, RED)),
    drawCircle(400, 488, 120, 'url(#beam)'),
    drawCircle(400, 488, 34, createOutline(BRASS, 6, '#fffbe6')),
  ];
}

function drawArtwork(random: Random) {
  return [
    defineGradient('sky', ['#1f5560', '#e0794a', '#f7c873']),
    defineGradient('plain', ['#c9622f', '#6e2b22']),
    defineRadialGradient('beam', ['#fff3c4', '#fff3c455', '#fff3c400']),
    drawRect([0, 0, 800, 800], 'url(#sky)'),
    drawRays([400, 640], 22, '#ffe9b022'),
    drawCircle(400, 620, 300, '#f9d98a'),
    drawRidge(random, 690, 22, '#8a4a5c'),
    drawRidge(random, 750, 10, '#5c3450'),
    drawRect([0, 790, 800, 170], 'url(#plain)'),
    drawSpeckles(random, [0, 795, 800, 160], 500, '#f7c87388'),
    drawTrack(),
    drawSmoke(random),
    drawSymmetric(400, drawLocomotiveSide()),
    drawBoiler(),
    drawRect([0, 955, 800, 245], IRON),
    applyTransform(
      'translate(-3 0)',
      drawTitle('THE IRON HORSE', 1062, 96, { width: 690 }),
    ),
    drawCredit("GEORGE O'BRIEN  •  MADGE BELLAMY", 1116, 30),
    drawBillingBlock(1156, CREAM, ['Directed by John Ford']),
    drawMargin(CREAM),
  ];
}

/** A new design for a real film of 1924, which is in the public domain. */
export const ironHorse: SampleDesign = {
  slug: 'the-iron-horse',
  title: 'The Iron Horse',
  catalogEntry: 'starter',
  drawArtwork,
};
