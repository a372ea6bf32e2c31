import { randomUUID } from 'node:crypto';
import { addDays, toUtcDate } from '@foldline/contract';
import { NOW } from './fixtures';

/** A body for POST /sales: $100 at C8, ten days before `NOW`. */
export function createSaleBody(fields: object) {
  return {
    id: randomUUID(),
    soldPriceCents: 100_00,
    soldAt: addDays(toUtcDate(NOW), -10),
    source: 'Flea market',
    conditionGrade: 'C8',
    ...fields,
  };
}
