import { getSelectedPrintingId } from './selectedPrinting';

const ORIGINAL = { year: 1947, edition: null, sizeLabel: 'One sheet' };
const REPRODUCTION = { year: null, edition: 'Reproduction', sizeLabel: null };
const VALUATION = {
  printingId: 'original',
  printings: [
    { id: 'original', ...ORIGINAL },
    { id: 'reproduction', ...REPRODUCTION },
  ],
};

test('a queued change of printing is selected before the server confirms it', () => {
  expect(getSelectedPrintingId(REPRODUCTION, VALUATION)).toBe('reproduction');
});

test("without an exact match, the valuation's printing is selected", () => {
  const poster = { ...ORIGINAL, sizeLabel: null };
  expect(getSelectedPrintingId(poster, VALUATION)).toBe('original');
});
