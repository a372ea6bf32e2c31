import {
  findEditionYear,
  getEditionLabel,
  getPrintingType,
  getSizeLabel,
  normalizeEdition,
  normalizeSize,
} from './printingKeys';
import { getSizeInches } from './sizes';

const EDITIONS = [
  [null, 'original'],
  [' ', 'original'],
  ['Original release', 'original'],
  ['First printing', 'original'],
  ['OP-1', 'original'],
  ['1st', 'original'],
  ['Original (1975)', 'original'],
  ['1975 original U.S. release', 'original'],
  ['Regular edition', 'original'],
  ['Original edition of 2000', 'of 2000'],
  ['UK original', 'uk'],
  ['US re-release', 'rerelease'],
  ['Second', 'printing 2'],
  ['Re-release', 'rerelease'],
  ['1979 reissue', 'rerelease'],
  ['R79', 'rerelease'],
  ['Re-release, Style B', 'rerelease style b'],
  ['Reprint', 'reproduction'],
  ['Original reproduction', 'reproduction'],
  ['2nd printing', 'printing 2'],
  ['Second printing (reprint)', 'printing 2'],
  ['Reproduction (Second printing)', 'reproduction'],
  ['RP-2', 'printing 2'],
  ['Original teaser', 'teaser'],
];

const SIZES = [
  ['1sh', 'one sheet'],
  ['One-Sheet', 'one sheet'],
  ['27" X 41"', 'one sheet'],
  ['27 × 40 in', 'one sheet'],
  ['26 3/4 x 39 3/4', 'one sheet'],
  ['69 x 104 cm', 'one sheet'],
  ['1/2 sheet', 'half sheet'],
  ['Mini window card', 'mini window card'],
  ['36 x 24', '24x36'],
  ['30x40', '30x40'],
  ['UK quad 30x40', 'british quad'],
  ['Subway', 'subway'],
];

test.each(EDITIONS)('normalizes edition %p to %p', (text, expected) => {
  expect(normalizeEdition(text)).toBe(expected);
});

test.each(EDITIONS)(
  'the label for edition %p maps back to %p',
  (_text, key) => {
    expect(normalizeEdition(getEditionLabel(key))).toBe(key);
  },
);

test.each([
  ['R79', 1979],
  ['R03', 2003],
  ['1982 re-release', 1982],
  ['Original (1975)', 1975],
  ['Edition of 2000', null],
  ['Re-release', null],
])('edition %p states the year %p', (text, expected) => {
  expect(findEditionYear(text)).toBe(expected);
});

test.each([
  ['original', 'original'],
  ['teaser', 'original'],
  ['rerelease style b', 'rerelease'],
  ['printing 2', 'rerelease'],
  ['reproduction', 'reproduction'],
])('edition %p has the printing type %p', (key, expected) => {
  expect(getPrintingType(key)).toBe(expected);
});

test.each(SIZES)('normalizes size %p to %p', (text, expected) => {
  expect(normalizeSize(text)).toBe(expected);
});

test.each(SIZES)('the label for size %p maps back to %p', (_text, key) => {
  expect(normalizeSize(getSizeLabel(key))).toBe(key);
});

test('a blank size has no key', () => {
  expect(normalizeSize(' ')).toBeNull();
});

test.each([
  ['half sheet', { width: 28, height: 22 }],
  ['24x36', { width: 24, height: 36 }],
  ['subway', null],
])('size %p measures %p', (key, expected) => {
  expect(getSizeInches(key)).toEqual(expected);
});
