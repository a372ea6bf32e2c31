import { MATCH_CONFIDENCE, MIN_CONFIDENCE } from '@foldline/contract';
import fc from 'fast-check';
import {
  createLines,
  LARGE,
  MEDIUM,
  SMALL,
} from '../../../../test/recognition/textLines';
import { buildTextIndex, COMPREHENSIVE_FILM_COUNT } from './lookup/textIndex';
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
  ['vesper', 'Vesper', 'movie', 1956],
  ['other-script', '七人の侍', 'movie', null],
].map(createWork);
const INDEX = buildTextIndex(WORKS);

/** The best work and how the app would present it, or null for no match. */
function identifyWork(rows, { pictures = [], index = INDEX } = {}) {
  const [best] = rankWorks(index, createLines(...rows), pictures);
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

  test('is uncertain with its title alone', () => {
    expect(identifyWork([['THE MARROWGATE CIPHER', LARGE]])).toBe(
      'uncertain cipher',
    );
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

  test('reports the title and names that were read', () => {
    const lines = createLines(
      ['INES CALVERA', MEDIUM],
      ['MARROWGATE CIPHER', LARGE],
    );
    expect(rankWorks(INDEX, lines, [])[0].evidence).toEqual({
      isArtworkMatch: false,
      matchedText: ['The Marrowgate Cipher', 'Inés Calvera'],
    });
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

  test('is not named from a distant sign', () => {
    expect(identifyWork([['VESPER', 0.03]])).toBeNull();
  });
});

describe('a remake', () => {
  test.each([
    ['REX HALLORAN', 'firm pier'],
    ['NIKA SOLENNE', 'firm pier-remake'],
    ['Copyright 1947', 'firm pier'],
    ['IN TECHNICOLOR', 'uncertain pier'],
  ])('with %s is %s', (text, expected) => {
    expect(
      identifyWork([
        ['RAIN ON CALLOWAY PIER', LARGE],
        [text, SMALL],
      ]),
    ).toBe(expected);
  });
});

describe('a sequel', () => {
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

  test.each(['2', 'PART III', 'THE LAST KEY'])(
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
  ])('gives %s for %s', (expected, headline, ...details) => {
    expect(
      identifyWork([[headline, LARGE], ...details.map(text => [text, MEDIUM])]),
    ).toBe(expected);
  });
});

describe('a comprehensive film catalog', () => {
  const otherFilms = Array.from(
    { length: COMPREHENSIVE_FILM_COUNT },
    (_, number) =>
      createWork([`film-${number}`, `Film ${number}`, 'movie', 1970]),
  );
  const index = buildTextIndex([...WORKS, ...otherFilms]);

  test.each([
    ['a unique long title', ['THE MARROWGATE CIPHER'], 'firm cipher'],
    [
      'three names',
      ['Julian Ashgrove', 'Ines Calvera', 'Piet Lindqvar', 'CIPH'],
      'firm cipher',
    ],
    [
      'a title that two films share',
      ['RAIN ON CALLOWAY PIER'],
      'uncertain pier-remake',
    ],
  ])('rates %s', (_description, texts, expected) => {
    expect(
      identifyWork(
        texts.map(text => [text, LARGE]),
        { index },
      ),
    ).toBe(expected);
  });

  test('is uncertain of a film title on a concert poster', () => {
    const rows = [
      ['THE MARROWGATE CIPHER', LARGE],
      ['Corvid Hall, Friday', SMALL],
    ];
    expect(identifyWork(rows, { index })).toBe('uncertain cipher');
  });
});

describe('fusion with the picture', () => {
  test('keeps the confidence of the picture when there is no text', () => {
    expect(
      rankWorks(INDEX, [], [{ workId: 'other-script', confidence: 0.9 }]),
    ).toEqual([
      {
        workId: 'other-script',
        confidence: expect.closeTo(0.9),
        evidence: { isArtworkMatch: true, matchedText: [] },
      },
    ]);
  });

  test.each([
    ['an uncertain picture of the same work', 'cipher', 0.3, 'firm cipher'],
    ['a picture that matches only the logo', 'cipher', 0.1, 'uncertain cipher'],
    ['an uncertain picture of another work', 'race', 0.3, 'uncertain cipher'],
  ])('weighs a title with %s', (_description, workId, confidence, expected) => {
    const pictures = [{ workId, confidence }];
    expect(identifyWork([['THE MARROWGATE CIPHER', LARGE]], { pictures })).toBe(
      expected,
    );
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
        const matches = rankWorks(INDEX, createLines(...rows), pictures);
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
