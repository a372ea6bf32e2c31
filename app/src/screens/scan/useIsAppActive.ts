import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useIsAppActive(): boolean {
  return useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'active',
  );
}
