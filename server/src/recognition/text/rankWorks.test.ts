import { MATCH_CONFIDENCE, MIN_CONFIDENCE } from '@foldline/contract';
import { compact } from 'es-toolkit';
import fc from 'fast-check';
import {
  createLines,
  LARGE,
  MEDIUM,
  SMALL,
} from '../../../../test/recognition/textLines';
import { CERTAINTY, getCertainty } from './certainty';
import { createEvidenceFinder } from './lookup/textEvidence';
import { buildTextIndex, findWorkById } from './lookup/textIndex';
import { rankWorks } from './rankWorks';

function createWork([id, title, kind, year, ...credits]) {
  return { id, title, kind, year, credits };
}

const WORKS = [
  [
    'cipher',
    'The Marrowgate Cipher',
    'movie',
    1962,
    'Julian Ashgrove',
    'Inés Calvera',
    'Piet Lindqvar',
  ],
  ['pier', 'Rain on Calloway Pier', 'movie', 1947, 'Rex Halloran'],
  ['pier-remake', 'Rain on Calloway Pier', 'movie', 2004, 'Nika Solenne'],
  [
    'meridian',
    'Chrome Meridian',
    'movie',
    1985,
    'Jace Korrigan',
    'Walt Okimura',
  ],
  ['meridian-2', 'Chrome Meridian 2', 'movie', 1988, 'Jace Korrigan'],
  ['fathom-3', 'Fathom Raiders III', 'movie', 1991, 'Grant Mallender'],
  [
    'concert',
    'Pale Antenna, Corvid Hall (CH-12)',
    'music',
    1967,
    'Pale Antenna',
    'Stapled Shut',
  ],
  [
    'fight',
    'Dunleavy vs. Okoro, Ironmonger Arena',
    'sports',
    1952,
    'Mickey Dunleavy',
    'Samson Okoro',
  ],
  ['race', 'Valmorne Grand Prix 1936', 'sports', 1936],
  ['exhibition', 'Jardins de Papier', 'art', 1953, 'Odile Marchevant'],
  [
    'orchard',
    'Spray your orchard early Ask the county agent [for a] free schedule of treatments /',
    'other',
    1938,
  ],
  ['travel', 'Sunny Valmorne (Ferraud)', 'other', 1930, 'Lucien Ferraud'],
  ['vesper', 'Vesper', 'movie', 1956],
  ['other-script', '七人の侍', 'movie', null],
].map(createWork);
const FOREIGN_FILM = {
  ...createWork(['lighthouses', 'Twelve Lighthouses', 'movie', 1955]),
  aliases: ['Les Douze Phares'],
  usYear: 1961,
};
const INDEX = buildTextIndex([...WORKS, FOREIGN_FILM]);

function rankLines(index, lines, pictures) {
  const works = pictures.map(({ workId }) => findWorkById(index, workId));
  return rankWorks(
    createEvidenceFinder(index)(lines, compact(works)),
    pictures,
  );
}

/** The best work and how the app would present it, or null for no match. */
function identifyWork(rows, { pictures = [], index = INDEX } = {}) {
  const [best] = rankLines(index, createLines(...rows), pictures);
  if (!best || best.confidence < MIN_CONFIDENCE) return null;
  return `${best.confidence >= MATCH_CONFIDENCE ? 'firm' : 'uncertain'} ${best.workId}`;
}

