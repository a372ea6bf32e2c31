// What the model assumes until sales say otherwise.
import type {
  PriceModel,
  PriceModels,
  PriorType,
  Variances,
  Widths,
} from './types';

export const COVERAGES: Widths = { range: 0.5, verdict: 0.8 };

/** Half-widths for `COVERAGES`. Prices have longer tails than a normal's 1.28. */
export const DEFAULT_WIDTH_FACTORS: Widths = { range: 0.6745, verdict: 1.4 };

/** A guide price is within a factor of two about half the time. */
export const DEFAULT_VARIANCES: Record<PriorType | 'none', Variances> = {
  guide: { work: 0.55, printing: 0.2 },
  typical: { work: 1.2, printing: 0.2 },
  none: { work: 100, printing: 0.2 },
};

/** A typical price knows nothing of the title, which may be a famous one. */
export const TAIL_WEIGHTS: Record<PriorType, number> = {
  guide: 1 / 6,
  typical: 1,
};

export const UNFITTED_MODEL: PriceModel = {
  priceIndex: { lastDay: 0, levels: [] },
  saleVariance: 0.2,
  compsVerdictFactor: DEFAULT_WIDTH_FACTORS.verdict,
  fits: { guide: null, typical: null },
};

export const NO_MODELS: PriceModels = { real: new Map(), sample: new Map() };
