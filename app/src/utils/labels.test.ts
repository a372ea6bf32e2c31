import { formatConfidence, formatPercentChange } from './labels';

test.each([
  [0.4999, '49%'],
  [0.5, '50%'],
  [0.29, '29%'],
  [0.004, '<1%'],
])('a confidence of %p reads %s', (confidence, expected) => {
  expect(formatConfidence(confidence)).toBe(expected);
});

test.each([
  [12.44, '+12.4%'],
  [-4.8, '−4.8%'],
  [-0.01, '0.0%'],
])('a change of %p reads %s', (percent, expected) => {
  expect(formatPercentChange(percent)).toBe(expected);
});
