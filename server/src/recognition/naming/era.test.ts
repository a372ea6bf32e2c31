import { readName } from '../../../../test/recognition/nameRows';
import { LARGE, MEDIUM, SMALL } from '../../../../test/recognition/textLines';

function readEra(...texts) {
  return readName(
    ['WINTER CARNIVAL', LARGE],
    ...texts.map(text => [text, SMALL]),
  );
}

test.each([
  ['OCTOBER 7, 1967', 1967],
  ['MAY 1968', 1968],
  ['Printed 1850', null],
  ['Earth, 2049', null],
  ['Since 1912', null],
  ['1901-1985', null],
  ['Tickets $1950', null],
  ['Call 555-1984', null],
  ['1905 Geary Blvd', null],
])('%s gives the year %s', (text, expected) => {
  expect(readEra(text).year).toBe(expected);
});

test("a year in a film's tagline is not the film's", () => {
  const name = readName(
    ['Chicago, 1929.', MEDIUM],
    ['NIGHT ORCHARD', LARGE],
    ['Directed by Leo Kranz', SMALL],
  );
  expect(name.year).toBeNull();
});

test("an NSS number in the bottom border gives a film's year", () => {
  const name = readName(
    ['ORCHARD', 0.78],
    ['Directed by Leo Kranz', SMALL],
    ['56/214', SMALL],
  );
  expect(name.year).toBe(1956);
});

test.each([
  [['FEDERAL ART PROJECT'], 1930],
  [['FEDERAI ART PROUECT'], 1930],
  [['W.P.A.', 'BUY WAR BONDS'], 1940],
  // Of the WPA's years, only 1941 has this date.
  [['W.P.A.', 'FRIDAY MARCH 7'], 1940],
  [['USA', 'WORK', 'WFA'], 1930],
  [['FILLMORE AUDITORIUM', 'SAN FRANCISCO'], 1960],
  [['FILLMORE AUDITORIUM', 'DENVER'], null],
  [['THIRD LIBERTY LOAN'], 1910],
  [['www.example.com'], 2010],
  [['JUNE 3, 2028'], 2020],
  [['FRIDAY MARCH 7'], null],
  [['TECHNICOLOR'], null],
])('%j gives the decade %s and no year', (texts, decade) => {
  expect(readEra(...texts)).toMatchObject({ year: null, decade });
});
