import { serialize } from 'node:v8';
import { expandSaleGroup, type SaleGroupRow } from '../saleGroups';
import { fitPriceModels } from './fitModels';

/**
 * The worker thread's task. Takes one JSON `SaleGroupRow` per string and returns
 * serialized `PriceModels`, so that the main thread copies no object graph.
 */
export function fitSerializedModels(saleGroups: string[]): Uint8Array {
  const sales = saleGroups.flatMap(json =>
    expandSaleGroup(JSON.parse(json) as SaleGroupRow),
  );
  return serialize(fitPriceModels(sales));
}
