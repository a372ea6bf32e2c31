export const FREE_SCANS_PER_MONTH = 5;
export const MAX_RETRY_COUNT = 3;
export const MAX_ALTERNATIVE_COUNT = 3;

/** Below this confidence a result is shown as an uncertain match. */
export const MATCH_CONFIDENCE = 0.5;
/** Below this confidence no match is shown. */
export const MIN_CONFIDENCE = 0.2;

/** An unconfirmed original of this value or more is likely a reproduction. */
export const REPRODUCTION_PRESUMED_CENTS = 10_000 * 100;

export const MIN_COMP_COUNT = 3;
export const COMP_WINDOW_DAYS = 365;
export const REFRESH_INTERVAL_HOURS = { free: 24, premium: 1 } as const;

export const MAX_IMAGE_BYTES = 12 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 64_000_000;
export const MAX_IMAGE_EDGE = 2048;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;

export const MIN_YEAR = 1890;
export const MAX_PURCHASE_PRICE_CENTS = 10_000_000 * 100;
export const MAX_TAG_COUNT = 20;

/** Maximum lengths in Unicode code points. */
export const MAX_LENGTH = {
  collectionName: 60,
  theme: 60,
  title: 200,
  edition: 60,
  sizeLabel: 60,
  copyDetail: 120,
  seller: 200,
  ownerName: 120,
  ownerAddress: 300,
  saleSource: 60,
  url: 2000,
  tag: 30,
  notes: 2000,
} as const;
