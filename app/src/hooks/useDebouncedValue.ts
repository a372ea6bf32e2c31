import { debounce } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';

/** Follows `value` once it has not changed for `delayMs`. */
export function useDebouncedValue<T>(value: T, delayMs: number): T {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const updateValue = useMemo(
    () => debounce(setDebouncedValue, delayMs),
    [delayMs],
  );
  useEffect(() => {
    updateValue(value);
    return updateValue.cancel;
  }, [updateValue, value]);
  return debouncedValue;
}
