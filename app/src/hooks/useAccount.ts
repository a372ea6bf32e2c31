import { useStore } from 'zustand';
import { applyMonthRollover, getScansLeft } from '../services/scans/allowance';
import { useUserServices } from './contexts';

/** The signed-in account. Always available, also offline. */
export function useAccount() {
  const { serverData } = useUserServices();
  const cached = useStore(serverData.account.store, serverData.getAccount);
  const account = applyMonthRollover(cached, new Date());
  return {
    account,
    isPremium: account.plan === 'premium',
    /** Null means unlimited. `account.scansResetAt` is the reset time. */
    scansLeft: getScansLeft(account),
  };
}
