export const createOperatorTables = `
-- The SHA-256 of the starter files that db:seed last loaded.
ALTER TABLE catalog_revision ADD starter_digest text;

ALTER TABLE works ADD merged_releases jsonb;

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

-- What users offer for review. Each row is deleted with the record that it shares.
CREATE TABLE shared_artworks (
  poster_id uuid PRIMARY KEY REFERENCES posters ON DELETE CASCADE,
  image_key uuid NOT NULL REFERENCES images ON DELETE CASCADE,
  -- Equals reference_images.file_digest once the image is imported.
  image_digest bytea NOT NULL
);
CREATE INDEX shared_artworks_image_key ON shared_artworks (image_key);
CREATE INDEX reference_images_file_digest ON reference_images (file_digest);

CREATE TABLE shared_sales (
  own_sale_id uuid PRIMARY KEY REFERENCES own_sales ON DELETE CASCADE
);

-- An own sale outlives its poster, but the screen for withdrawing it does not.
CREATE FUNCTION withdraw_poster_sales() RETURNS trigger LANGUAGE plpgsql AS $body$ BEGIN
  DELETE FROM shared_sales USING own_sales
  WHERE own_sale_id = own_sales.id AND own_sales.user_id = OLD.user_id
    AND record_id IN (OLD.id, OLD.scan_id);
  RETURN NULL;
END $body$;
CREATE TRIGGER withdraw_sales AFTER DELETE ON posters
  FOR EACH ROW EXECUTE FUNCTION withdraw_poster_sales();

-- The image digests and sale ids that were written to a file. They outlive a
-- withdrawal, so that importing that file can refuse them.
CREATE TABLE exported_shares (key text PRIMARY KEY);
`;