describe('a film', () => {
  test('is firm with its title and a credited name', () => {
    expect(
      identifyWork([
        ['INES CALVERA', MEDIUM],
        ['MARROWGATE CIPHER', LARGE],
      ]),
    ).toBe('firm cipher');
  });

  test('is firm with a distinctive title alone', () => {
    expect(identifyWork([['THE MARROWGATE CIPHER', LARGE]])).toBe(
      'firm cipher',
    );
  });

  test('is uncertain with a title of one short word alone', () => {
    expect(identifyWork([['VESPER', LARGE]])).toBe('uncertain vesper');
  });

  test('is firm with a title of one word on a film poster', () => {
    expect(
      identifyWork([
        ['VESPER', LARGE],
        ['IN CINEMASCOPE', SMALL],
      ]),
    ).toBe('firm vesper');
  });

  test('is not firm with the cast of another film', () => {
    const rows = [
      ['REX HALLORAN', MEDIUM],
      ['WALT OKIMURA', MEDIUM],
      ['THE MARROWGATE CIPHER', LARGE],
    ];
    expect(identifyWork(rows)).not.toBe('firm cipher');
  });

  test('is not firm on a concert poster', () => {
    const rows = [
      ['THE MARROWGATE CIPHER', LARGE],
      ['live in concert, Corvid Hall, May 2', SMALL],
    ];
    expect(identifyWork(rows)).not.toBe('firm cipher');
  });

  test.each([
    ['its foreign release title', 'LES DOUZE PHARES'],
    ['a number in digits', '12 LIGHTHOUSES'],
  ])('is found by %s', (_description, title) => {
    expect(identifyWork([[title, LARGE]])).toBe('firm lighthouses');
  });

  test('is firm with the year of its US release', () => {
    const rows = [
      ['TWELVE LIGHTHOUSES', LARGE],
      ['Copyright 1961', SMALL],
    ];
    expect(identifyWork(rows)).toBe('firm lighthouses');
  });

  test('is found from a surname and a misread title on several lines', () => {
    expect(
      identifyWork([
        ['ASHGROVE', MEDIUM],
        ['MARR0W', LARGE],
        ['GATE', LARGE],
        ['CIPHFR', LARGE],
      ]),
    ).toBe('firm cipher');
  });

  test('quotes the title and names as the poster has them', () => {
    const lines = createLines(
      ['INES CALVERA', MEDIUM],
      ['MARROWGATE CIPHER', LARGE],
    );
    expect(rankLines(INDEX, lines, [])[0].evidence).toEqual({
      isArtworkMatch: false,
      matchedText: ['MARROWGATE CIPHER', 'INES CALVERA'],
    });
  });

  test('quotes no word of the title that was not read', () => {
    const lines = createLines(['RAIN', LARGE], ['CALLOWAY PIER', LARGE]);
    expect(rankLines(INDEX, lines, [])[0].evidence.matchedText).toEqual([
      'RAIN CALLOWAY PIER',
    ]);
  });

  test.each([
    ['one star', [['JULIAN ASHGROVE', MEDIUM]]],
    [
      'a tagline',
      [['Nobody could break the Marrowgate cipher until today', MEDIUM]],
    ],
    [
      'a citation',
      [
        ['FROM THE MAKERS OF', MEDIUM],
        ['THE MARROWGATE CIPHER', MEDIUM],
      ],
    ],
  ])('is not named from %s on another poster', (_description, rows) => {
    expect(identifyWork([...rows, ['SIX GRAVES TO SOLANO', LARGE]])).toBeNull();
  });

  test('is firm although another title stands in smaller type', () => {
    const rows = [
      ['TWELVE LIGHTHOUSES', LARGE],
      ['It never stops.', SMALL],
      ['THE MARROWGATE CIPHER', MEDIUM],
    ];
    expect(identifyWork(rows)).toBe('firm lighthouses');
  });

  test('is firm from three of its cast alone', () => {
    expect(
      identifyWork([
        ['JULIAN ASHGROVE', MEDIUM],
        ['INES CALVERA', MEDIUM],
        ['PIET LINDQVAR', MEDIUM],
      ]),
    ).toBe('firm cipher');
  });

  test('is not named from a distant sign', () => {
    expect(identifyWork([['VESPER', 0.03]])).toBeNull();
  });
});

describe('a remake', () => {
  test.each([
    ['REX HALLORAN', 'firm pier'],
    ['NIKA SOLENNE', 'firm pier-remake'],
    ['Copyright 1947', 'firm pier'],
    ['AN RKO RADIO PICTURE', 'firm pier'],
    ['www.callowaypier.com', 'firm pier-remake'],
    ['It never stops.', 'uncertain pier'],
  ])('with %s is %s', (text, expected) => {
    expect(
      identifyWork([
        ['RAIN ON CALLOWAY PIER', LARGE],
        [text, SMALL],
      ]),
    ).toBe(expected);
  });
});

