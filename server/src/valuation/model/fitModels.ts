import { groupBy, sumBy } from 'es-toolkit';
import type { Identity } from '../../catalog/types';
import { getPrior, getTypicalPrior } from '../prior/priorPrice';
import type { IdentifiedSale, SaleRecord } from '../types';
import { flagUnverifiedOriginals } from '../unverifiedOriginals';
import { calibrateModel } from './calibration';
import { calibrateCompsVerdict } from './compsInterval';
import { crossValidate, estimateVariances } from './crossValidation';
import { countPeers } from './peers';
import { createRegressionFitter } from './regression';
import { measureSegment, type Segment } from './segment';
import { getSegmentKey, isLearnable } from './soldPrintings';
import { createTrainingSet } from './trainingSet';
import type {
  PriceModel,
  PriceModels,
  PriorFit,
  PriorType,
  SegmentModels,
} from './types';

const MIN_SALE_COUNT = 20;
export const MIN_TITLE_COUNT = 5;
/** The most that an ordinary work's guide price exceeds its typical price by. */
const MAX_ORDINARY_GUIDE_RATIO = 3;

/**
 * Sales files favor famous titles, which would overprice every work that has no
 * guide price. In art the artist accounts for fame, so every sale is a peer's.
 */
function isPeerOfUnguidedWorks(identity: Identity): boolean {
  return (
    identity.work.kind === 'art' ||
    getPrior(identity).cents <=
      getTypicalPrior(identity).cents * MAX_ORDINARY_GUIDE_RATIO
  );
}

function hasEnoughSales({ printings }: Segment): boolean {
  return (
    sumBy(printings, ({ sales }) => sales.length) >= MIN_SALE_COUNT &&
    new Set(printings.map(({ workIndex }) => workIndex)).size >= MIN_TITLE_COUNT
  );
}

function fitPrior(segment: Segment, priorType: PriorType): PriorFit | null {
  if (!hasEnoughSales(segment)) return null;
  const trainingSet = createTrainingSet(segment, priorType);
  const fitRegression = createRegressionFitter(trainingSet);
  const { trustsTitles, works } = crossValidate(trainingSet, fitRegression);
  const variances = estimateVariances(works, segment.saleVariance);
  return {
    ...fitRegression({ trustsTitles, isIncluded: () => true }),
    variances,
    widthFactors: calibrateModel(works, trainingSet, variances),
    peerCounts: countPeers(segment.printings.map(({ identity }) => identity)),
  };
}

function fitPriceModel(sales: readonly IdentifiedSale[]): PriceModel | null {
  const segment = measureSegment(sales);
  if (!hasEnoughSales(segment)) return null;
  const { printings, priceIndex, saleVariance } = segment;
  const guidedPrintings = printings.filter(
    ({ identity }) => getPrior(identity).source === 'guide',
  );
  const ordinaryPrintings = printings.filter(({ identity }) =>
    isPeerOfUnguidedWorks(identity),
  );
  return {
    priceIndex,
    saleVariance,
    compsVerdictFactor: calibrateCompsVerdict(printings, saleVariance),
    fits: {
      guide: fitPrior({ ...segment, printings: guidedPrintings }, 'guide'),
      typical: fitPrior(
        { ...segment, printings: ordinaryPrintings },
        'typical',
      ),
    },
  };
}

function fitSegments(sales: readonly IdentifiedSale[]): SegmentModels {
  const verifiedSales = Object.values(
    groupBy(sales, sale => sale.identity.work.id),
  )
    .flatMap(flagUnverifiedOriginals)
    .filter(isLearnable);
  const segments = groupBy(verifiedSales, sale => getSegmentKey(sale.identity));
  const models: SegmentModels = new Map();
  for (const [segmentKey, segmentSales] of Object.entries(segments)) {
    const model = fitPriceModel(segmentSales);
    if (model) models.set(segmentKey, model);
  }
  return models;
}

/** `sales` are the operator's. A user's own sale must never be among them. */
export function fitPriceModels(sales: readonly SaleRecord[]): PriceModels {
  const learnableSales = sales.filter(isLearnable);
  return {
    real: fitSegments(learnableSales.filter(sale => !sale.isSample)),
    sample: fitSegments(learnableSales.filter(sale => sale.isSample)),
  };
}
