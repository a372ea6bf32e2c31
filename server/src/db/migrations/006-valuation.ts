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

CREATE TABLE price_points (
  poster_id uuid NOT NULL REFERENCES posters ON DELETE CASCADE,
  date date NOT NULL,
  -- The printing's sales of any age, up to and including this date.
  cumulative_sale_count integer NOT NULL,
  low_cents bigint NOT NULL,
  fair_cents bigint NOT NULL,
  high_cents bigint NOT NULL,
  method text NOT NULL,
  PRIMARY KEY (poster_id, date) INCLUDE (fair_cents, method)
);

-- What a poster's points were computed from. A mismatch triggers a rebuild.
CREATE TABLE price_histories (
  poster_id uuid PRIMARY KEY REFERENCES posters ON DELETE CASCADE,
  last_date date NOT NULL,
  subject_digest text NOT NULL,
  last_sale_id bigint NOT NULL,
  sales_checksum text NOT NULL
);

-- At most one row. A refit replaces it, and each process sees the new id.
CREATE TABLE price_model_fits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  fitted_at timestamptz NOT NULL,
  serialized_models bytea NOT NULL
);
`;
