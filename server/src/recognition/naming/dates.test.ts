import { findDates, formatDate } from './dates';

const CURRENT_YEAR = 2027;

test.each([
  ['OCTOBER 7, 1967', 'October 7', 1967],
  ['SEPT.5,1952', 'September 5', 1952],
  ["Aug 3rd '74", 'August 3', 1974],
  ['12th March 1988', 'March 12', 1988],
  ['JUNE 16, 17 & 18', 'June 16-18', null],
  ['MAY 5, 8 PM', 'May 5', null],
  ['SATURDAYJULY4', 'July 4', null],
  ['7.19.14', 'July 19', 2014],
  ['7/19/69', 'July 19', 1969],
])('reads %s as %s of %s', (text, expectedDate, expectedYear) => {
  const dates = findDates([text], CURRENT_YEAR);
  expect(dates.map(date => [formatDate(date), date.year])).toEqual([
    [expectedDate, expectedYear],
  ]);
});

test.each(['MAY 1968', 'DISMAY 12', '8:30 PM', '555-12-1984', '13.45.20'])(
  'finds no date in %s',
  text => {
    expect(findDates([text], CURRENT_YEAR)).toEqual([]);
  },
);

test('takes the weekday from the row above', () => {
  expect(findDates(['THURSDAY', 'APR 30'], CURRENT_YEAR)).toMatchObject([
    { weekday: 4 },
  ]);
});
