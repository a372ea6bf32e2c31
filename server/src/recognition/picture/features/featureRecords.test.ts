import { decodeFeatures, encodeFeatures } from './featureRecords';

const features = {
  keypoints: [
    { x: 3, y: 508.5, scale: 2, angle: 0 },
    { x: 508.5, y: 3, scale: 32, angle: Math.PI },
  ],
  descriptors: Int32Array.of(-1, 0, 1, 2 ** 31 - 1, -(2 ** 31), 7),
};

test('decodes what it encoded', () => {
  expect(decodeFeatures(encodeFeatures(features))).toEqual(features);
});

test('decodes bytes that do not start on a word boundary', () => {
  const unaligned = Uint8Array.of(0, ...encodeFeatures(features)).subarray(1);

  expect(decodeFeatures(unaligned)).toEqual(features);
});
