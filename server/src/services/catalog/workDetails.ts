import type { Grade, Sale, Valuation } from '@foldline/contract';
import type { Transaction } from 'sequelize';
import { listPrintings } from '../../catalog/printings';
import type { CatalogWork } from '../../catalog/types';
import { queryRows } from '../../db/connection';
import { toEpochDay } from '../../valuation/days';
import { classifySales } from '../../valuation/selectComps';
import { createUnsignedCopy } from '../valuation/loadCopies';
import { loadMarkets } from '../valuation/loadMarket';
import { loadListings, toSaleReplies } from '../valuation/saleReplies';
import { valueCopy } from '../valuation/valueCopy';
import { findNamedWork } from './findNamedWork';

export interface WorkRecordCounts {
  saleCount: number;
  imageCount: number;
  posterCount: number;
}

export interface WorkDetails extends WorkRecordCounts {
  work: CatalogWork;
  /** The starter data and the imports that list the work. */
  origins: string[];
  valuation: Valuation;
  /** Every imported sale, newest first. Users' own sales are never among them. */
  sales: Sale[];
}

interface DetailOptions {
  /** The position in `valuation.printings`, from 1. */
  printingNumber: number;
  grade: Grade;
  now: Date;
}

const SELECT_ORIGINS = `
  SELECT DISTINCT import_id,
    coalesce('import ' || import_id || ' (' || file_name || ')',
      CASE WHEN starter_key IS NULL THEN 'a merge' ELSE 'the starter data' END
    ) AS origin
  FROM catalog_entries LEFT JOIN catalog_imports ON catalog_imports.id = import_id
  WHERE work_id = $workId ORDER BY import_id NULLS FIRST`;

export async function countWorkRecords(
  workId: string,
  transaction?: Transaction,
): Promise<WorkRecordCounts> {
  const [counts] = await queryRows<WorkRecordCounts>(
    `SELECT (SELECT count(*) FROM sales WHERE work_id = $workId) AS "saleCount",
       (SELECT count(*) FROM reference_images WHERE work_id = $workId) AS "imageCount",
       (SELECT count(*) FROM posters WHERE work_id = $workId) AS "posterCount"`,
    { workId },
    transaction,
  );
  if (!counts) throw new Error('The count query returned no row');
  return counts;
}

/** A public work as a user without sales of their own sees it. */
export async function loadWorkDetails(
  name: string,
  { printingNumber, grade, now }: DetailOptions,
): Promise<WorkDetails> {
  const work = await findNamedWork(name);
  const printings = listPrintings(work);
  const printing = printings[printingNumber - 1];
  if (!printing) {
    throw new Error(`--printing must be from 1 to ${printings.length}.`);
  }
  const { getMarket } = await loadMarkets([work.id], []);
  const market = getMarket(work.id, null, toEpochDay(now));
  const copy = createUnsignedCopy(printing, grade);
  const relatedSales = classifySales(copy, market.sales, market.today);
  const origins = await queryRows<{ origin: string }>(SELECT_ORIGINS, {
    workId: work.id,
  });
  return {
    work,
    origins: origins.map(row => row.origin),
    valuation: await valueCopy({ copy, market }, now),
    sales: toSaleReplies(relatedSales, await loadListings(relatedSales), grade),
    ...(await countWorkRecords(work.id)),
  };
}
