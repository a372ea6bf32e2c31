export const createOperatorTables = `
-- The SHA-256 of the starter files that db:seed last loaded.
ALTER TABLE catalog_revision ADD starter_digest text;

CREATE TABLE catalog_imports (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  file_name text NOT NULL,
  -- A hash of the rows, which identifies a repeated file.
  digest text,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- What one import, the starter data or a merge states about one work. A work's
-- catalog facts can be rebuilt from its entries, so each can be removed again.
CREATE TABLE catalog_entries (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  work_id uuid NOT NULL REFERENCES works ON DELETE CASCADE,
  import_id integer REFERENCES catalog_imports ON DELETE CASCADE,
  starter_key text,
  -- Set when the entry described a work that was merged into work_id.
  is_merged boolean NOT NULL DEFAULT false,
  printing_rows json NOT NULL,
  -- The file_digest of each reference image that the rows named.
  image_digests bytea[] NOT NULL DEFAULT '{}'
);
CREATE INDEX catalog_entries_work_id ON catalog_entries (work_id);
CREATE INDEX catalog_entries_import_id ON catalog_entries (import_id);

-- Release 1.0 recorded no imports, so its whole catalog counts as one.
INSERT INTO catalog_imports (file_name)
  SELECT 'the catalog of release 1.0'
  WHERE EXISTS (SELECT FROM works WHERE source = 'catalog');
INSERT INTO catalog_entries (work_id, import_id, printing_rows, image_digests)
  SELECT works.id, (SELECT id FROM catalog_imports),
    json_agg(json_build_object(
      'title', title, 'kind', kind, 'credits', credits, 'aliases', aliases,
      'usYear', us_year, 'year', printings.year, 'edition', edition,
      'sizeLabel', size_label, 'rarity', rarity, 'howToTell', how_to_tell,
      'guidePriceCents', guide_price_cents
    ) ORDER BY edition IS NOT NULL, printings.year <> works.year, position),
    ARRAY(SELECT file_digest FROM reference_images WHERE work_id = works.id)
  FROM works JOIN printings ON work_id = works.id AND is_catalogued
  WHERE source = 'catalog' GROUP BY works.id;
`;
