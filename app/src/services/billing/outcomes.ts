import type { Account } from '@foldline/contract';

const MESSAGES = {
  subscribed: 'Premium is active. Enjoy unlimited scans and trends.',
  cancelled: 'The purchase was cancelled. You have not been charged.',
  refused:
    'The store declined the purchase. Check your payment method and try again.',
  grace:
    'Your last payment did not go through. Premium stays on for now: update your payment method in the store to keep it.',
  expired:
    'Your subscription has expired. Subscribe again to get Premium back.',
  nothing_to_restore: 'There is no purchase to restore on this store account.',
  undelivered:
    'Your purchase is safe. Premium starts as soon as Foldline can be reached.',
  unavailable: 'Subscriptions are not available yet.',
};

export interface BillingOutcome {
  status: keyof typeof MESSAGES;
  /** Written for the app's user. */
  message: string;
}

export function createOutcome(
  status: BillingOutcome['status'],
): BillingOutcome {
  return { status, message: MESSAGES[status] };
}

/** The outcome for the account that the server returned for a proof. */
export function getAccountOutcome({ plan, entitlement }: Account) {
  if (plan === 'free') return createOutcome('expired');
  return createOutcome(entitlement.status === 'grace' ? 'grace' : 'subscribed');
}
