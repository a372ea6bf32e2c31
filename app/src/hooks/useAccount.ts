import { useQuery } from '@tanstack/react-query';
import { applyMonthRollover, getScansLeft } from '../services/scans/allowance';
import { useUserServices } from './contexts';

/** The signed-in account. Always available, also offline. */
export function useAccount() {
  const { serverData } = useUserServices();
  const { data = serverData.getAccount() } = useQuery(
    serverData.account.options,
  );
  const account = applyMonthRollover(data, new Date());
  return {
    account,
    isPremium: account.plan === 'premium',
    /** Null means unlimited. `account.scansResetAt` is the reset time. */
    scansLeft: getScansLeft(account),
  };
}
