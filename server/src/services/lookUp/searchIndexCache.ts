import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { chunk } from 'es-toolkit';
import {
  SearchIndex,
  type SearchableWork,
} from '../../catalog/search/SearchIndex';
import { queryRows } from '../../db/connection';
import { queryPreparedRows } from '../../db/preparedQuery';
import { createCatalogCache } from '../recognition/catalogCache';

/** Small enough that one batch blocks the event loop for a few milliseconds. */
const BATCH_SIZE = 100;
/** After an import, a search waits this long before it uses the previous index. */
const RELOAD_TIMEOUT_MS = 10_000;

const PUBLIC_WORKS_SQL = `
  SELECT id, title, aliases, credits, year, us_year AS "usYear",
    coalesce(sale_count, 0) AS "saleCount",
    coalesce(printing_count, 0) AS "cataloguedPrintingCount",
    exp(log_guide - avg(log_guide) OVER (PARTITION BY kind, year / 10))
      AS "guidePriceRatio"
  FROM works
  LEFT JOIN (
    SELECT work_id AS id, count(*) AS sale_count FROM sales GROUP BY work_id
  ) AS sold USING (id)
  LEFT JOIN (
    SELECT work_id AS id, count(*) AS printing_count,
      ln(max(guide_price_cents)::float8) AS log_guide
    FROM printings WHERE is_catalogued GROUP BY work_id
  ) AS catalogued USING (id)
  WHERE owner_id IS NULL
  ORDER BY title_key COLLATE "C", year, id`;

// Sales of known works leave the catalog's revision alone, but change the ranking.
const REVISION_SQL = `
  SELECT concat_ws(' ', revision, (SELECT sum(id) FROM sale_imports)) AS revision
  FROM catalog_revision`;

async function getRevision(): Promise<string | undefined> {
  const [row] = await queryPreparedRows<{ revision: string }>(REVISION_SQL, {});
  return row?.revision;
}

async function loadSearchIndex(): Promise<SearchIndex> {
  const index = new SearchIndex();
  const works = await queryRows<SearchableWork>(PUBLIC_WORKS_SQL);
  for (const batch of chunk(works, BATCH_SIZE)) {
    batch.forEach(work => index.addWork(work));
    await yieldToEventLoop();
  }
  return index;
}

export interface SearchIndexCache {
  getCurrent(): Promise<SearchIndex>;
}

/** The index of the public catalog. It loads on first use, and again after a failure. */
export function createSearchIndexCache(): SearchIndexCache {
  let cache: Promise<SearchIndexCache> | undefined;
  return {
    async getCurrent() {
      cache ??= createCatalogCache(
        loadSearchIndex,
        RELOAD_TIMEOUT_MS,
        getRevision,
      ).catch(error => {
        cache = undefined;
        throw error;
      });
      return (await cache).getCurrent();
    },
  };
}
