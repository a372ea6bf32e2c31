import {
  createSale,
  createSales,
  createTrainingSales,
  getValuation,
} from '../../../../test/valuation/fixtures';

const MOVIES = createTrainingSales(200);

test("names the printing's own sales and its other printings", () => {
  const sales = [
    ...MOVIES,
    createSale(100),
    createSale(100, { daysAgo: 800 }),
    createSale(300, { edition: 'Teaser' }),
  ];
  expect(getValuation({ sales }).basis).toBe(
    'Based on 2 sales of this printing since 2024 (at today’s prices), 1 sale of this title in other printings or sizes, sales of other movie posters, and an AI’s general knowledge of 1970s movie posters.',
  );
});

test('names the artist of a title that never sold', () => {
  const print = { kind: 'art', year: null, credits: ['Mara Voss'] };
  const sales = createTrainingSales(200, print);
  expect(getValuation({ sales }, print).basis).toBe(
    'We have no comparable sale of this title, so this is based on sales of other posters that credit Mara Voss.',
  );
});

test("does not count an earlier film's sales as another printing of its remake", () => {
  const sales = [...MOVIES, createSale(50_000, { year: 1933 })];
  expect(getValuation({ sales }).basis).toContain(
    'no comparable sale of this title',
  );
});

test('is absent from an estimate by comps', () => {
  const sales = [...MOVIES, ...createSales([100, 200, 300])];
  expect(getValuation({ sales }).basis).toBeNull();
});

test('says that a typical price is not from sales', () => {
  expect(getValuation({}, { kind: 'music', year: 1981 }).basis).toBe(
    'Typical of 1980s concert posters, from an AI’s general knowledge and not from sales.',
  );
});

test("calls a starter guide price an AI's", () => {
  const { basis } = getValuation(
    { starterGuideCents: [80_00] },
    { guideDollars: 80 },
  );
  expect(basis).toBe(
    'A guide price for this poster, from an AI’s general knowledge and not from sales.',
  );
});

test("does not call an operator's guide price an AI's", () => {
  const { basis } = getValuation(
    { starterGuideCents: [80_00] },
    { guideDollars: 95 },
  );
  expect(basis).toBe(
    'A guide price for this poster: the catalog’s opinion, not a record of sales.',
  );
});

test('marks the sales that the user added', () => {
  const sales = [createSale(100), createSale(120, { isOwn: true })];
  expect(getValuation({ sales }, { guideDollars: 80 }).basis).toBe(
    'Based on 2 sales of this printing (1 added by you) and the catalog’s guide price.',
  );
});
