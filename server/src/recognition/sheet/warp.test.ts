import { cropQuad, getImageQuad, rotateQuad } from './quad';
import { straightenSheet, warpQuad } from './warp';

function createGrayImage(width, height, getLevel) {
  const data = Uint8Array.from({ length: width * height * 3 }, (_, offset) =>
    getLevel(Math.floor(offset / 3)),
  );
  return { data, width, height };
}

function getLevels({ data }) {
  return [...data].filter((_, offset) => offset % 3 === 0);
}

const IMAGE = createGrayImage(3, 2, index => 10 * index);

test('puts the first corner of the quad at the top left', async () => {
  const warped = await warpQuad(IMAGE, rotateQuad(getImageQuad(IMAGE), 1), {
    width: 2,
    height: 3,
  });
  expect(getLevels(warped)).toEqual([20, 50, 10, 40, 0, 30]);
});

test('repeats the edge pixels outside the image', async () => {
  const warped = await warpQuad(
    IMAGE,
    cropQuad(getImageQuad(IMAGE), { left: 1, right: 2 }),
    IMAGE,
  );
  expect(getLevels(warped)).toEqual([20, 20, 20, 50, 50, 50]);
});

test('averages fine stripes when it reduces', async () => {
  const stripes = createGrayImage(90, 90, index => (index % 3 === 0 ? 240 : 0));
  const warped = await warpQuad(stripes, getImageQuad(stripes), {
    width: 10,
    height: 10,
  });
  expect(
    Math.max(...getLevels(warped).map(level => Math.abs(level - 80))),
  ).toBeLessThan(20);
});

test.each([
  [60, { width: 40, height: 60 }],
  [1000, { width: 80, height: 120 }],
])(
  'straightens a sheet of 80 x 120 with maxEdge %i to %j',
  async (maxEdge, expected) => {
    const photo = createGrayImage(80, 120, () => 0);
    expect(
      await straightenSheet(photo, getImageQuad(photo), maxEdge),
    ).toMatchObject(expected);
  },
);
