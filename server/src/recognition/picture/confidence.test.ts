import { MATCH_CONFIDENCE, MIN_CONFIDENCE } from '@foldline/contract';
import { cropQuad, getImageQuad } from '../sheet/quad';
import { rankDetections } from './confidence';

const PHOTO_SIZE = { width: 1200, height: 900 };

/** `left` and `right` are fractions of the photo's width. */
function createDetection(
  workId,
  { left = 0.25, right = 0.75, ...fields } = {},
) {
  return {
    reference: { workId },
    quad: cropQuad(getImageQuad(PHOTO_SIZE), { left, right }),
    inlierCount: 200,
    visibleShare: 1,
    comparedCellCount: 36,
    agreeingCellCount: 34,
    clutterRatio: 0.2,
    ...fields,
  };
}

function getConfidences(...detections) {
  return Object.fromEntries(
    rankDetections(detections, PHOTO_SIZE).map(({ reference, confidence }) => [
      reference.workId,
      confidence,
    ]),
  );
}

test('accepts a poster with glare on a third of it', () => {
  const { poster } = getConfidences(
    createDetection('poster', { agreeingCellCount: 24 }),
  );

  expect(poster).toBeGreaterThan(MATCH_CONFIDENCE);
});

test('rejects many inliers that agree on only a third of the poster', () => {
  const { poster } = getConfidences(
    createDetection('poster', { inlierCount: 400, agreeingCellCount: 12 }),
  );

  expect(poster).toBeLessThan(MIN_CONFIDENCE);
});

test('rejects a simple design whose few features fit a busy scene', () => {
  const { poster } = getConfidences(
    createDetection('poster', {
      inlierCount: 18,
      agreeingCellCount: 24,
      clutterRatio: 1,
    }),
  );

  expect(poster).toBeLessThan(MIN_CONFIDENCE);
});

test('rejects a poster that the edge of the photo cuts off', () => {
  const { neighbor } = getConfidences(
    createDetection('neighbor', { left: -0.3, right: 0.2, visibleShare: 0.4 }),
  );

  expect(neighbor).toBeLessThan(MIN_CONFIDENCE);
});

test('accepts a whole poster that is off center', () => {
  const { poster } = getConfidences(
    createDetection('poster', { left: 0, right: 0.3 }),
  );

  expect(poster).toBeGreaterThan(MATCH_CONFIDENCE);
});

test('is uncertain between two works with the same artwork', () => {
  const { first, second } = getConfidences(
    createDetection('first'),
    createDetection('second'),
  );

  expect(first).toBe(second);
  expect(first).toBeGreaterThan(MIN_CONFIDENCE);
  expect(first).toBeLessThan(MATCH_CONFIDENCE);
});

test('prefers the closer of two works that differ in one line of text', () => {
  const { exact } = getConfidences(
    createDetection('variant', { inlierCount: 160, agreeingCellCount: 29 }),
    createDetection('exact'),
  );

  expect(exact).toBeGreaterThan(0.8);
});

test('does not split the confidence between two references of one work', () => {
  const detection = createDetection('poster');

  expect(rankDetections([detection, { ...detection }], PHOTO_SIZE)).toEqual(
    rankDetections([detection], PHOTO_SIZE),
  );
});
