import type { IsoDate } from '@foldline/contract';
import { CellError } from '../report';
import { parseOptionalText, parseRequiredText } from '../values/fields';
import type { SaleValues } from './columns';
import type { SalesFileOptions, SalesFormat } from './salesFormat';

const MAX_SOURCE_LENGTH = 100;
const MAX_ID_LENGTH = 200;

/** What a sale is unique on. */
export interface SaleKey {
  source: string;
  sourceItemId: string;
  soldAt: IsoDate;
}

export interface RowKey extends SaleKey {
  /** The other ids that release 1.0 may have stored this row under. */
  formerItemIds: string[];
  /** The titles that it would have there. */
  formerTitles: string[];
}

/** Spreadsheets rewrite 1001 as "1001.0", and round long numbers. */
function parseId(field: string, text: string): string {
  if (/^\d[.,]\d+e\+\d+$/i.test(text)) {
    throw new CellError(
      field,
      text,
      'was rounded by a spreadsheet; import the file as it was exported',
    );
  }
  return parseRequiredText(
    field,
    text.replace(/^(\d+)\.0+$/, '$1'),
    MAX_ID_LENGTH,
  );
}

export function parseRowKey(
  values: SaleValues,
  format: SalesFormat,
  options: SalesFileOptions,
): RowKey {
  const itemId = parseId('source_item_id', values.source_item_id);
  const order = parseOptionalText('order', values.order, MAX_ID_LENGTH);
  // eBay gives an auction the transaction id 0.
  const transaction =
    /[1-9]/.test(values.transaction) &&
    parseId('transaction', values.transaction);
  // One listing can sell several times on the same day.
  const purchaseId =
    transaction ||
    order ||
    (values.order_record && parseId('order_record', values.order_record));
  const source = values.source || options.source || format.shop?.source || '';
  return {
    source: parseRequiredText(
      'source',
      source.normalize('NFKC').trim(),
      MAX_SOURCE_LENGTH,
    ),
    sourceItemId: purchaseId ? `${purchaseId}/${itemId}` : itemId,
    soldAt: format.parseDate(values.sold_at || options.soldAt || ''),
    formerItemIds: purchaseId
      ? [`${order ?? ''}/${itemId}`, itemId, values.order_record]
      : [],
    formerTitles: [values.title, values.order],
  };
}
