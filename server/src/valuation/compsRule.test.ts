import { createSale, createSales } from '../../../test/valuation/fixtures';
import { adjustPrice, applyCompsRule } from './compsRule';

test('interpolates the quartiles linearly, ends included', () => {
  expect(applyCompsRule(createSales([100, 200, 300, 400]), 'C8')).toEqual({
    lowCents: 175_00,
    fairCents: 250_00,
    highCents: 325_00,
  });
});

test('needs three comps', () => {
  expect(applyCompsRule(createSales([100, 200]), 'C8')).toBeNull();
});

test('scales a C10 price to 15% at C1', () => {
  expect(adjustPrice(createSale(100, { grade: 'C10' }), 'C1')).toBeCloseTo(
    15_00,
  );
});

test('takes an ungraded sale as C6', () => {
  expect(adjustPrice(createSale(100, { grade: null }), 'C6')).toBe(100_00);
});

test('rounds once, after interpolating', () => {
  // The middle prices adjust to 1.35 and 1.5 cents. Rounding them first gives 2.
  const comps = createSales([0.01, 0.09, 0.1, 1], { grade: 'C10' });
  expect(applyCompsRule(comps, 'C1').fairCents).toBe(1);
});

test('trims no outlier', () => {
  expect(applyCompsRule(createSales([100, 100, 10_100]), 'C8').highCents).toBe(
    5_100_00,
  );
});

test('counts a price of zero', () => {
  expect(applyCompsRule(createSales([0, 100, 200]), 'C8').lowCents).toBe(50_00);
});
