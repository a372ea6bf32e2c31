import { randomUUID } from 'node:crypto';
import { getFieldErrors } from './errors';
import { createOwnSaleSchema } from './ownSales';

function parseSale(fields) {
  return createOwnSaleSchema('2026-06-15').safeParse({
    id: randomUUID(),
    posterId: randomUUID(),
    soldPriceCents: 95_00,
    soldAt: '2026-06-15',
    source: 'eBay',
    ...fields,
  });
}

test.each([
  [{ soldPriceCents: 0 }, 'soldPriceCents'],
  [{ soldPriceCents: 12.5 }, 'soldPriceCents'],
  [{ soldPriceCents: 10_000_000_01 }, 'soldPriceCents'],
  [{ soldAt: '2026-06-16' }, 'soldAt'],
  [{ soldAt: '2026-02-30' }, 'soldAt'],
  [{ source: '  ' }, 'source'],
  [{ url: 'javascript:alert(1)' }, 'url'],
  [{ url: 'sold at the fair' }, 'url'],
  [{ posterId: undefined }, 'posterId'],
  [{ scanId: '5b0e6c1e-0d5c-4d0e-9d57-6f4f4f6f2a11' }, 'posterId'],
])('refuses %j on the field %s', (fields, field) => {
  expect(Object.keys(getFieldErrors(parseSale(fields).error))).toEqual([field]);
});

test.each([
  [' https://www.ebay.com/itm/1?hash=a ', 'https://www.ebay.com/itm/1?hash=a'],
  ['ebay.com/itm/1', 'https://ebay.com/itm/1'],
  ['', null],
])('reads the link "%s"', (url, expected) => {
  expect(parseSale({ url }).data.url).toBe(expected);
});
