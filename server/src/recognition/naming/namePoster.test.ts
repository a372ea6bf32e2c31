import { MATCH_CONFIDENCE, MIN_CONFIDENCE } from '@foldline/contract';
import { nameRows, readName } from '../../../../test/recognition/nameRows';
import {
  createLines,
  LARGE,
  MEDIUM,
  SMALL,
} from '../../../../test/recognition/textLines';
import { buildTextIndex } from '../text/lookup/textIndex';

const CONCERT = [
  ['WIDESPREAD PANIC', LARGE],
  ['RYMAN AUDITORIUM', SMALL],
  ['MAY 3, 2009', SMALL],
];
const STREET_PHOTO = { aspectRatio: 4 / 3, hasSheet: false };

const index = buildTextIndex(
  [
    ['Panic', 'movie', 1963],
    ['An evening of music at the Ryman Auditorium', 'other', 2009],
    ['Night Orchard', 'movie', 1933],
    ['Widespread Panic, Orpheline Ballroom', 'music', 1995],
  ].map(([title, kind, year]) => ({
    id: title,
    title,
    kind,
    year,
    credits: [],
    aliases: title === 'Night Orchard' ? ['Harvest of Fear', 'Le Verger'] : [],
  })),
);

function nameBesideMatch(rows, workId, confidence, isArtworkMatch = false) {
  const matches = [
    {
      workId,
      confidence,
      probability: confidence,
      evidence: { isArtworkMatch, matchedText: [] },
    },
  ];
  const naming = nameRows(rows, { index, matches });
  return { name: naming.name, match: naming.matches[0] };
}

test('a clearly read name is shown, but is never a firm match', () => {
  const { confidence } = readName(...CONCERT);
  expect(confidence).toBeGreaterThanOrEqual(MIN_CONFIDENCE);
  expect(confidence).toBeLessThan(MATCH_CONFIDENCE);
});

test('a few letters that spell nothing are not shown, but prefill the form', () => {
  const { name, prefill } = nameRows([['XQZW', 2 * LARGE]]);
  expect(name?.confidence ?? 0).toBeLessThan(MIN_CONFIDENCE);
  expect(prefill.title).toBe('Xqzw');
});

test('a concert poster that an archive files under "other" keeps its match', () => {
  const workId = 'An evening of music at the Ryman Auditorium';

  expect(nameBesideMatch(CONCERT, workId, 0.4).match.confidence).toBe(0.4);
});

test('no text gives neither a name nor a prefill', () => {
  expect(nameRows([])).toEqual({ matches: [], name: null, prefill: null });
});

describe("beside the catalog's matches", () => {
  test.each([
    ['a film whose title is one of its words', 'Panic'],
    ['another show of its performer', 'Widespread Panic, Orpheline Ballroom'],
  ])('a concert comes before %s', (_, workId) => {
    const { name, match } = nameBesideMatch(CONCERT, workId, 0.49);
    expect(name.confidence).toBeGreaterThan(match.confidence);
  });

  test('a play is no firm match for the film of its name', () => {
    const play = [
      ['NIGHT ORCHARD', LARGE],
      ['FEDERAL THEATRE', SMALL],
    ];
    expect(
      nameBesideMatch(play, 'Night Orchard', 0.9).match.confidence,
    ).toBeLessThan(MIN_CONFIDENCE);
  });

  test('a likely film stays a match when the headline runs on past its title', () => {
    const evidence = { isArtworkMatch: false, matchedText: [] };
    const matches = [
      {
        workId: 'Night Orchard',
        confidence: 0.49,
        probability: 0.95,
        evidence,
      },
    ];
    const rows = [['NIGHT ORCHARD IS A SHOCKER', LARGE]];

    expect(nameRows(rows, { index, matches }).matches[0].confidence).toBe(0.49);
  });

  test('a match by artwork keeps its confidence', () => {
    expect(nameBesideMatch(CONCERT, 'Panic', 0.45, true).match.confidence).toBe(
      0.45,
    );
  });

  test.each([
    ['HARVEST OF FEAR', 'Harvest of Fear'],
    ['LE VERGER', undefined],
  ])('a film that prints its alias %s is retitled %s', (text, expected) => {
    expect(
      nameBesideMatch([[text, LARGE]], 'Night Orchard', 0.9).match.printedTitle,
    ).toBe(expected);
  });

  test('a firm match leaves no name', () => {
    expect(
      nameBesideMatch([['LE VERGER', LARGE]], 'Night Orchard', 0.9).name,
    ).toBeNull();
  });

  test("a name does not repeat an uncertain match's title", () => {
    expect(
      nameBesideMatch([['NIGHT ORCHARD', LARGE]], 'Night Orchard', 0.49).name,
    ).toBeNull();
  });
});

