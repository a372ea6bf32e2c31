import { createLocalBilling } from '../../billing/localBilling';

export const billing = createLocalBilling(localStorage, () =>
  crypto.randomUUID(),
);
