import { refitPriceModels } from './priceModels';
import { revalueAllPosters } from './revalueAllPosters';

export { resetPosterValue, revaluePoster } from './revaluePosters';
export { revalueUserPosters } from './revalueStoredPosters';
export { valueStoredCopy } from './valueCopy';

/** Refits the price models and revalues every poster. Safe to run concurrently. */
export async function runNightlyValuation(now: Date): Promise<void> {
  try {
    await refitPriceModels(now);
  } finally {
    // After a failed refit, comps and the previous fit still give values.
    await revalueAllPosters(now);
  }
}

/**
 * Call after committing a change to the sales or the catalog. Each history's
 * checksum shows whether the change affects it, so no list of titles is needed.
 */
export async function applySalesChange(now: Date): Promise<void> {
  await runNightlyValuation(now).catch((cause: Error) => {
    throw new Error(
      `The change is stored, but revaluing failed and is left to the nightly job: ${cause.message}`,
      { cause },
    );
  });
}
