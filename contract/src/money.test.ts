import fc from 'fast-check';
import {
  formatCents,
  formatDollars,
  formatSignedDollars,
  parseMoney,
} from './money';

test.each([
  ['1,200.50', 120050],
  ['$1,200.50', 120050],
  ['19.99', 1999],
  [' $ 7 ', 700],
  ['0', 0],
  ['.5', 50],
  ['12.', 1200],
  ['1,200', 120000],
  ['10,000,000', 1_000_000_000],
])('parses %j as %i cents', (text, cents) => {
  expect(parseMoney(text)).toEqual({ status: 'valid', cents });
});

test('blank text is no price', () => {
  expect(parseMoney('  ')).toEqual({ status: 'blank' });
});

test.each(['1.200', '12,50', '1.200,50', '1 200', '0,500'])(
  '%j is ambiguous',
  text => {
    expect(parseMoney(text)).toEqual({ status: 'ambiguous' });
  },
);

test.each(['£20', '€20', '-5', '1e3', '$', '.', 'ten', '9'.repeat(20)])(
  '%j is invalid',
  text => {
    expect(parseMoney(text)).toEqual({ status: 'invalid' });
  },
);

test('every formatted amount parses back to the same cents', () => {
  fc.assert(
    fc.property(fc.nat(2_000_000_000), cents => {
      expect(parseMoney(formatCents(cents))).toEqual({
        status: 'valid',
        cents,
      });
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('estimates are rounded to whole dollars', () => {
  expect(formatDollars(120050)).toBe('$1,201');
});

test.each([
  [54000, '+$540'],
  [-7500, '−$75'],
  [-20, '$0'],
])('a change of %i cents reads %s', (cents, expected) => {
  expect(formatSignedDollars(cents)).toBe(expected);
});
