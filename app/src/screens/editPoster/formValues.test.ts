import { createPoster } from '../../../../test/app/support/builders';
import { parseFormValues, toFormValues } from './formValues';

function parsePrice(purchasePrice: string) {
  return parseFormValues(
    { ...toFormValues(createPoster()), purchasePrice },
    '2026-03-23',
  );
}

test.each([
  ['1,200.50', 120050],
  ['19.99', 1999],
  ['0', 0],
  ['', null],
])('the price %j is saved as %p', (text, expected) => {
  expect(parsePrice(text).changes?.purchasePriceCents).toBe(expected);
});

test.each([
  ['12,50', /two amounts/],
  ['€20', /US dollars/],
  ['10,000,001', /\$10,000,000/],
])('the price %j blocks saving', (text, message) => {
  expect(parsePrice(text)).toEqual({
    errors: { purchasePrice: expect.stringMatching(message) },
  });
});

test('an untouched form changes nothing', () => {
  const poster = createPoster({
    purchasePriceCents: 1999,
    purchaseDate: '2024-03-23',
  });
  expect(poster).toMatchObject(
    parseFormValues(toFormValues(poster), '2026-03-23').changes!,
  );
});
