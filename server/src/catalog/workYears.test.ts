import { createWork } from '../../../test/valuation/fixtures';
import { findCatalogYear } from './workYears';

const WORK = createWork({
  printings: [
    { year: 1975, edition: 'Style A' },
    { year: 1979, edition: 'Re-release', sizeLabel: 'One sheet' },
    { year: 1982, edition: 'Re-release', sizeLabel: 'Insert' },
  ],
});

test.each([
  ['original', null, 1975],
  ['rerelease', 'insert', 1982],
  ['rerelease', null, null],
  ['teaser', null, null],
])('edition %p in size %p has the year %p', (editionKey, sizeKey, expected) => {
  expect(findCatalogYear(WORK, editionKey, sizeKey)).toBe(expected);
});
