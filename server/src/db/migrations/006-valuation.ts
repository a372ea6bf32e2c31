export const createValuationTables = `
-- A poster's current value. An unvalued poster has no row.
CREATE TABLE value_estimates (
  poster_id uuid PRIMARY KEY REFERENCES posters ON DELETE CASCADE,
  low_cents bigint NOT NULL,
  fair_cents bigint NOT NULL,
  high_cents bigint NOT NULL,
  comp_count integer NOT NULL,
  method text NOT NULL,
  is_sample boolean NOT NULL,
  computed_at timestamptz NOT NULL
);

-- A poster's daily price points and what they were computed from. A mismatch
-- triggers a rebuild.
CREATE TABLE price_histories (
  poster_id uuid PRIMARY KEY REFERENCES posters ON DELETE CASCADE,
  last_date date NOT NULL,
  subject_digest text NOT NULL,
  last_sale_id bigint NOT NULL,
  sales_checksum text NOT NULL,
  -- An array of PointRun, oldest first.
  point_runs jsonb NOT NULL
);

-- At most one row. A refit replaces it, and each process sees the new id.
CREATE TABLE price_model_fits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  fitted_at timestamptz NOT NULL,
  serialized_models bytea NOT NULL
);
`;