describe('a namesake', () => {
  const createFilm = (id, title, year, ...credits) =>
    createWork([id, title, 'movie', year, ...credits]);
  const ARTICLE_INDEX = buildTextIndex([
    createFilm('plain', 'Longest Tide', 2007),
    createFilm('article', 'The Longest Tide', 2014, 'Nika Solenne'),
  ]);

  test('without "The" is uncertain, since the article may be unread', () => {
    expect(
      identifyWork([['LONGEST TIDE', LARGE]], { index: ARTICLE_INDEX }),
    ).toBe('uncertain plain');
  });

  test('with an unread "The" is firm with its star', () => {
    const rows = [
      ['NIKA SOLENNE', MEDIUM],
      ['LONGEST TIDE', LARGE],
    ];
    expect(identifyWork(rows, { index: ARTICLE_INDEX })).toBe('firm article');
  });

  test('with a guide price ranks above an earlier film without one', () => {
    const index = buildTextIndex([
      createFilm('unpriced', 'Longest Tide', 1952),
      { ...createFilm('priced', 'Longest Tide', 1996), hasGuidePrice: true },
    ]);
    expect(identifyWork([['LONGEST TIDE', LARGE]], { index })).toBe(
      'uncertain priced',
    );
  });

  test('that is no film ranks first when nothing suggests a film', () => {
    const index = buildTextIndex([
      createFilm('film', 'Longest Tide', 1944),
      createWork(['notice', 'Longest tide', 'other', 1936]),
    ]);
    expect(identifyWork([['LONGEST TIDE', LARGE]], { index })).toBe(
      'uncertain notice',
    );
  });

  test.each([
    ['Quillmere', 'firm film'],
    ['Australia', 'uncertain film'],
  ])('may be a place, so the one word %s is %s', (title, expected) => {
    const index = buildTextIndex([createFilm('film', title, 1981)]);
    expect(identifyWork([[title, LARGE]], { index })).toBe(expected);
  });
});

describe('a sequel', () => {
  test('is not firmly the first film when only a wider crop has its number', () => {
    const lines = ['THE MARROWGATE CIPHER', 'THE MARROWGATE CIPHER II'].flatMap(
      text => createLines([text, LARGE]),
    );
    expect(rankLines(INDEX, lines, [])[0].confidence).toBeLessThan(
      MATCH_CONFIDENCE,
    );
  });

  test('with a subtitle is not firmly the first film', () => {
    const rows = [
      ['WALT OKIMURA', MEDIUM],
      ['CHROME MERIDIAN', LARGE],
      ['THE LAST KEY', 0.06],
    ];
    expect(identifyWork(rows)).toBe('uncertain meridian');
  });

  test('is not firmly the first film by the name of the series alone', () => {
    const index = buildTextIndex(
      ['', ': The Last Key', ': Winter Siege'].map((subtitle, part) =>
        createWork([
          `part-${part}`,
          `Lantern Knights${subtitle}`,
          'movie',
          2000 + part,
        ]),
      ),
    );
    expect(identifyWork([['LANTERN KNIGHTS', LARGE]], { index })).toBe(
      'uncertain part-0',
    );
  });

  test.each([
    ['JACE KORRIGAN', 'CHROME MERIDIAN II', 'firm meridian-2'],
    ['WALT OKIMURA', 'CHROME MERIDIAN', 'firm meridian'],
    ['JACE KORRIGAN', 'CHROME MERIDIAN', 'uncertain meridian'],
    ['GRANT MALLENDER', 'FATHOM RAIDERS', 'uncertain fathom-3'],
    ['GRANT MALLENDER', 'FATHOM RAIDERS II', 'uncertain fathom-3'],
  ])('with %s in %s is %s', (name, title, expected) => {
    expect(
      identifyWork([
        [name, MEDIUM],
        [title, LARGE],
      ]),
    ).toBe(expected);
  });

  test.each(['2', 'PART III'])(
    'marked %s is not firmly the first film',
    subtitle => {
      const rows = [
        ['JULIAN ASHGROVE INES CALVERA', MEDIUM],
        ['THE MARROWGATE CIPHER', LARGE],
        [subtitle, 0.06],
      ];
      expect(identifyWork(rows)).toBe('uncertain cipher');
    },
  );
});

