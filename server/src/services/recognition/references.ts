import { Transaction } from 'sequelize';
import { getDatabase, queryRows } from '../../db/connection';
import {
  buildPictureIndex,
  INDEXED_BYTE_COUNT,
  type IndexedReference,
  type PictureIndex,
  type Reference,
} from '../../recognition/picture';

/** Small enough that one page blocks the event loop for a few milliseconds. */
const PAGE_SIZE = 200;

async function* readIndexedReferences(
  transaction: Transaction,
): AsyncGenerator<IndexedReference> {
  let page: IndexedReference[] = [];
  do {
    page = await queryRows<IndexedReference>(
      `SELECT id, substr(features, 1, $byteCount) AS features
       FROM reference_images WHERE id > $lastId ORDER BY id LIMIT $pageSize`,
      {
        byteCount: INDEXED_BYTE_COUNT,
        lastId: page.at(-1)?.id ?? 0,
        pageSize: PAGE_SIZE,
      },
      transaction,
    );
    yield* page;
  } while (page.length === PAGE_SIZE);
}

export function loadPictureIndex(): Promise<PictureIndex> {
  // Both passes of the build must see the same rows during an import.
  const isolationLevel = Transaction.ISOLATION_LEVELS.REPEATABLE_READ;
  return getDatabase().transaction({ isolationLevel }, async transaction => {
    const [row] = await queryRows<{ count: number }>(
      'SELECT count(*) FROM reference_images',
      {},
      transaction,
    );
    return buildPictureIndex(row?.count ?? 0, () =>
      readIndexedReferences(transaction),
    );
  });
}

export function loadReferences(ids: number[]): Promise<Reference[]> {
  return queryRows<Reference>(
    `SELECT id, work_id AS "workId", width, height, features, thumbnail
     FROM reference_images WHERE id = ANY($ids)`,
    { ids },
  );
}

/** The work's first reference image as a JPEG. */
export async function getWorkThumbnail(workId: string): Promise<Buffer | null> {
  const [row] = await queryRows<{ thumbnail: Buffer }>(
    'SELECT thumbnail FROM reference_images WHERE work_id = $workId ORDER BY id LIMIT 1',
    { workId },
  );
  return row?.thumbnail ?? null;
}

export async function findWorkIdsWithReferences(
  workIds: string[],
): Promise<Set<string>> {
  const rows = await queryRows<{ workId: string }>(
    'SELECT DISTINCT work_id AS "workId" FROM reference_images WHERE work_id = ANY($workIds)',
    { workIds },
  );
  return new Set(rows.map(({ workId }) => workId));
}
