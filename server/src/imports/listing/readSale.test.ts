import fc from 'fast-check';
import { buildWork } from '../../../../test/catalog/works';
import { normalizeTitle } from '../../catalog/normalizeTitle';
import { linkSales } from './SaleLinker';

function createWork(title, year, fields = {}) {
  return { ...buildWork({ title, year, ...fields }), id: `${title} ${year}` };
}

const WORKS = [
  createWork('Jaws', 1975, {
    credits: ['Roy Scheider'],
    printings: [{}, { year: 1979, edition: 'Re-release' }],
  }),
  createWork('Jaws 2', 1978),
  createWork('Jaws 3', 1983),
  createWork('Alien', 1979, {
    printings: [{}, { year: 1978, edition: 'Teaser' }],
  }),
  createWork('Rocky', 1976, { credits: ['Sylvester Stallone'] }),
  createWork('The Godfather Part II', 1974),
  createWork('2001: A Space Odyssey', 1968),
  createWork('King Kong', 1933, { credits: ['Fay Wray'] }),
  createWork('King Kong', 1976, { credits: ['Jessica Lange'] }),
  createWork('The French Connection', 1971),
  createWork('Elvis', 1979, { credits: ['Elvis Presley'] }),
  createWork('Sin', 1915),
  createWork('Vanity', 1927),
  createWork('Parking', 1985),
  createWork('W.', 2008),
  createWork('Class', 1983),
  createWork('Class of 1984', 1982),
  createWork('Dracula', 2001),
  createWork('Dracula 2000', 2000),
  createWork('1917', 2019),
  createWork('Things', 2023),
  createWork('Poor Things', 2023),
  createWork('Easy A', 2010),
  createWork('8½', 1963),
  createWork('Terminator 2: Judgment Day', 1991),
  createWork('Mad Max 2', 1981, { aliases: ['The Road Warrior'] }),
  createWork('Uncharted', 2022, { credits: ['Tom Holland'] }),
  createWork('Star Wars', 1977, {
    printings: [{}, { year: 1978, edition: 'Happy Birthday' }],
  }),
  createWork('Flowers', 1964, { kind: 'art', credits: ['Andy Warhol'] }),
  createWork('Flowers', 1990, { kind: 'art', credits: ['Keith Haring'] }),
  createWork('Flying Eyeball (BG-105)', 1968, { kind: 'music' }),
];

/** The interpretation, with its work and printing flattened. */
function interpretTitle(title, fields = {}, works = WORKS) {
  const sale = {
    source: 'Heritage',
    title,
    credits: [],
    soldAt: '2026-06-01',
    soldPriceCents: 100,
    conditionText: null,
    statedFacts: {},
    ...fields,
  };
  const [{ link }] = linkSales([sale], structuredClone(works));
  const { work, printing, doubt, facts } = link;
  return {
    doubt,
    ...facts,
    titleKey: work?.titleKey ?? null,
    workId: work?.source === 'catalog' ? work.id : null,
    year: printing?.year ?? null,
    editionKey: printing && (printing.variantKey || printing.type),
    sizeKey: printing?.sizeKey,
  };
}

