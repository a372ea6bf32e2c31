import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useDataContext } from './contexts';

/** False without a network, and on a network that cannot reach the server. */
export function useIsOnline(): boolean {
  const { connectivity } = useDataContext().session;
  return useStore(connectivity.store, state => state.isOnline);
}

/** Probes the server now, instead of at the next interval. */
export function useReconnect() {
  const { connectivity } = useDataContext().session;
  return useMutation({ mutationFn: connectivity.probeServer });
}
