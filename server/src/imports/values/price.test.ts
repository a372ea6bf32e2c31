import fc from 'fast-check';
import { RowError } from '../report';
import { parsePrice } from './price';

const FUZZ_OPTIONS = { seed: 1, numRuns: 1_000 };

test.each([
  ['$1,250.00', 125_000, null],
  ['1250', 125_000, null],
  ['0', 0, null],
  ['19.9', 1_990, null],
  ['1 250.50', 125_050, null],
  ['１２５０', 125_000, null],
  ['1.25e+03', 125_000, null],
  ['156.2575', 15_626, null],
  ['US $90.00', 9_000, 'USD'],
  ['90 usd', 9_000, 'USD'],
  ['£40', 4_000, 'GBP'],
  ['40 €', 4_000, 'EUR'],
  ['C $15.00', 1_500, 'CAD'],
  ['$15 AUD', 1_500, 'AUD'],
])('reads %p as %i cents in %p', (text, cents, currency) => {
  expect(parsePrice(text)).toEqual({ cents, currency });
});

test.each(['1.250', '12,50'])('names the option that settles %p', text => {
  expect(() => parsePrice(text)).toThrow(
    `"${text}" is ambiguous; correct it, or pass --decimal-mark comma`,
  );
});

test('does not read a US thousands group as cents in a decimal-comma file', () => {
  expect(() => parsePrice('1,250', 'comma')).toThrow('ambiguous');
});

test.each([
  '-5',
  '$-5',
  '(5.00)',
  '100-200',
  'about 50',
  'ca. 50',
  '1.2k',
  'NaN',
  '1e999',
  '£5 EUR',
])('refuses %p', text => {
  expect(() => parsePrice(text)).toThrow('is not a price');
});

test('refuses a price over the limit', () => {
  expect(() => parsePrice('10000000.01')).toThrow('is over $10,000,000');
});

test.each([
  ['en-US', 'USD', 'point'],
  ['de-DE', 'EUR', 'comma'],
  ['fr-FR', 'EUR', 'comma'],
])(
  'reads back any amount formatted for %s',
  (locale, currency, decimalMark) => {
    const { format } = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
    });
    fc.assert(
      fc.property(
        fc.nat(1_000_000_000),
        cents => parsePrice(format(cents / 100), decimalMark).cents === cents,
      ),
      FUZZ_OPTIONS,
    );
  },
);

test('any text gives whole, non-negative cents or a RowError', () => {
  const priceLikeText = fc.string({
    unit: fc.constantFrom(..."0123456789.,' $£e+-"),
  });
  fc.assert(
    fc.property(
      fc.oneof(priceLikeText, fc.string({ unit: 'binary' })),
      fc.constantFrom('point', 'comma'),
      (text, decimalMark) => {
        try {
          const { cents } = parsePrice(text, decimalMark);
          return Number.isSafeInteger(cents) && cents >= 0;
        } catch (error) {
          return error instanceof RowError;
        }
      },
    ),
    FUZZ_OPTIONS,
  );
});
