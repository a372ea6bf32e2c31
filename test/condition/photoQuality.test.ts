import sharp from 'sharp';
import { readPixels } from '../../server/src/recognition/image';
import { blendColor } from './applyEffects';
import { defocusPhoto, shakePhoto, underexposePhoto } from './degradePhoto';
import { ASSUMED, NO_REFERENCE, NOTHING_FOUND, WallScene } from './WallScene';

let scene;

beforeAll(async () => {
  scene = await WallScene.create();
});

const DEGRADATIONS = [
  ['defocus', 'blurred', defocusPhoto],
  ['camera shake', 'blurred', shakePhoto],
  ['underexposure', 'dark', underexposePhoto],
];

test.each(DEGRADATIONS)(
  '%s of a recognized poster gives the %s tip',
  async (_, photoProblem, degradePhoto) => {
    expect(
      await scene.inspectImage(await degradePhoto(scene.photo), NO_REFERENCE),
    ).toEqual({
      condition: ASSUMED,
      photoProblem,
      isUnreadable: false,
    });
  },
);

test.each(DEGRADATIONS)(
  '%s with nothing recognized is unreadable as %s',
  async (_, photoProblem, degradePhoto) => {
    expect(
      await scene.inspectImage(await degradePhoto(scene.photo), NOTHING_FOUND),
    ).toMatchObject({ photoProblem, isUnreadable: true });
  },
);

test('a sharp photo with nothing recognized is readable', async () => {
  expect(await scene.inspectImage(scene.photo, NOTHING_FOUND)).toMatchObject({
    photoProblem: null,
    isUnreadable: false,
  });
});

test.each([
  ['with', {}],
  ['without', NO_REFERENCE],
])(
  'a reflected lamp gives the glare tip %s a reference',
  async (_, overrides) => {
    const glaring = await scene.drawSvg(`
      <radialGradient id="lamp">
        <stop offset="0.3" stop-color="white"/>
        <stop offset="1" stop-color="white" stop-opacity="0"/>
      </radialGradient>
      <circle cx="50%" cy="58%" r="75" fill="url(#lamp)"/>`);
    expect((await scene.inspectImage(glaring, overrides)).photoProblem).toBe(
      'glare',
    );
  },
);

test.each([
  ['white paper', [255, 255, 255]],
  ['dark artwork', [10, 10, 20]],
])('%s in good light gives no tip', async (_, inkColor) => {
  const fillSheet = () => color => blendColor(color, inkColor, 0.95);
  expect(
    (await scene.inspectWithEffects([fillSheet], NO_REFERENCE)).photoProblem,
  ).toBeNull();
});

test('soft artwork with a sharp outline gives no tip', async () => {
  const drawWaves = () => (color, x, y) =>
    color.fill(170 + 70 * Math.sin(25 * x) * Math.sin(25 * y));
  expect(
    (await scene.inspectWithEffects([drawWaves], NO_REFERENCE)).photoProblem,
  ).toBeNull();
});

test.each([
  [1, 1],
  [2000, 3],
  [400, 300],
])('a plain %d x %d image gives no tip', async (width, height) => {
  const image = await readPixels(
    sharp({ create: { width, height, channels: 3, background: 'white' } }),
  );
  expect(
    (await scene.inspectImage(image, NOTHING_FOUND)).photoProblem,
  ).toBeNull();
});
