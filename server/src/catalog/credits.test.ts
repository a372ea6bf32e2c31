import { compareCredits } from './credits';

test.each([
  ['WARHOL, Andy', 'overlap'],
  ['Andy Warhol (American, 1928-1987)', 'overlap'],
  ['Andy Warhol (after)', 'conflict'],
  ['Keith Haring', 'conflict'],
])('comparing %p with "Andy Warhol" gives %p', (name, expected) => {
  expect(compareCredits([name], ['Andy Warhol'])).toBe(expected);
});
