import { queryRows } from '../../db/connection';

/** A title that only one user typed or scanned is theirs alone. */
const MIN_USER_COUNT = 2;

export interface TitleCount {
  title: string;
  year: number | null;
  scanCount: number;
  userCount: number;
}

export interface CatalogGaps {
  unlistedTitles: TitleCount[];
  /** Catalog works that users had to name by hand. */
  unrecognizedTitles: TitleCount[];
  unsoldTitles: TitleCount[];
  /** All scans that ended with no catalog work, also those with no listed title. */
  unmatchedScanCount: number;
}

const COUNT_COLUMNS =
  'count(*) AS "scanCount", count(DISTINCT user_id) AS "userCount"';
const FROM_SCANS = `FROM scans JOIN works ON works.id = work_id
  WHERE created_at >= $startTime`;
const ORDER_AND_LIMIT =
  'ORDER BY "userCount" DESC, "scanCount" DESC, title LIMIT $rowLimit';

// Every user has a work of their own. The first name key is that of its title.
const SELECT_UNLISTED = `
  SELECT mode() WITHIN GROUP (ORDER BY title) AS title, ${COUNT_COLUMNS},
    CASE WHEN min(year) = max(year) AND ${MIN_USER_COUNT} <=
      count(DISTINCT user_id) FILTER (WHERE year IS NOT NULL)
    THEN min(year) END AS year
  ${FROM_SCANS} AND owner_id IS NOT NULL
  GROUP BY name_keys[1] HAVING count(DISTINCT user_id) >= ${MIN_USER_COUNT}
  ${ORDER_AND_LIMIT}`;

const COUNT_UNMATCHED = `
  SELECT count(*) FROM scans LEFT JOIN works ON works.id = work_id
  WHERE created_at >= $startTime
    AND (owner_id IS NOT NULL OR (work_id IS NULL AND error_code = 'no_match'))`;

function getPublicTitlesSql(conditionSql: string): string {
  return `SELECT title, year, ${COUNT_COLUMNS}
    ${FROM_SCANS} AND owner_id IS NULL AND ${conditionSql}
    GROUP BY works.id ${ORDER_AND_LIMIT}`;
}

/** The titles most often scanned since `startTime` that the data serves badly. */
export async function findCatalogGaps(
  startTime: Date,
  rowLimit: number,
): Promise<CatalogGaps> {
  const queryTitles = (sql: string) =>
    queryRows<TitleCount>(sql, { startTime, rowLimit });
  const [unmatched] = await queryRows<{ count: number }>(COUNT_UNMATCHED, {
    startTime,
  });
  return {
    unlistedTitles: await queryTitles(SELECT_UNLISTED),
    unrecognizedTitles: await queryTitles(
      getPublicTitlesSql(
        `chosen_index IS NULL AND NOT candidates @>
          jsonb_build_array(jsonb_build_object('workId', work_id))`,
      ),
    ),
    unsoldTitles: await queryTitles(
      getPublicTitlesSql(
        `NOT EXISTS (SELECT FROM sales
          WHERE sales.work_id = works.id AND sales.printing_id IS NOT NULL)`,
      ),
    ),
    unmatchedScanCount: unmatched?.count ?? 0,
  };
}
