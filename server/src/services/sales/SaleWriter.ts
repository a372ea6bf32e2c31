import type { Transaction } from 'sequelize';
import { Sale } from '../../db/models/Sale';
import type { SaleImport } from '../../db/models/SaleImport';
import type { SaleLink } from '../../imports/listing/SaleLinker';
import { RowError } from '../../imports/report';
import type { RefusedRow } from '../../imports/sales/openSalesFile';
import type { SaleRow } from '../../imports/sales/parseSaleRow';
import type { RowKey } from '../../imports/sales/saleKey';
import {
  insertSales,
  toSaleColumns,
  updateSales,
  type SaleColumns,
} from './saleStore';
import { removeSales, transferSales } from './saleVersions';
import {
  formatSaleKey,
  isSameSale,
  StoredSales,
  type StoredSale,
} from './StoredSales';

export interface LinkedRow {
  line: number;
  sale: SaleRow;
  link: SaleLink;
}

export interface AcceptedRow {
  line: number;
  sale: SaleRow;
  outcome: 'added' | 'updated' | 'unchanged';
}

interface Batch {
  storedSales: StoredSales;
  addedByKey: Map<string, LinkedRow>;
  transferredIds: number[];
  updates: (SaleColumns & { id: number })[];
}

/** A file cannot correct itself: which of its two rows is right is unknown. */
function refuseRepeat({ line, sale }: LinkedRow): RefusedRow {
  const error = new RowError(
    'has the source, id and date of an earlier row, with other details; give each sale its own id',
  );
  return { line, sale: null, title: sale.title, error, unsoldKey: null };
}

/** Adds, corrects and removes stored sales as the rows of one file state them. */
export class SaleWriter {
  private readonly repeatedIds = new Set<number>();
  private readonly unsoldIds = new Set<number>();

  private constructor(
    private readonly saleImport: SaleImport,
    private readonly lastEarlierId: number,
    private readonly transaction: Transaction,
  ) {}

  static async create(
    saleImport: SaleImport,
    transaction: Transaction,
  ): Promise<SaleWriter> {
    const lastId = await Sale.max<number | null, Sale>('id', { transaction });
    return new SaleWriter(saleImport, lastId ?? 0, transaction);
  }

  async writeRows(
    rows: (LinkedRow | RefusedRow)[],
  ): Promise<(AcceptedRow | RefusedRow)[]> {
    const { saleImport, transaction } = this;
    const keys = rows.flatMap(row =>
      row.sale ? row.sale.key : (row.unsoldKey ?? []),
    );
    const batch: Batch = {
      storedSales: await StoredSales.load(keys, transaction),
      addedByKey: new Map(),
      transferredIds: [],
      updates: [],
    };
    const results = rows.map(row =>
      row.sale ? this.planSale(row, batch) : this.planRemoval(row, batch),
    );
    await transferSales(batch.transferredIds, saleImport, transaction);
    await updateSales(batch.updates, transaction);
    await insertSales(
      Array.from(batch.addedByKey.values(), row =>
        toSaleColumns(row.sale, row.link),
      ),
      saleImport,
      transaction,
    );
    return results;
  }

  /** Call last: a lot that one row calls passed may be sold in a later row. */
  async removeUnsoldSales(): Promise<number> {
    const saleIds = [...this.unsoldIds].filter(id => !this.isInFile(id));
    await removeSales(saleIds, this.saleImport.id, this.transaction);
    return saleIds.length;
  }

  private isInFile(saleId: number): boolean {
    return saleId > this.lastEarlierId || this.repeatedIds.has(saleId);
  }

  private findStoredSale(
    key: RowKey,
    { storedSales }: Batch,
  ): StoredSale | undefined {
    const stored = storedSales.findByKey(key);
    if (stored) return stored;
    // Several rows can share a former id, and only one of them was stored.
    const former = storedSales.findByFormerId(key);
    return former && !this.isInFile(former.id) ? former : undefined;
  }

  private planRemoval(row: RefusedRow, batch: Batch): RefusedRow {
    const stored = row.unsoldKey && this.findStoredSale(row.unsoldKey, batch);
    if (stored) this.unsoldIds.add(stored.id);
    return row;
  }

  private planSale(row: LinkedRow, batch: Batch): AcceptedRow | RefusedRow {
    const { line, sale, link } = row;
    const key = formatSaleKey(sale);
    const stored = this.findStoredSale(sale.key, batch);
    const earlierSale =
      stored && this.isInFile(stored.id)
        ? stored
        : batch.addedByKey.get(key)?.sale;
    if (earlierSale) {
      return isSameSale(earlierSale, sale)
        ? { line, sale, outcome: 'unchanged' }
        : refuseRepeat(row);
    }
    if (!stored) {
      batch.addedByKey.set(key, row);
      return { line, sale, outcome: 'added' };
    }

    this.repeatedIds.add(stored.id);
    batch.transferredIds.push(stored.id);
    if (
      isSameSale(stored, sale) &&
      stored.isSample === this.saleImport.isSample
    ) {
      return { line, sale, outcome: 'unchanged' };
    }
    batch.updates.push({ id: stored.id, ...toSaleColumns(sale, link) });
    batch.storedSales.replace({ ...stored, ...sale });
    return { line, sale, outcome: 'updated' };
  }
}