describe.each([
  ['with', WORKS],
  ['without', []],
])('%s the work in the catalog', (_label, works) => {
  test.each([
    [
      'JAWS (Universal, 1975). One Sheet (27" X 41") Very Fine',
      {
        titleKey: 'jaws',
        year: 1975,
        editionKey: 'original',
        sizeKey: 'one sheet',
        grade: 'C8',
      },
    ],
    [
      'jaws R79 1sh',
      {
        titleKey: 'jaws',
        year: 1979,
        editionKey: 'rerelease',
        sizeKey: 'one sheet',
      },
    ],
    [
      'Jaws (Universal, R-1979). Insert',
      { titleKey: 'jaws', year: 1979, editionKey: 'rerelease' },
    ],
    [
      "Jaws 2 '78 original half sheet",
      { titleKey: 'jaws 2', year: 1978, sizeKey: 'half sheet' },
    ],
    [
      '2001: A Space Odyssey (MGM, 1968). One Sheet',
      { titleKey: '2001 a space odyssey', year: 1968 },
    ],
    [
      'The French Connection 1971 original 1sh',
      { titleKey: 'french connection', editionKey: 'original' },
    ],
    ['Jaws (1975)', { titleKey: 'jaws', year: 1975, editionKey: 'original' }],
    [
      'Jaws 1975 original 1sh',
      { titleKey: 'jaws', year: 1975, editionKey: 'original' },
    ],
    [
      'Class of 1984 1982 original 1sh',
      { titleKey: 'class of 1984', year: 1982 },
    ],
    [
      'Dracula 2000 2000 original 1sh',
      { titleKey: 'dracula 2000', year: 2000 },
    ],
    ['Poor Things 2023 original 1sh', { titleKey: 'poor things', grade: null }],
    ["Salem's Lot 1979 original 1sh", { titleKey: 'salems lot', isLot: false }],
    ['Original Sin (2001)', { titleKey: 'original sin', year: 2001 }],
    ['The Original Kings of Comedy 2000 one sheet', { editionKey: null }],
  ])('reads %p', (title, expected) => {
    expect(interpretTitle(title, {}, works)).toMatchObject(expected);
  });

  test.each([
    'Jaws',
    'Original Sin',
    "Salem's Lot",
    'Signed, Sealed, Delivered',
    'A Fine Madness',
    'Postcards from the Edge',
    'Death Race 2000',
    'Harbor Regatta poster',
    'Scary Movie',
    'Vanity Fair',
    'Parking Lot',
    '1984',
    'Lot in Life',
  ])('takes the plain name %p as an original of that name', title => {
    expect(interpretTitle(title, {}, works)).toMatchObject({
      titleKey: normalizeTitle(title),
      editionKey: 'original',
      isLot: false,
      isAutographed: false,
      grade: null,
    });
  });
});

describe('linking', () => {
  test.each([
    ['Jaws 2 one sheet', 'Jaws 2 1978'],
    ['Jaws 3 sheet', 'Jaws 1975'],
    ['GODFATHER 2 movie poster', 'The Godfather Part II 1974'],
    ['2001 A Space Odyssey original one sheet', '2001: A Space Odyssey 1968'],
    ['King Kong 1976 poster', 'King Kong 1976'],
    ['KING KONG Fay Wray lobby card', 'King Kong 1933'],
    ['King Kong R56 1sh', 'King Kong 1933'],
    ['Dracula 2000 one sheet', 'Dracula 2000 2000'],
    ['1917 original one sheet', '1917 2019'],
    ['Easy A 2010 one sheet', 'Easy A 2010'],
    ["Federico Fellini's 8½ (Embassy, 1963). Insert", '8½ 1963'],
    ['Terminator 2 1991 one sheet', 'Terminator 2: Judgment Day 1991'],
    ['Road Warrior one sheet', 'Mad Max 2 1981'],
    ['Mad&nbsp;Max&#32;II one sheet', 'Mad Max 2 1981'],
    ['BG105 first printing', 'Flying Eyeball (BG-105) 1968'],
  ])('links %p to %s', (title, expected) => {
    expect(interpretTitle(title).workId).toBe(expected);
  });

  test.each([
    'Aliens original one sheet',
    'Rocky II Stallone one sheet',
    'Rocky Horror movie poster',
    'Alien: Covenant one sheet',
    'King Kong movie poster',
    'Alien concert poster',
    'Jaws / Alien one sheet',
    'Jaws / Alien 1979 original one sheet',
    'Alien original travel poster 25x40',
    'Elvis Presley poster',
    'Andy Warhol Flowers (Pink) 1964 original poster',
    'Lobby card w/ COA',
  ])('leaves %p unlinked', title => {
    expect(interpretTitle(title).workId).toBeNull();
  });

  test('a sale cannot be of a work released after it', () => {
    expect(
      interpretTitle('King Kong poster', { soldAt: '1970-01-01' }).workId,
    ).toBe('King Kong 1933');
  });

  test('the credits column selects among works of one title', () => {
    expect(
      interpretTitle('Flowers', { credits: ['Haring, Keith'] }).workId,
    ).toBe('Flowers 1990');
  });

  test('an art print does not link to a film of its name', () => {
    expect(
      interpretTitle('Alien', { statedFacts: { kind: 'art' } }),
    ).toMatchObject({ workId: null, year: null });
  });
});

