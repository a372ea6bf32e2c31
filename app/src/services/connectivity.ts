import axios from 'axios';
import { createStore } from 'zustand/vanilla';
import type { Timing } from '../config/timing';
import { isSuccess } from './api/responses';
import type { AppServices } from './device';
import type { Lifecycle } from './tasks/lifecycle';

/**
 * Online means that the server answers. The device's network status is only a
 * hint, because it can stay false after the network has returned.
 */
export function createConnectivity(
  { config, network }: AppServices,
  timing: Timing,
  lifecycle: Lifecycle,
) {
  const store = createStore(() => ({ isOnline: true }));
  let isConnected = true;
  let activeProbe: Promise<void> | null = null;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function setOnline(isOnline: boolean) {
    clearTimeout(probeTimer);
    if (lifecycle.isStopped()) return;
    if (!isOnline) {
      probeTimer = setTimeout(
        probeServer,
        isConnected
          ? timing.probeIntervalMs
          : timing.disconnectedProbeIntervalMs,
      );
    }
    if (isOnline !== store.getState().isOnline) store.setState({ isOnline });
  }

  async function requestHealth(): Promise<boolean> {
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
    if (activeProbe) return activeProbe;
    const probe = requestHealth().then(isReachable => {
      // The network changed while this probe was in flight.
      if (probe !== activeProbe) return;
      activeProbe = null;
      setOnline(isReachable);
    });
    activeProbe = probe;
    return probe;
  }

  function handleNetworkChange(isNowConnected: boolean) {
    isConnected = isNowConnected;
    activeProbe = null;
    if (isConnected) void probeServer();
    else setOnline(false);
  }

  lifecycle.addCleanup(network.subscribe(handleNetworkChange));
  lifecycle.addCleanup(() => clearTimeout(probeTimer));

  return {
    store,
    probeServer,
    isOnline: () => store.getState().isOnline,
    /** Call after a response, which may predate the loss of the network. */
    confirmReachable() {
      if (!store.getState().isOnline) void probeServer();
    },
    /** Returns the function that unsubscribes. */
    onReconnect: (listener: () => void) =>
      store.subscribe(({ isOnline }) => {
        if (isOnline) listener();
      }),
  };
}

export type Connectivity = ReturnType<typeof createConnectivity>;
