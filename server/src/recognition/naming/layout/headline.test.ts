import { range } from 'es-toolkit';
import { nameRows, readName } from '../../../../../test/recognition/nameRows';
import {
  createLines,
  LARGE,
  MEDIUM,
  SMALL,
} from '../../../../../test/recognition/textLines';
import { buildTextIndex } from '../../text/lookup/textIndex';

const IMPRINT = ['FEDERAL ART PROJECT', SMALL];
const BILLING = ['Directed by Leo Kranz', SMALL];

function createLine(text, x, y, height = 0.06) {
  const [line] = createLines([text, height]);
  return { ...line, box: { ...line.box, center: { x, y } } };
}

const readLines = (...lines) => nameRows([], { lines }).name.title;

describe('a headline', () => {
  test('includes the small words between its large ones', () => {
    expect(
      readName(['DUEL', LARGE], ['before', MEDIUM], ['BREAKFAST', LARGE]).title,
    ).toBe('Duel Before Breakfast');
  });

  test('runs on past the picture', () => {
    expect(
      readLines(
        createLine('SLEEP WELL', 0.33, 0.9),
        createLine('DRINK MILK', 0.33, 0.1),
      ),
    ).toBe('Drink Milk Sleep Well');
  });

  test('of one short word runs on in smaller type', () => {
    expect(
      readName(['SAVE', LARGE], ['YOUR EYES', MEDIUM], IMPRINT).title,
    ).toBe('Save Your Eyes');
  });

  test('of one short word leaves out a tagline above it', () => {
    expect(
      readName(['WINTER NEVER ENDS', LARGE / 3], ['FROST', LARGE]).title,
    ).toBe('Frost');
  });

  test('leaves out the date and a venue of several rows', () => {
    const rows = ['THE PAPER CROWN', 'MARCH 18', 'LINDEN', 'PLAYHOUSE'];
    expect(readName(...rows.map(text => [text, LARGE])).title).toBe(
      'The Paper Crown',
    );
  });

  test('joins the boxes of one row from left to right', () => {
    expect(
      readLines(createLine('TREES', 0.45, 0.1), createLine('PLANT', 0.24, 0.1)),
    ).toBe('Plant Trees');
  });

  test('stitches two partial readings of one row', () => {
    expect(
      readLines(
        createLine('WINTER CARNI', 0.28, 0.1),
        createLine('TER CARNIVAL', 0.39, 0.1),
      ),
    ).toBe('Winter Carnival');
  });

  test('drops a doubtful letter that artwork adds to a row', () => {
    const line = createLine('WINTER CARNIVAL W', 0.33, 0.1);
    line.distributions.splice(-1, 1, { w: 0.5 });
    expect(readLines(line)).toBe('Winter Carnival');
  });

  test('stops before an illegible word', () => {
    const line = createLine('VISIT THE AQUARIUM TXQDY', 0.33, 0.1);
    line.distributions.fill({ x: 0.7 }, -5);
    expect(readLines(line)).toBe('Visit the Aquarium');
  });

  test('keeps a doubtful name that is most of it', () => {
    const line = createLine('THE GREAT ZANDOLINETTI', 0.33, 0.1);
    line.distributions.fill({ x: 0.9 }, -12);
    expect(readLines(line)).toBe('The Great Zandolinetti');
  });

  test.each([
    ['a word without its first letters', 'TIONAL GARDEN CONTEST'],
    ['two letters that are no word', 'GARDEN CONTEST QE TODAY'],
    ['a missing word', 'SEE THE OF GARDEN CONTEST'],
  ])('breaks at %s', (_, text) => {
    expect(readName([text, MEDIUM], IMPRINT).title).toBe('Garden Contest');
  });

  test('stops before an unknown word with one doubtful letter', () => {
    const line = createLine('VISIT THE AQUARIUM TXQDY', 0.33, 0.1);
    line.distributions.splice(-2, 1, { d: 0.75 });
    expect(readLines(line)).toBe('Visit the Aquarium');
  });

  test.each([
    ['an unknown word', 'PLXNT TREES'],
    ['a lost letter', 'PANT TREES'],
  ])('prefers a less confident reading to one with %s', (_, misreading) => {
    const line = { ...createLine('PLANT TREES', 0.33, 0.1), confidence: 0.85 };
    expect(readLines(createLine(misreading, 0.33, 0.1), line)).toBe(
      'Plant Trees',
    );
  });

  test('leaves out a time in the same row', () => {
    expect(
      readLines(
        createLine('7:30PM', 0.1, 0.1),
        createLine('WINTER CARNIVAL', 0.47, 0.1),
      ),
    ).toBe('Winter Carnival');
  });

  test.each([
    ['a month above its day', ['NOV.', '12']],
    ['an instruction', ['FOR FURTHER DETAILS']],
  ])('leaves out %s', (_, texts) => {
    const rows = ['WINTER CARNIVAL', ...texts].map(text => [text, LARGE]);
    expect(readName(...rows, IMPRINT).title).toBe('Winter Carnival');
  });

  test('is no title when it is longer than the form accepts', () => {
    expect(
      nameRows([
        ['WORD '.repeat(50), LARGE],
        ['1968', SMALL],
      ]),
    ).toMatchObject({ name: null, prefill: { title: null } });
  });
});

describe("an unlisted film's title", () => {
  const index = buildTextIndex(
    range(1940, 1950).map(year => ({
      id: String(year),
      title: year === 1940 ? 'The Lantern Keeper' : `Harbor ${year}`,
      kind: 'movie',
      year,
      credits: ['Rex Halloran'],
    })),
  );
  const readFilm = (...rows) => nameRows([...rows, BILLING], { index }).name;

  test.each([
    ['a star', 'REX HALLORAN', 1.3],
    ["a star's surname", 'HALLORAN', 1.3],
    ['a list of unlisted names', 'INGA LINDQVAR · STELLAN BRANDVOLD', 1],
    ['a tagline', 'No one gets off alive!', 1.2],
    ['a date', 'DECEMBER 25', 1.3],
  ])('is not %s', (_, text, scale) => {
    expect(
      readFilm([text, scale * LARGE], ['NIGHT ORCHARD', LARGE]).title,
    ).toBe('Night Orchard');
  });

  test("is dated by its star's other films", () => {
    expect(
      readFilm(['REX HALLORAN', MEDIUM], ['NIGHT ORCHARD', LARGE]),
    ).toMatchObject({ year: null, decade: 1940, credits: ['Rex Halloran'] });
  });

  test('takes the spelling of a listed title that lost a letter', () => {
    expect(readFilm(['THE LANTRN KEEPER', LARGE]).title).toBe(
      'The Lantern Keeper',
    );
  });

  test('keeps a clearly read letter that differs from a listed title', () => {
    expect(readFilm(['THE LANTERN PEEPER', LARGE]).title).toBe(
      'The Lantern Peeper',
    );
  });
});
