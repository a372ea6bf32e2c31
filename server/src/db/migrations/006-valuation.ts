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
  low_cents bigint NOT NULL,
  fair_cents bigint NOT NULL,
  high_cents bigint NOT NULL,
  method text NOT NULL,
  PRIMARY KEY (poster_id, date)
);
`;
