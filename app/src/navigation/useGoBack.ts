import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * `navigation.goBack` pops whichever screen is on top. This does nothing once
 * the calling screen has lost the focus, as after a double tap or a slow request.
 */
export function useGoBack() {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
