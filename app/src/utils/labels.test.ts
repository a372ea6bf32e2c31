import { formatPercentChange } from './labels';

test.each([
  [12.44, '+12.4%'],
  [-4.8, '−4.8%'],
  [-0.01, '0.0%'],
])('a change of %p reads %s', (percent, expected) => {
  expect(formatPercentChange(percent)).toBe(expected);
});
