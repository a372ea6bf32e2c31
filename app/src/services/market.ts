import type { Poster } from '@foldline/contract';
import { VALUATION_INPUTS } from './edits/applyEdits';
import { MARKET_QUERY_KEY } from './queryClient';
import { indexById } from './records/lists';
import type { ServerData } from './records/serverData';
import type { UserContext } from './session/userContext';

const VALUATION_FIELDS = [
  ...VALUATION_INPUTS,
  'currentValueCents',
  'valueUpdatedAt',
  // These two decide which total of Trends a poster is in.
  'collectionId',
  'soldDate',
] as const;

function hasValuationChange(previous: Poster[], next: Poster[]): boolean {
  if (previous.length !== next.length) return true;
  const previousById = indexById(previous);
  return next.some(poster => {
    const before = previousById.get(poster.id);
    return (
      before !== poster &&
      VALUATION_FIELDS.some(field => before?.[field] !== poster[field])
    );
  });
}

/** Keeps the queries under MARKET_QUERY_KEY in step with the posters and plan. */
export function watchMarketInputs(
  { queryClient }: UserContext,
  serverData: ServerData,
) {
  const filter = { queryKey: MARKET_QUERY_KEY };

  serverData.posters.onChange(({ posters }, previous) => {
    if (previous && hasValuationChange(previous.posters, posters)) {
      void queryClient.invalidateQueries(filter);
    }
  });
  serverData.account.onChange((account, previous) => {
    if (account.plan !== previous?.plan) void queryClient.resetQueries(filter);
  });
}
