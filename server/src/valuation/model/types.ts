export interface PriceModel {
  weights: Map<string, number>;
}

/** Real and sample sales are fitted apart. Null means too few sales. */
export interface PriceModels {
  real: PriceModel | null;
  sample: PriceModel | null;
}
