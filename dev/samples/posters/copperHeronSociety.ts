import {
  applyClip,
  applyTransform,
  createOutline,
  createTextDrawer,
  defineGradient,
  drawCircle,
  drawEllipse,
  drawMargin,
  drawPath,
  drawRect,
  drawSpeckles,
  drawStroke,
  mapRange,
  SHEET,
} from '../drawing';
import type { Random } from '../random';
import type { SampleDesign } from '../types';

const DEEP = '#0f3138';
const TEAL = '#2d6f6c';
const COPPER = '#d9713c';
const APRICOT = '#f3b572';
const CREAM = '#f6ecd6';
const WING =
  'M392 560Q470 520 545 600Q610 670 640 760Q520 740 440 680Q370 620 392 560Z';
const drawName = createTextDrawer('didone', CREAM, { tracking: 3 });
const drawDetail = createTextDrawer('geometricBold', APRICOT, { tracking: 4 });

function drawHeron() {
  return [
    drawStroke(
      'M440 690L448 790 438 905M478 710L540 792 462 812l-14 26',
      DEEP,
      8,
    ),
    drawStroke('M372 326Q440 306 486 344M372 332Q428 330 458 372', DEEP, 5),
    drawPath('M312 334L190 372 316 360Z', DEEP),
    drawPath(
      'M306 336Q340 304 380 326Q418 356 390 420Q352 490 372 520Q400 540 450 535Q540 560 590 720Q480 740 400 680Q300 600 312 510Q322 460 352 410Q366 376 346 368L310 362Z',
      createOutline(DEEP, 4, CREAM),
    ),
    mapRange(6, index =>
      drawStroke(
        `M${322 + index * 8} ${556 + index * 14}q-14 44-2 84`,
        CREAM,
        4,
      ),
    ),
    applyClip('wing', WING, [
      drawPath(WING, TEAL),
      mapRange(11, index =>
        drawStroke(
          `M${372 + index * 13} ${640 - index * 11}Q${470 + index * 9} ${720 - index * 12} 650 775`,
          CREAM,
          2,
        ),
      ),
    ]),
    drawStroke(WING, DEEP, 4),
    drawCircle(338, 340, 5, DEEP),
  ];
}

function drawReeds(random: Random, left: number) {
  return mapRange(9, index => {
    const height = random.getNumber(170, 400);
    return applyTransform(
      `translate(${left + index * 15} 950) rotate(${random.getNumber(-8, 8)})`,
      [
        drawPath(
          `M0 0Q0 ${-height / 2} ${random.getNumber(-70, 70)} ${-height * 0.8}Q14 ${-height / 2} 8 0Z`,
          TEAL,
        ),
        drawStroke(`M0 0V${-height - 24}`, '#6aa58f', 3),
        index % 2 === 0 ? drawStroke(`M0 ${-height}v52`, APRICOT, 13) : [],
      ],
    );
  });
}

function drawArtwork(random: Random) {
  return [
    defineGradient('sun', [APRICOT, COPPER, '#a83f2c']),
    drawRect(SHEET, DEEP),
    drawSpeckles(random, [30, 250, 740, 500], 260, APRICOT),
    [290, 310, 334].map(radius =>
      drawCircle(400, 590, radius - 10, createOutline(TEAL, 2)),
    ),
    drawCircle(400, 590, 262, 'url(#sun)'),
    drawRect([0, 830, 800, 370], DEEP),
    mapRange(9, index => {
      const halfWidth = 230 - index * 17 + random.getNumber(-24, 24);
      return drawStroke(
        `M${400 - halfWidth} ${838 + index * 14}h${2 * halfWidth}`,
        COPPER,
        9 - index * 0.7,
      );
    }),
    applyTransform('translate(36 128) scale(0.86)', [
      drawEllipse(438, 905, 58, 9, createOutline(CREAM, 3)),
      drawHeron(),
    ]),
    [45, 635].map(left => drawReeds(random, left)),
    drawName('COPPER HERON', 140, 92, { width: 690 }),
    drawName('SOCIETY', 232, 92),
    drawDetail('SATURDAY, JUNE 14, 2014', 1040, 42),
    drawDetail('TALLGRASS BALLROOM', 1096, 30),
    drawDetail('MADISON, WI', 1140, 30),
    drawMargin(CREAM),
  ];
}

/** Screen-printed gig poster, named by its band, city and date. */
export const copperHeronSociety: SampleDesign = {
  slug: 'copper-heron-society',
  title: 'Copper Heron Society, Madison, June 14',
  catalogEntry: 'absent',
  drawArtwork,
};
