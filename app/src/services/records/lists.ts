import { replaceEqualDeep } from '@tanstack/react-query';

interface Identified {
  id: string;
}

export function upsertById<T extends Identified>(items: T[], item: T): T[] {
  return items.some(({ id }) => id === item.id)
    ? items.map(current => (current.id === item.id ? item : current))
    : [...items, item];
}

export function removeById<T extends Identified>(items: T[], id: string): T[] {
  return items.filter(item => item.id !== id);
}

export function indexById<T extends Identified>(items: T[]): Map<string, T> {
  return new Map(items.map(item => [item.id, item]));
}

/**
 * Structural sharing by id: equal items, and an equal list, keep their previous
 * reference. react-query's default compares by index, which one deletion shifts.
 */
export function shareById<T extends Identified>(
  previous: T[] | undefined,
  next: T[],
): T[] {
  if (!previous) return next;
  const previousById = indexById(previous);
  const shared = next.map(item =>
    replaceEqualDeep(previousById.get(item.id), item),
  );
  const isUnchanged =
    shared.length === previous.length &&
    shared.every((item, index) => item === previous[index]);
  return isUnchanged ? previous : shared;
}

export function compareNewestFirst(
  first: { createdAt: string },
  second: { createdAt: string },
): number {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}
