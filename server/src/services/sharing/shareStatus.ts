import type { Share } from '@foldline/contract';
import { queryRows } from '../../db/connection';
import { ApiError } from '../ApiError';

// Derived and not stored, so that undoing an import makes a share wait again.
export const IS_ARTWORK_IMPORTED = `EXISTS (
  SELECT FROM reference_images WHERE file_digest = shared_artworks.image_digest)`;
export const IS_SALE_IMPORTED = `EXISTS (
  SELECT FROM sales WHERE source_item_id = shared_sales.own_sale_id::text)`;

const SELECT_WITHDRAWN_KEYS = `
  SELECT key FROM exported_shares
  WHERE NOT EXISTS (SELECT FROM sales WHERE source_item_id = key)
  EXCEPT SELECT own_sale_id::text FROM shared_sales
  EXCEPT SELECT encode(image_digest, 'hex') FROM shared_artworks
  EXCEPT SELECT encode(file_digest, 'hex') FROM reference_images`;

export function assertWithdrawable({ status }: Share): void {
  if (status === 'imported') {
    throw new ApiError(
      'invalid_state',
      'This has already been added for everyone, without your name, and can no longer be taken back.',
    );
  }
}

/**
 * The sale ids and image digests that were exported and then withdrawn before
 * any import. The importers refuse their rows.
 */
export async function loadWithdrawnShareKeys(): Promise<Set<string>> {
  const rows = await queryRows<{ key: string }>(SELECT_WITHDRAWN_KEYS);
  return new Set(rows.map(row => row.key));
}
