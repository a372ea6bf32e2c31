import axios from 'axios';
import { createStore } from 'zustand/vanilla';
import type { Timing } from '../config/timing';
import { isSuccess } from './api/responses';
import type { AppServices } from './device';
import type { Lifecycle } from './tasks/lifecycle';

/** Online means that the device is connected and the server answers. */
export function createConnectivity(
  { config, network }: AppServices,
  timing: Timing,
  lifecycle: Lifecycle,
) {
  const store = createStore(() => ({ isOnline: true }));
  let isConnected = true;
  let activeProbe: Promise<void> | null = null;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function setReachable(isReachable: boolean) {
    clearTimeout(probeTimer);
    if (lifecycle.isStopped()) return;
    if (isConnected && !isReachable) {
      probeTimer = setTimeout(probeServer, timing.probeIntervalMs);
    }
    const isOnline = isConnected && isReachable;
    if (isOnline !== store.getState().isOnline) store.setState({ isOnline });
  }

  async function requestHealth(): Promise<boolean> {
    if (!isConnected) return false;
    try {
      const { status, data } = await axios.get<string>(
        `${config.apiUrl}/health`,
        { timeout: timing.probeTimeoutMs, responseType: 'text' },
      );
      return isSuccess({ status, body: data });
    } catch {
      return false;
    }
  }

  /** Updates the status from GET /health, and repeats while that fails. */
  function probeServer(): Promise<void> {
    activeProbe ??= requestHealth().then(isReachable => {
      activeProbe = null;
      setReachable(isReachable);
    });
    return activeProbe;
  }

  function handleNetworkChange(isNowConnected: boolean) {
    isConnected = isNowConnected;
    if (isConnected) void probeServer();
    else setReachable(false);
  }

  lifecycle.addCleanup(network.subscribe(handleNetworkChange));
  lifecycle.addCleanup(() => clearTimeout(probeTimer));

  return {
    store,
    probeServer,
    isConnected: () => isConnected,
    isOnline: () => store.getState().isOnline,
    markReachable: () => setReachable(true),
    /** Returns the function that unsubscribes. */
    onReconnect: (listener: () => void) =>
      store.subscribe(({ isOnline }) => {
        if (isOnline) listener();
      }),
  };
}

export type Connectivity = ReturnType<typeof createConnectivity>;