describe('other kinds', () => {
  test.each([
    ['firm concert', 'PALE ANTENNA', 'Stapled Shut', 'Oct 7', 'CORVID HALL'],
    ['uncertain concert', 'PALE ANTENNA', 'May 2, 1967', 'CORVID HALL'],
    ['firm fight', 'MICKEY DUNLEAVY vs SAMSON OKORO', 'IRONMONGER ARENA'],
    ['uncertain fight', 'MICKEY DUNLEAVY vs SAMSON OKORO', 'HARBOR STADIUM'],
    ['firm race', 'GRAND PRIX', 'DE VALMORNE', '13 AVRIL 1936'],
    ['uncertain race', 'VALMORNE GRAND PRIX 1937'],
    ['firm exhibition', 'MARCHEVANT', 'jardins de papier'],
    [
      'firm orchard',
      'SPRAY YOUR ORCHARD EARLY',
      'FREE SCHEDULE',
      'ASK THE COUNTY AGENT',
    ],
    ['uncertain travel', 'SUNNY VALMORNE'],
    ['firm travel', 'SUNNY VALMORNE', 'Lucien Ferraud'],
  ])('gives %s for %s', (expected, headline, ...details) => {
    expect(
      identifyWork([[headline, LARGE], ...details.map(text => [text, MEDIUM])]),
    ).toBe(expected);
  });
});

test('an undated poster that is listed under two years is firmly the earlier', () => {
  const index = buildTextIndex(
    [1940, 1936].map(year =>
      createWork([String(year), 'Keep your hedges trimmed', 'other', year]),
    ),
  );
  expect(identifyWork([['KEEP YOUR HEDGES TRIMMED', LARGE]], { index })).toBe(
    'firm 1936',
  );
});

test('a concert match does not depend on the number of films', () => {
  const otherFilms = Array.from({ length: 20_000 }, (_, number) =>
    createWork([`film-${number}`, `Film ${number}`, 'movie', 1970]),
  );
  const lines = createLines(
    ['PALE ANTENNA', LARGE],
    ['Stapled Shut', MEDIUM],
    ['CORVID HALL', MEDIUM],
  );

  expect(
    rankLines(buildTextIndex([...WORKS, ...otherFilms]), lines, []),
  ).toEqual(rankLines(INDEX, lines, []));
});

test.each([
  ['conclusive', 'INES CALVERA', 'THE MARROWGATE CIPHER'],
  ['firm', 'A new thriller.', 'THE MARROWGATE CIPHER'],
  ['likely', 'JACE KORRIGAN', 'CHROME MERIDIAN'],
  ['none', 'A new thriller.', 'NIGHT ORCHARD'],
])('the certainty is %s for %s and %s', (expected, text, title) => {
  const lines = createLines([text, MEDIUM], [title, LARGE]);

  expect(getCertainty(createEvidenceFinder(INDEX)(lines))).toBe(
    CERTAINTY[expected],
  );
});

describe('a title is found', () => {
  const index = buildTextIndex(
    [
      ['doctor', 'Dr. Pellam Returns', 'movie', 1971],
      ['zone', 'Tollkeeper: Salt Zone', 'movie', 2008],
      ['single', 'Mothwrangler', 'movie', 1988],
      ['double', 'Mothwrangler Mothwrangler', 'movie', 2024],
    ].map(createWork),
  );

  test.each([
    ['with its abbreviation spelled out', ['DOCTOR PELLAM RETURNS'], 'doctor'],
    ['with its subtitle above it', ['SALT ZONE', 'TOLLKEEPER'], 'zone'],
    ['before a title that repeats it', ['MOTHWRANGLER'], 'single'],
  ])('%s', (_, texts, expectedId) => {
    const rows = texts.map(text => [text, LARGE]);

    expect(identifyWork(rows, { index })).toBe(`firm ${expectedId}`);
  });

  test("when its first row lies in the margin of the second's box", () => {
    const lines = createLines(['DR. PELLAM', MEDIUM], ['RETURNS', 2 * LARGE]);
    lines[0].box.center.y = lines[1].box.center.y - 0.75 * LARGE;

    expect(rankLines(index, lines, [])[0].evidence.matchedText).toEqual([
      'DR. PELLAM RETURNS',
    ]);
  });
});

test('a first film is firm when its billing block repeats the title without a number', () => {
  expect(
    identifyWork([
      ['CHROME MERIDIAN', LARGE],
      ['JACE KORRIGAN', MEDIUM],
      ['"CHROME MERIDIAN"', SMALL],
    ]),
  ).toBe('firm meridian');
});

test("a sequel's number in a doubtful line gives no firm match", () => {
  const lines = createLines(['CHROME MERIDIAN II', LARGE]);
  lines[0].confidence = 0.85;

  expect(rankLines(INDEX, lines, [])[0]).toMatchObject({
    workId: 'meridian-2',
    confidence: MATCH_CONFIDENCE - 0.01,
  });
});

