import type { IdentifiedSale, SaleRecord } from '../types';
import { calibrateRange } from './calibration';
import { crossValidate, estimateVariances } from './crossValidation';
import { countPeers } from './peers';
import { createRegressionFitter } from './regression';
import { isLearnable, isReproduction } from './soldPrintings';
import { createTrainingSet } from './trainingSet';
import type { ModelPair, PriceModel, PriceModels } from './types';

const MIN_SALE_COUNT = 20;
export const MIN_TITLE_COUNT = 5;

function fitPriceModel(sales: readonly IdentifiedSale[]): PriceModel | null {
  const titleCount = new Set(sales.map(sale => sale.identity.work.id)).size;
  if (sales.length < MIN_SALE_COUNT || titleCount < MIN_TITLE_COUNT)
    return null;

  const trainingSet = createTrainingSet(sales);
  const { rows, priceIndex, saleVariance } = trainingSet;
  const fitRegression = createRegressionFitter(trainingSet);
  const { trustsTitles, works } = crossValidate(trainingSet, fitRegression);
  const variances = estimateVariances(works, saleVariance);
  return {
    ...fitRegression({ trustsTitles, isIncluded: () => true }),
    priceIndex,
    variances,
    rangeFactors: calibrateRange(works, priceIndex, variances),
    peerCounts: countPeers(rows.map(row => row.identity)),
  };
}

function fitModelPair(sales: readonly IdentifiedSale[]): ModelPair {
  return {
    genuine: fitPriceModel(
      sales.filter(sale => !isReproduction(sale.identity)),
    ),
    reproduction: fitPriceModel(
      sales.filter(sale => isReproduction(sale.identity)),
    ),
  };
}

export function fitPriceModels(sales: readonly SaleRecord[]): PriceModels {
  const learnableSales = sales.filter(isLearnable);
  return {
    real: fitModelPair(learnableSales.filter(sale => !sale.isSample)),
    sample: fitModelPair(learnableSales.filter(sale => sale.isSample)),
  };
}
