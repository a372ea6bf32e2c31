import type { Transaction } from 'sequelize';
import type { PriceModels } from '../../valuation/model/types';

export async function loadPriceModels(
  _transaction?: Transaction,
): Promise<PriceModels> {
  return { real: null, sample: null };
}