describe('printings', () => {
  test.each([
    ['Jaws 1975 movie poster 27x41', null],
    ['Jaws poster with original art', null],
    ['Jaws poster 47/140', null],
    ['Alien teaser poster', null],
    ['Jaws original 1sh 1990s', null],
    ['Jaws original 1sh 82/45', null],
    ["Jaws original 1sh 70's", 'original'],
    ['Jaws 1975 original 1sh S2 Art lithograph', 'reproduction'],
    ['Jaws 1975 original one sheet recreation', 'reproduction'],
    ['Jaws orig. 1sh', 'original'],
    ['Jaws one sheet 75/155', 'original'],
    ['Jaws original 1sh, not a reprint', 'original'],
    ['Jaws 1999 original one sheet', 'rerelease'],
    ['Jaws original reprint', 'reproduction'],
    ['Jaws poster, not original', 'reproduction'],
    ['Jaws vintage style poster', 'reproduction'],
    ['Jaws (Universal reprint, 1975). One Sheet', 'reproduction'],
    ['Jaws 11x17', 'reproduction'],
    ['Jaws original one sheet digital copy', 'reproduction'],
    ['Jaws original poster giclée', 'reproduction'],
    ['Jaws original 1sh, not a fake', 'original'],
    ['Jaws original Belgian poster 14x22', 'belgian'],
    ['Alien original advance 1sh', 'teaser'],
    ['Jaws original 1sh Wall Art Home Decor', null],
    ['Jaws original 1sh glossy print', null],
    ['Jaws original 1sh, brand new', null],
    ['Jaws original one sheet 24x36', null],
    ['Jaws original poster 27x40', null],
    ['Jaws original poster 27x41 high quality', null],
    ['Jaws original poster, various sizes', 'reproduction'],
    ['Jaws original 1sh, not a reprint or reproduction', 'original'],
    ['Jaws original 1sh Pakistan', 'pakistani'],
    ['Jaws original 1sh Kenya', 'foreign'],
    ['Jaws original 1sh, ships to Canada', 'original'],
    ['Uncharted original 1sh Tom Holland', 'original'],
    ['Jaws original withdrawn 1sh', 'recalled'],
    ['Jaws 1975 original one sheet export', 'export'],
    ['Jaws 1975 original one sheet, tear in bottom half', 'original'],
    ['Jaws 1975 original one sheet with proof of purchase', 'original'],
    ['Jaws 1975 original one sheet, not sure of grade', 'original'],
    ["Jaws original 1sh printer's proof", 'printers proof'],
    ['Jaws 25th Anniversary original 1sh', '25th anniversary'],
    ['Jaws 1975 original 1sh Circus Style', 'circus style'],
    ['Jaws original 1sh regular style', 'original'],
    ['Star Wars Happy Birthday original 1sh', 'happy birthday'],
    ['BG-105 2nd printing', 'printing 2'],
  ])('%p has the edition %p', (title, expected) => {
    expect(interpretTitle(title).editionKey).toBe(expected);
  });

  test.each([
    ['Jaws movie poster 27x41', 'original'],
    ['Jaws reprint', 'reproduction'],
  ])('%p from a vouched source has the edition %p', (title, expected) => {
    expect(
      interpretTitle(title, { statedFacts: { isVouched: true } }).editionKey,
    ).toBe(expected);
  });

  test.each([
    ['Jaws', 1975],
    ['Jaws re-release 1sh', 1979],
    ['Jaws 1975 re-release 1sh', 1979],
    ['Rocky 1977 original 1sh', 1976],
    ['Rocky reissue 1sh', null],
  ])('%p takes the year %p from the catalog', (title, expected) => {
    expect(interpretTitle(title).year).toBe(expected);
  });

  test('a film listing with no format has no printing', () => {
    expect(interpretTitle('Jaws 1975 original poster')).toMatchObject({
      editionKey: null,
      doubt: 'unknown_size',
    });
  });

  test('a listed reprint is a reproduction whatever its edition column', () => {
    const fields = { statedFacts: { edition: 'Original' } };
    expect(interpretTitle('Jaws reprint', fields).editionKey).toBe(
      'reproduction',
    );
  });

  test('columns win over the title', () => {
    const fields = {
      conditionText: 'C4',
      statedFacts: { year: 1979, edition: 'Reissue', size: '14x36' },
    };
    expect(
      interpretTitle('Jaws 1975 one sheet Very Fine', fields),
    ).toMatchObject({
      year: 1979,
      editionKey: 'rerelease',
      sizeKey: 'insert',
      grade: 'C4',
    });
  });
});

