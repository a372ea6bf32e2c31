import { queryRows } from '../../db/connection';
import { rebuildStoredWorks } from './catalogEntries';
import { loadWorksById } from './catalogStore';
import { changeCatalog, type ChangeOptions } from './changeCatalog';

interface UndoReport {
  removedWorkCount: number;
  /** Works that the starter data or another import also lists. */
  keptWorkCount: number;
  removedImageCount: number;
}

const DELETE_IMAGES = `
  DELETE FROM reference_images AS image USING catalog_entries AS entry
  WHERE entry.import_id = $importId AND entry.work_id = image.work_id
    AND file_digest = ANY(entry.image_digests)
    AND NOT EXISTS (
      SELECT FROM catalog_entries AS other
      WHERE other.work_id = image.work_id AND other.import_id <> $importId
        AND file_digest = ANY(other.image_digests))
  RETURNING image.id`;

/** Leaves the catalog as the starter data and the other imports describe it. */
export function undoCatalogImport(
  importId: number,
  options: ChangeOptions = {},
): Promise<UndoReport> {
  return changeCatalog(async transaction => {
    const queryIds = async (sql: string) =>
      (await queryRows<{ id: string }>(sql, { importId }, transaction)).map(
        row => row.id,
      );
    const imageIds = await queryIds(DELETE_IMAGES);
    const workIds = await queryIds(
      'DELETE FROM catalog_entries WHERE import_id = $importId RETURNING work_id AS id',
    );
    const importIds = await queryIds(
      'DELETE FROM catalog_imports WHERE id = $importId RETURNING id',
    );
    if (importIds.length === 0) {
      throw new Error(`There is no catalog import ${importId}. See --list.`);
    }
    const works = await loadWorksById(workIds, null, transaction);
    const removedWorkCount = await rebuildStoredWorks(works, transaction);
    return {
      removedWorkCount,
      keptWorkCount: works.length - removedWorkCount,
      removedImageCount: imageIds.length,
    };
  }, options);
}
