import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { subscribeToAppState } from './useIsAppActive';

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
