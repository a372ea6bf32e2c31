import {
  createLines,
  LARGE,
  SMALL,
} from '../../../../test/recognition/textLines';
import { getPrintingHints } from './printingHints';

const WORK_YEAR = 1956;
const NO_HINTS = {
  aspectRatio: null,
  type: null,
  year: null,
  borderText: null,
};

function readHints(text, { height = SMALL, workYear = WORK_YEAR } = {}) {
  return getPrintingHints(createLines([text, height]), null, workYear);
}

test.each([
  ['R72/210', 'rerelease', 1972, 'R72/210'],
  ['LITHO IN U.S.A. R-63/14', 'rerelease', 1963, 'R-63/14'],
  ['R820106', 'rerelease', 1982, 'R820106'],
  ['A Meridian Re-Release', 'rerelease', null, 'Re-Release'],
  ['REPRINT', 'reproduction', null, 'REPRINT'],
  ['R72/210 Reprint', 'reproduction', null, 'Reprint'],
  [
    'Reproduction C1994. All rights reserved',
    'reproduction',
    1994,
    'Reproduction',
  ],
  ['Copyright 1956, @ 1993 Portico Prints', null, 1993, '© 1993'],
])('reads %s', (text, type, year, borderText) => {
  expect(readHints(text)).toEqual({
    aspectRatio: null,
    type,
    year,
    borderText,
  });
});

test.each([
  ['the number of the first release', '56/214'],
  ['a title that ends in R before that number', 'PLANET VESPER 56/214'],
  ['an edition number', '87/150'],
  ['a re-release number older than the work', 'R49/12'],
  ['a copyright from the time of the work', 'Copyright 1957'],
  ['a warning against copying', 'Reproduction is prohibited'],
  ['the word printed', 'THESE POSTERS WEREPRINTEDINU.S.A.'],
])('concludes nothing from %s', (_description, text) => {
  expect(readHints(text)).toEqual(NO_HINTS);
});

test('ignores a word in the headline', () => {
  expect(readHints('REPRODUCTION', { height: LARGE })).toEqual(NO_HINTS);
});

test('ignores a copyright year when the year of the work is unknown', () => {
  expect(readHints('Copyright 1993', { workYear: null })).toEqual(NO_HINTS);
});
