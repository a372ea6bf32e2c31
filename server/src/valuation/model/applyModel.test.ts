import { createRandom } from '../../../../dev/samples/random';
import {
  createSale,
  createSales,
  createTrainingSales,
  getValuation,
} from '../../../../test/valuation/fixtures';
import { fitPriceModels } from './fitModels';

const MOVIES = createTrainingSales(200);
const REPRODUCTION = { edition: 'Reproduction' };
const RERELEASE = { edition: 'Re-release', year: 1981 };

function getFairDollars(sales, copyFields) {
  return getValuation({ sales }, copyFields).estimate.fairCents / 100;
}

function expectBetween(value, min, max) {
  expect(value).toBeGreaterThan(min);
  expect(value).toBeLessThan(max);
}

describe('estimates', () => {
  test('with two comps, and reports their count', () => {
    const sales = [...MOVIES, ...createSales([300, 320])];
    expect(getValuation({ sales }).estimate).toMatchObject({
      method: 'model',
      compCount: 2,
    });
  });

  test("closer to the printing's own price as its sales add up", () => {
    const [fromOne, fromFive] = [1, 5].map(count =>
      getFairDollars([
        ...MOVIES,
        ...createSales(Array(count).fill(400), { daysAgo: 400 }),
      ]),
    );
    expectBetween(fromOne, 200, fromFive);
    expectBetween(fromFive, 350, 410);
  });

  test("an old sale at today's market level", () => {
    const sales = [
      ...createTrainingSales(100, { daysAgo: 3_000 }),
      ...createTrainingSales(200, { daysAgo: 30 }),
      ...createSales([500, 500], { daysAgo: 3_000 }),
    ];
    expectBetween(getFairDollars(sales), 750, 1_050);
  });

  test('with little weight on an outlier', () => {
    const sales = [
      ...MOVIES,
      ...createSales([200, 210, 190, 20_000], { daysAgo: 400 }),
    ];
    expectBetween(getFairDollars(sales), 180, 240);
  });

  test("a re-release from its original and other titles' re-release discount", () => {
    const sales = [
      ...MOVIES,
      ...createTrainingSales(50, RERELEASE),
      ...createSales([2_000, 2_000, 2_000]),
    ];
    expectBetween(getFairDollars(sales, RERELEASE), 300, 600);
  });

  test("an unsold title from its artist's other titles", () => {
    const sales = [
      ...createTrainingSales(3_000, { kind: 'art', credits: ['Mara Voss'] }),
      ...createTrainingSales(60, { kind: 'art', credits: ['Ilya Brandt'] }),
    ];
    expectBetween(
      getFairDollars(sales, { kind: 'art', credits: ['Mara Voss'] }),
      1_000,
      4_000,
    );
  });

  test.each([
    ['size', { sizeLabel: 'Three sheet' }, { sizeLabel: 'Lobby card' }],
    ['era', { year: 1935 }, { year: 1995 }],
    ['kind', { kind: 'music' }, { kind: 'sports' }],
    ['title words', { title: 'Portfolio' }, { title: 'Invitation' }],
  ])('an unsold title from its %s', (_name, expensive, cheap) => {
    const sales = [
      ...createTrainingSales(2_000, expensive),
      ...createTrainingSales(100, cheap),
    ];
    expect(getFairDollars(sales, expensive)).toBeGreaterThan(
      4 * getFairDollars(sales, cheap),
    );
  });

  test("an unsold title from the artist's nearly identical title", () => {
    const artwork = { kind: 'art', credits: ['Mara Voss'] };
    const sales = [
      ...createTrainingSales(2_000, { ...artwork, title: 'Portfolio' }),
      ...createTrainingSales(100, { ...artwork, title: 'Invitation' }),
      createSale(5_000, { ...artwork, title: 'Blue Heron, from Waders' }),
    ];
    const title = 'Blue Heron (from the Waders suite)';
    expectBetween(getFairDollars(sales, { ...artwork, title }), 4_000, 5_500);
  });

  test('a reproduction from reproductions only', () => {
    const sales = [
      ...MOVIES,
      ...createSales([9_000, 9_000]),
      ...createTrainingSales(15, REPRODUCTION),
    ];
    expectBetween(getFairDollars(sales, REPRODUCTION), 10, 20);
  });

  test("an original without its reproductions' prices", () => {
    const sales = [...MOVIES, ...createSales([5, 5, 5], REPRODUCTION)];
    expect(getFairDollars(sales)).toBe(getFairDollars(MOVIES));
  });

  test('a range of some width when every price is the same', () => {
    const sales = MOVIES.map(sale => ({ ...sale, priceCents: 100_00 }));
    const { lowCents, fairCents, highCents } = getValuation({ sales }).estimate;
    expectBetween(fairCents, lowCents, highCents);
  });

  test('a range that holds about half of unseen prices', () => {
    const random = createRandom('calibration');
    const drawDollars = () => 200 * Math.exp(random.getNumber(-1, 1));
    const models = fitPriceModels(
      Array.from({ length: 400 }, (_, index) =>
        createSale(drawDollars(), { title: `Film${index}` }),
      ),
    );
    const { lowCents, highCents } = getValuation({ models }).estimate;
    const prices = Array.from({ length: 1_000 }, () => drawDollars() * 100);
    expectBetween(
      prices.filter(cents => cents >= lowCents && cents <= highCents).length,
      420,
      580,
    );
  });
});
