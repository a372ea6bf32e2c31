import { formatConfidence } from './confidence';

test.each([
  [0.4999, '49%'],
  [0.5, '50%'],
  [0.29, '29%'],
  [0.004, '<1%'],
])('a confidence of %p reads %s', (confidence, expected) => {
  expect(formatConfidence(confidence)).toBe(expected);
});
