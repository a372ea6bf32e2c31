import type { Kind } from '@foldline/contract';

/** True unless both values are stated and differ. */
export function areCompatible<Value>(
  first: Value | null,
  second: Value | null,
): boolean {
  return first === null || second === null || first === second;
}

/** "other" is the default kind of a typed title, so it contradicts no kind. */
export function areKindsCompatible(
  first: Kind | null,
  second: Kind | null,
): boolean {
  return (
    first === 'other' || second === 'other' || areCompatible(first, second)
  );
}
