import {
  createLines,
  LARGE,
  MEDIUM,
  SMALL,
} from '../../../../test/recognition/textLines';
import { getPrefill } from './prefill';

const CURRENT_YEAR = 2027;

function readPrefill(...rows) {
  return getPrefill(createLines(...rows), CURRENT_YEAR);
}

describe('title', () => {
  test('joins the lines of the headline and leaves out smaller text', () => {
    const prefill = readPrefill(
      ['REX HALLORAN', MEDIUM],
      ['NIGHT TRAIN', LARGE],
      ['to', MEDIUM],
      ['HARROW END', LARGE],
      ['No one gets off', MEDIUM],
    );
    expect(prefill.title).toBe('Night Train to Harrow End');
  });

  test.each([
    ['THE CAT OF LANTERN STREET', 'The Cat of Lantern Street'],
    ["DEVIL'S HALF-ACRE III", "Devil's Half-Acre III"],
    ['DUNLEAVY VS. OKORO', 'Dunleavy vs. Okoro'],
    ['"McAllister RIDES"', 'McAllister Rides'],
    ['FRIDAY THE 9TH', 'Friday the 9th'],
  ])('formats %s as %s', (headline, expected) => {
    expect(readPrefill([headline, LARGE]).title).toBe(expected);
  });

  test('is omitted when it is longer than the form accepts', () => {
    expect(
      readPrefill(['WORD '.repeat(50), LARGE], ['1968', SMALL]).title,
    ).toBeNull();
  });
});

describe('year', () => {
  test.each([
    ['OCTOBER 7, 1967', 1967],
    ['SEPT.5,1952', 1952],
    ['Founded 1850', null],
    ['Earth, 2049', null],
    ['Tickets $1950', null],
    ['Call 555-1984', null],
    ['1905 Geary Blvd', null],
  ])('reads %s as %s', (text, expected) => {
    expect(readPrefill(['HEADLINE', LARGE], [text, MEDIUM]).year).toBe(
      expected,
    );
  });

  test('comes from the largest line that has one', () => {
    expect(readPrefill(['Since 1912', SMALL], ['MAY 1968', MEDIUM]).year).toBe(
      1968,
    );
  });
});

describe('kind', () => {
  test.each([
    ['movie', ['ScreenplaybyANNVOSSDirectedbyLEOKRANZ']],
    ['movie', ['SAUCERS VS. SQUIDS', 'Directed by Leo Kranz']],
    ['sports', ['DUNLEAVY vs OKORO', 'Ironmonger Arena', 'Friday']],
    ['music', ['Orpheline Ballroom', 'Oct. 7']],
    ['art', ['Galerie Sauvelle', 'May 5']],
    [null, ['Orpheline Ballroom']],
  ])('is %s for %j', (expected, texts) => {
    expect(readPrefill(...texts.map(text => [text, MEDIUM])).kind).toBe(
      expected,
    );
  });
});

test('recognizes a billing block that is too small to read', () => {
  const billingLine = ['ANMATWAUYATCTWNSCRENGEMSTAWSKALMS', SMALL];
  expect(readPrefill(['VESPER', 0.7], billingLine, billingLine).kind).toBe(
    'movie',
  );
});

test('gives null when no text was read', () => {
  expect(readPrefill()).toBeNull();
});
