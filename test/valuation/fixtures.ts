import { randomUUID } from 'node:crypto';
import type { Grade } from '@foldline/contract';
import { createRandom } from '../../dev/samples/random';
import { normalizeTitle } from '../../server/src/catalog/normalizeTitle';
import type {
  CatalogPrinting,
  CatalogWork,
} from '../../server/src/catalog/types';
import { computeValuation } from '../../server/src/valuation/computeValuation';
import { toEpochDay } from '../../server/src/valuation/days';
import { createSubjectItem } from '../../server/src/valuation/items';
import { createMarket, type Market } from '../../server/src/valuation/market';
import { fitPriceModels } from '../../server/src/valuation/model/fitModels';
import type { PriceModels } from '../../server/src/valuation/model/types';
import { createOption } from '../../server/src/valuation/printings/options';
import type {
  Item,
  SaleRecord,
  Subject,
} from '../../server/src/valuation/types';

export const NOW = new Date('2026-06-15T12:00:00Z');
export const TODAY = toEpochDay(NOW);

export function createSubject(fields: Partial<Subject> = {}): Subject {
  return {
    title: 'Harbor of Glass',
    kind: 'movie',
    year: 1975,
    edition: null,
    sizeLabel: null,
    credits: [],
    workId: null,
    conditionGrade: 'C8',
    ...fields,
  };
}

interface SaleFields
  extends
    Partial<Subject>,
    Partial<Pick<SaleRecord, 'isSample' | 'isLot' | 'isUsSale'>> {
  daysAgo?: number;
  grade?: Grade | null;
  item?: Partial<Item>;
}

let lastSaleId = 0;

/** An invented sale that is by default a comp for `createSubject()`. */
export function createSale(
  dollars: number,
  fields: SaleFields = {},
): SaleRecord {
  const {
    daysAgo = 10,
    grade = 'C8',
    isSample = false,
    isLot = false,
    isUsSale = true,
  } = fields;
  const subject = createSubject(fields);
  lastSaleId += 1;
  return {
    id: lastSaleId,
    item: { ...createSubjectItem(subject, subject.workId), ...fields.item },
    isSample,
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

type WorkFields = Partial<Omit<CatalogWork, 'printings'>> & {
  printings?: Partial<CatalogPrinting>[];
};

export function createWork({
  printings = [{}],
  ...fields
}: WorkFields = {}): CatalogWork {
  const { title, kind, year, credits } = createSubject(fields);
  return {
    id: randomUUID(),
    title,
    titleKey: normalizeTitle(title),
    kind,
    year,
    credits,
    printings: printings.map(printing => ({
      ...createOption({ year, edition: null, sizeLabel: null, ...printing }),
      id: randomUUID(),
      ...printing,
    })),
  };
}

interface MarketFields {
  sales?: SaleRecord[];
  works?: CatalogWork[];
  /** Defaults to a fit on `sales`. */
  models?: PriceModels;
  today?: number;
}

export function createTestMarket(
  subject: Subject,
  fields: MarketFields,
): Market {
  const {
    sales = [],
    works = [],
    models = fitPriceModels(sales),
    today = TODAY,
  } = fields;
  const titleKey = normalizeTitle(subject.title);
  const titleSales = sales.filter(sale => sale.item.titleKey === titleKey);
  return createMarket(subject, { works, sales: titleSales }, models, today);
}

export function getValuation(
  marketFields: MarketFields,
  subjectFields?: Partial<Subject>,
  printingId?: string,
) {
  const subject = createSubject(subjectFields);
  return computeValuation(
    subject,
    createTestMarket(subject, marketFields),
    NOW,
    printingId,
  );
}
