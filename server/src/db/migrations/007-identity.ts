// The resolver is TypeScript, so rows that exist now get their printing ids from
// upgradeIdentities(), which db:migrate runs while needs_upgrade is set.
export const addStoredIdentities = `
ALTER TABLE catalog_revision ADD needs_upgrade boolean NOT NULL DEFAULT false;
UPDATE catalog_revision SET needs_upgrade = EXISTS (SELECT FROM works)
  OR EXISTS (SELECT FROM sales) OR EXISTS (SELECT FROM scans)
  OR EXISTS (SELECT FROM posters);

ALTER TABLE works
  ADD source text NOT NULL DEFAULT 'catalog',
  -- Set on a title that only this user typed.
  ADD owner_id uuid REFERENCES users ON DELETE CASCADE,
  ADD aliases text[] NOT NULL DEFAULT '{}',
  ADD name_keys text[] NOT NULL DEFAULT '{}',
  ADD us_year integer;
CREATE INDEX works_name_keys ON works USING gin (name_keys)
  WITH (fastupdate = off);
CREATE INDEX works_owner_id ON works (owner_id) WHERE owner_id IS NOT NULL;

-- A new printing's id is a hash of its keys, which keeps it unique.
DROP INDEX printings_identity;
ALTER TABLE printings
  DROP edition_key,
  ADD position bigint GENERATED ALWAYS AS IDENTITY,
  ADD owner_id uuid REFERENCES users ON DELETE CASCADE,
  ADD is_catalogued boolean NOT NULL DEFAULT true,
  ADD type text NOT NULL DEFAULT 'original'
    CHECK (type IN ('original', 'rerelease', 'reproduction')),
  ADD variant_key text NOT NULL DEFAULT '',
  ADD guide_price_cents bigint CHECK (guide_price_cents > 0),
  ADD UNIQUE (work_id, id);
CREATE INDEX printings_owner_id ON printings (owner_id)
  WHERE owner_id IS NOT NULL;

-- The dropped columns were derived from title and stated_facts.
ALTER TABLE sales
  DROP title_key, DROP kind, DROP year, DROP edition_key, DROP size_key,
  ADD printing_id uuid,
  -- Why a sale of a known work has no printing.
  ADD doubt text,
  ADD FOREIGN KEY (work_id, printing_id) REFERENCES printings (work_id, id)
    ON DELETE SET NULL;
CREATE INDEX sales_work_id ON sales (work_id, printing_id);

ALTER TABLE scans DROP printing_id;
ALTER TABLE scans
  ADD printing_id uuid,
  ADD decade integer,
  ADD is_match_confirmed boolean NOT NULL DEFAULT false,
  ADD copy_details jsonb NOT NULL DEFAULT '{}',
  -- By printing id, the text that a switch of printing replaced.
  ADD previous_labels jsonb NOT NULL DEFAULT '{}',
  ADD FOREIGN KEY (work_id, printing_id) REFERENCES printings (work_id, id)
    ON DELETE SET NULL;
UPDATE scans SET previous_labels = jsonb_build_object('unresolved', base_identity)
  WHERE base_identity <> identity;
ALTER TABLE scans DROP base_identity;
CREATE INDEX scans_work_id ON scans (work_id, printing_id);

DROP INDEX posters_title_key;
ALTER TABLE posters
  DROP CONSTRAINT posters_work_id_fkey,
  ADD printing_id uuid,
  ADD is_printing_confirmed boolean NOT NULL DEFAULT false,
  ADD previous_labels jsonb NOT NULL DEFAULT '{}',
  ADD decade integer,
  ADD grade_source text NOT NULL DEFAULT 'assumed',
  ADD backing text,
  ADD restoration text,
  ADD frame text,
  ADD is_signed boolean NOT NULL DEFAULT false,
  ADD signed_by text,
  ADD copy_number text,
  ADD measured_size text,
  ADD FOREIGN KEY (work_id, printing_id) REFERENCES printings (work_id, id);
CREATE INDEX posters_work_id ON posters (work_id, id);

-- What differs from the poster's scan was edited by its owner.
UPDATE posters SET
  is_printing_confirmed = scans.is_printing_confirmed
    OR posters.edition IS DISTINCT FROM scans.identity ->> 'edition',
  grade_source = CASE WHEN posters.condition_grade = scans.condition_grade
    THEN scans.grade_source ELSE 'user' END,
  previous_labels = scans.previous_labels
FROM scans WHERE scans.id = posters.scan_id;

ALTER TABLE value_estimates ADD source text NOT NULL DEFAULT 'sales';

ALTER TABLE price_histories
  DROP subject_digest,
  ADD is_sample boolean NOT NULL DEFAULT false;
UPDATE price_histories SET is_sample = true FROM value_estimates AS estimate
  WHERE estimate.poster_id = price_histories.poster_id AND estimate.is_sample;

DELETE FROM price_model_fits;
`;
