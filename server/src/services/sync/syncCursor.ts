import { computeKeyedHash } from '../keyedHash';

/** The transactions that had committed at one instant. */
export interface Checkpoint {
  /** A pg_snapshot as text. */
  snapshot: string;
  timeMs: number;
}

export interface SyncCursor {
  /** What the client has. Null during its first full list. */
  since: Checkpoint | null;
  /** Set between the pages of one sync. */
  progress: { until: Checkpoint; lastId: string } | null;
}

export function encodeCursor(cursor: SyncCursor, signingKey: string): string {
  const payload = Buffer.from(JSON.stringify(cursor)).toString('base64url');
  return `${payload}.${computeKeyedHash(signingKey, payload)}`;
}

/** Returns null unless `text` was encoded with `signingKey`. */
export function decodeCursor(
  text: string,
  signingKey: string,
): SyncCursor | null {
  const [payload = '', signature] = text.split('.');
  if (signature !== computeKeyedHash(signingKey, payload)) return null;
  return JSON.parse(Buffer.from(payload, 'base64url').toString());
}
