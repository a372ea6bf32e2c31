import type { Plan } from '@foldline/contract';

/** The authenticated user of a request. */
export interface Caller {
  id: string;
  plan: Plan;
}