test.each([
  ['Lot of 3 Jaws posters', true],
  ['Jaws lobby cards (4)', true],
  ['Jaws one sheet x2', true],
  ['Jaws & other one sheets', true],
  ['Jaws one sheet and insert', true],
  ['Jaws one sheet and frame', false],
  ['Lot #12 Jaws one sheet', false],
  ['Lot 12: Jaws one sheet', false],
  ['Jaws three sheet', false],
  ['Jaws lobby card #3', false],
])('%p has isLot %p', (title, expected) => {
  expect(interpretTitle(title).isLot).toBe(expected);
});

test.each([
  ['Jaws poster signed by Roy Scheider', true],
  ['Jaws poster w/ COA', true],
  ["Jaws 1sh auto'd BAS", true],
  ['BG-105 1st printing signed by the artist', false],
  ['BG-105 1st printing S/N', false],
  ['BG-105 1st printing band signed 12/200', true],
  ['Flowers 1964 original poster signed by Warhol in ink', false],
  ['Flowers 1964 original poster signed by Lou Reed', true],
  ['Jaws poster, signed in the plate', false],
  ['Jaws poster facsimile autograph', false],
])('%p has isAutographed %p', (title, expected) => {
  expect(interpretTitle(title).isAutographed).toBe(expected);
});

test.each([
  'Jaws DVD',
  'Jaws movie poster T-shirt',
  'Jaws 1975 original 8x10 still',
  'Jaws poster magnet',
  'Jaws 1975 original herald poster',
  'Jaws 1975 original one sheet, 8x10 photo of the poster',
  'Jaws 1975 original three sheet top half',
  'Jaws 1975 original one sheet dollhouse miniature',
  'Jaws 1975 original one sheet linen backing service',
  'Jaws 1975 original magazine ad 11x14',
  'Jaws 1975 original DVD insert',
])('%p matches no poster', title => {
  expect(interpretTitle(title)).toMatchObject({ titleKey: null, workId: null });
});

describe('any title', () => {
  const FUZZ_OPTIONS = { seed: 1, numRuns: 1_000 };
  const phrase = fc.oneof(
    fc.constantFrom(...WORKS.map(work => work.title)),
    fc.constantFrom(
      ...`1975 '33 R79 75/155 1sh 27x41 original lot of (3) (MGM, 1968) Fine+ poster & : -`.split(
        ' ',
      ),
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const anyTitle = fc
    .array(phrase, { minLength: 1 })
    .map(phrases => phrases.join(' '));

  test('is read the same whatever the order of the catalog', () => {
    fc.assert(
      fc.property(anyTitle, title => {
        expect(interpretTitle(title, {}, WORKS.toReversed())).toEqual(
          interpretTitle(title),
        );
      }),
      FUZZ_OPTIONS,
    );
  });

  test('that says "reprint" is no genuine printing', () => {
    fc.assert(
      fc.property(anyTitle, title =>
        [null, 'reproduction'].includes(
          interpretTitle(`${title} reprint`).editionKey,
        ),
      ),
      FUZZ_OPTIONS,
    );
  });

  test('gives a four-digit year or none', () => {
    fc.assert(
      fc.property(anyTitle, title =>
        /^(?:\d{4}|null)$/.test(String(interpretTitle(title).year)),
      ),
      FUZZ_OPTIONS,
    );
  });
});

test.each([
  'Jaws 1975 one sheet original??',
  'Jaws 1975 one sheet, believed to be original',
  'Jaws 1975 original one sheet, age unknown',
])('the seller\'s own doubt in "%s" makes it no comp', title => {
  expect(interpretTitle(title).doubt).toBe('unverified_original');
});
