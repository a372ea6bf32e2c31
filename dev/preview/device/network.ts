import type { NetworkStatus } from '../../../app/src/services/device';
import { useSwitches } from './switches';

export const network: NetworkStatus = {
  subscribe(listener) {
    const reportStatus = () =>
      listener(navigator.onLine && !useSwitches.getState().isOffline);
    const controller = new AbortController();
    addEventListener('online', reportStatus, { signal: controller.signal });
    addEventListener('offline', reportStatus, { signal: controller.signal });
    const unsubscribe = useSwitches.subscribe(reportStatus);
    reportStatus();
    return () => {
      controller.abort();
      unsubscribe();
    };
  },
};
