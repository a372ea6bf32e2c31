import {
  createEstimate,
  createPoster,
  createPrinting,
  createValuation,
} from '../../../../test/app/support/builders';
import { describeCard } from './describeCard';

function describePoster(estimateFields = {}, posterFields = {}) {
  const printings = [
    createPrinting({
      name: 'Original',
      estimate: createEstimate(estimateFields),
    }),
    createPrinting({
      type: 'reproduction',
      estimate: createEstimate({ fairCents: 20_00 }),
    }),
  ];
  return describeCard(
    createPoster({
      isPrintingConfirmed: true,
      gradeSource: 'user',
      ...posterFields,
    }),
    createValuation({ printings }),
  );
}

test('shows the identification, range, sale count and disclaimer', () => {
  expect(describePoster()).toEqual({
    identification: 'Movie · 1975 · Original · C8 Very fine',
    valueLabel: 'Fair market value',
    condition: null,
    figure: '$250',
    range: 'Middle half of sales: $175 to $325',
    notes: [expect.stringMatching(/^4 US sales in the year to /)],
    badges: [],
    disclaimer: 'Prices are estimates, not appraisals for legal purposes.',
  });
});

test('an estimate from a guide price leads with its range, under both labels', () => {
  expect(describePoster({ method: 'model', source: 'guide' })).toMatchObject({
    valueLabel: 'Insufficient sales data',
    figure: '$175 to $325',
    badges: ['AI estimate, low confidence'],
  });
});

test("an unconfirmed printing has the reproduction's value beside it", () => {
  expect(describePoster({}, { isPrintingConfirmed: false })).toMatchObject({
    condition: 'if original',
    notes: expect.arrayContaining(['About $20 if a reproduction.']),
    badges: ['Printing not confirmed'],
  });
});

test('marks sample data', () => {
  expect(describePoster({ isSample: true }).badges).toEqual(['Sample data']);
});

test('says how many of the sales the user added', () => {
  expect(describePoster({ ownCompCount: 2 }).notes[0]).toContain(
    '2 added by the sender',
  );
});

test("does not depend on the owner's private fields", () => {
  const privateFields = {
    purchasePriceCents: 77_00,
    seller: 'Marlowe Paper',
    notes: 'Behind the piano',
    tags: ['hallway'],
    edition: 'Signed for Ada, 12/300',
  };
  expect(describePoster({}, privateFields)).toEqual(describePoster());
});
