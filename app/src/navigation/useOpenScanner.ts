import { useNavigation } from '@react-navigation/native';
import { useCanStartScan } from '../hooks/useScans';

/** Opens the camera, or the Paywall when no free scan is left. */
export function useOpenScanner(
  collectionId?: string,
  { isBatch }: { isBatch?: boolean } = {},
) {
  const navigation = useNavigation();
  const canStartScan = useCanStartScan();
  return async function openScanner() {
    const isAllowed = await canStartScan();
    if (!navigation.isFocused()) return;
    if (isAllowed) navigation.navigate('Scan', { collectionId, isBatch });
    else
      navigation.navigate('Paywall', {
        reason: 'scan_limit',
        nextScan: { collectionId, isBatch },
      });
  };
}
