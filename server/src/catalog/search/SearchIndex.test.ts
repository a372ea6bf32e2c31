import { SearchIndex } from './SearchIndex';

const WORKS = [
  ['King Kong', 1976],
  ['King Kong', 1933, { credits: ['Fay Wray'], guidePriceRatio: 100 }],
  ['King Kong Escapes', 1967],
  ['Spider-Man', 2002],
  ['The Amazing Spider-Man', 2012],
  ['Ghostbusters', 1984],
  ['1984', 1956],
  ['Blade Runner', 1982, { saleCount: 50 }],
  ['Blade Runner 2049', 2017],
  ['The Godfather Part II', 1974],
  ['Seven Samurai', 1954, { aliases: ['Shichinin no samurai'], usYear: 1956 }],
  ['Peace Goddess', 2007, { credits: ['Shepard Fairey'], saleCount: 2 }],
  ['Hope', 2008, { credits: ['Shepard Fairey'], saleCount: 40 }],
  ['Highway to Hell Tour', 1979, { credits: ['AC/DC'] }],
  ['Flying Eyeball (BG-105)', 1968, { credits: ['Jimi Hendrix'] }],
  ['Amélie', 2001],
  ['M', 1931],
];

const index = new SearchIndex();
for (const [title, year, fields] of WORKS) {
  index.addWork({
    id: `${title} (${year})`,
    title,
    year,
    usYear: null,
    aliases: [],
    credits: [],
    saleCount: 0,
    cataloguedPrintingCount: 1,
    guidePriceRatio: null,
    ...fields,
  });
}

test.each([
  ['the collected namesake', 'king kong', 'King Kong (1933)'],
  ['a year', 'King Kong (1976)', 'King Kong (1976)'],
  ['the year of a re-release', 'king kong 1952', 'King Kong (1933)'],
  ['swapped letters', 'kign kong 1933', 'King Kong (1933)'],
  ['a missing letter', 'godfater', 'The Godfather Part II (1974)'],
  ['an unfinished word', 'king kong e', 'King Kong Escapes (1967)'],
  ['two letters of a title', 'gh', 'Ghostbusters (1984)'],
  ['joined words', 'spiderman', 'Spider-Man (2002)'],
  [
    'joined words within a title',
    'amazing spiderman',
    'The Amazing Spider-Man (2012)',
  ],
  ['a split word', 'ghost busters', 'Ghostbusters (1984)'],
  ['another numeral', 'godfather 2', 'The Godfather Part II (1974)'],
  ['a year that is a title', '1984', '1984 (1956)'],
  ['a year within a title', 'blade runner 2049', 'Blade Runner 2049 (2017)'],
  ['an alias', 'shichinin', 'Seven Samurai (1954)'],
  ['a star', 'fay wray', 'King Kong (1933)'],
  ['a band without its punctuation', 'acdc', 'Highway to Hell Tour (1979)'],
  ['a credit with a title word', 'fairey peace', 'Peace Goddess (2007)'],
  ['a series number', 'BG-105', 'Flying Eyeball (BG-105) (1968)'],
  [
    'trade words',
    'original blade runner one sheet poster',
    'Blade Runner (1982)',
  ],
  ['no accents', 'AMELIE', 'Amélie (2001)'],
  ['one letter', 'm', 'M (1931)'],
])('ranks first with %s: %p', (_name, query, expected) => {
  expect(index.findWorkIds(query)[0]).toBe(expected);
});

test("lists an artist's works, the most sold first", () => {
  expect(index.findWorkIds('Shepard Fairey')).toEqual([
    'Hope (2008)',
    'Peace Goddess (2007)',
  ]);
});

test('finds nothing for unrelated words', () => {
  expect(index.findWorkIds('xylophone quartet')).toEqual([]);
});
