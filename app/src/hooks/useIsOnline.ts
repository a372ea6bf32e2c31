import { useStore } from 'zustand';
import { useDataContext } from './contexts';

/** False without a network, and on a network that cannot reach the server. */
export function useIsOnline(): boolean {
  const { connectivity } = useDataContext().session;
  return useStore(connectivity.store, state => state.isOnline);
}
