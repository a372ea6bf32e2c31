export const ESTIMATE_DISCLAIMER =
  'Prices are estimates, not appraisals for legal purposes.';
export const INDEPENDENCE_NOTICE =
  'Foldline is independent of studios, distributors and rights holders.';
export const INSUFFICIENT_DATA_LABEL = 'Insufficient sales data';
export const MODEL_ESTIMATE_LABEL = 'AI estimate, low confidence';
export const OWN_SALE_LABEL = 'Added by you';
export const SAMPLE_DATA_LABEL = 'Sample data';
