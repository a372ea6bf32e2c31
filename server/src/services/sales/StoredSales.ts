import { isEqual, isUndefined, omitBy } from 'es-toolkit';
import type { Transaction } from 'sequelize';
import { queryRows } from '../../db/connection';
import type { StatedSale } from '../../imports/sales/parseSaleRow';
import type { RowKey, SaleKey } from '../../imports/sales/saleKey';
import { SELECT_STATED_FIELDS } from './saleStore';

export interface StoredSale extends StatedSale {
  id: number;
  isSample: boolean;
  /** True for a sale that release 1.0 stored, which chose other ids. */
  hasFormerId: boolean;
}

// OFFSET 0 keeps the index lookups, though the statistics lag behind an import.
const SELECT_BY_ID_AND_DATE = `
  SELECT sale.* FROM unnest($itemIds::text[], $dates::date[]) AS key (item_id, date),
  LATERAL (
    SELECT id, is_sample AS "isSample", ${SELECT_STATED_FIELDS},
      (SELECT digest IS NULL FROM sale_imports WHERE id = import_id) AS "hasFormerId"
    FROM sales WHERE source_item_id = item_id AND sold_at = date OFFSET 0
  ) AS sale`;

const COMPARED_FIELDS = [
  'sourceItemId',
  'title',
  'credits',
  'soldPriceCents',
  'currency',
  'country',
  'conditionText',
  'url',
] as const;

export function formatSaleKey({
  source,
  sourceItemId,
  soldAt,
}: SaleKey): string {
  return `${soldAt}\t${sourceItemId}\t${source.toLowerCase()}`;
}

export function isSameSale(first: StatedSale, second: StatedSale): boolean {
  return (
    COMPARED_FIELDS.every(field => isEqual(first[field], second[field])) &&
    isEqual(
      omitBy(first.statedFacts, isUndefined),
      omitBy(second.statedFacts, isUndefined),
    )
  );
}

/** The stored sales that a batch of rows may repeat. */
export class StoredSales {
  private readonly salesByKey: Map<string, StoredSale>;
  private readonly salesWithFormerId: StoredSale[];

  private constructor(sales: StoredSale[]) {
    this.salesByKey = new Map(sales.map(sale => [formatSaleKey(sale), sale]));
    this.salesWithFormerId = sales.filter(sale => sale.hasFormerId);
  }

  static async load(
    keys: RowKey[],
    transaction: Transaction,
  ): Promise<StoredSales> {
    const itemIds: string[] = [];
    const dates: string[] = [];
    for (const { sourceItemId, formerItemIds, soldAt } of keys) {
      for (const itemId of [sourceItemId, ...formerItemIds]) {
        itemIds.push(itemId);
        dates.push(soldAt);
      }
    }
    return new StoredSales(
      await queryRows(SELECT_BY_ID_AND_DATE, { itemIds, dates }, transaction),
    );
  }

  findByKey(key: SaleKey): StoredSale | undefined {
    return this.salesByKey.get(formatSaleKey(key));
  }

  replace(sale: StoredSale): void {
    this.salesByKey.set(formatSaleKey(sale), sale);
  }

  /** The source is not compared, since 1.0 needed the operator to name a shop. */
  findByFormerId({
    soldAt,
    formerItemIds,
    formerTitles,
  }: RowKey): StoredSale | undefined {
    if (formerItemIds.length === 0) return undefined;
    return this.salesWithFormerId.find(
      sale =>
        sale.soldAt === soldAt &&
        formerItemIds.includes(sale.sourceItemId) &&
        formerTitles.includes(sale.title),
    );
  }
}
