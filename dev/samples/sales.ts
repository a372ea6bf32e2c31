import { addDays, type IsoDate } from '@foldline/contract';
import { mapRange } from './drawing';
import { createRandom, type Random } from './random';
import type { SamplePoster, SamplePrinting } from './types';

const DAYS_PER_YEAR = 365;
/** Keeps thin cases thin: no sale lies this close to the comp window's edge. */
const WINDOW_MARGIN_DAYS = 5;
const MIN_OLDER_SALE_COUNT = 5;
/** Originals with at least this many comps also get sales that are not comps. */
const ACTIVE_MARKET_COMP_COUNT = 16;

/** Invented sellers. */
const SOURCES = [
  { name: 'Harrowgate Paper Auctions', host: 'harrowgate.example.com' },
  { name: 'Quillon & Marsh', host: 'quillon-marsh.example.com' },
  { name: 'Billsticker Exchange', host: 'billsticker.example.com' },
  { name: 'Old Foyer Gallery', host: 'old-foyer.example.com' },
];

/** Price factors are relative to a C8 copy. */
const CONDITIONS = [
  { label: 'C9', priceFactor: 1.12 },
  { label: 'Near Mint', priceFactor: 1.12 },
  { label: 'C8', priceFactor: 1 },
  { label: 'Very Fine', priceFactor: 1 },
  { label: 'C7', priceFactor: 0.88 },
  { label: 'C6', priceFactor: 0.77 },
  { label: 'C5', priceFactor: 0.65 },
  { label: '', priceFactor: 0.8 },
];

/** Spreads `count` ages over [minDays, maxDays), one per equal interval. */
function createAges(
  random: Random,
  count: number,
  minDays: number,
  maxDays: number,
) {
  const interval = (maxDays - minDays) / count;
  return mapRange(count, index =>
    Math.floor(minDays + random.getNumber(index, index + 1) * interval),
  );
}

function createSaleRow(
  random: Random,
  poster: SamplePoster,
  printing: SamplePrinting,
  today: IsoDate,
  ageDays: number,
) {
  const { priceDollars, annualDrift } = printing.market;
  const source = random.pickItem(SOURCES);
  const condition = random.pickItem(CONDITIONS);
  const itemId = Math.floor(random.getNumber(1e7, 1e8));
  const driftFactor = (1 + annualDrift) ** (-ageDays / DAYS_PER_YEAR);
  const price =
    priceDollars *
    driftFactor *
    condition.priceFactor *
    random.getNumber(0.84, 1.16);
  return {
    source: source.name,
    source_item_id: itemId,
    title: poster.title,
    sold_price: Math.round(price).toFixed(2),
    sold_at: addDays(today, -ageDays),
    kind: poster.kind,
    year: printing.year,
    edition: printing.edition,
    size: printing.size,
    credits: poster.credits.join('; '),
    currency: 'USD',
    country: 'US',
    condition: condition.label,
    url: `https://${source.host}/sold/${itemId}`,
  };
}

/** Returns the invented rows of sales.csv for one poster. */
export function createSaleRows(poster: SamplePoster, today: IsoDate) {
  const random = createRandom(`sales:${poster.slug}`);
  const rows = poster.printings.flatMap(printing => {
    const { compCount } = printing.market;
    const olderCount = Math.max(MIN_OLDER_SALE_COUNT, compCount * 2);
    return [
      ...createAges(random, compCount, 0, DAYS_PER_YEAR - WINDOW_MARGIN_DAYS),
      ...createAges(
        random,
        olderCount,
        DAYS_PER_YEAR + WINDOW_MARGIN_DAYS,
        3 * DAYS_PER_YEAR,
      ),
    ].map(ageDays => createSaleRow(random, poster, printing, today, ageDays));
  });

  const [original] = poster.printings;
  if (original.market.compCount < ACTIVE_MARKET_COMP_COUNT) {
    return rows;
  }
  const premiumPrice = (original.market.priceDollars * 2.4).toFixed(2);
  const excludedRows = [
    { title: `${poster.title}, lot of 3`, sold_price: premiumPrice },
    { title: `${poster.title}, signed`, sold_price: premiumPrice },
    { country: 'GB', currency: 'GBP' },
  ].map(overrides => ({
    ...createSaleRow(
      random,
      poster,
      original,
      today,
      Math.floor(random.getNumber(0, 180)),
    ),
    ...overrides,
  }));
  return [...rows, ...excludedRows];
}
