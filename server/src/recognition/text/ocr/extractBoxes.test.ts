import { extractBoxes } from './extractBoxes';

const WIDTH = 200;
const HEIGHT = 100;

function createMap(getProbability) {
  const values = Float32Array.from({ length: WIDTH * HEIGHT }, (_, pixel) => {
    const x = pixel % WIDTH;
    return x >= 20 && x < 180
      ? getProbability(x, Math.floor(pixel / WIDTH))
      : 0;
  });
  return { values, width: WIDTH };
}

test('gives a straight line no curvature', () => {
  const map = createMap((_x, y) => Number(y >= 40 && y < 50));

  expect(extractBoxes(map)).toMatchObject([
    { center: { x: 100, y: 45 }, curvature: 0 },
  ]);
});

test('separates two rows that a faint band joins', () => {
  const probabilities = [0, 0, 0, 1, 0.2, 1, 0, 0, 0, 0];
  const map = createMap((_x, y) => probabilities[Math.floor(y / 10)]);

  expect(extractBoxes(map).map(({ center }) => Math.floor(center.y))).toEqual([
    37, 52,
  ]);
});

test('follows an arched line', () => {
  const map = createMap((x, y) =>
    Number(Math.abs(y - 30 - 25 * ((x - 100) / 80) ** 2) < 5),
  );

  const [box] = extractBoxes(map);

  expect(box.curvature).toBeCloseTo(25 / 80 ** 2, 4);
});
