import axios from 'axios';
import type { NetworkStatus } from '../../../app/src/services/device';
import { useSwitches } from './switches';

/** The app still tries its requests while the device reports no network. */
export function assertSwitchedOnline() {
  if (useSwitches.getState().isOffline)
    throw new Error('The Offline switch is on');
}

axios.interceptors.request.use(request => {
  assertSwitchedOnline();
  return request;
});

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
