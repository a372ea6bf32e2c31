import { useQuery } from '@tanstack/react-query';
import { DEFAULT_PREFERENCES, type Preferences } from '../config/preferences';
import { useUserServices } from './contexts';

/** The user's display choices, which are stored on this phone only. */
export function usePreferences() {
  const { preferences } = useUserServices().serverData;
  return {
    preferences: useQuery(preferences.options).data ?? DEFAULT_PREFERENCES,
    updatePreferences: (changes: Partial<Preferences>) =>
      preferences.updateData(current => ({ ...current, ...changes })),
  };
}
