import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../hooks/useServices';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useIsAppActive(): boolean {
  return useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'active',
  );
}

/** Asks once, and notices a permission granted later in system settings. */
export function useCameraPermission() {
  const { camera } = useServices();
  const [permission, setPermission] = useState<
    'pending' | 'granted' | 'denied'
  >('pending');

  useEffect(() => {
    camera.requestPermission().then(
      isGranted => setPermission(isGranted ? 'granted' : 'denied'),
      () => setPermission('denied'),
    );
    return subscribeToAppState(async () => {
      if (await camera.hasPermission()) setPermission('granted');
    });
  }, [camera]);

  return permission;
}
