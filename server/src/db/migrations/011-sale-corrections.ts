export const addSaleCorrections = `
ALTER TABLE sales
  -- A free-text listing that is not auction-style, from a source that the
  -- operator did not vouch for.
  ADD is_unvouched boolean NOT NULL DEFAULT false,
  -- Set by the operator. No import changes it.
  ADD is_excluded boolean NOT NULL DEFAULT false;

-- A hash of the file and the options. Null for the imports of release 1.0.
ALTER TABLE sale_imports ADD digest text;

-- A row of sales as it was before a later import repeated, corrected or removed
-- it. Undoing that import restores the newest version.
CREATE TABLE sale_versions (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  sale_id bigint NOT NULL,
  import_id integer NOT NULL REFERENCES sale_imports ON DELETE CASCADE,
  removed_by_import_id integer REFERENCES sale_imports ON DELETE SET NULL,
  sale jsonb NOT NULL
);
CREATE INDEX sale_versions_sale_id ON sale_versions (sale_id);
`;
