import { useNavigation } from '@react-navigation/native';
import type { ScanProgress } from '../services/scans/scanProgress';

/** Opens a scan's result, or its progress while it has none. */
export function useOpenScan(collectionId?: string) {
  const navigation = useNavigation();
  return ({ id, stage }: ScanProgress) =>
    navigation.navigate(stage === 'identified' ? 'Result' : 'Processing', {
      scanId: id,
      collectionId,
    });
}
