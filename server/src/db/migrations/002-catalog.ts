export const createCatalogTables = `
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE works (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL,
  title_key text NOT NULL,
  kind text NOT NULL,
  year integer,
  credits text[] NOT NULL DEFAULT '{}'
);
CREATE INDEX works_title_key ON works (title_key text_pattern_ops);
-- With fastupdate, the planner avoids this index after an import until a vacuum.
CREATE INDEX works_title_trigrams ON works USING gin (title_key gin_trgm_ops)
  WITH (fastupdate = off);

CREATE TABLE printings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  work_id uuid NOT NULL REFERENCES works ON DELETE CASCADE,
  year integer,
  edition text,
  edition_key text NOT NULL,
  size_label text,
  size_key text,
  rarity text,
  how_to_tell text
);
CREATE UNIQUE INDEX printings_identity
  ON printings (work_id, coalesce(year, 0), edition_key, coalesce(size_key, ''));

-- One row. An import increments it, and running workers reload the catalog.
CREATE TABLE catalog_revision (revision integer NOT NULL);
INSERT INTO catalog_revision VALUES (0);
`;
