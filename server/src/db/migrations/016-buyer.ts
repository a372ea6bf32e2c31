export const createBuyerTables = `
-- Not unique on the printing, because a merge can move two rows to the same one.
CREATE TABLE wanted_posters (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  work_id uuid NOT NULL,
  printing_id uuid NOT NULL,
  limit_cents bigint CHECK (limit_cents > 0),
  -- Deferred, because deleting a user also cascades to their private printings.
  FOREIGN KEY (work_id, printing_id) REFERENCES printings (work_id, id)
    DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX wanted_posters_user_id ON wanted_posters (user_id);
CREATE INDEX wanted_posters_work_id ON wanted_posters (work_id, printing_id);

-- An array of MarketRun, derived from point_runs and a fifth of its size. The
-- revaluation that ends an upgrade fills it.
ALTER TABLE price_histories ADD market_runs json NOT NULL DEFAULT '[]';
`;