test('a numeric release date selects the remake', () => {
  expect(
    identifyWork([
      ['RAIN ON CALLOWAY PIER', LARGE],
      ['4.23.04', SMALL],
    ]),
  ).toBe('firm pier-remake');
});

test('two descriptions with the same words in another order are both uncertain', () => {
  const index = buildTextIndex(
    [
      ['first', 'Festival of folk dance Orla Voss and group', 'other', 1938],
      ['second', 'Orla Voss and group Festival of folk dance', 'other', 1938],
    ].map(createWork),
  );
  const rows = [
    ['FESTIVAL OF FOLK DANCE', LARGE],
    ['ORLA VOSS AND GROUP', LARGE],
  ];

  expect(identifyWork(rows, { index })).toBe('uncertain first');
});

describe('fusion with the picture', () => {
  test('keeps the confidence of the picture when there is no text', () => {
    expect(
      rankLines(INDEX, [], [{ workId: 'other-script', confidence: 0.9 }]),
    ).toEqual([
      {
        workId: 'other-script',
        probability: expect.closeTo(0.9),
        confidence: expect.closeTo(0.9),
        evidence: { isArtworkMatch: true, matchedText: [] },
      },
    ]);
  });

  test.each([
    ['an uncertain picture of the same work', 'vesper', 0.3, 'firm vesper'],
    ['a picture that matches only the logo', 'vesper', 0.1, 'uncertain vesper'],
    ['an uncertain picture of another work', 'race', 0.3, 'uncertain vesper'],
  ])('weighs a title with %s', (_description, workId, confidence, expected) => {
    const pictures = [{ workId, confidence }];
    expect(identifyWork([['VESPER', LARGE]], { pictures })).toBe(expected);
  });

  test('a weak picture does not choose between a film and its sequel', () => {
    const rows = [
      ['JACE KORRIGAN', MEDIUM],
      ['CHROME MERIDIAN', LARGE],
    ];
    const pictures = [{ workId: 'meridian', confidence: 0.2 }];
    expect(identifyWork(rows, { pictures })).toBe('uncertain meridian');
  });

  test("a likely picture does not override a sequel's number", () => {
    const pictures = [{ workId: 'cipher', confidence: 0.7 }];
    expect(
      identifyWork([['THE MARROWGATE CIPHER II', LARGE]], { pictures }),
    ).toBe('uncertain cipher');
  });

  test.each([
    ['TARROWFIELD', 'firm Tarrowfield'],
    ['LINDENAU', 'firm Lindenau'],
    ['ON TOUR', 'uncertain Lindenau'],
  ])('chooses between the designs of one tour by %s', (text, expected) => {
    const cities = ['Lindenau', 'Tarrowfield'];
    const index = buildTextIndex(
      cities.map(city =>
        createWork([city, `Pale Antenna, ${city}`, 'music', 2011]),
      ),
    );
    const pictures = [
      { workId: 'Lindenau', confidence: 0.48 },
      { workId: 'Tarrowfield', confidence: 0.46 },
    ];
    expect(
      identifyWork(
        [
          ['PALE ANTENNA', LARGE],
          [text, SMALL],
        ],
        { index, pictures },
      ),
    ).toBe(expected);
  });

  test('gives at most four distinct works, best first, with a sum of at most 1', () => {
    const text = fc.constantFrom(
      ...WORKS.slice(0, -1).flatMap(work => [work.title, ...work.credits]),
    );
    const rows = fc.array(fc.tuple(text, fc.constantFrom(LARGE, SMALL)));
    const pictures = fc.uniqueArray(
      fc.record({
        workId: fc.constantFrom(...WORKS.map(work => work.id)),
        confidence: fc.double({ min: 0, max: 1, noNaN: true }),
      }),
      { selector: picture => picture.workId },
    );
    fc.assert(
      fc.property(rows, pictures, (rows, pictures) => {
        const matches = rankLines(INDEX, createLines(...rows), pictures);
        const confidences = matches.map(match => match.confidence);
        expect(new Set(matches.map(match => match.workId)).size).toBe(
          Math.min(4, matches.length),
        );
        expect(confidences).toEqual(confidences.toSorted((a, b) => b - a));
        expect(
          confidences.reduce((sum, value) => sum + value, 0),
        ).toBeLessThanOrEqual(1);
      }),
      { seed: 1 },
    );
  });
});
