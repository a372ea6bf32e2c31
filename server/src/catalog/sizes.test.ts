import { KINDS } from '@foldline/contract';
import { getSizeLabel } from './printingLabels';
import { getSizeInches, normalizeSize } from './sizes';

const SIZES = [
  ['1sh', 'one sheet'],
  ['One-Sheet', 'one sheet'],
  ['27" X 41"', 'one sheet'],
  ['27 × 40 in', 'one sheet'],
  ['26 3/4 x 39 3/4', 'one sheet'],
  ['69 x 104 cm', 'one sheet'],
  ['69 x 104', 'one sheet'],
  ['27*41', 'one sheet'],
  ['27"W x 41"H', 'one sheet'],
  ['OS', 'one sheet'],
  ['1/2 sheet', 'half sheet'],
  ['Mini window card', 'mini window card'],
  ['Midget window card', 'mini window card'],
  ['36 x 24', '24x36'],
  ['30x40', '30x40'],
  ['UK quad 30x40', 'british quad'],
  ['Subway', 'subway'],
];

test.each(SIZES)('normalizes size %p to %p', (text, expected) => {
  expect(normalizeSize(text)).toBe(expected);
});

test.each(SIZES)('the label for size %p maps back to %p', (_text, sizeKey) => {
  const labels = KINDS.map(kind => getSizeLabel({ sizeKey, year: 1975 }, kind));
  expect(new Set(labels.map(normalizeSize))).toEqual(new Set([sizeKey]));
});

test.each([' ', 'Standard size', 'unknown', 'N/A', 'Poster'])(
  '%p states no size',
  text => {
    expect(normalizeSize(text)).toBeNull();
  },
);

test.each([
  ['half sheet', { width: 28, height: 22 }],
  ['24x36', { width: 24, height: 36 }],
  ['subway', null],
])('size %p measures %p', (key, expected) => {
  expect(getSizeInches(key)).toEqual(expected);
});
