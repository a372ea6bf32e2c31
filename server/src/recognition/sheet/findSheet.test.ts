import sharp from 'sharp';
import { readPixels } from '../image';
import { findSheet } from './findSheet';
import { getDistance } from './quad';

const WALL_COLOR = '#b8b0a2';
const MAX_CORNER_ERROR = 5;

function createQuad(...corners) {
  return corners.map(([x, y]) => ({ x, y }));
}

function createRectangle(left, top, right, bottom) {
  return createQuad([left, top], [right, top], [right, bottom], [left, bottom]);
}

/** An 800 x 600 photo of colored quads on a wall. */
function renderPhoto(...shapes) {
  const polygons = shapes.map(
    ([quad, color]) =>
      `<polygon fill="${color}" points="${quad.map(({ x, y }) => [x, y]).join(' ')}"/>`,
  );
  const svg = `<svg width="800" height="600">${polygons.join('')}</svg>`;
  return readPixels(
    sharp(Buffer.from(svg)).flatten({ background: WALL_COLOR }),
  );
}

function getCornerError(actual, expected) {
  return Math.max(
    ...expected.map((corner, index) => getDistance(corner, actual[index])),
  );
}

const SHEET = createQuad([250, 70], [560, 100], [540, 520], [220, 550]);

test('finds a sheet seen in perspective', async () => {
  const sheet = await findSheet(await renderPhoto([SHEET, 'navy']));
  expect(getCornerError(sheet, SHEET)).toBeLessThan(MAX_CORNER_ERROR);
});

test('keeps a margin that differs little from the wall', async () => {
  const artwork = createQuad([270, 95], [540, 120], [522, 480], [243, 505]);
  const sheet = await findSheet(
    await renderPhoto([SHEET, '#c8c2b6'], [artwork, 'black']),
  );
  expect(getCornerError(sheet, SHEET)).toBeLessThan(MAX_CORNER_ERROR);
});

test('takes the central one of three posters in a row', async () => {
  const posters = [45, 290, 535].map(left =>
    createRectangle(left, 130, left + 220, 470),
  );
  const sheet = await findSheet(
    await renderPhoto(...posters.map(quad => [quad, 'navy'])),
  );
  expect(getCornerError(sheet, posters[1])).toBeLessThan(MAX_CORNER_ERROR);
});

test.each([
  ['a bare wall', []],
  [
    'a sheet with one side outside the photo',
    [[createQuad([250, -80], [560, -50], [540, 520], [220, 550]), 'navy']],
  ],
  [
    'a frame printed on a scanned poster',
    [[createRectangle(40, 40, 760, 480), 'navy']],
  ],
])('finds no sheet in %s', async (_description, shapes) => {
  expect(await findSheet(await renderPhoto(...shapes))).toBeNull();
});
