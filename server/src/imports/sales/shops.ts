import { createHash } from 'node:crypto';
import type { Table } from '../table/Table';
import type { DateOrder } from '../values/date';
import type { SaleField, SaleValues } from './columns';

/** An export that needs no options. Each states the price of one copy. */
export interface Shop {
  /** The source of rows that name none. */
  source: string;
  /** The export has all the headers of one of these lists. */
  signatures: string[][];
  /** The headers that mean something else here. An empty one ignores the field. */
  columns: Partial<Record<SaleField, string>>;
  /** Applies when no date in the file settles the order. */
  dateOrder?: DateOrder;
  /** Fills in what one line leaves to its order. Null for a line that is no sale. */
  completeLine(line: SaleValues, orderLines: SaleValues[]): SaleValues | null;
}

const DIGEST_LENGTH = 16;

/** An order of several items starts with a summary line that has no title. */
const EBAY: Shop = {
  source: 'eBay',
  signatures: ['Order Number', 'Order ID', 'Sales Record Number'].map(name => [
    'Sold For',
    name,
  ]),
  columns: {},
  completeLine(line, [first = line]) {
    const isSummary = line.sold_at && !line.title && !line.source_item_id;
    return isSummary
      ? null
      : { ...line, sold_at: line.sold_at || first.sold_at };
  },
};

/** A discount that only the first line has is that of the whole order. */
const ETSY: Shop = {
  source: 'Etsy',
  signatures: [['Item Name', 'Listing ID', 'Transaction ID']],
  columns: {},
  dateOrder: 'mdy',
  completeLine(line, [first = line, ...others]) {
    return others.some(other => /[1-9]/.test(other.discount))
      ? line
      : { ...line, discount: '', order_discount: first.discount };
  },
};

/** Only the first line of an order has the order's own columns filled. */
const SHOPIFY: Shop = {
  source: 'Shopify',
  signatures: [['Lineitem name', 'Lineitem price']],
  columns: {
    source: '',
    order: 'Name',
    order_record: 'Id',
    source_item_id: 'Lineitem sku',
    title: 'Lineitem name',
    sold_price: 'Lineitem price',
    quantity: 'Lineitem quantity',
    discount: 'Lineitem discount',
    order_discount: 'Discount Amount',
    sold_at: 'Created at',
  },
  completeLine(line, orderLines) {
    const completed = { ...line };
    for (const field of [
      'payment_status',
      'cancelled_at',
      'currency',
      'order_discount',
      'sold_at',
    ] as const) {
      completed[field] ||=
        orderLines.find(other => other[field])?.[field] ?? '';
    }
    const sku = line.source_item_id;
    if (
      !sku ||
      orderLines.find(other => other.source_item_id === sku) !== line
    ) {
      completed.source_item_id = `line-${orderLines.indexOf(line) + 1}`;
    }
    return completed;
  },
};

/** A row is a listing's average price, and has no id. */
const TERAPEAK: Shop = {
  source: 'eBay',
  signatures: [['Avg Sold Price'], ['Average Sold Price']],
  columns: { quantity: 'Total Sold' },
  completeLine(line) {
    const amount = Number.parseFloat(line.sold_price.replace(/[^\d.]/g, ''));
    const digest = createHash('sha256')
      .update(`${line.title}\t${amount}`)
      .digest('hex')
      .slice(0, DIGEST_LENGTH);
    return {
      ...line,
      source_item_id: line.source_item_id || `terapeak-${digest}`,
    };
  },
};

export function detectShop(table: Table<SaleField>): Shop | undefined {
  return [EBAY, ETSY, SHOPIFY, TERAPEAK].find(({ signatures }) =>
    signatures.some(names => names.every(name => table.hasHeader(name))),
  );
}
