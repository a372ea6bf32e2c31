import { getDistance, projectPoint } from '../../sheet/quad';
import { findAlignment } from './ransac';

const HOMOGRAPHY = {
  a: 1.1,
  b: 0.2,
  c: 60,
  d: -0.1,
  e: 0.9,
  f: 90,
  g: 0.0004,
  h: -0.0002,
};

function createCorrespondence(index, photoShift) {
  const reference = { x: (index * 137) % 340, y: (index * 211) % 512 };
  const { x, y } = projectPoint(HOMOGRAPHY, reference.x, reference.y);
  return { reference, photo: { x: x + photoShift, y, scale: 2 } };
}

const inliers = Array.from({ length: 60 }, (_, index) =>
  createCorrespondence(index, 0),
);
const outliers = Array.from({ length: 30 }, (_, index) =>
  createCorrespondence(100 + index, 30 + ((index ** 2 * 53) % 200)),
);

test('separates inliers from outliers under perspective', () => {
  expect(findAlignment([...outliers, ...inliers]).inliers).toEqual(inliers);
});

test('locates the far corner of the reference within a pixel', () => {
  const { homography } = findAlignment([...outliers, ...inliers]);

  expect(
    getDistance(
      projectPoint(homography, 340, 512),
      projectPoint(HOMOGRAPHY, 340, 512),
    ),
  ).toBeLessThan(1);
});

test('gives null for fewer than three correspondences', () => {
  expect(findAlignment(inliers.slice(0, 2))).toBeNull();
});
