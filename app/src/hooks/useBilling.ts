import { useMutation, useQuery } from '@tanstack/react-query';
import { useDataContext, useUserServices } from './contexts';
import { useResource } from './useResource';

/** The store's plans. `isAvailable` is false in a build without billing. */
export function usePlans() {
  const { billing } = useDataContext().services;
  const { purchases } = useUserServices();
  const query = useQuery({ queryKey: ['plans'], queryFn: purchases.getPlans });
  return { ...useResource(query), isAvailable: billing !== null };
}

/**
 * Takes the plan's id and resolves with a BillingOutcome. Rejects only when the
 * store cannot be reached.
 */
export function useSubscribe() {
  const { purchases } = useUserServices();
  return useMutation({ mutationFn: purchases.subscribeToPlan });
}

/** Resolves with a BillingOutcome. Rejects when the store or server is unreachable. */
export function useRestorePurchases() {
  const { purchases } = useUserServices();
  return useMutation({ mutationFn: purchases.restorePurchases });
}
