import { GRADES, KINDS } from '@foldline/contract';
import { range } from 'es-toolkit';
import {
  createCopyAndMarket,
  createTrainingSales,
  getValuation,
} from '../../../../test/valuation/fixtures';
import { estimateValue } from '../estimate';
import { NO_MODELS } from '../model/defaults';
import { fitPriceModels } from '../model/fitModels';

function getEstimate(copyFields, models = NO_MODELS) {
  const { copy, market } = createCopyAndMarket(
    { models },
    { grade: 'C6', ...copyFields },
  );
  const { approximateYear = null } = copyFields;
  return estimateValue({ ...copy, approximateYear }, market);
}

describe('with no sale on the server', () => {
  test('a printing is worth its guide price at C6', () => {
    expect(getEstimate({ guideDollars: 80 })).toMatchObject({
      lowCents: 40_00,
      fairCents: 80_00,
      highCents: 160_00,
      method: 'model',
      source: 'guide',
    });
  });

  test("a printing's own guide price wins over its work's", () => {
    const insert = {
      sizeLabel: 'Insert',
      printing: { guidePriceCents: 700_00 },
    };
    expect(getEstimate({ ...insert, guideDollars: 80 }).fairCents).toBe(700_00);
  });

  test('an ordinary one sheet brings tens of dollars', () => {
    expect(getEstimate({})).toMatchObject({
      fairCents: 25_00,
      source: 'typical',
    });
  });

  test.each(KINDS)('every decade of the kind %s has a typical price', kind => {
    const sources = range(1895, 2045, 10).map(
      approximateYear =>
        getEstimate({ kind, year: null, approximateYear }).source,
    );
    expect(new Set(sources)).toEqual(new Set(['typical']));
  });

  test('an undated poster is unvalued, and its reproduction is not', () => {
    expect(getValuation({}, { year: null, grade: 'C6' })).toMatchObject({
      basis: null,
      gradeValues: [],
      printings: [{ estimate: null }, { estimate: { fairCents: 15_00 } }],
    });
  });

  test.each([1, 9, 47, 1_234, 456_789])(
    'a guide price of $%d gives two significant figures and at least half to double',
    guideDollars => {
      for (const grade of GRADES) {
        const { lowCents, fairCents, highCents } = getEstimate({
          guideDollars,
          grade,
        });
        expect(`${lowCents} ${fairCents} ${highCents} `).toMatch(
          /^([1-9]\d?0* ){3}$/,
        );
        expect(lowCents).toBeLessThanOrEqual(fairCents / 2);
        expect(highCents).toBeGreaterThanOrEqual(fairCents * 2);
      }
    },
  );

  test("a re-release's guide price is a lower bound for its original", () => {
    const rerelease = {
      edition: 'Re-release',
      year: 1981,
      printing: { guidePriceCents: 400_00 },
    };
    const [original] = getValuation(
      {},
      { ...rerelease, grade: 'C6' },
    ).printings;
    expect(original.estimate.fairCents).toBe(800_00);
  });
});

describe.each([
  ['no model', NO_MODELS],
  [
    'a model of one sheets',
    fitPriceModels(createTrainingSales(900, { guideDollars: 500 })),
  ],
])('with %s', (_name, models) => {
  const getFairCents = fields => getEstimate(fields, models).fairCents;

  test.each([undefined, 12, 3_000])(
    'smaller formats are worth less, at a guide price of %s',
    guideDollars => {
      const prices = ['8x10', 'Lobby card', 'Insert', 'One sheet'].map(
        sizeLabel => getFairCents({ guideDollars, sizeLabel }),
      );
      expect(prices).toEqual([...new Set(prices)].sort((a, b) => a - b));
    },
  );

  test('a re-release is worth under a tenth of a famous original', () => {
    const famous = { guideDollars: 20_000 };
    expect(
      getFairCents({ ...famous, edition: 'Re-release', year: 1985 }),
    ).toBeLessThan(getFairCents(famous) / 10);
  });

  test("a famous film's 24x36 shop poster brings tens of dollars", () => {
    expect(
      getFairCents({ guideDollars: 45_000, sizeLabel: '24x36' }),
    ).toBeLessThan(100_00);
  });

  test('a film with no guide price is not priced like the famous ones', () => {
    expect(getFairCents({})).toBe(25_00);
  });

  test('a reproduction is worth $15 whatever its original is worth', () => {
    expect(
      getFairCents({ guideDollars: 300_000, edition: 'Reproduction' }),
    ).toBe(15_00);
  });
});
