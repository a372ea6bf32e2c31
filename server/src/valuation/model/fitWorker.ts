import { serialize } from 'node:v8';
import { expandWorkSales, type WorkSalesRow } from '../saleGroups';
import { fitPriceModels } from './fitModels';

/**
 * The worker thread's task. Takes one JSON `WorkSalesRow` per string and returns
 * serialized `PriceModels`, so that the main thread copies no object graph.
 */
export function fitSerializedModels(workRows: string[]): Uint8Array {
  const sales = workRows.flatMap(
    json => expandWorkSales(JSON.parse(json) as WorkSalesRow).sales,
  );
  return serialize(fitPriceModels(sales));
}