test('a landscape scan with a whole phrase is named', () => {
  const rows = [
    ['MEND IT YOURSELF', MEDIUM],
    ['Plan your winter work now', 0.7 * MEDIUM],
  ];

  expect(nameRows(rows, STREET_PHOTO).name.title).toMatch(/^Mend It Yourself/);
});

test.each([
  [
    'a studio',
    [
      ['DISNEY PIXAR', LARGE],
      ['NIGHT ORCHARD', LARGE],
    ],
  ],
  [
    'a large initial',
    [
      ['A', 2 * LARGE],
      ['NIGHT ORCHARD', 1.5 * LARGE],
    ],
  ],
])('a title leaves out %s', (_, rows) => {
  expect(nameRows(rows).prefill.title).toBe('Night Orchard');
});

test('a short subject stays before the legible part of its slogan', () => {
  const rows = [
    ['RODIN', 1.5 * LARGE],
    ['xq years of art', 0.7 * LARGE],
    ['Federal Art Project', SMALL],
  ];

  expect(readName(...rows).title).toBe('Rodin, Years of Art');
});

test("an artist's credit is not offered as a concert's name", () => {
  const name = readName(
    ['ARTWORK BY ORLA VOSS', SMALL],
    ['ORPHELINE BALLROOM, MAY 3', SMALL],
  );

  expect(name?.confidence ?? 0).toBeLessThan(MIN_CONFIDENCE);
});

test('an unlisted festival does not take the name of a listed one', () => {
  const { title } = readName(['ERICAN', LARGE], ['MUSIC FESTIVAL', LARGE]);

  expect(title).toMatch(/erican Music Festival$/i);
});

test('a slogan does not run on past words that it would leave out', () => {
  const rows = [
    ['FREE EVENING', LARGE],
    ['classes for all adults', SMALL],
    ['at the public library', SMALL],
    ['every week of the year', SMALL],
    ['with your neighbors', SMALL],
    ['ENROLL NOW', 0.9 * LARGE],
  ];

  expect(readName(...rows).title).toBe('Free Evening');
});

describe('no name is given to', () => {
  test.each([
    ['a shop sign', [['HALLORAN BROTHERS', MEDIUM]], STREET_PHOTO],
    ["a shop that shares a band's name", [['NIRVANA', MEDIUM]], STREET_PHOTO],
    [
      'a close-up of a shop front',
      [['CORNER BAKERY', LARGE]],
      { ...STREET_PHOTO, aspectRatio: 3 / 4 },
    ],
    [
      'a fascia that was taken for the sheet',
      [['HALLORAN BROTHERS', LARGE]],
      { aspectRatio: 4 },
    ],
    [
      'a watermark',
      [['PELLAM LISTINGS', SMALL]],
      { ...STREET_PHOTO, aspectRatio: 3 / 4 },
    ],
  ])('%s', (_, rows, frame) => {
    expect(nameRows(rows, frame).name).toBeNull();
  });
});

describe('the kind', () => {
  test.each([
    ['movie', ['ScreenplaybyANNVOSSDirectedbyLEOKRANZ']],
    ['movie', ['SAUCERS VS. SQUIDS', 'Directed by Leo Kranz']],
    ['sports', ['DUNLEAVY vs OKORO', 'Ironmonger Arena', 'Friday']],
    ['music', ['Orpheline Ballroom', 'Oct. 7']],
    ['art', ['Galerie Sauvelle', 'May 5']],
    ['other', ['SYMPHONY CONCERT', 'Federal Music Project']],
    [null, ['Orpheline Ballroom']],
  ])('is %s for %j', (expected, texts) => {
    expect(nameRows(texts.map(text => [text, MEDIUM])).prefill.kind).toBe(
      expected,
    );
  });

  test('is movie for a billing block that is too small to read', () => {
    const billing = ['ANMATWAUYATCTWNSCRENGEMSTAWSKALMS', SMALL];
    const lines = createLines(['VESPER', 0.7], billing, billing).map(line => ({
      ...line,
      confidence: 0.85,
    }));
    expect(nameRows([], { lines }).prefill.kind).toBe('movie');
  });
});
