const MAX_ENTRY_COUNT = 20_000;

/**
 * For text that a large file repeats. Callers must not change a result. A full
 * cache is emptied, which costs less than tracking the least recently used entry.
 */
export function cacheResults<Result extends object | string | null>(
  parseText: (text: string) => Result,
): (text: string) => Result {
  const cache = new Map<string, Result>();
  return text => {
    const cached = cache.get(text);
    if (cached !== undefined) return cached;
    if (cache.size === MAX_ENTRY_COUNT) cache.clear();
    const result = parseText(text);
    cache.set(text, result);
    return result;
  };
}
