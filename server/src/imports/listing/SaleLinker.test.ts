import fc from 'fast-check';
import { buildWork } from '../../../../test/catalog/works';
import { linkSales } from './SaleLinker';

const BY_ARTIST = { credits: ['Ada Marsh'], statedFacts: { kind: 'art' } };

function createSale(title, fields = {}) {
  return {
    source: 'Lantern',
    title,
    credits: [],
    soldAt: '2026-06-01',
    soldPriceCents: 100,
    conditionText: null,
    statedFacts: {},
    ...fields,
  };
}

const createSizedSale = size =>
  createSale('Dune Grass', {
    ...BY_ARTIST,
    statedFacts: { kind: 'art', size },
  });

function getLinks(sales, works = [buildWork({ title: 'Jaws' })]) {
  return linkSales(sales, works).map(({ link }) => link);
}

test.each([
  ['TIDE AND THE MOON (blue)', 'Tide and the Moon (Blue)'],
  ['AK-47 Lotus', 'AK-47 Lotus'],
  ['ADA MARSH, "TIDE II", 1972, SILKSCREEN, FRAMED', 'Tide II'],
  ['Tide, c. 1955 16 1/8 x 22 1/2in', 'Tide'],
  ['Ada Marsh, New York', 'Ada Marsh, New York'],
  ['Flash - November 22, 1963', 'Flash - November 22, 1963'],
])('the art lot %p creates the work %p', (title, expected) => {
  expect(getLinks([createSale(title, BY_ARTIST)])[0].work.title).toBe(expected);
});

test.each([
  [
    "RARE THE CURSE OF O'MALLEY'S REEF 1951 original 1sh",
    "The Curse of O'Malley's Reef",
  ],
  ['Él, la Señora Qux! (Azteca, 1953). Insert', 'Él, la Señora Qux!'],
])('the listing %p creates the film %p', (title, expected) => {
  expect(getLinks([createSale(title)])[0].work).toMatchObject({
    title: expected,
    kind: 'movie',
  });
});

test.each([
  'Keanu Reeves Portrait Poster',
  'GREAT SLASHER SEQUEL**',
  'Steven Spielberg Jaws 1975 original one sheet',
  'Jaws & Orca original one sheet',
  'Zorblax movie poster 27x41',
  'Zorblax 1958 original one sheets (3)',
])('the marketplace listing %p creates no work', title => {
  expect(getLinks([createSale(title, { source: 'eBay' })])[0].work).toBeNull();
});

test('prints whose names differ by a color or a plate stay apart', () => {
  const titles = [
    'Tide',
    'Tide Gold',
    'Tide (Red)',
    'Plate 2, from Tide',
    'Ada Marsh and Tide',
  ];
  const links = getLinks(titles.map(title => createSale(title, BY_ARTIST)));
  expect(links.map(({ work }) => work.title)).toEqual(titles);
});

test('an unverified listing links to the work that a later row creates', () => {
  const [listing, lot] = getLinks([
    createSale('Zorblax movie poster 27x41'),
    createSale('Zorblax (Meridian, 1958). One Sheet'),
  ]);
  expect(listing).toMatchObject({
    work: lot.work,
    doubt: 'unverified_original',
  });
});

test('a catalog work that fits wins over a work that a sale created', () => {
  const catalogWork = buildWork({
    title: 'Tide',
    kind: 'art',
    year: null,
    credits: ['Bo Lind'],
  });
  const links = getLinks(
    [createSale('Tide (1972)', BY_ARTIST), createSale('Tide (1972)')],
    [catalogWork],
  );
  expect(links.map(({ work }) => work.source)).toEqual(['sale', 'catalog']);
});

test('a sale with no size is of the size that sold most often', () => {
  const sales = ['5x7', undefined, '18x24', '18x24'].map(createSizedSale);
  expect(getLinks(sales)[1].printing.sizeKey).toBe('18x24');
});

test('the order of the sales changes no link', () => {
  const sales = [
    ...[
      'Zorblax',
      'ZORBLAX (1958)',
      'Zorblax 1958 original insert',
      'Zorblax R65 1sh',
      'Zorblax reissue 1sh',
      'Zorblax signed',
      'Jaws R79 1sh',
      'Jaws reissue 1sh',
    ].map(title => createSale(title)),
    ...['Tide', 'TIDE, 1972', 'Tide (1980)', 'Tide Gold'].map(title =>
      createSale(title, BY_ARTIST),
    ),
    ...['5x7', undefined, '18x24'].map(createSizedSale),
  ];
  function describeLinks(orderedSales) {
    const links = getLinks(orderedSales);
    return sales.map(sale => {
      const { work, printing, doubt } = links[orderedSales.indexOf(sale)];
      return [
        work?.title,
        work?.kind,
        work?.year,
        printing?.type,
        printing?.year,
        printing?.sizeKey,
        doubt,
      ];
    });
  }
  fc.assert(
    fc.property(
      fc.shuffledSubarray(sales, { minLength: sales.length }),
      shuffled => {
        expect(describeLinks(shuffled)).toEqual(describeLinks(sales));
      },
    ),
    { seed: 1 },
  );
});
