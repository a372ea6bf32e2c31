import { randomUUID } from 'node:crypto';
import {
  addDays,
  toUtcDate,
  type Grade,
  type Identity,
  type Kind,
  type Rarity,
} from '@foldline/contract';
import { normalizeTitle } from '../../server/src/catalog/normalizeTitle';
import {
  normalizeEdition,
  normalizeSize,
} from '../../server/src/catalog/printingKeys';
import { Printing } from '../../server/src/db/models/Printing';
import { Sale } from '../../server/src/db/models/Sale';
import { SaleImport } from '../../server/src/db/models/SaleImport';
import { Work } from '../../server/src/db/models/Work';

type PrintingFields = Partial<Pick<Identity, 'year' | 'edition' | 'sizeLabel'>>;

interface WorkFields {
  title: string;
  kind?: Kind;
  year?: number | null;
  credits?: string[];
  /** Defaults to one original printing of the work's year. */
  printings?: (PrintingFields & { rarity?: Rarity })[];
}

interface SaleFields extends PrintingFields {
  priceCents: number;
  daysAgo?: number;
  grade?: Grade | null;
}

export async function insertWork({
  title,
  kind = 'movie',
  year = 1975,
  credits = [],
  printings = [{}],
}: WorkFields): Promise<Work> {
  const work = await Work.create({
    title,
    titleKey: normalizeTitle(title),
    kind,
    year,
    credits,
  });
  await Printing.bulkCreate(
    printings.map(printing => ({
      workId: work.id,
      year,
      editionKey: normalizeEdition(printing.edition ?? null),
      sizeKey: normalizeSize(printing.sizeLabel ?? null),
      ...printing,
    })),
  );
  return work;
}

/** Inserts invented US sales, by default at C8. Revalues no poster. */
export async function insertSales(
  subject: { title: string; year: number | null; kind?: Kind },
  sales: SaleFields[],
  { isSample = false, now = new Date() } = {},
): Promise<void> {
  const saleImport = await SaleImport.create({
    fileName: 'test.csv',
    isSample,
    createdAt: now,
  });
  await Sale.bulkCreate(
    sales.map(({ priceCents, daysAgo = 10, grade = 'C8', ...printing }) => ({
      importId: saleImport.id,
      isSample,
      source: 'Lantern Row Auctions',
      sourceItemId: randomUUID(),
      title: subject.title,
      titleKey: normalizeTitle(subject.title),
      workId: subject instanceof Work ? subject.id : null,
      kind: subject.kind ?? null,
      year: printing.year ?? subject.year,
      editionKey: normalizeEdition(printing.edition ?? null),
      sizeKey: normalizeSize(printing.sizeLabel ?? null),
      credits: [],
      isLot: false,
      isSigned: false,
      soldPriceCents: priceCents,
      currency: 'USD',
      country: 'US',
      soldAt: addDays(toUtcDate(now), -daysAgo),
      conditionText: grade,
      grade,
    })),
  );
}

/** At C8 these give a fair value of $250, from $175 to $325. */
export const FOUR_SALES: SaleFields[] = [100, 200, 300, 400].map(dollars => ({
  priceCents: dollars * 100,
}));
