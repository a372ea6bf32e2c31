import { getFieldErrors } from './errors';
import { createPosterChangesSchema } from './posters';

const schema = createPosterChangesSchema('2026-03-23');
const createTags = (count: number) =>
  Array.from({ length: count }, (_, index) => `tag ${index}`);

test.each([
  ['the first year', { year: 1890 }],
  ['the current year', { year: 2026 }],
  ['a price of zero', { purchasePriceCents: 0 }],
  ['the highest price', { purchasePriceCents: 1_000_000_000 }],
  ['a purchase today', { purchaseDate: '2026-03-23' }],
  ['20 tags', { tags: createTags(20) }],
  ['200 characters outside the BMP', { title: '𝒜'.repeat(200) }],
])('accepts %s', (_name, changes) => {
  expect(schema.parse(changes)).toEqual(changes);
});

test.each([
  ['a year before 1890', { year: 1889 }],
  ['a future year', { year: 2027 }],
  ['a negative price', { purchasePriceCents: -1 }],
  ['a price above the limit', { purchasePriceCents: 1_000_000_001 }],
  ['a future purchase', { purchaseDate: '2026-03-24' }],
  ['a date that does not exist', { purchaseDate: '2025-02-29' }],
  ['21 tags', { tags: createTags(21) }],
  ['a tag of 31 characters', { tags: ['x'.repeat(31)] }],
  ['a blank title', { title: '  ' }],
  ['a note of 2,001 characters', { notes: 'x'.repeat(2001) }],
  ['a NUL character', { seller: 'a\0b' }],
])('refuses %s on its field', (_name, changes) => {
  expect(Object.keys(getFieldErrors(schema.safeParse(changes).error!))).toEqual(
    Object.keys(changes),
  );
});

test('lowercases and de-duplicates tags', () => {
  expect(schema.parse({ tags: ['Linen', ' LINEN ', 'noir'] }).tags).toEqual([
    'linen',
    'noir',
  ]);
});
