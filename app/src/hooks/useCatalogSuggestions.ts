import type { WorkSummary } from '@foldline/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { TIMING } from '../config/timing';
import { useUserServices } from './contexts';
import { useDebouncedValue } from './useDebouncedValue';

/** Catalog titles for `text`, debounced. Empty when blank, offline or failed. */
export function useCatalogSuggestions(text: string): WorkSummary[] {
  const { api } = useUserServices();
  const trimmedText = text.trim();
  const query = useDebouncedValue(trimmedText, TIMING.suggestionDelayMs);
  const { data } = useQuery({
    queryKey: ['catalog', query],
    queryFn: () => api.searchWorks(query),
    enabled: query !== '',
    placeholderData: keepPreviousData,
  });
  return trimmedText && query && data ? data : [];
}
