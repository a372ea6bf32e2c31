import { parseGrade } from './grades';

test.each([
  ['Fine', 'Heritage Auctions', 'C6'],
  ['Fine', 'eMoviePoster', 'C9'],
  ['Fine', 'eBay', 'C7'],
  ['Very Fine+ on Linen', 'Propstore', 'C8'],
  ['Very Fine-', 'Heritage', 'C7'],
  ['Folded, Fine/Very Fine', 'Heritage', 'C7'],
  ['VF/NM', 'Heritage', 'C9'],
  ['good to very good', 'eMoviePoster', 'C6'],
  ['very good to fine', 'eBay', 'C6'],
  ['MINT', 'eBay', 'C9'],
  ['Condition A-: minor creases', 'Swann', 'C8'],
  ['B', 'Swann', 'C6'],
  ['C-', 'Swann', 'C3'],
  ['c-7', 'Swann', 'C7'],
  ['C10', 'eBay', 'C10'],
  ['CGC 9.8', 'eBay', 'C10'],
  ['CGC 4.0', 'eBay', 'C4'],
])('%p at %s is %s', (text, source, expected) => {
  expect(parseGrade(text, source)).toBe(expected);
});

test.each([
  '',
  'Used',
  'New',
  'Pre-owned',
  'A few pinholes',
  'not mint',
  'C11',
])('%p is not a grade', text => {
  expect(parseGrade(text, 'eBay')).toBeNull();
});
