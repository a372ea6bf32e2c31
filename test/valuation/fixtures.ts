import type { Description, Grade } from '@foldline/contract';
import { uniqBy } from 'es-toolkit';
import { v5 as createNamedUuid } from 'uuid';
import { createRandom } from '../../dev/samples/random';
import { parseDescription } from '../../server/src/catalog/description';
import { listPrintings } from '../../server/src/catalog/printings';
import { resolvePrinting } from '../../server/src/catalog/resolvePrinting';
import type { CatalogPrinting, Identity } from '../../server/src/catalog/types';
import { createWork } from '../../server/src/catalog/works';
import { computeValuation } from '../../server/src/valuation/computeValuation';
import { toEpochDay } from '../../server/src/valuation/days';
import { createMarket, type Market } from '../../server/src/valuation/market';
import { fitPriceModels } from '../../server/src/valuation/model/fitModels';
import type { PriceModels } from '../../server/src/valuation/model/types';
import { compareSales } from '../../server/src/valuation/saleGroups';
import type { Copy, SaleRecord } from '../../server/src/valuation/types';

export const NOW = new Date('2026-06-15T12:00:00Z');
export const TODAY = toEpochDay(NOW);

const DEFAULT_WORK = {
  title: 'Harbor of Glass',
  kind: 'movie',
  year: 1975,
} as const;

interface CopyFields extends Partial<Description> {
  grade?: Grade | null;
  isAutographed?: boolean;
  /** What the catalog says of the printing. */
  printing?: Partial<CatalogPrinting>;
  /** The guide price of the work's default printing. */
  guideDollars?: number;
}

/** Equal fields give equal ids. A re-release is of the default year's work. */
function createIdentity(fields: CopyFields): Identity {
  const description = parseDescription({ ...DEFAULT_WORK, ...fields });
  const work = createWork(description, 'catalog');
  if (description.year !== null) work.year ??= DEFAULT_WORK.year;
  const { titleKey, kind, year, credits } = work;
  work.id = createNamedUuid(
    [titleKey, kind, year, credits].join(),
    createNamedUuid.URL,
  );
  if (fields.guideDollars) {
    const guidePriceCents = Math.round(fields.guideDollars * 100);
    work.printings = [{ ...listPrintings(work)[0], guidePriceCents }];
  }
  const printing = {
    ...resolvePrinting(work, description),
    ...fields.printing,
  };
  work.printings = uniqBy([printing, ...work.printings], ({ id }) => id);
  return { work, printing };
}

type SaleFields = CopyFields &
  Partial<Omit<SaleRecord, 'identity'>> & { daysAgo?: number };

let lastSaleId = 0;

/** An invented sale that is by default a comp for the default copy. */
export function createSale(
  dollars: number,
  fields: SaleFields = {},
): SaleRecord {
  const {
    daysAgo = 10,
    grade = 'C8',
    doubt = null,
    isAutographed = false,
    isSample = false,
    isOwn = false,
    isUnvouched = false,
    isLot = false,
    isUsSale = true,
  } = fields;
  lastSaleId += 1;
  return {
    id: lastSaleId,
    identity: doubt ? null : createIdentity(fields),
    doubt,
    isAutographed,
    isSample,
    isOwn,
    isUnvouched,
    isLot,
    isUsSale,
    soldDay: TODAY - daysAgo,
    priceCents: Math.round(dollars * 100),
    grade,
  };
}

export function createSales(
  prices: number[],
  fields?: SaleFields,
): SaleRecord[] {
  return prices.map(dollars => createSale(dollars, fields));
}

/** Four sales each of 12 other titles, at about `dollars`: enough for a model. */
export function createTrainingSales(
  dollars: number,
  fields: SaleFields = {},
): SaleRecord[] {
  const random = createRandom(dollars);
  const sharedWord = fields.title ?? 'Feature';
  return Array.from({ length: 12 }).flatMap((_, index) =>
    [20, 300, 600, 900].map(daysAgo =>
      createSale(dollars * (0.7 + index / 20) * random.getNumber(0.9, 1.1), {
        daysAgo,
        ...fields,
        title: `${sharedWord} ${sharedWord}${index}`,
      }),
    ),
  );
}

interface MarketFields {
  /** Of any work. */
  sales?: SaleRecord[];
  /** Defaults to a fit on `sales`. */
  models?: PriceModels;
  today?: number;
  starterGuideCents?: number[];
}

/** A copy, by default a C8 original of "Harbor of Glass", and its work's market. */
export function createCopyAndMarket(
  {
    sales = [],
    models = fitPriceModels(sales),
    today = TODAY,
    starterGuideCents = [],
  }: MarketFields,
  copyFields: CopyFields = {},
): { copy: Copy; market: Market } {
  const { work, printing } = createIdentity(copyFields);
  const workSales = sales
    .filter(sale => (sale.identity?.work.id ?? work.id) === work.id)
    .sort(compareSales);
  const soldPrintings = workSales.flatMap(
    sale => sale.identity?.printing ?? [],
  );
  work.printings = uniqBy(
    [...work.printings, ...soldPrintings],
    ({ id }) => id,
  );
  const linkedSales = workSales.map(({ identity, ...sale }) => ({
    ...sale,
    identity: identity && {
      work,
      printing: work.printings.find(({ id }) => id === identity.printing.id),
    },
  }));
  return {
    copy: {
      printing,
      grade: copyFields.grade ?? 'C8',
      isAutographed: copyFields.isAutographed ?? false,
      approximateYear: null,
    },
    market: createMarket(
      { work, starterGuideCents, sales: linkedSales },
      models,
      today,
    ),
  };
}

export function getValuation(
  marketFields: MarketFields,
  copyFields?: CopyFields,
) {
  const { copy, market } = createCopyAndMarket(marketFields, copyFields);
  return computeValuation(copy, market, NOW);
}
